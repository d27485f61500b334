import { addDays, japanDay, listCampaigns } from '@hometown-tax/contract';
import { donateAndPay } from '../../server/test/support/donations';
import { button, field, signInWith } from '../auth/helpers';
import { listGift } from '../catalogue/helpers';
import { readyToDonate } from '../reviews/helpers';
import { expect, expectAccessible, test } from '../support';

test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

test('an operator acknowledges the points rule and publishes, a guest enters from the banner, and points are used', async ({
  openApp,
  openConsole,
  donor,
  operator,
  guest,
}) => {
  const today = japanDay(new Date());
  const desk = await openConsole({ path: 'campaigns' });
  await button(desk, 'New campaign').click();
  await field(desk, 'Title').fill('Spring points');
  await desk.getByLabel('Starts (Japan time)').fill(`${today}T00:00`);
  await desk.getByLabel('Ends (Japan time)').fill(`${addDays(today, 7)}T23:59`);
  await field(desk, 'Rate (%)').fill('８.２％');
  await field(desk, 'Most points per donor').fill('5,000');
  await button(desk, 'Publish').click();
  await expect(desk.getByRole('alert')).toContainText('Acknowledge this rule');
  await expectAccessible(desk);
  await desk.getByRole('checkbox').check();
  await button(desk, 'Publish').click();
  await expect(desk.getByRole('row', { name: /Spring points/ })).toContainText('Running');
  expect((await guest.call(listCampaigns)).items).toMatchObject([
    { rateBp: 820, capPoints: 5000, endAt: `${addDays(today, 7)}T14:59:59.999Z` },
  ]);

  const page = await openApp();
  await page.getByRole('button', { name: /Spring points/ }).click();
  await button(page, 'Enter campaign').click();
  await signInWith(page, donor);
  await button(page, 'Enter campaign').click();
  await expect(page.getByText('Donations paid before it ends will earn points.')).toBeVisible();
  await expectAccessible(page);

  await donateAndPay(await readyToDonate(donor), await listGift(operator));
  await desk.getByRole('link', { name: 'Points' }).click();
  await desk.getByRole('searchbox').fill(donor.email);
  await button(desk, 'Search').click();
  await button(desk, 'Record used or expired').click();
  await field(desk, 'Points to take off').fill('900');
  await button(desk, 'Record').click();
  await expect(desk.getByText('That is more than the balance of 820.')).toBeVisible();
  await field(desk, 'Points to take off').fill('300');
  await button(desk, 'Record').click();
  await expect(desk.getByRole('heading', { name: 'Balance: 520 points' })).toBeVisible();
  await expectAccessible(desk);
});
