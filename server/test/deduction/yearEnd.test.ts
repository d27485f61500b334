import { getDonation } from '@hometown-tax/contract';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createGift } from '../support/catalogue';
import { CARDS, donate, donateAndPay } from '../support/donations';
import { cancel, checklistOf, dashboardOf, japan, payConfirming, plan, serverAt, tickAll } from './helpers';

afterEach(() => vi.unstubAllEnvs());

async function donorAt(time) {
  const server = await serverAt(time);
  const donor = await server.donor();
  for (const year of [2027, 2028]) await plan(donor, { simulatedLimit: 60_000 }, year);
  const balances = async () => [
    (await dashboardOf(donor, 2027)).balance,
    (await dashboardOf(donor, 2028)).balance,
  ];
  return { server, donor, balances, gift: await createGift(server) };
}

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('on a server in %s', (zone) => {
  test('created at 23:59 and paid at 00:01 counts for the new year, after a warning on each side', async () => {
    vi.stubEnv('TZ', zone);
    const { server, donor, gift, balances } = await donorAt('2027-12-31T23:59');
    const donation = await donate(donor, gift);
    const beforeMidnight = await payConfirming(donor, donation);
    expect(beforeMidnight).toEqual([{ kind: 'year_ending', fiscalYear: 2027 }]);

    await server.setClock(japan('2028-01-01T00:01'));
    const afterMidnight = await payConfirming(donor, donation, beforeMidnight);
    expect(afterMidnight).toEqual([{ kind: 'year_changed', fiscalYear: 2028 }]);
    expect(await payConfirming(donor, donation, afterMidnight)).toBe('paid');
    expect(await balances()).toEqual([60_000, 50_000]);
    expect(await checklistOf(donor)).toMatchObject({
      fiscalYear: 2028,
      donations: [{ donatedOn: '2028-01-01' }],
    });
  });
});

test('a charge made at 23:59 whose reply is lost until 00:05 stays in the old year', async () => {
  const { server, donor, gift, balances } = await donorAt('2027-12-31T23:59');
  const { id, state } = await donateAndPay(donor, gift, { card: CARDS.lostReply });
  expect(state).toBe('pending_payment');
  await server.setClock(japan('2028-01-01T00:05'));
  expect(await donor.call(getDonation, { params: { id } })).toMatchObject({
    state: 'paid',
    fiscalYear: 2027,
  });
  expect(await balances()).toEqual([50_000, 60_000]);
});

test("cancelling in January a donation paid in December changes last year's balance only", async () => {
  const { server, donor, gift, balances } = await donorAt('2027-12-20T12:00');
  const december = await donateAndPay(donor, gift, { quantity: 2 });
  await server.setClock(japan('2028-01-05T12:00'));
  await donateAndPay(donor, gift);
  expect(await balances()).toEqual([40_000, 50_000]);
  await cancel(donor, december);
  expect(await balances()).toEqual([60_000, 50_000]);
});

test("last year's open tasks lead until 15 March, and stay on the dashboard through March", async () => {
  const { server, donor, gift } = await donorAt('2027-12-20T12:00');
  await donateAndPay(donor, gift);

  await server.setClock(japan('2028-01-10T23:50'));
  expect(await checklistOf(donor)).toMatchObject({ fiscalYear: 2027, daysLeft: 0, oneStopObstacles: [] });
  expect(await dashboardOf(donor)).toMatchObject({
    year: 2028,
    donated: 0,
    todos: { awaitingGift: 1, deduction: 3 },
    lastYear: { openTasks: 3, deadline: '2028-01-10' },
  });

  await server.setClock(japan('2028-01-11T00:00'));
  expect((await checklistOf(donor)).oneStopObstacles).toEqual(['forms_late']);
  await server.setClock(japan('2028-03-15T23:50'));
  expect((await checklistOf(donor)).fiscalYear).toBe(2027);
  await server.setClock(japan('2028-03-31T23:50'));
  expect((await checklistOf(donor)).fiscalYear).toBe(2028);
  expect((await dashboardOf(donor)).todos.deduction).toBe(3);
  await server.setClock(japan('2028-04-01T00:00'));
  expect(await dashboardOf(donor)).toMatchObject({ todos: { deduction: 0 }, lastYear: null });

  await tickAll(donor, 2027);
  expect((await checklistOf(donor, 2027)).oneStopObstacles).toEqual([]);
});
