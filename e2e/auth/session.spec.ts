import { endAllSessions } from '@hometown-tax/contract';
import { expect, expectAccessible, test } from '../support';
import { button, field, signInWith, storedSession } from './helpers';

const NO_ADDRESSES = /no .*address/i;

test('an expired token is refreshed once for all calls, and the donor notices nothing', async ({
  openApp,
  donor,
}) => {
  const page = await openApp({ path: 'sign-in' });
  await expect(field(page, 'Password')).toBeVisible();
  const { refreshToken, user } = donor.session;
  await page.evaluate((session) => localStorage.setItem('session', JSON.stringify(session)), {
    donorId: user.id,
    accessToken: 'expired',
    refreshToken,
  });
  const refreshes: number[] = [];
  page.on(
    'response',
    (response) => response.url().endsWith('/auth/refresh') && refreshes.push(response.status()),
  );

  await page.goto('/app/addresses');
  await expect(page.getByText(NO_ADDRESSES)).toBeVisible();
  expect(refreshes).toEqual([200]);
  expect((await storedSession(page)).refreshToken).not.toBe(refreshToken);
});

test('a session ended elsewhere returns to the sign-in prompt, which leads back', async ({
  openApp,
  donor,
}) => {
  const page = await openApp({ donor, path: 'addresses' });
  await expect(page.getByText(NO_ADDRESSES)).toBeVisible();
  await donor.call(endAllSessions);
  await page.reload();

  await expect(field(page, 'Password')).toBeVisible();
  expect(await storedSession(page)).toBeNull();
  await signInWith(page, donor);
  await expect(page.getByText(NO_ADDRESSES)).toBeVisible();
});

test('a slow server shows skeletons, then a retry once the call has timed out', async ({
  openApp,
  donor,
}) => {
  const page = await openApp({ donor, path: 'account', serviceWorkers: 'block' });
  const isList = (url: URL) => url.pathname === '/addresses';
  await page.route(isList, () => {});
  await page.goto('/app/addresses');

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(page.getByText('The server is taking too long to answer.')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText("You're offline")).toBeHidden();
  await expectAccessible(page);

  await page.unroute(isList);
  await button(page, 'Retry').click();
  await expect(page.getByText(NO_ADDRESSES)).toBeVisible();
});
