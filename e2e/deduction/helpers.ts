import {
  createAddress,
  createDonation,
  createGift,
  createOutsideDonation,
  getDashboard,
  japanDay,
  payDonation,
  setDonorIdentity,
  updateDeductionPlan,
} from '@hometown-tax/contract';
import { GIFT_FIELDS, MUNICIPALITY_CODES } from '../../server/test/support/catalogue';
import { CARDS, orderOf } from '../../server/test/support/donations';

const home = { postalCode: '1000001', prefecture: '東京都', city: '千代田区', line1: '千代田1-1' };

/** Gives the donor an identity and an address, as after a first donation. */
export async function readyToDonate(donor) {
  await donor.call(setDonorIdentity, { body: { name: '山田 花子', address: home } });
  const { id } = await donor.call(createAddress, {
    body: { ...home, recipientName: '山田 花子', phone: '09012345678' },
  });
  return { ...donor, addressId: id };
}

/** A 10,000-yen gift from the nth of the test municipalities. */
export const giftFrom = (operator, nth = 0) =>
  operator.call(createGift, { body: { ...GIFT_FIELDS, municipalityCode: MUNICIPALITY_CODES[nth] } });

export async function give(donor, gift) {
  const { id } = await donor.call(createDonation, { body: orderOf(donor, gift) });
  return donor.call(payDonation, { params: { id }, body: { card: CARDS.accepted } });
}

export async function giveElsewhere(donor, nth, amount, donatedOn = japanDay(new Date())) {
  return donor.call(createOutsideDonation, {
    body: { municipalityCode: MUNICIPALITY_CODES[nth], amount, donatedOn },
  });
}

export const dashboardOf = (donor) => donor.call(getDashboard, { query: {} });

export async function saveLimit(donor, simulatedLimit) {
  const { year } = await dashboardOf(donor);
  await donor.call(updateDeductionPlan, { params: { year }, body: { simulatedLimit } });
}

export const balanceOn = (page) => page.getByTestId('balance');
