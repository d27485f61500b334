import { readFile } from 'node:fs/promises';
import { cancelOwnDonation, getDonation } from '@hometown-tax/contract';
import iconv from 'iconv-lite';
import { expect, expectAccessible, test } from '../support';
import { giverOf, TRACKING_NO } from './helpers';

test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

test('an operator exports parcels, settles a request, imports results and retracts one', async ({
  openConsole,
  donor,
  operator,
}) => {
  const give = await giverOf(donor, operator);
  const [kept, regretted] = [await give({ supplier: '北の水産' }), await give({ supplier: '北の水産' })];
  const stateOf = async ({ id }) => (await donor.call(getDonation, { params: { id } })).state;

  const page = await openConsole({ path: 'shipment-export' });
  await page.getByRole('button', { name: 'Export the parcels of 北の水産' }).click();
  const saving = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Export' }).click();
  expect(await readFile(await (await saving).path(), 'utf8')).toContain(`${kept.receiptNo},北の水産`);
  await expect(page.getByText('No parcel is waiting')).toBeVisible();
  await expectAccessible(page);

  await donor.call(cancelOwnDonation, { params: { id: regretted.id } });
  await page.getByRole('link', { name: 'Shipments' }).click();
  await page.getByRole('button', { name: /Needs attention/ }).click();
  await expect(page.getByRole('row', { name: regretted.receiptNo })).toContainText('Cancellation request');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Nothing needs attention.')).toBeVisible();
  expect(await stateOf(regretted)).toBe('cancelled');

  await page.getByRole('link', { name: 'Import results' }).click();
  const rows = [
    'お客様管理番号,伝票番号',
    `${kept.receiptNo},${TRACKING_NO}`,
    `${kept.receiptNo},4.90715E+11`,
  ];
  const buffer = iconv.encode(rows.join('\r\n'), 'cp932');
  await page.getByLabel('Choose a CSV file').setInputFiles({ name: 'b2.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByRole('table', { name: 'Rows that cannot be imported' })).toContainText(
    '3Excel has turned',
  );
  await expectAccessible(page);
  expect(await stateOf(kept)).toBe('preparing');
  await page.getByRole('button', { name: 'Import 1 row' }).click();
  await expect(page.getByText('“b2.csv” was imported.')).toBeVisible();

  await page.getByRole('link', { name: 'Shipments' }).click();
  await page.getByRole('button', { name: /In transit/ }).click();
  await page.getByRole('link', { name: kept.receiptNo }).click();
  await page.getByRole('button', { name: 'Show the address' }).click();
  await expect(page.getByText('試験 太郎')).toBeVisible();
  await page
    .getByRole('row', { name: /Shipped/ })
    .getByRole('button', { name: 'Retract' })
    .click();
  await page.getByLabel('Reason').fill('Still at the supplier');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Retracted: Still at the supplier')).toBeVisible();
  await expectAccessible(page);
  expect(await stateOf(kept)).toBe('preparing');
});

test('an operator updates many parcels at once', async ({ openConsole, donor, operator }) => {
  await (
    await giverOf(donor, operator)
  )({ parcelCount: 3 });
  const page = await openConsole({ path: 'shipments' });
  await page.getByRole('button', { name: 'Select this page' }).click();
  await page.getByRole('checkbox').last().uncheck();
  await page.getByRole('button', { name: 'Update 2 selected' }).click();
  await page.getByRole('dialog').getByLabel('Status').selectOption('preparing');
  await page.getByRole('button', { name: 'Record' }).click();
  await expect(page.getByRole('group', { name: 'Queues' })).toContainText('To prepare1To ship2');
});
