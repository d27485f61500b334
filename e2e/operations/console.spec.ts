import { addOperator, getService, operatorLogOut } from '@hometown-tax/contract';
import { randomUUID } from 'node:crypto';
import { expectLoaded } from '../console/helpers';
import { expect, expectAccessible, firstOperator, phone, signInOperator, test } from '../support';

const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: 'a-long-first-password' });

test('an operator signs in by keyboard, lands on the page asked for, and signs out', async ({
  openConsole,
}) => {
  const page = await openConsole({ operator: null, path: 'operators' });
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Email').focus();
  await page.keyboard.type(firstOperator.email);
  await page.keyboard.press('Tab');
  await page.keyboard.type('not the password\n');
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByLabel('Email')).toHaveValue(firstOperator.email);

  await page.getByLabel('Password').fill(firstOperator.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('row', { name: firstOperator.email })).toContainText('You');

  await page.getByRole('button', { name: 'Sign out' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('every entry of the menu is in sight, opens by keyboard and is accessible', async ({ openConsole }) => {
  const page = await openConsole();
  const menu = page.getByRole('navigation');
  await expect(menu.getByRole('link', { name: 'Demo clock' })).toBeInViewport();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');

  for (const link of await menu.getByRole('link').all()) {
    await link.press('Enter');
    await expect(link).toHaveAttribute('aria-current', 'page');
    await expectLoaded(page);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expectAccessible(page);
  }
});

test('in a narrow window the menu folds away, and a row keeps its buttons in sight', async ({
  openConsole,
}) => {
  const page = await openConsole({ viewport: phone, language: 'ja' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  await page.getByRole('button', { name: 'メニュー' }).press('Enter');
  await expectAccessible(page);
  await page.getByRole('link', { name: '自治体', exact: true }).press('Enter');
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(page.getByRole('button', { name: '編集' }).first()).toBeInViewport();
  await expectAccessible(page);
});

test('an operator adds a colleague and removes them', async ({ openConsole, server }) => {
  const colleague = newCredentials();
  const page = await openConsole({ path: 'operators' });
  await page.getByRole('button', { name: 'Add an operator' }).click();
  await page.getByLabel('Email').fill(colleague.email);
  await page.getByLabel('First password').fill('short');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Use at least 12 characters.');
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: /not saved/ })).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await page.getByLabel('First password').fill(colleague.password);
  await page.keyboard.press('Enter');
  const row = page.getByRole('row', { name: colleague.email });
  await expect(row).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add an operator' })).toBeFocused();
  await signInOperator(server, colleague);

  await row.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(row).toBeHidden();
  await expect(signInOperator(server, colleague)).rejects.toThrow('401');
});

test('an operator changes their password, and a wrong current one does not sign them out', async ({
  openConsole,
  operator,
  server,
}) => {
  const credentials = newCredentials();
  await operator.call(addOperator, { body: credentials });
  const page = await openConsole({ path: 'operators', operator: await signInOperator(server, credentials) });
  await page.getByRole('button', { name: 'Change my password' }).click();
  await page.getByLabel('Current password').fill('not the password');
  await page.getByLabel('New password').fill('a-better-password');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Current password')).toHaveAttribute('aria-invalid', 'true');

  await page.getByLabel('Current password').fill(credentials.password);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('status')).toContainText('Your password was changed.');
  await signInOperator(server, { ...credentials, password: 'a-better-password' });
});

test('what was typed outlives an ended session', async ({ openConsole, operator }) => {
  const colleague = newCredentials();
  const page = await openConsole({ path: 'operators' });
  await page.getByRole('button', { name: 'Add an operator' }).click();
  await page.getByLabel('Email').fill(colleague.email);
  await page.getByLabel('First password').fill(colleague.password);
  await operator.call(operatorLogOut);
  await page.keyboard.press('Enter');

  const signIn = page.getByRole('dialog', { name: 'Sign in again' });
  await signIn.getByLabel('Password').fill(firstOperator.password);
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(signIn).toBeHidden();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByRole('row', { name: colleague.email })).toBeVisible();
});

test('an unreachable server is named, with a way to try again', async ({ openConsole }) => {
  const page = await openConsole({ path: 'operators' });
  await expect(page.getByRole('table')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Municipalities' }).click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('table', { name: 'Municipalities' })).toBeVisible();
});

test.describe(() => {
  test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

  test('the demo clock moves to a time in Japan, never back, and stays after a restart', async ({
    openConsole,
    guest,
    server,
  }) => {
    const page = await openConsole({ path: 'clock' });
    const field = page.getByLabel('Move to (Japan time)');
    await field.fill('2090-12-31T23:30');
    await page.getByRole('button', { name: 'Move the clock' }).click();
    await expect(page.getByRole('main')).toContainText('31 Dec 2090 23:30');

    await field.fill('2089-01-01T00:00');
    await page.getByRole('button', { name: 'Move the clock' }).click();
    await expect(page.getByRole('alert')).toBeVisible();

    await server.restart();
    expect((await guest.call(getService)).now).toMatch(/^2090-12-31T14:3/);
  });
});
