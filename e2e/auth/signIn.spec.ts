import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { getAccount, logIn } from '@hometown-tax/contract';
import { expect, expectAccessible, test } from '../support';
import { button, field, signInWith, storedSession } from './helpers';

test('a guest signs up, stays signed in across a reload, and signs out', async ({ openApp, donor }) => {
  const page = await openApp({ path: 'account' });
  await button(page, 'Create an account').click();
  await button(page, 'Create account').click();
  await expect(
    page.getByText('Use at least 8 characters.').or(page.getByText('This is required.')).first(),
  ).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Display name').fill('Taro');
  await field(page, 'Email').fill(donor.email);
  await field(page, 'Password').fill('a long enough password');
  await button(page, 'Create account').click();
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Display name')).toHaveValue('Taro');

  const email = `${randomUUID()}@example.com`;
  await field(page, 'Email').fill(email);
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/\/app\/account$/);
  await page.reload();
  await expect(page.getByText(email)).toBeVisible();

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText(email)).toBeHidden();
  expect(await storedSession(page)).toBeNull();
});

test('a wrong password is refused with the reason, and the form is kept', async ({ openApp, donor }) => {
  const page = await openApp({ path: 'sign-in' });
  await signInWith(page, { ...donor, password: 'not the password' });
  await expect(page.getByRole('alert').filter({ hasText: /password/i })).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(donor.email);
  await expectAccessible(page);

  await signInWith(page, donor);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect(await storedSession(page)).toMatchObject({ donorId: donor.session.user.id });
});

test('a forgotten password is reset through the mailed link, once', async ({
  openApp,
  donor,
  guest,
  server,
}) => {
  const page = await openApp({ path: 'sign-in' });
  await button(page, 'Forgot your password?').click();
  await expect(button(page, 'Send reset link')).toBeVisible();
  await field(page, 'Email').fill(donor.email);
  await expectAccessible(page);
  await button(page, 'Send reset link').click();
  await expect(page.getByRole('dialog')).toContainText(donor.email);
  await expectAccessible(page);

  const folder = join(server.dataDir, 'mail', donor.session.user.id);
  let path = '';
  await expect(async () => {
    const [mail] = await readdir(folder);
    path = /reset-password#token=\S+/.exec(await readFile(join(folder, mail), 'utf8'))[0];
  }).toPass();

  const password = 'a brand new password';
  const reset = async () => {
    const opened = await openApp({ path });
    await field(opened, 'New password').fill(password);
    await button(opened, 'Change password').click();
    return opened;
  };
  const first = await reset();
  await expect(first.getByRole('dialog')).toContainText('Your password has been changed');
  expect(new URL(first.url()).search).toBe('');
  await expect(guest.call(logIn, { body: { email: donor.email, password } })).resolves.toHaveProperty(
    'accessToken',
  );
  await expect(donor.call(getAccount)).rejects.toThrow('401');

  const second = await reset();
  await expect(second.getByText('This link has expired or has been used.')).toBeVisible();
  await expectAccessible(second);
});

test('the language is switched, remembered and saved to the account', async ({ openApp, donor }) => {
  const page = await openApp({ donor, path: 'account' });
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(async () => (await donor.call(getAccount)).language).toBe('ja');
  await page.reload();
  await expect(page.getByRole('tab', { name: 'マイページ' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
});
