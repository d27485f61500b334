import { cancelOwnDonation, getRanking, listGifts } from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { countSale } from '../../src/subjects/catalogue/sales';
import { saveGifts } from '../../src/subjects/catalogue/saveGifts';
import { createGift, GIFT_FIELDS } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { useServer } from '../support/server';

const server = useServer({ now: '2027-06-15T12:00:00+09:00' });

const save = (entries) => server.services.transaction((tx) => saveGifts(server.services, tx, entries));
const count = (gift, change, paidAt = server.services.clock.now()) =>
  server.services.transaction(async (tx) => countSale(tx, { giftId: gift.id, paidAt, change }));
const titles = async (category) =>
  (await server.guest.call(getRanking, { query: { category } })).items.map(({ title }) => title);

test('the ranking is the top 100 of a category, numbered', async () => {
  await save(
    Array.from({ length: 105 }, (_, index) => ({ ...GIFT_FIELDS, category: 'other', rankScore: index })),
  );
  const { items, nextPage, weekStart } = await server.guest.call(getRanking, {
    query: { category: 'other' },
  });
  expect(items.map(({ rank }) => rank)).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
  expect({ nextPage, weekStart }).toEqual({ nextPage: null, weekStart: '2027-06-13T15:00:00.000Z' });
});

test('a payment moves a gift up at once, and its cancellation moves it back', async () => {
  await createGift(server, { title: 'A', category: 'meat', rankScore: 9 });
  const gift = await createGift(server, { title: 'B', category: 'meat', rankScore: 1 });
  const donor = await server.donor();
  const donation = await donateAndPay(donor, gift);
  expect(await titles('meat')).toEqual(['B', 'A']);
  expect((await server.guest.call(listGifts, { query: { q: '肉' } })).items[0].title).toBe('B');
  await donor.call(cancelOwnDonation, { params: donation });
  expect(await titles('meat')).toEqual(['A', 'B']);
});

test('an edit of a gift that has sold shows in the ranking', async () => {
  const gift = await createGift(server, { title: 'A', category: 'fruit' });
  await count(gift, 1);
  await save([{ id: gift.id, category: 'seafood' }]);
  expect([await titles('fruit'), await titles('seafood')]).toEqual([[], ['A']]);
  await save([{ id: gift.id, active: false }]);
  expect(await titles('seafood')).toEqual([]);
});

test('payments at the same moment are all counted', async () => {
  const gift = await createGift(server, { category: 'other' });
  await Promise.all(Array.from({ length: 30 }, () => count(gift, 1)));
  expect(await server.query('select sales from gift_sales where gift_id = $1', [gift.id])).toEqual([
    { sales: 30 },
  ]);
});

test('the week turns over on Monday 00:00 in Japan', async () => {
  await createGift(server, { title: 'A', category: 'rice', rankScore: 9 });
  const gift = await createGift(server, { title: 'B', category: 'rice', rankScore: 1 });
  const paidAt = server.services.clock.now();
  await count(gift, 1);
  await server.setClock('2027-06-20T23:58:00+09:00');
  expect(await titles('rice')).toEqual(['B', 'A']);
  await server.setClock('2027-06-21T00:00:00+09:00');
  expect(await titles('rice')).toEqual(['A', 'B']);

  await count(gift, 1);
  await count(gift, -1, paidAt);
  expect(await titles('rice'), "last week's cancellation leaves this week alone").toEqual(['B', 'A']);

  await server.setClock('2027-07-05T00:00:00+09:00');
  expect(await server.query('select * from gift_sales')).toEqual([]);
});
