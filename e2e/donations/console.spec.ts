import { readFile } from 'node:fs/promises';
import { japanDay } from '@hometown-tax/contract';
import { button } from '../auth/helpers';
import { giftFrom, give, readyToDonate } from '../deduction/helpers';
import { expect, expectAccessible, test } from '../support';
import { statesOf } from './helpers';

async function chooseDay(page, { paidAt }) {
  for (const label of ['Paid from', 'Paid until']) await page.getByLabel(label).fill(japanDay(paidAt));
}

test('an operator finds a donation by its receipt number and cancels it', async ({
  openConsole,
  donor,
  operator,
}) => {
  const [ready, gift] = [await readyToDonate(donor), await giftFrom(operator)];
  const [{ receiptNo }] = [await give(ready, gift), await give(ready, gift)];
  const page = await openConsole({ path: 'donations' });
  await page.getByLabel('Receipt number').fill(receiptNo);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('link', { name: /^F\d+$/ })).toHaveText([receiptNo]);
  await expectAccessible(page);

  await page.getByRole('link', { name: receiptNo }).click();
  await button(page, 'Cancel donation').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel donation' }).click();
  await expect(page.getByText('An operator', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect(await statesOf(donor)).toEqual(['paid', 'cancelled']);
});

test("a municipality's donor report downloads with the registered address", async ({
  openConsole,
  donor,
  operator,
}) => {
  const donation = await give(await readyToDonate(donor), await giftFrom(operator, 1));
  const page = await openConsole({ path: 'donor-report' });
  await page.getByLabel('Municipality').fill('根室');
  await page.getByRole('option', { name: /Nemuro/ }).click();
  await chooseDay(page, donation);
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Download CSV').click();
  const rows = (await readFile(await (await download).path(), 'utf8')).split('\n');
  expect(rows.find((row) => row.includes(donation.receiptNo))).toMatch(/山田 花子.*千代田1-1/);
});

test("the charge check finds the processor's books in agreement", async ({
  openConsole,
  donor,
  operator,
}) => {
  const donation = await give(await readyToDonate(donor), await giftFrom(operator));
  const page = await openConsole({ path: 'charge-check' });
  await chooseDay(page, donation);
  await button(page, 'Compare').click();
  await expect(page.getByText('Every charge in this period matches.')).toBeVisible();
  await expectAccessible(page);
});
