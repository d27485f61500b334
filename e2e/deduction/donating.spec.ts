import { payDonation } from '@hometown-tax/contract';
import { button } from '../auth/helpers';
import { confirmButton, expectThanks, openDonate, payWith, statesOf } from '../donations/helpers';
import { expect, expectAccessible, test } from '../support';
import { balanceOn, giftFrom, give, readyToDonate, saveLimit } from './helpers';

test('acceptance 3: with a saved limit of 60,000, paying for a 10,000 gift leaves a balance of 50,000', async ({
  openApp,
  donor,
  operator,
}) => {
  await saveLimit(donor, 60_000);
  const { page } = await openDonate({ openApp, donor, operator });
  const after = page.getByText('Balance after this donation').locator('..');
  await button(page, 'Increase Quantity').click();
  await expect(after).toContainText('¥40,000');
  await button(page, 'Decrease Quantity').click();
  await payWith(page, 'Accepted');
  await expectThanks(page);
  await button(page, 'Back').click();
  await expect(balanceOn(page)).toContainText('¥50,000');
  expect(await statesOf(donor)).toEqual(['paid']);
});

test('acceptance 8: after five municipalities on one-stop, a sixth switches the route to a tax return, with a warning', async ({
  openApp,
  donor,
  operator,
}) => {
  const ready = await readyToDonate(donor);
  for (const nth of [1, 2, 3, 4, 5]) await give(ready, await giftFrom(operator, nth));
  const { page } = await openDonate({ openApp, donor, operator });
  await payWith(page, 'Accepted');
  await expect(page.getByText('This is your sixth municipality')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Donate anyway').click();
  await expectThanks(page);

  await button(page, 'Back').click();
  await expect(page.getByText('Your route has switched to a tax return')).toBeVisible();
  await button(page, 'See the steps').click();
  await expect(page.getByRole('radio', { name: /^Tax return/ })).toBeChecked();
});

test('passing the limit is confirmed against fresh figures, and going back makes no donation', async ({
  openApp,
  donor,
  operator,
}) => {
  await saveLimit(donor, 60_000);
  const { page } = await openDonate({ openApp, donor, operator });
  await expect(page.getByText('¥50,000')).toBeVisible();
  await saveLimit(donor, 7_000);
  await payWith(page, 'Accepted');
  await expect(page.getByText('¥3,000 over your limit')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Back' }).click();
  expect(await statesOf(donor)).toEqual([]);

  await confirmButton(page).click();
  await button(page, 'Donate anyway').click();
  await expectThanks(page);
});

test('retrying a payment whose reply never reached the phone pays once, and does not count it twice', async ({
  openApp,
  donor,
  operator,
}) => {
  await saveLimit(donor, 15_000);
  const { page } = await openDonate({ openApp, donor, operator }, { serviceWorkers: 'block' });
  await page.route(
    (url) => url.pathname.endsWith('/pay'),
    async (route) => {
      const [, , id] = new URL(route.request().url()).pathname.split('/');
      const headers = { 'Idempotency-Key': route.request().headers()['idempotency-key'] };
      await donor.call(payDonation, { params: { id }, body: route.request().postDataJSON() }, { headers });
      await route.abort();
    },
    { times: 1 },
  );
  await payWith(page, 'Accepted');
  await expect(page.getByText(/^We got no answer/)).toBeVisible();
  await confirmButton(page).click();
  await expectThanks(page);
  expect(await statesOf(donor)).toEqual(['paid']);
});
