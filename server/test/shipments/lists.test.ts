import {
  countShipmentQueues,
  createParcelExport,
  getDeliveryOutlook,
  listDeliveries,
  listDeskParcels,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { createGift } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { useServer } from '../support/server';
import { addEvent, trackingNo } from '../support/shipments';
import { paidGift, unlimited } from './helpers';

const server = useServer(unlimited);

const season = (fromMonth, toMonth) => ({ window: { kind: 'season', fromMonth, toMonth } });
const atDesk = async (query) =>
  (await server.operator.call(listDeskParcels, { query })).items.map(({ id }) => id);

test("the desk's queues follow each parcel, and search finds it by receipt or tracking number", async () => {
  const waiting = await paidGift(server);
  const exported = await paidGift(server, { supplier: '北の水産' });
  const moving = await paidGift(server);
  const arrived = await paidGift(server);
  await server.operator.call(createParcelExport, { body: { supplier: '北の水産' } });
  await addEvent(server, moving.donation, 'absent', { carrierTrackingNo: '123456789013' });
  await addEvent(server, arrived.donation, 'delivered', { carrierTrackingNo: trackingNo() });

  expect(await atDesk({ queue: 'to_prepare' })).toEqual([waiting.parcel.id]);
  expect(await atDesk({ queue: 'to_ship' })).toEqual([exported.parcel.id]);
  expect(await atDesk({ queue: 'in_transit' })).toEqual([moving.parcel.id]);
  expect(await atDesk({ queue: 'late' })).toEqual([]);
  expect(await atDesk({ q: '１２３４-5678-9013' })).toEqual([moving.parcel.id]);
  expect(await atDesk({ q: ` ${arrived.donation.receiptNo.toLowerCase()} ` })).toEqual([arrived.parcel.id]);

  await server.setClock('2027-06-29T23:50:00+09:00');
  expect((await waiting.read()).parcels[0].late).toBe(false);
  await server.setClock('2027-06-30T00:10:00+09:00');
  expect((await waiting.read()).parcels[0].late).toBe(true);
  expect(await server.operator.call(countShipmentQueues)).toEqual({
    to_prepare: 1,
    to_ship: 1,
    in_transit: 1,
    late: 3,
    attention: 0,
  });
});

test('Deliveries lists parcels by month across years, page by page, with a missed one first', async () => {
  const { donor, donation } = await paidGift(server, { parcelCount: 24, ...season(8, 8) });
  const missed = await donateAndPay(donor, await createGift(server, season(12, 12)));
  await addEvent(server, missed, 'absent');
  await addEvent(server, donation, 'delivered', { parcel: 1 });

  const first = await donor.call(listDeliveries, { query: {} });
  const second = await donor.call(listDeliveries, { query: { page: first.nextPage } });
  const months = [...first.items, ...second.items].map(({ month }) => month);
  expect(first.counts).toEqual({ on_the_way: 24, arrived: 1 });
  expect(first.items[0]).toMatchObject({ donationId: missed.id, month: '2027-06' });
  expect([new Set(months).size, months[1], months.at(-1), second.nextPage]).toEqual([
    24,
    '2027-09',
    '2029-07',
    null,
  ]);
  expect((await donor.call(listDeliveries, { query: { list: 'arrived' } })).items).toMatchObject([
    { round: 1, month: '2027-06' },
  ]);
});

test('the outlook gives the window, and the frozen gifts of this donor that are due then', async () => {
  const frozen = { temperature: 'frozen' };
  const { donor } = await paidGift(server, { ...frozen, ...season(10, 11), title: 'いくら' });
  await donateAndPay(donor, await createGift(server, { ...frozen, ...season(9, 9) }));
  await donateAndPay(donor, await createGift(server, season(11, 11)));
  const params = { id: (await createGift(server, { ...frozen, ...season(11, 12) })).id };

  expect(await donor.call(getDeliveryOutlook, { params })).toMatchObject({
    parcels: [{ dueFrom: '2027-11-01', dueTo: '2027-12-31' }],
    frozenDueThen: [{ giftTitle: 'いくら' }],
  });
  expect((await server.guest.call(getDeliveryOutlook, { params })).frozenDueThen).toEqual([]);
});
