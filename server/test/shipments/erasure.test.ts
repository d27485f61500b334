import {
  addShipmentEvent,
  cancelOwnDonation,
  createParcelExport,
  DAY_MS,
  listDeskParcels,
  reportParcelProblem,
  requestDeletion,
  retractShipmentEvent,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { chargesOf } from '../donations/helpers';
import { useServer } from '../support/server';
import { addEvent, trackingNo } from '../support/shipments';
import { paidGift, readAtDesk } from './helpers';

const server = useServer();
const TABLES = ['parcels', 'shipment_events', 'event_retractions', 'attention_items'];
const rowsOf = (table) => server.query(`select t::text as row from ${table} t`);

test('tracking numbers and free text are never stored in the clear, and go with their donor', async () => {
  const { donor, donation, parcel } = await paidGift(server);
  await addEvent(server, donation, 'absent');
  const [{ id }] = (await readAtDesk(server, parcel)).events;
  await server.operator.call(retractShipmentEvent, { params: { id }, body: { reason: 'marker' } });
  await addEvent(server, donation, 'delivered', { carrierTrackingNo: trackingNo(7) });
  await donor.call(reportParcelProblem, {
    params: { id: parcel.id },
    body: { kind: 'other', text: 'marker' },
  });

  const secrets = [trackingNo(7), 'marker', '千代田'].flatMap((text) => [
    text,
    Buffer.from(text).toString('hex'),
  ]);
  for (const table of TABLES) {
    const rows = await rowsOf(table);
    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(secrets.join('|')));
  }

  await donor.call(requestDeletion, { body: { password: donor.password } });
  await server.advance(8 * DAY_MS);
  for (const table of TABLES) expect(await rowsOf(table)).toEqual([]);
  expect((await server.operator.call(listDeskParcels, { query: { q: trackingNo(7) } })).items).toEqual([]);
  const refusal = await server.operator.refusal(addShipmentEvent, {
    params: { id: donation.id },
    body: { status: 'shipped' },
  });
  expect(refusal.code).toBe('donor_erased');
});

test('a cancellation that nobody has settled by the day of erasure is refunded, and a gift given up is not', async () => {
  const [asked, gaveUp] = [await paidGift(server), await paidGift(server)];
  await server.operator.call(createParcelExport, { body: {} });
  await asked.donor.call(cancelOwnDonation, { params: { id: asked.donation.id } });
  for (const { donor } of [asked, gaveUp])
    await donor.call(requestDeletion, { body: { password: donor.password } });

  await server.advance(20 * DAY_MS);
  expect(await chargesOf(server, asked.donation)).toEqual(['paid']);
  await server.advance(2 * DAY_MS);
  expect(await rowsOf('users')).toEqual([]);
  expect(await chargesOf(server, asked.donation)).toEqual(['refunded']);
  expect(await chargesOf(server, gaveUp.donation)).toEqual(['paid']);
});
