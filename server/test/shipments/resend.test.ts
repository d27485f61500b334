import {
  createParcelExport,
  getDashboard,
  listDeliveries,
  previewDeletion,
  resendParcel,
  retractShipmentEvent,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { addEvent, trackingNo } from '../support/shipments';
import { attentionFor, importCsv, paidGift, readAtDesk, settle } from './helpers';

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

test("a re-send's news under the bare receipt number goes by its tracking number, or is refused", async () => {
  const { donation, read } = await wronglyReturned();
  const missed = `reference,status,carrierTrackingNo\n${donation.receiptNo},absent,${trackingNo(2)}`;
  expect((await importCsv(server, missed)).errors).toMatchObject([
    { message: expect.stringMatching(/several parcels/) },
  ]);

  const unnumbered = `reference,status\n${donation.receiptNo},returned\n${donation.receiptNo},delivered`;
  expect(await importCsv(server, unnumbered)).toMatchObject({ applied: 0, skipped: 1, errors: [{ row: 3 }] });

  await addEvent(server, donation, 'shipped', { parcel: 2, carrierTrackingNo: trackingNo(2) });
  await importCsv(server, missed);
  expect((await read()).parcels).toMatchObject([
    { status: 'returned', carrierTrackingNo: null },
    { status: 'absent', holdUntil: expect.any(String) },
  ]);
});

test('when a lost parcel turns up, the operator is asked, and can call off its re-send', async () => {
  const { donation, pushes, read } = await paidGift(server);
  await addEvent(server, donation, 'problem');
  await settle(server, (await attentionFor(server, donation))[0], 'resend');
  await addEvent(server, donation, 'delivered', { parcel: 1 });
  const items = await attentionFor(server, donation);
  expect(items).toMatchObject([{ kind: 'arrived_before_resend' }]);

  await pushes.take();
  await settle(server, items[0], 'call_off');
  expect(await read()).toMatchObject({
    state: 'delivered',
    parcels: [{ status: 'delivered', endedAs: null }, { endedAs: 'cancelled' }],
  });
  expect(await pushes.take()).toMatchObject([{ title: 'Your gift will not be sent again after all' }]);
});

async function returnForGood(donation, parcel) {
  await addEvent(server, donation, 'returned', { parcel });
  await settle(server, (await attentionFor(server, donation))[0], 'close');
}

/** As Home, its municipality card, Deliveries and account deletion count them. */
async function giftsAwaitedBy(donor) {
  const { todos, municipalities } = await donor.call(getDashboard);
  return [
    todos.awaitingGift,
    municipalities[0].awaitingGift,
    (await donor.call(listDeliveries, { query: { list: 'on_the_way' } })).counts.on_the_way,
    (await donor.call(previewDeletion)).giftsOnTheWay,
  ];
}

test('a returned gift that is not sent again is awaited nowhere, until it is after all', async () => {
  const { donor, donation, parcel } = await paidGift(server);
  await returnForGood(donation, 1);
  expect(await giftsAwaitedBy(donor)).toEqual([0, 0, 0, 0]);
  await server.operator.call(resendParcel, { params: parcel });
  expect(await giftsAwaitedBy(donor)).toEqual([1, 1, 1, 1]);
});

test('a recurring gift is delivered once its other parcels have arrived', async () => {
  const { donation, read } = await paidGift(server, { parcelCount: 2 });
  await addEvent(server, donation, 'delivered', { parcel: 1 });
  await returnForGood(donation, 2);
  expect((await read()).state).toBe('delivered');
  await server.operator.call(resendParcel, { params: donation.parcels[1] });
  expect((await read()).state).toBe('shipped');
});
