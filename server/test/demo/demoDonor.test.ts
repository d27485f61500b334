import {
  getDashboard,
  listDonations,
  listFavourites,
  listNotifications,
  logIn,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { DEMO_DONOR } from '../../src/demo/donor/account';
import { demoStory } from '../../src/demo/donor/story';
import { useServer } from '../support/server';

const server = useServer({ env: { DEMO_CATALOGUE: 'on' } });

const signIn = async () =>
  server.withToken((await server.guest.call(logIn, { body: DEMO_DONOR })).accessToken);

test('the demo donor has a saved limit, and donations this year and last', async () => {
  const donor = await signIn();
  const { items } = await donor.call(listDonations);
  const thisYear = Math.max(...items.map(({ fiscalYear }) => fiscalYear));
  expect(items.map(({ state, fiscalYear }) => [state, fiscalYear - thisYear])).toEqual([
    ['shipped', 0],
    ['shipped', 0],
    ['delivered', 0],
    ['delivered', -1],
    ['delivered', -1],
    ['delivered', -1],
  ]);
  const donated = items.slice(0, 3).reduce((sum, { amount }) => sum + amount, 0);
  expect(await donor.call(getDashboard, { query: { year: thisYear } })).toMatchObject({
    donated,
    limit: 57_000,
    balance: 57_000 - donated,
  });
});

test("the demo donor has favourites, has reviewed last year's gifts and has read all but the latest news", async () => {
  const donor = await signIn();
  expect((await donor.call(listFavourites)).items).toHaveLength(4);
  expect((await donor.call(getDashboard)).todos.review).toBe(1);
  const { items } = await donor.call(listNotifications);
  expect(items.slice(0, 4).map(({ readAt }) => readAt === null)).toEqual([true, true, true, false]);
  expect(items.filter(({ readAt }) => readAt === null)).toHaveLength(3);
});

test.each(['2027-01-01T00:05:00+09:00', '2027-12-31T23:55:00+09:00'])(
  "at %s this year's part of the story is this year, and past",
  (time) => {
    for (const { paidAt, lastNewsAt } of demoStory(new Date(time)).slice(3)) {
      const times = [new Date('2027-01-01T00:00:00+09:00'), paidAt, lastNewsAt, new Date(time)].map(Number);
      expect(times).toEqual(times.toSorted((a, b) => a - b));
    }
  },
);
