import { createDonation, payDonation } from '@hometown-tax/contract';

export const cardOf = (number) => ({ number, expMonth: 12, expYear: 2099, cvc: '123', name: 'TARO SHIKEN' });

export const CARDS = {
  accepted: cardOf('4242424242424242'),
  refused: cardOf('4000000000000002'),
  challenge: cardOf('4000000000003220'),
  lostReply: cardOf('4000000000000119'),
};

export const orderOf = (donor, gift, given = {}) => ({
  giftId: gift.id,
  quantity: 1,
  addressId: donor.addressId,
  oneStopRequested: true,
  ...given,
});

/** An unpaid donation. `donor` is from `server.donor()`. */
export const donate = (donor, gift, given = {}) =>
  donor.call(createDonation, { body: orderOf(donor, gift, given) });

export const pay = (donor, donation, card = CARDS.accepted, headers = {}) =>
  donor.call(payDonation, { params: { id: donation.id }, body: { card }, headers });

/** Takes `quantity`, `oneStopRequested`, `addressId` and `card`. */
export const donateAndPay = async (donor, gift, { card, ...given } = {}) =>
  pay(donor, await donate(donor, gift, given), card);
