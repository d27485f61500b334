import { randomUUID } from 'node:crypto';
import { updateGift } from '@hometown-tax/contract';
import { button, field } from '../auth/helpers';
import { cards } from '../catalogue/helpers';
import { giftFrom, readyToDonate } from '../deduction/helpers';
import { expect, expectAccessible, test } from '../support';
import {
  confirmButton,
  donationsOf,
  expectThanks,
  leaveUnpaid,
  openDonate,
  payWith,
  reviewWith,
  statesOf,
} from './helpers';

test.describe('on a new server', () => {
  test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

  test('a newcomer finds ホタテ, signs up, pays, and sees the donation after a restart', async ({
    openApp,
    operator,
    server,
  }) => {
    await giftFrom(operator);
    const page = await openApp({ path: 'search' });
    await page.getByRole('searchbox').or(page.getByRole('textbox')).fill('ホタテ');
    await cards(page).first().click();
    await page.getByRole('button', { name: /^Donate/ }).click();
    await button(page, 'Create an account').click();
    await field(page, 'Display name').fill('Taro');
    await field(page, 'Email').fill(`${randomUUID()}@example.com`);
    await field(page, 'Password').fill('a long enough password');
    await button(page, 'Create account').click();

    await field(page, 'Recipient name').fill('山田 太郎');
    await field(page, 'Postal code').fill('１００－０００５');
    await expect(field(page, 'City')).toHaveValue('千代田区');
    await field(page, 'Town and street number').fill('丸の内1-2-3');
    await field(page, 'Card number').fill('４２４２ ４２４２ ４２４２ ４２４２');
    await field(page, 'Expiry month').fill('09');
    await field(page, 'Expiry year').fill('39');
    await field(page, 'Security code').fill('123');
    await field(page, 'Name on card').fill('TARO YAMADA');
    await button(page, 'Review donation').click();
    await expect(field(page, 'Phone number')).toHaveAttribute('aria-invalid', 'true');
    await expectAccessible(page);
    await field(page, 'Phone number').fill('０９０-１２３４-５６７８');
    await button(page, 'Review donation').click();

    await expect(page.getByText('Card ending in 4242')).toBeVisible();
    await expectAccessible(page);
    await confirmButton(page).click();
    await expectThanks(page);
    await expectAccessible(page);

    const receiptNo = await page.getByText(/^F\d{11}$/).textContent();
    await server.restart();
    await page.reload();
    await expect(page.getByText(receiptNo)).toBeVisible();
    await expect(page.getByText('Paid', { exact: true }).first()).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test('acceptance 4: a refused card leaves the donation payment_failed, keeps the form and shows the reason', async ({
  openApp,
  donor,
  operator,
}) => {
  const { page } = await openDonate({ openApp, donor, operator });
  await button(page, 'Increase Quantity').click();
  await payWith(page, 'Refused');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(page.getByLabel('Card number', { exact: true })).toBeInViewport();
  const [refused] = await donationsOf(donor);
  expect(refused).toMatchObject({ state: 'payment_failed', amount: 20_000 });
  await expect(page.getByRole('alert')).toContainText(/card/i);
  await expect(field(page, 'Card number')).toHaveValue('4000 0000 0000 0002');
  await expectAccessible(page);

  await payWith(page, 'Accepted');
  await expectThanks(page);
  expect(await donationsOf(donor)).toMatchObject([{ id: refused.id, state: 'paid', amount: 20_000 }]);
});

test('an amount that changed since the review is asked again', async ({ openApp, donor, operator }) => {
  const { page, gift } = await openDonate({ openApp, donor, operator });
  await reviewWith(page, 'Accepted');
  await expect(confirmButton(page)).toHaveText(/¥10,000/);
  await operator.call(updateGift, { params: { id: gift.id }, body: { donationAmount: 12_000 } });
  await confirmButton(page).click();
  await expect(confirmButton(page)).toHaveText(/¥12,000/);
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await donationsOf(donor)).toEqual([]);

  await confirmButton(page).click();
  await expectThanks(page);
  expect(await donationsOf(donor)).toMatchObject([{ amount: 12_000 }]);
});

test('a double tap makes one donation', async ({ openApp, donor, operator }) => {
  const { page } = await openDonate({ openApp, donor, operator });
  await reviewWith(page, 'Accepted');
  await confirmButton(page).evaluate((confirm: HTMLElement) => [confirm.click(), confirm.click()]);
  await expectThanks(page);
  expect(await statesOf(donor)).toEqual(['paid']);
});

test('a refused 3-D Secure challenge keeps the form, and an approved one pays', async ({
  openApp,
  donor,
  operator,
}) => {
  const { page } = await openDonate({ openApp, donor, operator });
  const challenge = page.frameLocator('iframe');
  await payWith(page, '3-D Secure');
  await challenge.getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await payWith(page, '3-D Secure');
  await challenge.getByRole('button', { name: 'Approve' }).click();
  await expectThanks(page);
  expect(await statesOf(donor)).toEqual(['paid']);
});

test('a charge whose reply the processor loses is looked up, and shown as paid', async ({
  openApp,
  donor,
  operator,
}) => {
  const { page } = await openDonate({ openApp, donor, operator });
  await payWith(page, 'Lost reply');
  await expectThanks(page);
  expect(await statesOf(donor)).toEqual(['paid']);
});

test("a card entered on the processor's page pays by token", async ({ openApp, donor, operator }) => {
  const { page } = await openDonate({ openApp, donor, operator });
  await page.getByRole('checkbox', { name: /processor's page/ }).check();
  await button(page, 'Review donation').click();
  await confirmButton(page).click();
  const entry = page.frameLocator('iframe');
  const card = {
    'Card number': '4242424242424242',
    'Expiry month': '12',
    'Expiry year': '2039',
    'Security code': '123',
    'Name on card': 'TARO',
  };
  for (const [label, value] of Object.entries(card)) await entry.getByLabel(label).fill(value);
  await entry.getByRole('button', { name: 'Use this card' }).click();
  await expectThanks(page);
  expect(await statesOf(donor)).toEqual(['paid']);
});

test('a double tap on Review stops at the review step', async ({ openApp, donor, operator }) => {
  const { page } = await openDonate({ openApp, donor, operator });
  await button(page, 'Accepted').click();
  await button(page, 'Review donation').click({ trial: true });
  // Timers are held, so that the second tap is as quick on a slow machine as on a fast one.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Review donation').click();
  const { x, y, width, height } = await confirmButton(page).boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  await button(page, 'Change something').click();
  await expect(button(page, 'Review donation')).toBeVisible();
  expect(await statesOf(donor)).toEqual([]);
});

test('a forgotten street number is asked about, and a slip can be put right from the form', async ({
  openApp,
  donor,
  operator,
}) => {
  const page = await openApp({ donor, path: `gifts/${(await giftFrom(operator)).id}/donate` });
  await field(page, 'Recipient name').fill('山田 太郎');
  await field(page, 'Postal code').fill('1500001');
  await expect(field(page, 'Town and street number')).toHaveValue('神宮前');
  await field(page, 'Phone number').fill('09012345678');
  await reviewWith(page, 'Accepted');
  await button(page, 'It has none').click();
  await button(page, 'Change something').click();

  await button(page, 'Edit this address').click();
  await field(page, 'Town and street number').fill('神宮前1-2');
  await button(page, 'Save').click();
  await button(page, 'Open my details').click();
  await expect(field(page, 'Full name, as registered')).toBeVisible();
  await field(page, 'Town and street number').fill('神宮前1-2');
  await button(page, 'Save').click();
  await button(page, 'Review donation').click();
  await expect(confirmButton(page)).toBeVisible();
  await expect(page.getByText('東京都渋谷区神宮前1-2').filter({ visible: true })).toHaveCount(2);
});

test("a gift held by the donor's own unpaid donation leads to it", async ({ openApp, donor, operator }) => {
  const gift = await giftFrom(operator);
  const { receiptNo } = await leaveUnpaid(await readyToDonate(donor), gift);
  const page = await openApp({ donor, path: `gifts/${gift.id}` });
  await button(page, 'Pay or cancel it').click();
  await expect(page.getByText(receiptNo)).toBeVisible();
});
