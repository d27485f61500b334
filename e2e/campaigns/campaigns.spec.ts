import { addDays, japanDay, listCampaigns, MINUTE_MS, publishCampaign } from '@hometown-tax/contract';
import { campaignFieldsAt } from '../../server/test/support/campaigns';
import { CARDS, donateAndPay } from '../../server/test/support/donations';
import { button, field, signInWith } from '../auth/helpers';
import { listGift } from '../catalogue/helpers';
import { readyToDonate } from '../reviews/helpers';
import { expect, expectAccessible, test } from '../support';

test.use({ ownServer: { DEMO_CATALOGUE: 'off' } });

test('check 10: after entering a 14% campaign, 20,000 earns +2,800 points, and cancelling records −2,800', async ({
  openApp,
  donor,
  operator,
}) => {
  await operator.call(publishCampaign, { body: campaignFieldsAt(new Date(Date.now() - MINUTE_MS)) });
  const gift = await listGift(operator, { donationAmount: 20_000 });
  const page = await openApp({ donor: await readyToDonate(donor), path: `gifts/${gift.id}/donate` });

  await expect(page.getByText('Enter before paying to earn 2,800 points')).toBeVisible();
  await button(page, 'Enter campaign').click();
  await expect(page.getByText('This donation will earn 2,800 points')).toBeVisible();
  const { number, expMonth, expYear, cvc, name } = CARDS.accepted;
  const typed = {
    'Card number': number,
    'Expiry month': expMonth,
    'Expiry year': expYear,
    'Security code': cvc,
    'Name on card': name,
  };
  for (const [label, value] of Object.entries(typed))
    await page.getByLabel(label, { exact: true }).fill(String(value));
  await button(page, 'Review donation').click();
  await button(page, 'Confirm and pay ¥20,000').click();
  await expect(page.getByText(/^Thank you!/)).toBeVisible();

  await page.goto('/app/account');
  await page.getByRole('button', { name: /^Points/ }).click();
  const earned = page.getByRole('button', { name: /Earned in a campaign/ });
  await expect(earned).toContainText('+2,800');
  await expect(page.getByText('2,800 pt', { exact: true }).last()).toBeVisible();
  await expectAccessible(page);

  await earned.click();
  await button(page, 'Cancel donation').click();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText('You cancelled this donation.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Donation cancelled/ })).toContainText('−2,800');
  await expect(page.getByText('0 pt', { exact: true }).last()).toBeVisible();
});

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
