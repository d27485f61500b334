import { readFile } from 'node:fs/promises';
import { createGift, getManagedGift, listGifts, updateGift, uploadPicture } from '@hometown-tax/contract';
import sharp from 'sharp';
import { expect, expectAccessible, test } from '../support';

const giftFields = {
  municipalityCode: '012190',
  category: 'other',
  description: '',
  donationAmount: 10_000,
  shipWindow: '2週間以内',
} as const;

test('an operator lists a gift with a picture, and donors find it', async ({ openConsole, guest }) => {
  const page = await openConsole({ path: 'gifts' });
  await page.getByRole('link', { name: 'New gift' }).click();
  await page.getByLabel('Title', { exact: true }).fill('<b>流氷</b>キャンドル');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByLabel('Donation amount')).toHaveAccessibleDescription(/This is required/);
  await expect(page.getByRole('combobox', { name: 'Municipality' })).toBeFocused();

  await page.keyboard.type('もんべつ');
  await expect(page.getByRole('option', { name: /Monbetsu/ })).toHaveAttribute('aria-selected', 'true');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await page.getByLabel('Category').selectOption('other');
  await page.getByLabel('Donation amount').fill('１２，０００');
  await page.getByLabel('Ship window').fill('2月〜3月');
  await expect(page.getByText('Taken as months 2 to 3.')).toBeVisible();
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'blue' } })
    .png()
    .toBuffer();
  const held = [];
  await page.route(`**${uploadPicture.path}`, (request) => void held.push(request));
  await page.getByLabel('Add a picture').setInputFiles({ name: 'candle.png', mimeType: 'image/png', buffer });
  await expect.poll(() => held.length).toBe(1);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('A picture is still being sent.')).toBeInViewport();
  await held[0].continue();
  await expect(page.getByRole('img', { name: 'Picture 1' })).toHaveJSProperty('naturalWidth', 64);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('row', { name: '<b>流氷</b>キャンドル' })).toContainText('¥12,000');
  const { items } = await guest.call(listGifts, { query: { q: '流氷 キャンドル' } });
  expect(items).toMatchObject([
    { stock: null, municipality: { name: '紋別市' }, images: [expect.any(String)] },
  ]);
});

test('saving a gift keeps the stock that was taken while its form was open', async ({
  openConsole,
  operator,
}) => {
  const { id } = await operator.call(createGift, {
    body: { ...giftFields, title: '木彫りの熊', stock: 10, supplier: '工房' },
  });
  const page = await openConsole({ path: `gifts/${id}` });
  await page.getByLabel('Title', { exact: true }).fill('木彫りの親子熊');
  await page.getByLabel('Supplier').clear();
  await operator.call(updateGift, { params: { id }, body: { stock: 9 } });

  await page.getByRole('link', { name: 'Municipalities' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('status')).toContainText('was saved');
  expect(await operator.call(getManagedGift, { params: { id } })).toMatchObject({
    title: '木彫りの親子熊',
    stock: 9,
    supplier: null,
  });
});

test('the template, filled in, is previewed and then imported', async ({ openConsole, guest }) => {
  const page = await openConsole({ path: 'gifts/import', language: 'ja' });
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'ひな形をダウンロード' }).click();
  const template = await readFile(await (await downloading).path(), 'utf8');
  const rows =
    'K-1,012190,毬藻の置物,その他,,8000,5,2週間以内\r\nK-2,012190,毬藻の鉢,その他,,たくさん,5,2週間以内';
  await page.getByLabel('CSVファイルを選択').setInputFiles({
    name: '1月.csv',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(template + rows),
  });

  await expect(page.getByRole('table', { name: '取り込めない行' })).toContainText('3寄付金額: 「たくさん」');
  await expect(page.getByRole('row', { name: '毬藻の置物' })).toContainText('新規');
  await expectAccessible(page);
  const found = async () => (await guest.call(listGifts, { query: { q: '毬藻' } })).items;
  expect(await found()).toEqual([]);

  await page.getByRole('button', { name: '1行を取り込む' }).click();
  await expect(page.getByText('「1月.csv」を取り込みました。')).toBeVisible();
  expect(await found()).toMatchObject([{ title: '毬藻の置物', donationAmount: 8000 }]);
});

test('an operator suspends a municipality and enters its one-stop link', async ({
  openConsole,
  operator,
  guest,
}) => {
  await operator.call(createGift, {
    body: { ...giftFields, municipalityCode: '134210', title: '島の貝細工' },
  });
  const page = await openConsole({ path: 'municipalities' });
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText('Page 2')).toBeVisible();
  await page.getByLabel('Name or code').fill('小笠原');
  await page.keyboard.press('Enter');
  const row = page.getByRole('row', { name: 'Ogasawara' });
  await row.getByRole('button', { name: 'Edit' }).click();

  await page.getByLabel('Suspend donations').check();
  await page.getByLabel('Link for applying online').fill('example.com');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter a link that starts with https://.');
  await expectAccessible(page);
  await page.getByLabel('Link for applying online').fill('https://example.com/one-stop');
  await page.keyboard.press('Enter');

  await expect(row).toContainText('Suspended');
  await expect(row).toContainText('Online');
  expect((await guest.call(listGifts, { query: { q: '貝細工' } })).items).toEqual([]);
});
