import {
  createReview,
  getDonationSummary,
  listMoveNotices,
  setDeductionTask,
  updateDeductionPlan,
  updateMunicipality,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { createGift, MUNICIPALITY_CODES } from '../support/catalogue';
import { donate, donateAndPay, pay } from '../support/donations';
import { useServer } from '../support/server';
import { deliver } from '../support/shipments';
import {
  cancel,
  checklistOf,
  dashboardOf,
  giveElsewhere,
  giveToMunicipalities,
  plan,
  tick,
  tickAll,
} from './helpers';

const server = useServer();
const statesOf = async (donor) => (await checklistOf(donor)).items.map(({ kind, done }) => [kind, done]);

test('the four to-dos follow a donation from unpaid to reviewed', async () => {
  const donor = await server.donor();
  const todos = async () => (await dashboardOf(donor)).todos;
  const unpaid = await donate(donor, await createGift(server));
  expect(await todos()).toEqual({ pay: 1, awaitingGift: 0, review: 0, deduction: 0 });
  const donation = await pay(donor, unpaid);
  expect(await todos()).toEqual({ pay: 0, awaitingGift: 1, review: 0, deduction: 3 });
  await deliver(server, donation);
  expect(await todos()).toEqual({ pay: 0, awaitingGift: 0, review: 1, deduction: 3 });
  await donor.call(createReview, {
    body: { donationId: donation.id, stars: 4, text: 'とてもおいしかったです。' },
  });
  await tickAll(donor);
  expect(await todos()).toEqual({ pay: 0, awaitingGift: 0, review: 0, deduction: 0 });
});

test('each route has its tasks and deadline, and switching keeps what was ticked', async () => {
  const donor = await server.signUp();
  await giveElsewhere(donor);
  const oneStop = await checklistOf(donor);
  expect(oneStop).toMatchObject({ route: 'one_stop', deadline: '2028-01-10', daysLeft: 209 });
  await tick(donor, oneStop.items[0]);

  await plan(donor, { route: 'tax_return' });
  expect(await checklistOf(donor)).toMatchObject({ routeReason: 'chosen', deadline: '2028-03-15' });
  expect((await dashboardOf(donor)).todos.deduction).toBe(2);
  await tickAll(donor);

  await plan(donor, { route: 'one_stop' });
  expect(await statesOf(donor)).toEqual([
    ['request_form', true],
    ['form_sent', false],
    ['id_docs_sent', false],
  ]);
  await plan(donor, { route: 'tax_return' });
  expect(await statesOf(donor)).toEqual([
    ['receipt_received', true],
    ['return_filed', true],
  ]);
});

test('a tick sent twice keeps its first time, and can be taken back', async () => {
  const donor = await server.signUp();
  await giveElsewhere(donor);
  await plan(donor, { route: 'tax_return' });
  for (const task of (await checklistOf(donor)).items) {
    const first = await tick(donor, task);
    await server.advance(1_000);
    expect(await tick(donor, task)).toEqual({ ...task, done: true, doneAt: first.doneAt });
    expect(await tick(donor, task, false)).toEqual(task);
  }
});

test('a sixth municipality, a prefecture included, ends one-stop until it is cancelled', async () => {
  const donor = await server.donor();
  await giveToMunicipalities(donor, 4);
  await giveElsewhere(donor, { municipalityCode: '010006' });
  await giveElsewhere(donor);
  expect((await dashboardOf(donor)).route).toBe('one_stop');

  const sixth = await donateAndPay(
    donor,
    await createGift(server, { municipalityCode: MUNICIPALITY_CODES[5] }),
  );
  expect(await dashboardOf(donor)).toMatchObject({
    route: 'tax_return',
    routeReason: 'too_many_municipalities',
  });
  const change = { params: { year: 2027 }, body: { route: 'one_stop', simulatedLimit: 1_000 } };
  expect(await donor.refusal(updateDeductionPlan, change)).toMatchObject({ status: 409, field: 'route' });

  await cancel(donor, sixth);
  expect(await dashboardOf(donor)).toMatchObject({
    route: 'one_stop',
    limit: null,
    todos: { deduction: 18 },
  });
});

test("a cancelled donation's tasks, another donor's and made-up ones are not found", async () => {
  const [donor, other] = [await server.donor(), await server.signUp()];
  const donation = await donateAndPay(donor, await createGift(server));
  const [{ id }] = (await checklistOf(donor)).items;
  const statusOf = async (caller, taskId) =>
    (await caller.refusal(setDeductionTask, { body: { id: taskId, done: true } })).status;
  expect(await statusOf(other, id)).toBe(404);
  for (const madeUp of ['', '2027:form_sent', `${donation.id}:return_filed`, `${donation.id}:x`]) {
    expect(await statusOf(donor, madeUp)).toBe(404);
  }
  await cancel(donor, donation);
  expect(await statusOf(donor, id)).toBe(404);
});

test.each([
  [{ salary: 20_000_000, medicalCosts: 100_000 }, []],
  [{ salary: 20_000_001 }, ['high_salary']],
  [{ salary: 5_000_000, medicalCosts: 100_001 }, ['medical_costs']],
])('with %j the obstacles to one-stop are %j', async (inputs, obstacles) => {
  const donor = await server.signUp();
  await plan(donor, { inputs });
  expect((await checklistOf(donor)).oneStopObstacles).toEqual(obstacles);
});

test('a move must be told to the municipalities that hold a form, at the address the operator entered', async () => {
  const donor = await server.signUp();
  const where = { oneStopAddress: '根室市常盤町2-27', oneStopUrl: 'https://example.com/one-stop' };
  await server.operator.call(updateMunicipality, { params: { code: MUNICIPALITY_CODES[1] }, body: where });
  await giveElsewhere(donor, { municipalityCode: MUNICIPALITY_CODES[1] });
  await tickAll(donor);
  await giveElsewhere(donor);
  expect((await donor.call(listMoveNotices)).items).toMatchObject([
    { fiscalYear: 2027, deadline: '2028-01-10', municipalities: [{ name: '根室市', ...where }] },
  ]);
  await plan(donor, { route: 'tax_return' });
  expect((await donor.call(listMoveNotices)).items).toEqual([]);
});

test("the summary lists the year's live donations, and people's text stays text", async () => {
  const donor = await server.donor({ name: '<b>太郎</b>' });
  const gift = await createGift(server, { title: '<script>米</script>' });
  const [kept, cancelled] = [await donateAndPay(donor, gift), await donateAndPay(donor, gift)];
  await cancel(donor, cancelled);
  await giveElsewhere(donor, { note: '<img src=x>' });
  const page = (await donor.call(getDonationSummary)).toString();
  for (const text of [
    kept.receiptNo,
    '¥15,000',
    'entered by you',
    '&lt;script&gt;米',
    '&lt;b&gt;太郎',
    '&lt;img',
  ]) {
    expect(page).toContain(text);
  }
  expect(page).not.toContain(cancelled.receiptNo);
});
