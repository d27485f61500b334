import { getFavourite, getGift, listGifts } from '@hometown-tax/contract';
import { donateAndPay } from '../../server/test/support/donations';
import { donateAndReview } from '../../server/test/support/reviews';
import { addEvent, deliver } from '../../server/test/support/shipments';
import { button, field } from '../auth/helpers';
import { cards, listGift } from '../catalogue/helpers';
import { listening } from '../notifications/helpers';
import { expect, expectAccessible, test } from '../support';
import { readyToDonate } from './helpers';

const TEXT = 'Sweet, plump and <b>well</b> packed.';

test('check 6: a 4-star review of a delivered donation appears on Gift detail, and the count rises by 1', async ({
  openApp,
  donor,
  newDonor,
  operator,
}) => {
  const gift = await listGift(operator);
  await donateAndReview({ operator }, await readyToDonate(await newDonor()), gift, { stars: 5 });
  const donation = await donateAndPay(await readyToDonate(donor), gift);
  await deliver({ operator }, donation);
  const page = await openApp({ donor, path: `donations/${donation.id}` });
  const seeGift = () => page.getByRole('link', { name: gift.title }).click();

  await seeGift();
  await expect(page.getByText('1 review', { exact: true }).last()).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Write review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Your review').fill(TEXT);
  await expectAccessible(page);
  await button(page, 'Post review').click();
  await expect(button(page, 'Edit review')).toBeVisible();
  await expect(button(page, 'Write review')).toBeHidden();

  await seeGift();
  await expect(page.getByText('2 reviews', { exact: true }).last()).toBeVisible();
  await expect(page.getByText(TEXT).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();
  await expectAccessible(page);
});

test('check 7: a donation that is not yet delivered has no Review button', async ({
  openApp,
  donor,
  operator,
}) => {
  const donation = await donateAndPay(await readyToDonate(donor), await listGift(operator));
  await addEvent({ operator }, donation, 'shipped');
  const page = await openApp({ donor, path: `donations/${donation.id}` });
  await listening(page);
  await expect(page.getByText(donation.receiptNo).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /review/i })).toHaveCount(0);

  await deliver({ operator }, donation);
  await expect(button(page, 'Write review')).toBeVisible();
});

test('an author edits their review from the gift, and deletes it', async ({ openApp, donor, operator }) => {
  const gift = await listGift(operator);
  await donateAndReview({ operator }, await readyToDonate(donor), gift);
  const page = await openApp({ donor, path: `gifts/${gift.id}` });

  await button(page, 'Edit review').click();
  await field(page, 'Your review').fill(TEXT);
  await button(page, 'Save').click();
  await expect(field(page, 'Your review')).toBeHidden();
  await expect(page.getByText(TEXT)).toBeVisible();

  await button(page, 'Edit review').click();
  await field(page, 'Your review').fill('Typed and then given up');
  await button(page, 'Delete review').click();
  await button(page, 'Delete').click();
  await expect(page.getByText(/No reviews yet\. Donors/)).toBeVisible();
  await expect(button(page, 'Keep editing')).toBeHidden();
});

test("a guest pages through all of a gift's reviews", async ({ openApp, guest }) => {
  const [gift] = (await guest.call(listGifts, { query: { sort: 'reviews' } })).items;
  const page = await openApp({ path: `gifts/${gift.id}` });
  const nextPage = page.waitForResponse(/reviews\?page=/, { timeout: 0 });
  await button(page, `See all ${gift.reviewCount} reviews`).click();
  await expect(page).toHaveURL(/reviews$/);
  await expectAccessible(page);

  await page.getByText('Fictional demo review').filter({ visible: true }).first().hover();
  await page.mouse.wheel(0, 4000);
  expect((await (await nextPage).json()).items).toHaveLength(20);
});

test('an operator hides a review and shows it again', async ({ openConsole, donor, operator, guest }) => {
  const gift = await listGift(operator);
  await donateAndReview({ operator }, await readyToDonate(donor), gift, { text: TEXT });
  const desk = await openConsole({ path: `reviews?gift=${gift.id}` });
  const reviewCount = async () => (await guest.call(getGift, { params: gift })).reviewCount;

  await expect(desk.getByText(TEXT)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Hide').click();
  await expect.poll(reviewCount).toBe(0);
  await button(desk, 'Show again').click();
  await expect.poll(reviewCount).toBe(1);
});

test('a favourite from Gift detail is listed in Account until it is removed', async ({
  openApp,
  donor,
  operator,
}) => {
  const gift = await listGift(operator);
  const page = await openApp({ donor, path: `gifts/${gift.id}` });
  await button(page, 'Add to favourites').click();
  await expect.poll(() => donor.call(getFavourite, { params: gift })).toEqual({ favourite: true });
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Favourites' }).click();
  await expect(cards(page)).toContainText([gift.title]);
  await expectAccessible(page);

  await cards(page).click();
  await button(page, 'Remove from favourites').click();
  await button(page, 'Back').click();
  await expect(page.getByText('No favourites yet')).toBeVisible();
});
