import { updateDeductionPlan } from '@hometown-tax/contract';
import { button, signInWith } from '../auth/helpers';
import { expect, expectAccessible, test } from '../support';
import { balanceOn, dashboardOf, giveElsewhere, saveLimit } from './helpers';

const salaryOn = (page) => page.getByRole('textbox', { name: /^Annual salary/ });
const estimateOn = (page, name) => page.getByRole('group', { name: new RegExp(`^${name}`) });

test('acceptance 1: a guest sees the empty dashboard and the sign-in prompt', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText('No donations this year')).toBeInViewport();
  await expect(button(page, 'Sign in')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Search gifts').click();
  await expect(page).toHaveURL(/\/app\/search/);
});

test('acceptance 2: a guest with a salary of 5,000,000, single, is shown a limit of 61,000', async ({
  openApp,
}) => {
  const page = await openApp();
  await button(page, 'Simulate your limit').click();
  await salaryOn(page).pressSequentially('5,000,000');
  await expect(estimateOn(page, 'Standard estimate')).toContainText('¥61,000');
  await expectAccessible(page);
});

test('both figures follow what is typed, and a salary out of range is explained', async ({ openApp }) => {
  const page = await openApp({ path: 'simulation?year=2027' });
  await salaryOn(page).fill('500');
  await button(page, 'Times 10,000 (万)').click();
  await expect(estimateOn(page, 'By 2027 law')).toContainText('¥57,000');

  await page.getByRole('button', { name: /^More detail/ }).click();
  await page.getByRole('textbox', { name: /^iDeCo/ }).fill('２７６０００');
  await expect(estimateOn(page, 'By 2027 law')).toContainText('¥50,000');
  await page.getByRole('combobox', { name: 'Family' }).selectOption({ label: 'Married, dependent spouse' });
  await expect(estimateOn(page, 'Standard estimate')).toContainText('¥50,000');

  await button(page, 'How it is worked out').click();
  await page.getByRole('button', { name: /^2\. Taxable income/ }).click();
  await expect(page.getByText('¥1,774,000')).toBeVisible();
  await expectAccessible(page);

  await salaryOn(page).fill('2億');
  await expect(page.getByText('Enter an amount from ¥0 to ¥100,000,000.')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
});

test("a guest's result survives signing in, and saving preselects the lower figure", async ({
  openApp,
  donor,
}) => {
  const { year } = await dashboardOf(donor);
  await giveElsewhere(donor, 0, 7_000);
  const page = await openApp();
  await button(page, 'Simulate your limit').click();
  await salaryOn(page).fill('500万');
  await button(page, 'Save').click();
  await signInWith(page, donor);

  const sheet = page.getByRole('dialog', { name: `Save your limit for ${year}` });
  await expect(sheet.getByRole('radio', { name: /¥57,000/ })).toBeChecked();
  await expect(page.getByText('Balance ¥54,000')).toBeAttached();
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Save' }).click();
  await expect(balanceOn(page)).toContainText('¥50,000');
});

test("a new year offers last year's inputs; the donor types their own limit and enters a donation made elsewhere", async ({
  openApp,
  donor,
}) => {
  const { year } = await dashboardOf(donor);
  await donor.call(updateDeductionPlan, {
    params: { year: year - 1 },
    body: { inputs: { salary: 5_000_000 } },
  });
  const page = await openApp({ donor });
  await button(page, 'Simulate your limit').click();
  await expect(page.getByText(`These are your ${year - 1} inputs`)).toBeVisible();
  await expect(estimateOn(page, 'Standard estimate')).toContainText('¥61,000');

  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Type my own' }).click();
  await page.getByRole('textbox', { name: 'Your limit' }).fill('4万');
  await page.getByRole('radio', { name: 'Yes' }).click();
  await button(page, 'Save and enter them').click();

  await button(page, 'Add a donation').click();
  await page.getByRole('button', { name: /^Municipality/ }).click();
  await page.getByRole('dialog').getByRole('textbox').or(page.getByRole('searchbox')).fill('根室');
  await page.getByRole('button', { name: /Nemuro/ }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('45,000');
  await expectAccessible(page);
  await button(page, 'Save').click();

  const entry = page.getByRole('button', { name: /Nemuro.*¥45,000/ });
  await expect(entry).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(balanceOn(page)).toContainText('−¥5,000');
  await expect(balanceOn(page)).toContainText('over the limit; the excess is not deductible');
  await expect(entry).toContainText('entered by you');
  await expectAccessible(page);
});

test('correcting and deleting a donation made elsewhere changes the balance at once', async ({
  openApp,
  donor,
}) => {
  await saveLimit(donor, 60_000);
  await giveElsewhere(donor, 1, 45_000);
  const page = await openApp({ donor });
  const entry = page.getByRole('button', { name: /Nemuro/ });
  await entry.click();
  await expect(page.getByText('Entered by you', { exact: true })).toBeVisible();
  await entry.click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('4,500');
  await button(page, 'Save').click();
  await expect(page.getByText('¥55,500').filter({ visible: true }).last()).toBeVisible();

  await page.getByRole('button', { name: /Nemuro.*¥4,500/ }).click();
  await button(page, 'Delete this donation').click();
  await button(page, 'Delete').click();
  await expect(page.getByText(/^Nothing entered/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(balanceOn(page)).toContainText('¥60,000');
});
