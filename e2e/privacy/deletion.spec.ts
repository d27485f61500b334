import { readFile } from 'node:fs/promises';
import { operatorGetDonation, requestDeletion, setDemoClock } from '@hometown-tax/contract';
import { button, signInWith } from '../auth/helpers';
import { expect, expectAccessible, test } from '../support';
import { donateForSlowGift, undoLinkOf } from './helpers';

test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

test('a donor downloads their data, settles a slow gift, asks for deletion and undoes it', async ({
  openApp,
  donor,
  operator,
  server,
}) => {
  const donation = await donateForSlowGift(donor, operator, '新米コシヒカリ 10kg');
  const page = await openApp({ donor, path: 'account' });
  const press = (name) => button(page, name).click();
  await press('Request data deletion');
  await expect(page.getByText('3 deduction steps are still open')).toBeVisible();
  await expectAccessible(page);

  const downloading = page.waitForEvent('download');
  await press('Download all my data');
  const data = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(data).toMatchObject({
    profile: { email: donor.email },
    donations: [{ receiptNo: donation.receiptNo }],
  });

  const password = page.getByLabel('Password', { exact: true });
  await password.fill('not-my-password');
  await press('Delete my account');
  await expect(page.getByText('Choose what to do with this gift.')).toBeVisible();
  await page.getByRole('radio', { name: 'Cancel and refund' }).click();
  await press('Delete my account');
  await press('Delete');
  await expect(password).toHaveAttribute('aria-invalid', 'true');

  await password.fill(donor.password);
  await press('Delete my account');
  await expect(page.getByText('1 donation will be cancelled.')).toBeVisible();
  await press('Delete');
  await expect(page.getByText('Your account will be deleted')).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => localStorage.session)).toBeUndefined();
  expect(await operator.call(operatorGetDonation, { params: donation })).toMatchObject({
    state: 'cancelled',
  });

  const link = await undoLinkOf(server, donor);
  const mail = await openApp();
  const urls = [];
  mail.on('request', (request) => urls.push(request.url().split('#')[0]));
  await mail.goto(`/app/${link}`);
  await expect(mail.getByText('Keep your account?')).toBeVisible();
  await expectAccessible(mail);
  await mail.getByRole('button', { name: 'Keep my account' }).click();
  await expect(mail.getByText('Your account will not be deleted')).toBeVisible();
  expect([...urls, mail.url()].join()).not.toContain(link.split('=')[1]);
  await mail.getByRole('button', { name: 'Sign in' }).click();
  await signInWith(mail, donor);
  await mail.getByRole('tab', { name: 'Account' }).click();
  await expect(mail.getByText(donor.email)).toBeVisible();
});

test('someone without the app reads the terms on the web page, signs in and asks there', async ({
  openApp,
  donor,
}) => {
  const page = await openApp({ path: 'delete-account' });
  await expect(page.getByText('Kept, with no link to you')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign in to continue' }).click();
  await signInWith(page, donor);
  await expect(page.getByLabel('Email')).toHaveCount(0);
  await page.getByLabel('Password', { exact: true }).fill(donor.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('Your account will be deleted')).toBeVisible();

  await page.goto('/app/sign-in');
  await signInWith(page, donor);
  await expect(page.getByText('This account is being deleted.')).toBeVisible();
});

test('the console lists a request, naming nobody, until it is carried out', async ({
  openConsole,
  donor,
  operator,
}) => {
  const { undoUntil } = await donor.call(requestDeletion, { body: { password: donor.password } });
  const desk = await openConsole({ path: 'deletions' });
  await expect(desk.getByRole('cell', { name: 'Can be undone', exact: true })).toBeVisible();
  await expect(desk.getByText(donor.email)).toHaveCount(0);
  await expectAccessible(desk);

  await operator.call(setDemoClock, { body: { now: undoUntil } });
  await desk.reload();
  await expect(desk.getByText('No account is waiting to be erased.')).toBeVisible();
});
