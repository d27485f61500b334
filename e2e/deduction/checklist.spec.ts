import { updateDeductionPlan } from '@hometown-tax/contract';
import { button } from '../auth/helpers';
import { expect, expectAccessible, test } from '../support';
import { balanceOn, dashboardOf, giftFrom, give, giveElsewhere, readyToDonate, saveLimit } from './helpers';

const progressOn = (page) => page.getByRole('progressbar', { name: 'Deduction progress' });

test('acceptance 9: ticking all one-stop tasks of a donation raises the progress and lowers the to-do count', async ({
  openApp,
  donor,
  operator,
}) => {
  const ready = await readyToDonate(donor);
  for (const nth of [0, 1]) await give(ready, await giftFrom(operator, nth));
  const page = await openApp({ donor });
  await button(page, 'Deduction steps 6').click();
  await expect(progressOn(page)).toHaveAttribute('aria-valuenow', '0');

  for (const task of await page
    .getByRole('group', { name: /Nemuro/ })
    .getByRole('checkbox')
    .all())
    await task.check();
  await expect(progressOn(page)).toHaveAttribute('aria-valuenow', '50');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(button(page, 'Deduction steps 3')).toBeVisible();
});

test('a donor who must file is offered the return, and can print a summary', async ({ openApp, donor }) => {
  const { fiscalYear: year } = await giveElsewhere(donor, 0, 12_000);
  await donor.call(updateDeductionPlan, { params: { year }, body: { inputs: { salary: 21_000_000 } } });
  const page = await openApp({ donor, path: 'deduction' });
  await button(page, 'Switch to a tax return').click();
  await expect(page.getByText(`15 Mar ${year + 1}`)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Filed the tax return/ })).toBeVisible();

  await button(page, 'Print a summary').click();
  await expect(page.frameLocator('iframe').getByText('¥12,000').last()).toBeAttached();
});

test('offline, the last balance shows with its time, and ticks survive a restart of the app and sync later', async ({
  openApp,
  donor,
}) => {
  await saveLimit(donor, 60_000);
  await giveElsewhere(donor, 0, 12_000);
  const page = await openApp({ donor });
  const tasks = page.getByRole('checkbox');
  await page.evaluate(() => navigator.serviceWorker.ready);

  // Replies are saved in the background, and only showing one offline tells that it is done.
  await expect(async () => {
    await page.context().setOffline(false);
    await page.goto('/app/');
    await button(page, 'Deduction steps 3').click();
    await expect(page).toHaveURL(/year=/);
    await expect(tasks).toHaveCount(3);
    await expectAccessible(page);
    await page.context().setOffline(true);
    await page.reload();
    await expect(tasks).toHaveCount(3);
  }).toPass();

  for (const nth of [0, 1, 2]) await tasks.nth(nth).check();
  await tasks.nth(1).uncheck();
  await expect(page.getByText(/^3 changes are kept on this device/)).toBeVisible();

  await page.goto('/app/');
  await expect(balanceOn(page)).toContainText('¥48,000');
  await expect(page.getByText(/^As of /)).toBeVisible();
  await button(page, 'Deduction steps 3').click();
  await expect(page.getByText('2 of 3 steps done')).toBeVisible();
  expect((await dashboardOf(donor)).todos.deduction).toBe(3);

  await page.context().setOffline(false);
  await expect.poll(async () => (await dashboardOf(donor)).todos.deduction).toBe(1);
  await expect(tasks.nth(1)).not.toBeChecked();
  await button(page, 'Back').click();
  await expect(button(page, 'Deduction steps 1')).toBeVisible();
});
