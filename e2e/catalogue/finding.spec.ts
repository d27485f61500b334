import { getService, japanYear, listGifts, updateDeductionPlan } from '@hometown-tax/contract';
import { expect, expectAccessible, smallPhone, test } from '../support';
import { cards, listGift } from './helpers';

test('check 12: "rice" with filters that match nothing shows the empty message and clears them', async ({
  openApp,
}) => {
  const page = await openApp({ path: 'search' });
  await page.getByRole('searchbox').fill('rice');
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Prefecture').selectOption('沖縄県');
  await page.getByLabel('From (yen)').fill('９００,０００');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Show gifts' }).click();

  await expect(page.getByText('No gifts match your search')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(cards(page).first()).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('rice');
});

test('a guest searches for ホタテ in Japanese and opens a gift', async ({ openApp, guest }) => {
  const [scallop] = (await guest.call(listGifts, { query: { q: 'ホタテ' } })).items;
  const page = await openApp({ language: 'ja', viewport: smallPhone });
  await page.getByRole('tab', { name: 'さがす' }).click();
  await page.getByRole('searchbox').fill('ホタテ');
  const card = cards(page).filter({ hasText: scallop.title }).first();
  await expect(card).toContainText(scallop.municipality.name);
  await expect(cards(page).filter({ hasNotText: /ホタテ|ほたて|帆立/ })).toHaveCount(0);
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 400);
  await expectAccessible(page);

  await card.click();
  await expect(page.getByRole('heading', { name: scallop.title })).toBeVisible();
  await expect(page.getByText('デモ用の架空の返礼品です。実際の寄付や発送は行われません。')).toBeVisible();
  await expectAccessible(page);
});

test('going back from a gift far down the list keeps the place', async ({ openApp, guest }) => {
  const first = await guest.call(listGifts, { query: {} });
  const second = await guest.call(listGifts, { query: { page: first.nextPage } });
  const page = await openApp({ path: 'search' });
  const card = cards(page).filter({ hasText: second.items[10].title }).first();
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await card.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card).toBeInViewport();
});

test('a sort and a category apply together', async ({ openApp, guest }) => {
  const [dearest] = (await guest.call(listGifts, { query: { category: 'fruit', sort: 'amount_desc' } }))
    .items;
  const page = await openApp({ path: 'search' });
  await page.getByRole('radio', { name: 'Fruit' }).click();
  await page.getByLabel('Sort').selectOption('amount_desc');
  await expect(cards(page).filter({ hasText: dearest.title }).first()).toBeInViewport();
});

test('the ranking of a category is numbered and leads to the gift', async ({ openApp }) => {
  const page = await openApp({ path: 'search' });
  await page.getByRole('link', { name: 'Ranking' }).click();
  await page.getByRole('radio', { name: 'Meat' }).click();
  const winner = cards(page).filter({ has: page.getByLabel('No. 1', { exact: true }) });
  await expect(winner).toBeVisible();
  await expectAccessible(page);
  await winner.click();
  await expect(page.getByRole('heading', { name: 'About this gift' })).toBeVisible();
});

test('a donor starts from a municipality, and cannot donate for a sold-out gift', async ({
  openApp,
  operator,
}) => {
  await listGift(operator, {
    municipalityCode: '134023',
    title: '青ヶ島のひんぎゃの塩',
    category: 'other',
    stock: 0,
  });
  const page = await openApp({ path: 'municipalities' });
  await page.getByRole('searchbox').fill('aogashima');
  await expect(page.getByRole('button', { name: /Sapporo/ })).toBeHidden();
  await expectAccessible(page);
  await page.getByRole('button', { name: /Aogashima/ }).click();

  const card = cards(page).filter({ hasText: 'ひんぎゃの塩' });
  await expect(card).toContainText('Sold out');
  await expectAccessible(page);
  await card.click();
  await expect(page.getByRole('button', { name: 'Sold out', exact: true })).toBeDisabled();
});

test('"within my balance" keeps only gifts that the balance covers', async ({ openApp, donor, guest }) => {
  const year = japanYear((await guest.call(getService)).now);
  await donor.call(updateDeductionPlan, { params: { year }, body: { simulatedLimit: 7000 } });
  const page = await openApp({ donor, path: 'search' });
  await page.getByLabel('Sort').selectOption('amount_desc');
  await page.getByRole('checkbox', { name: 'Within my balance' }).click();
  await expect(page.getByRole('checkbox', { name: 'Within my balance (¥7,000)' })).toBeChecked();
  await expect(cards(page).first()).toContainText('¥7,000');
  await expect(cards(page).filter({ hasText: /¥\d\d+,000/ })).toHaveCount(0);
});
