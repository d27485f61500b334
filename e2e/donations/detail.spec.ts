import { button } from '../auth/helpers';
import { balanceOn, giftFrom, give, readyToDonate, saveLimit } from '../deduction/helpers';
import { expect, expectAccessible, test } from '../support';
import { expectThanks, leaveUnpaid, statesOf } from './helpers';

const rowsOn = (page) => page.getByRole('button', { name: /ホタテ貝柱/ });

test('an unpaid donation is reached from Home, shows its time left, and is paid', async ({
  openApp,
  donor,
  operator,
}) => {
  await leaveUnpaid(await readyToDonate(donor), await giftFrom(operator));
  const page = await openApp({ donor });
  await button(page, 'To pay 1').click();
  await rowsOn(page).click();
  await expect(page.getByText(/^\d+ min \d+ s left to pay$/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pay ¥10,000').click();
  await button(page, 'Accepted').click();
  await expectAccessible(page);
  await button(page, 'Pay ¥10,000').click();
  await expectThanks(page);
  await button(page, 'Back').click();
  await expect(page.getByText('Nothing to pay')).toBeVisible();
});

test('cancelling refunds the card and gives the balance back at once', async ({
  openApp,
  donor,
  operator,
}) => {
  await saveLimit(donor, 60_000);
  await give(await readyToDonate(donor), await giftFrom(operator));
  const page = await openApp({ donor });
  await expect(balanceOn(page)).toContainText('¥50,000');
  await page.getByRole('button', { name: /^Monbetsu/ }).click();
  await rowsOn(page).click();
  await button(page, 'Cancel donation').click();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText(/^¥10,000 was refunded to your card/)).toBeVisible();
  await expect(page.getByText(/\(void\)$/)).toBeVisible();
  expect(await statesOf(donor)).toEqual(['cancelled']);

  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Donations' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(balanceOn(page)).toContainText('¥60,000');
});

test('the list narrows by municipality and by what is to do', async ({ openApp, donor, operator }) => {
  const ready = await readyToDonate(donor);
  await give(ready, await giftFrom(operator, 0));
  await leaveUnpaid(ready, await giftFrom(operator, 1));
  const page = await openApp({ donor, path: 'donations?municipalityCode=012190' });
  await expect(rowsOn(page)).toHaveText([/Monbetsu/]);
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Monbetsu, Hokkaido' }).click();
  await expect(rowsOn(page)).toHaveCount(2);
  await page.getByRole('tab', { name: 'To pay' }).click();
  await expect(rowsOn(page)).toHaveText([/Nemuro/]);
  await page.getByRole('tab', { name: 'To review' }).click();
  await expect(page.getByText('No gifts waiting for a review')).toBeVisible();
});
