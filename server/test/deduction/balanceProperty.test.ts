import { deleteOutsideDonation, updateOutsideDonation } from '@hometown-tax/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createGift, MUNICIPALITY_CODES } from '../support/catalogue';
import { CARDS, donate, donateAndPay, pay } from '../support/donations';
import { useServer } from '../support/server';
import { cancel, dashboardOf, giveElsewhere, plan } from './helpers';

const server = useServer({ env: { RATE_LIMITS: 'off' } });

/** Each step acts through the API, and notes what it meant to do in `entries` and `limits`. It never reads a total back. */
function stepsFor(donor, gifts, entries, limits) {
  const pick = (index, ...states) => {
    const candidates = entries.filter(({ state }) => states.includes(state));
    return candidates[index % candidates.length];
  };
  const here =
    (act, state) =>
    async ({ place, quantity }) => {
      const { id } = await act(donor, gifts[place], { quantity });
      entries.push({ id, state, year: 2027, place, amount: (place + 1) * 3_000 * quantity });
    };
  const move = (from, to, act) => async (step) => {
    const entry = pick(step.index, ...from);
    if (!entry) return;
    await act(entry, step);
    entry.state = to;
  };
  const fieldsOf = ({ place, amount, year }) => ({
    municipalityCode: MUNICIPALITY_CODES[place],
    amount,
    donatedOn: `${year}-02-01`,
  });

  return {
    donate: here(donate, 'unpaid'),
    donateAndPay: here(donateAndPay, 'paid'),
    refuse: move(['unpaid'], 'unpaid', (entry) => pay(donor, entry, CARDS.refused)),
    pay: move(['unpaid'], 'paid', (entry) => pay(donor, entry)),
    cancel: move(['unpaid', 'paid'], 'gone', (entry) => cancel(donor, entry)),
    async enter({ place, amount, year }) {
      const { id } = await giveElsewhere(donor, fieldsOf({ place, amount, year }));
      entries.push({ id, state: 'outside', place, amount, year });
    },
    correct: move(['outside'], 'outside', async (entry, { place, amount, year }) => {
      Object.assign(entry, { place, amount, year });
      await donor.call(updateOutsideDonation, { params: { id: entry.id }, body: fieldsOf(entry) });
    }),
    remove: move(['outside'], 'gone', ({ id }) => donor.call(deleteOutsideDonation, { params: { id } })),
    async setLimit({ amount, year }) {
      await plan(donor, { simulatedLimit: amount }, year);
      limits[year] = amount;
    },
  };
}

function expectedOf(entries, limits, year) {
  const counted = entries.filter((entry) => entry.year === year && ['paid', 'outside'].includes(entry.state));
  const byCode = {};
  let donated = 0;
  for (const { place, amount } of counted) {
    donated += amount;
    byCode[MUNICIPALITY_CODES[place]] = (byCode[MUNICIPALITY_CODES[place]] ?? 0) + amount;
  }
  const oneStop = Object.keys(byCode).length <= 5;
  const inState = (wanted) => entries.filter(({ state }) => state === wanted).length;
  return {
    donated,
    balance: year in limits ? limits[year] - donated : null,
    route: oneStop ? 'one_stop' : 'tax_return',
    todos: {
      pay: inState('unpaid'),
      awaitingGift: inState('paid'),
      review: 0,
      deduction: oneStop ? counted.length * 3 : counted.length + 1,
    },
    byCode,
  };
}

test(
  'after any sequence of steps, the dashboard equals a simple independent sum',
  { timeout: 120_000 },
  async () => {
    const gifts = [];
    for (const [place, municipalityCode] of MUNICIPALITY_CODES.entries()) {
      gifts.push(await createGift(server, { municipalityCode, donationAmount: (place + 1) * 3_000 }));
    }
    const step = fc.record({
      name: fc.constantFrom(...Object.keys(stepsFor()), 'donateAndPay', 'enter'),
      index: fc.nat(50),
      place: fc.nat(gifts.length - 1),
      quantity: fc.integer({ min: 1, max: 10 }),
      amount: fc.integer({ min: 1, max: 300_000 }),
      year: fc.constantFrom(2027, 2027, 2026),
    });
    const routesSeen = new Set();

    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (sequence) => {
        const [donor, entries, limits] = [await server.donor(), [], {}];
        const steps = stepsFor(donor, gifts, entries, limits);
        for (const each of sequence) {
          await steps[each.name](each);
          for (const year of [2026, 2027]) {
            const { donated, balance, route, todos, municipalities } = await dashboardOf(donor, year);
            const byCode = Object.fromEntries(municipalities.map(({ code, amount }) => [code, amount]));
            expect({ donated, balance, route, todos, byCode }).toEqual(expectedOf(entries, limits, year));
            routesSeen.add(route);
          }
        }
      }),
      { seed: 2027, numRuns: 15 },
    );
    expect(routesSeen.size).toBe(2);
  },
);
