import { listCampaigns, listGiftReviews, listGifts, MINUTE_MS } from '@hometown-tax/contract';
import { expect, it } from 'vitest';
import { seedDemoReviews } from '../../src/demo/reviews/seed';
import { useServer } from '../support/server';

const server = useServer({ env: { DEMO_CATALOGUE: 'on' }, now: Date.now() + MINUTE_MS });

it('gives demo gifts varied, marked reviews that their ratings agree with, once', async () => {
  const countDemoReviews = () => server.query('select count(*) from reviews where demo_words is not null');
  const before = await countDemoReviews();
  await seedDemoReviews(server.services);
  expect(await countDemoReviews()).toEqual(before);

  const [gift] = (await server.guest.call(listGifts, { query: { sort: 'reviews' } })).items;
  const { items, nextPage, summary } = await server.guest.call(listGiftReviews, { params: gift });
  expect(summary).toMatchObject({ ratingAvg: gift.ratingAvg, reviewCount: gift.reviewCount });
  expect(nextPage).not.toBeNull();
  expect(new Set(items.filter(({ demo }) => demo).map(({ text }) => text)).size).toBeGreaterThan(18);
});

it('has a campaign marked as a demo', async () => {
  expect((await server.guest.call(listCampaigns)).items).toMatchObject([
    { title: expect.stringContaining('デモ') },
  ]);
});
