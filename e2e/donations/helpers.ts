import { createDonation, listDonations } from '@hometown-tax/contract';
import { orderOf } from '../../server/test/support/donations';
import { button } from '../auth/helpers';
import { giftFrom, readyToDonate } from '../deduction/helpers';
import { expect } from '../support';

export const confirmButton = (page) => page.getByRole('button', { name: /^Confirm and pay/ });
export const donationsOf = async (donor) => (await donor.call(listDonations, { query: {} })).items;
export const statesOf = async (donor) => (await donationsOf(donor)).map(({ state }) => state);
export const leaveUnpaid = (donor, gift) => donor.call(createDonation, { body: orderOf(donor, gift) });

/** Donate, for a new 10,000-yen gift and a donor who has given before. */
export async function openDonate({ openApp, donor, operator }, visit = {}) {
  const gift = await giftFrom(operator);
  await readyToDonate(donor);
  return { gift, page: await openApp({ donor, path: `gifts/${gift.id}/donate`, ...visit }) };
}

/** Fills in the test card of that name, and goes on to the review step. */
export async function reviewWith(page, card) {
  await button(page, card).click();
  await button(page, 'Review donation').click();
}

export async function payWith(page, card) {
  await reviewWith(page, card);
  await confirmButton(page).click();
}

/** Waits for the thanks, and closes them. */
export async function expectThanks(page) {
  await page
    .getByRole('dialog', { name: /^Thank you!/ })
    .getByRole('button')
    .click();
  await expect(page.getByText('Paid', { exact: true }).filter({ visible: true }).first()).toBeVisible();
}
