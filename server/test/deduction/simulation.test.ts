import { getDeductionPlan, runSimulation, updateDeductionPlan } from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';
import { dashboardOf, giveElsewhere, plan } from './helpers';

const server = useServer();
const simulate = (body, caller = server.guest) => caller.call(runSimulation, { body });

test('a guest gets both figures from a salary alone, for this year', async () => {
  expect(await simulate({ salary: 5_000_000 })).toMatchObject({
    fiscalYear: 2027,
    lawYear: 2027,
    limit: 61_000,
    statutoryLimit: 57_000,
    recommendedLimit: 57_000,
    donated: 0,
    balance: 61_000,
    recommendedBalance: 57_000,
    breakdown: { statutory: { income: 3_560_000, taxable: 2_380_000, levy: 235_500, incomeTaxPercent: 5 } },
  });
});

test("a donor's balances count that year's donations, and the lower figure can be the standard one", async () => {
  const donor = await server.signUp();
  await giveElsewhere(donor, { amount: 300_000 });
  await giveElsewhere(donor, { donatedOn: '2026-12-31' });
  const family = { salary: 15_000_000, spouse: true, dep16_18: 1, dep19_22: 1 };
  expect(await simulate(family, donor)).toMatchObject({
    recommendedLimit: 280_000,
    donated: 300_000,
    balance: -20_000,
    statutoryBalance: 36_000,
    recommendedBalance: -20_000,
  });
  expect((await simulate({ ...family, fiscalYear: 2026 }, donor)).donated).toBe(5_000);
});

test.each([null, '', '　'])('social insurance left as %j is estimated', async (socialInsurance) => {
  expect((await simulate({ salary: 5_000_000, socialInsurance })).limit).toBe(61_000);
});

test('a year without a table uses the newest, and says which', async () => {
  expect(await simulate({ salary: 5_000_000, fiscalYear: 2030 })).toMatchObject({
    lawYear: 2027,
    statutoryLimit: 57_000,
  });
});

test.each([
  '5,000,000',
  '５００００００',
  '５，０００，０００円',
  '500万',
  ' 500 万円 ',
  '¥5,000,000',
  '￥５００万',
  '0.05億',
  '5百万',
])('a salary typed as %s', async (salary) => {
  expect((await simulate({ salary })).breakdown.standard.socialInsurance).toBe(750_000);
});

test.each([
  ['512.3万', 5_123_000],
  ['1万5千', 15_000],
  ['500万5000', 5_005_000],
  ['1億', 100_000_000],
  ['0', 0],
])('%s is saved as %i', async (simulatedLimit, amount) => {
  expect((await plan(await server.signUp(), { simulatedLimit })).simulatedLimit).toBe(amount);
});

test.each([
  [-1, 'from ¥0 to ¥100,000,000'],
  ['-500万', 'from ¥0 to ¥100,000,000'],
  [100_000_001, 'from ¥0 to ¥100,000,000'],
  ['9'.repeat(25), 'from ¥0 to ¥100,000,000'],
  [5_000_000.5, 'whole yen'],
  ['5.000.000', 'whole yen'],
  ['500.000', 'whole yen'],
  ['万', 'whole yen'],
  ['500万万', 'whole yen'],
  ['5e6', 'whole yen'],
  ['', 'required'],
  [undefined, 'required'],
])('a salary of %j is refused clearly', async (salary, words) => {
  expect(await server.guest.refusal(runSimulation, { body: { salary } })).toMatchObject({
    status: 400,
    field: 'salary',
    message: expect.stringContaining(words),
  });
});

test('a plan keeps what a change leaves out, and next year is offered its inputs', async () => {
  const donor = await server.signUp();
  await plan(donor, { simulatedLimit: 57_000, inputs: { salary: '500万', depUnder16: 2 } });
  await plan(donor, {});
  expect(await plan(donor, { route: 'tax_return' })).toMatchObject({
    simulatedLimit: 57_000,
    route: 'tax_return',
    inputs: { salary: 5_000_000, depUnder16: 2, socialInsurance: null },
  });
  expect(await donor.call(getDeductionPlan, { params: { year: 2028 } })).toMatchObject({
    simulatedLimit: null,
    route: 'one_stop',
    inputs: null,
    lastYearInputs: { salary: 5_000_000, depUnder16: 2 },
  });
});

test('no limit is no balance, while a limit of 0 is one', async () => {
  const donor = await server.signUp();
  expect(await dashboardOf(donor)).toMatchObject({ limit: null, balance: null });
  await plan(donor, { simulatedLimit: 0 });
  expect(await dashboardOf(donor)).toMatchObject({ limit: 0, balance: 0 });
  await plan(donor, { simulatedLimit: null });
  expect(await dashboardOf(donor)).toMatchObject({ limit: null, balance: null });
});

test('the salary, the limit and notes are not readable in the database or by an operator', async () => {
  const donor = await server.signUp();
  await plan(donor, { simulatedLimit: 7_654_321, inputs: { salary: 8_765_432 } });
  await giveElsewhere(donor, { note: 'private-note' });
  const [row] = await server.query(
    'select saved_limit, inputs, note from deduction_plans join outside_donations using (user_id) where user_id = $1',
    [donor.id],
  );
  expect(Buffer.concat(Object.values(row)).toString('latin1')).not.toMatch(/7654321|8765432|private-note/);
  for (const endpoint of [getDeductionPlan, updateDeductionPlan]) {
    expect((await server.operator.refusal(endpoint, { params: { year: 2027 } })).status).toBe(403);
  }
});
