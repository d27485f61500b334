import { categories, giftSorts, listGifts } from '@hometown-tax/contract';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { generateGift } from '../../src/demo/gifts/giftGenerator';
import { seededRandom } from '../../src/demo/random';
import { setGiftRatings } from '../../src/subjects/catalogue/ratings';
import { countSale } from '../../src/subjects/catalogue/sales';
import { saveGifts } from '../../src/subjects/catalogue/saveGifts';
import { allPages, createGift, MUNICIPALITY_CODES } from '../support/catalogue';
import { useServer } from '../support/server';

const server = useServer();
let model;

// More gifts than one walk of an index covers, so that both ways of filling a page are used.
const COUNT = 3200;
const prefectureOf = { '012190': '北海道', '012238': '北海道', '062014': '山形県', '152269': '新潟県' };

beforeAll(async () => {
  const random = seededRandom(1);
  const { services } = server;
  const entries = Array.from({ length: COUNT }, (_, number) => ({
    ...generateGift(number),
    municipalityCode: random.pick(MUNICIPALITY_CODES.slice(0, 4)),
    rankScore: random.below(4) / 3,
    active: random.chance(0.95),
  }));
  await services.transaction(async (tx) => {
    const saved = await saveGifts(services, tx, entries);
    model = saved.map(({ id }, index) => {
      const reviewCount = random.chance(0.2) ? 1 + random.below(3) : 0;
      const ratingAvg = reviewCount && (reviewCount + random.below(4 * reviewCount + 1)) / reviewCount;
      const sales = random.chance(0.05) ? 1 + random.below(3) : 0;
      return { ...entries[index], id, giftId: id, ratingAvg, reviewCount, sales };
    });
    await setGiftRatings(
      tx,
      model.filter(({ reviewCount }) => reviewCount),
    );
    for (const { giftId, sales } of model) {
      for (let sale = 0; sale < sales; sale += 1)
        countSale(tx, { giftId, paidAt: services.clock.now(), change: 1 });
    }
  });
  await server.query('analyze');
}, 120_000);

const sortValues = {
  ranking: (gift) => [gift.sales, gift.rankScore],
  rating: (gift) => [gift.ratingAvg, gift.reviewCount],
  reviews: (gift) => [gift.reviewCount, gift.ratingAvg],
  amount: (gift) => [gift.donationAmount, 0],
  amount_desc: (gift) => [gift.donationAmount, 0],
};

function expectedIds({
  q = '',
  category,
  prefecture,
  municipalityCode,
  minAmount = 0,
  maxAmount = Infinity,
  sort,
}) {
  const matching = model.filter(
    (gift) =>
      gift.active &&
      q.split(' ').every((word) => gift.title.includes(word)) &&
      gift.category === (category ?? gift.category) &&
      gift.municipalityCode === (municipalityCode ?? gift.municipalityCode) &&
      (!prefecture || prefectureOf[gift.municipalityCode] === prefecture) &&
      gift.donationAmount >= minAmount &&
      gift.donationAmount <= maxAmount,
  );
  const ascending = matching.sort((a, b) => {
    const [[a1, a2], [b1, b2]] = [a, b].map(sortValues[sort]);
    return a1 - b1 || a2 - b2 || (a.id < b.id ? -1 : 1);
  });
  return (sort === 'amount' ? ascending : ascending.reverse()).map(({ id }) => id);
}

const idsOf = async (query) => (await allPages(server, listGifts, query)).map(({ id }) => id);
const maybe = (...values) => fc.option(fc.constantFrom(...values), { nil: undefined, freq: 2 });

test.each(giftSorts)(
  'by %s, any filters page through exactly the matching gifts, in order',
  async (sort) => {
    const queries = fc.record({
      q: fc.constantFrom('直送', '柱', '化粧箱', '小分け', '直送 1kg', '全12回', '宿泊券', 'kg 限定', '凍'),
      category: maybe(...categories),
      prefecture: maybe('北海道', '山形県'),
      municipalityCode: fc.constantFrom(undefined, undefined, '012190'),
      minAmount: maybe(0, 9000, 10_000, 12_500),
      maxAmount: maybe(12_500, 20_000, 300_000),
    });
    const examples = [
      [{ q: '全12回' }],
      [{ q: '宿泊券' }],
      [{ category: 'fruit', minAmount: 10_000, maxAmount: 10_000 }],
    ];
    await fc.assert(
      fc.asyncProperty(queries, async (query) => {
        expect(await idsOf({ ...query, sort })).toEqual(expectedIds({ ...query, sort }));
      }),
      { seed: 2027, numRuns: 25, examples },
    );
  },
  120_000,
);

test('with no filter, the ranking holds every listed gift once', async () => {
  expect(await idsOf({})).toEqual(expectedIds({ sort: 'ranking' }));
}, 120_000);

test.each(['ranking', 'amount', 'amount_desc'])(
  'by %s, a bound above any gift is a filter like another',
  async (sort) => {
    const countOf = async (range) => (await allPages(server, listGifts, { sort, ...range })).length;
    expect(await countOf({ minAmount: 9_999_999_999 })).toBe(0);
    expect(await countOf({ maxAmount: 9_999_999_999 })).toBe(await countOf({}));
  },
);

test('gifts that arrive between two pages cause no repeat and no gap', async () => {
  const query = { category: 'rice', sort: 'amount' };
  const first = await server.guest.call(listGifts, { query });
  await createGift(server, { category: 'rice', donationAmount: 1000 });
  const second = await server.guest.call(listGifts, { query: { ...query, page: first.nextPage } });
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(expectedIds(query).slice(0, 40));
});

const cursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

test.each([
  ['page', { page: 'not a page' }],
  ['page', { page: cursor([2 ** 40, 0, '00000000-0000-4000-8000-000000000000']) }],
  ['q', { q: 'あ'.repeat(101) }],
  ['q', { q: 'a\u0000' }],
  ['category', { category: 'fish' }],
  ['prefecture', { prefecture: '京都' }],
  ['sort', { sort: 'newest' }],
  ['minAmount', { minAmount: '1.5' }],
  ['maxAmount', { minAmount: 20_000, maxAmount: 10_000 }],
])('a bad %s is refused by name', async (field, query) => {
  expect(await server.guest.refusal(listGifts, { query })).toMatchObject({ status: 400, field });
});
