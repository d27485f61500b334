import { randomUUID } from 'node:crypto';
import {
  createOutsideDonation,
  deleteOutsideDonation,
  listOutsideDonations,
  MAX_OUTSIDE_DONATIONS_PER_YEAR,
  updateOutsideDonation,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { createGift } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { useServer } from '../support/server';
import { checklistOf, dashboardOf, giveElsewhere, outsideFields, plan, tickAll } from './helpers';

const server = useServer();

test('an entry shares a card with donations made here, and is marked', async () => {
  const donor = await server.donor();
  await plan(donor, { simulatedLimit: 12_000 });
  await donateAndPay(donor, await createGift(server));
  await giveElsewhere(donor, { note: 'いくら' });
  expect(await dashboardOf(donor)).toMatchObject({
    donated: 15_000,
    donatedHere: 10_000,
    donatedElsewhere: 5_000,
    balance: -3_000,
    municipalities: [
      {
        name: '紋別市',
        amount: 15_000,
        amountElsewhere: 5_000,
        donationCount: 2,
        awaitingGift: 1,
        openTasks: 6,
      },
    ],
  });
  expect((await checklistOf(donor)).donations).toMatchObject([
    { enteredByDonor: true, title: 'いくら', donatedOn: '2027-03-01' },
    { enteredByDonor: false, donatedOn: '2027-06-15' },
  ]);
});

test('a corrected date moves the entry, with its ticks, to that year; deleting removes both', async () => {
  const donor = await server.signUp();
  const params = { id: (await giveElsewhere(donor, { note: 'kept' })).id };
  await tickAll(donor);
  const moved = await donor.call(updateOutsideDonation, { params, body: { donatedOn: '2026-12-31' } });
  expect(moved).toMatchObject({ fiscalYear: 2026, amount: 5_000, note: 'kept' });
  expect((await dashboardOf(donor)).donated).toBe(0);
  expect(await dashboardOf(donor, 2026)).toMatchObject({ donated: 5_000, todos: { deduction: 0 } });

  await donor.call(deleteOutsideDonation, { params });
  expect((await donor.call(listOutsideDonations, { query: { year: 2026 } })).items).toEqual([]);
  expect(await server.query('select from deduction_ticks where user_id = $1', [donor.id])).toEqual([]);
});

test('sending an entry again under its id records it once', async () => {
  const [donor, id] = [await server.signUp(), randomUUID()];
  await Promise.all([giveElsewhere(donor, { id }), giveElsewhere(donor, { id })]);
  expect((await dashboardOf(donor)).donated).toBe(5_000);
});

test("another donor's entry cannot be changed, replaced or deleted", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { id } = await giveElsewhere(owner);
  const input = { params: { id }, body: { ...outsideFields, id, amount: 1 } };
  for (const endpoint of [createOutsideDonation, updateOutsideDonation, deleteOutsideDonation]) {
    expect((await other.refusal(endpoint, input)).status).toBe(404);
  }
  expect((await dashboardOf(owner)).donated).toBe(5_000);
});

test.each([
  [{ donatedOn: '2027-06-16' }],
  [{ donatedOn: '2027-02-30' }],
  [{ donatedOn: '2007-12-31' }],
  [{ municipalityCode: '999999' }, 422],
  [{ amount: 0 }],
])('%j is refused at its field', async (fault, status = 400) => {
  const refusal = await (
    await server.signUp()
  ).refusal(createOutsideDonation, { body: { ...outsideFields, ...fault } });
  expect(refusal).toMatchObject({ status, field: Object.keys(fault)[0] });
});

test('a full year takes no more entries, but they can still be corrected', async () => {
  const donor = await server.signUp();
  const { id } = await giveElsewhere(donor);
  await server.query(
    `insert into outside_donations (user_id, fiscal_year, municipality_id, amount, donated_on)
     select user_id, fiscal_year, municipality_id, amount, donated_on from outside_donations, generate_series(2, $2::int) where id = $1`,
    [id, MAX_OUTSIDE_DONATIONS_PER_YEAR],
  );
  expect((await donor.refusal(createOutsideDonation, { body: outsideFields })).code).toBe(
    'too_many_outside_donations',
  );
  expect((await donor.call(updateOutsideDonation, { params: { id }, body: { amount: 1 } })).amount).toBe(1);
});

test('a date in another spelling is refused with an example', async () => {
  const body = { ...outsideFields, donatedOn: '2027/3/1' };
  expect((await (await server.signUp()).refusal(createOutsideDonation, { body })).message).toContain(
    '2027-01-06',
  );
});
