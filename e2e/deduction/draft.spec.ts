import { expect, test } from '../support';

const salaryOn = (page) => page.getByRole('textbox', { name: /^Annual salary/ });

test("a guest's simulation outlives a reload, and the browser's next visitor does not see it", async ({
  openApp,
}) => {
  const page = await openApp({ path: 'simulation?year=2027' });
  const standard = page.getByRole('group', { name: /^Standard estimate/ });
  await salaryOn(page).fill('5,000,000');
  await expect(standard).toContainText('¥61,000');
  await page.reload();
  await expect(standard).toContainText('¥61,000');

  const next = await page.context().newPage();
  await next.goto(page.url());
  await expect(salaryOn(next)).toHaveValue('');
});
