import {
  createAddress,
  getAccount,
  listAddresses,
  listDeductionTasks,
  logIn,
  setDeductionTask,
} from '@hometown-tax/contract';
import { button } from '../auth/helpers';
import { address, donateForSlowGift } from '../privacy/helpers';
import { clientOf, expect, expectAccessible, test } from '../support';

const pressOn = (page) => (name) => button(page, name).click();

test('a guest can switch language and read how data is handled', async ({ openApp }) => {
  const page = await openApp({ path: 'account' });
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '日本語' }).click();
  await pressOn(page)('データの取り扱い');
  await expect(page.getByText('暗号化して保管します', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('an address is filled in from its postal code, edited and deleted', async ({ openApp, donor }) => {
  const page = await openApp({ donor, path: 'addresses' });
  const press = pressOn(page);
  await expect(page.getByText('No saved addresses')).toBeVisible();
  await press('Add an address');
  await page.getByLabel('Recipient name').fill('山田 花子');
  await page.getByLabel('Postal code').fill('１００－０００５');
  await expect(page.getByLabel('City')).toHaveValue('千代田区');
  await expect(page.getByLabel('Town and street number')).toHaveValue('丸の内');
  await page.getByLabel('Town and street number').fill('丸の内1-9-1');
  await page.getByLabel('Phone number').fill('090');
  await press('Save');
  await expect(page.getByText('A phone number has 10 or 11 digits')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Phone number').fill('090-1234-5678');
  await press('Save');
  await expect(page.getByText('東京都千代田区丸の内1-9-1')).toBeVisible();
  await expectAccessible(page);

  await press('Edit the address of 山田 花子');
  await page.getByLabel('Building and room').fill('グラン 501');
  await press('Save');
  await expect(page.getByText('グラン 501')).toBeVisible();

  await press('Delete the address of 山田 花子');
  await press('Delete');
  await expect(page.getByText('No saved addresses')).toBeVisible();
  expect((await donor.call(listAddresses)).items).toEqual([]);
});

test('the profile takes a display name alone, and starts the donor’s details from a saved address', async ({
  openApp,
  donor,
}) => {
  await donor.call(createAddress, { body: address });
  const page = await openApp({ donor, path: 'account' });
  const press = pressOn(page);
  await press('Profile');
  await page.getByLabel('Display name').fill('はなちゃん');
  await press('Save');
  await expect(page.getByText('はなちゃん', { exact: true }).last()).toBeVisible();
  await expectAccessible(page);

  await press('Profile');
  await press('Add donor details');
  await expect(page.getByLabel('Full name, as registered')).toHaveValue('山田 花子');
  await expectAccessible(page);
  await press('Save');
  await expect
    .poll(async () => (await donor.call(getAccount)).donor)
    .toMatchObject({ name: '山田 花子', address: { line1: '千代田1-1' } });
});

test('a donor who moves is told which municipalities hold their old address', async ({
  openApp,
  donor,
  operator,
}) => {
  await donateForSlowGift(donor, operator, '新米');
  const { items } = await donor.call(listDeductionTasks, { query: {} });
  await donor.call(setDeductionTask, {
    body: { id: items.find(({ kind }) => kind === 'form_sent').id, done: true },
  });

  const page = await openApp({ donor, path: 'profile' });
  await page.getByLabel('Town and street number').fill('丸の内2-2');
  await pressOn(page)('Save');
  await expect(page.getByText('Tell these municipalities of your move')).toBeVisible();
  await expectAccessible(page);
  await pressOn(page)('Done');
  await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
});

test('a donor signs another device out, changes their password, and signs out everywhere', async ({
  openApp,
  donor,
  guest,
  server,
}) => {
  const signInOn = async (deviceName, password) =>
    clientOf(
      server,
      (await guest.call(logIn, { body: { email: donor.email, password, deviceName } })).accessToken,
    );
  const tablet = await signInOn('Kitchen tablet', donor.password);
  const page = await openApp({ donor, path: 'security' });
  const press = pressOn(page);
  await expect(page.getByText('Kitchen tablet')).toBeVisible();
  await expectAccessible(page);
  await press('Sign out');
  await expect(page.getByText('Kitchen tablet')).toHaveCount(0);
  await expect(tablet.call(getAccount)).rejects.toThrow('401');

  await press('Change password');
  await expect(page.getByLabel('Current password')).toHaveAttribute('type', 'password');
  await page.getByLabel('Current password').fill(donor.password);
  await page.getByLabel('New password').fill('a new long password');
  await expectAccessible(page);
  await press('Save the new password');
  await expect(page.getByText('Your password was changed')).toBeVisible();

  const laptop = await signInOn('Laptop', 'a new long password');
  await press('Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(laptop.call(getAccount)).rejects.toThrow('401');
});

test('signing out leaves nothing of the donor on the page or in storage', async ({ openApp, donor }) => {
  const page = await openApp({ donor, path: 'account' });
  await expect(page.getByText(donor.email)).toBeVisible();
  await pressOn(page)('Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await page.content()).not.toContain(donor.email);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(donor.session.user.id);
  await expect(() => expect(donor.call(getAccount)).rejects.toThrow('401')).toPass();
});
