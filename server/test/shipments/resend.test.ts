import { createParcelExport, retractShipmentEvent } from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addEvent } from '../support/shipments';
import { attentionFor, paidGift, readAtDesk, settle } from './helpers';

const server = useServer();

async function wronglyReturned() {
  const paid = await paidGift(server);
  await addEvent(server, paid.donation, 'shipped');
  await addEvent(server, paid.donation, 'returned');
  await settle(server, (await attentionFor(server, paid.donation))[0], 'resend');
  const { id } = (await readAtDesk(server, paid.parcel)).events.find(({ status }) => status === 'returned');
  const retract = () =>
    server.operator.call(retractShipmentEvent, { params: { id }, body: { reason: 'Wrong parcel' } });
  return { ...paid, retract };
}

test('retracting a return calls off its re-send, and the first parcel is expected again', async () => {
  const { donation, read, retract } = await wronglyReturned();
  await retract();
  expect((await read()).parcels).toMatchObject([
    { status: 'shipped', endedAs: null, canReceive: true },
    { endedAs: 'cancelled' },
  ]);
  expect((await addEvent(server, donation, 'delivered', { parcel: 1 })).state).toBe('delivered');
});

test('a re-send that a supplier has already stays', async () => {
  const { read, retract } = await wronglyReturned();
  await server.operator.call(createParcelExport, { body: {} });
  await retract();
  expect((await read()).parcels).toMatchObject([
    { endedAs: 'replaced' },
    { status: 'preparing', endedAs: null },
  ]);
});
