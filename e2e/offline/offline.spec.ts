import { createAddress, listGifts, updateAccount } from '@hometown-tax/contract';
import type { Page } from '@playwright/test';
import { button, field, signInWith } from '../auth/helpers';
import { expect, expectAccessible, test } from '../support';

const banner = (page: Page) => page.getByRole('status').filter({ hasText: "You're offline" });
const cards = (page: Page) => page.getByTestId('gift-card').filter({ visible: true });
const installed = (page: Page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => true));

test('acceptance 11: in airplane mode Search shows the cached ranking under the offline banner, and Donate is disabled', async ({
  openApp,
  donor,
  guest,
}) => {
  const [first] = (await guest.call(listGifts, { query: { sort: 'ranking' } })).items;
  const card = (page: Page) => cards(page).filter({ hasText: first.title }).first();
  const page = await openApp({ donor, path: 'search' });
  await installed(page);

  // The app gives up on a device database that takes over ten seconds, as a busy machine's can.
  await expect(async () => {
    await page.context().setOffline(false);
    await page.goto('/app/search');
    await card(page).click();
    await expect(button(page, 'Donate')).toBeEnabled();
    await button(page, 'Back').click();
    await expect(card(page)).toBeVisible();

    await page.context().setOffline(true);
    await expect(banner(page)).toBeVisible();
    // Replies are saved in the background, in turn with reads, so this read shows that they are all in.
    await page.getByRole('searchbox').fill('never searched');
    await expect(page.getByText('This search needs a connection. Here is the saved ranking.')).toBeVisible();
    // After a reload nothing is in memory, so what shows has come from SQLite.
    await page.reload();
    await expect(banner(page)).toBeVisible();
    await expect(card(page)).toBeVisible();
    await expect(page.getByText(/^As of /).filter({ visible: true })).toBeVisible();
    await expectAccessible(page);
    await card(page).click();
    await expect(button(page, 'Donate')).toBeDisabled();
  }).toPass();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect(button(page, 'Donate')).toBeEnabled();
});

test('a second tab, which cannot open the cache, still works', async ({ openApp }) => {
  const first = await openApp({ path: 'search' });
  await expect(cards(first).first()).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/app/search');
  await expect(cards(second).first()).toBeVisible();
});

test("after signing out, the next donor sees nothing of the last one's, offline either", async ({
  openApp,
  donor,
  newDonor,
}) => {
  const place = {
    postalCode: '1000005',
    prefecture: '東京都',
    city: '千代田区',
    line1: '丸の内1-2-3',
  } as const;
  await donor.call(createAddress, { body: { ...place, recipientName: 'Only Hanako', phone: '0312345678' } });
  const page = await openApp({ donor, path: 'addresses' });
  await expect(page.getByText('Only Hanako')).toBeVisible();
  await installed(page);

  await page.goto('/app/account');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await button(page, 'Sign in').click();
  const next = await newDonor();
  await signInWith(page, next);
  await expect(page.getByText(next.email)).toBeVisible();

  await page.context().setOffline(true);
  await page.goto('/app/addresses');
  await expect(button(page, 'Retry')).toBeVisible();
  await expect(page.getByText('Only Hanako')).toBeHidden();
});

test.describe('a server that goes away', () => {
  test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

  test('counts as offline, keeps the form and the session, and is noticed when it is back', async ({
    openApp,
    donor,
    server,
  }) => {
    const page = await openApp({ donor, path: 'profile' });
    await field(page, 'Display name').fill('Momo');
    // It goes away with the save on its way. Any sooner, and the app may notice and disable the button.
    await page.route(
      (url) => url.pathname === updateAccount.path,
      async (route) => {
        if (route.request().method() === updateAccount.method) await server.stop();
        await route.continue();
      },
    );
    const lost = page.waitForEvent('requestfailed', (request) => request.method() === updateAccount.method);
    await button(page, 'Save').click();
    await lost;
    await page.unrouteAll();
    await expect(banner(page)).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();

    await server.restart();
    await expect(banner(page)).toBeHidden({ timeout: 60_000 });
    await expect(field(page, 'Display name')).toHaveValue('Momo');
    await expect(page.getByText(/offline/).filter({ visible: true })).toBeHidden();
    await button(page, 'Save').click();
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  });
});
