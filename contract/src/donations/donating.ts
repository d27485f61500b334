import { z } from 'zod';
import { municipalityCode } from '../catalogue/municipalities';
import { endpoint, id, idParams, listOf, pageQuery, rule, wholeNumber } from '../core';
import { acknowledgedWarnings } from '../deduction/warnings';
import { cardFields, cardToken } from './card';
import { MAX_DONATION_QUANTITY, donation, donationSummary } from './donation';

export const newDonation = z.object({
  giftId: id,
  quantity: wholeNumber(1, MAX_DONATION_QUANTITY),
  addressId: id,
  oneStopRequested: z.boolean().default(false),
  /** The total that the donor saw. If it is no longer right: 409 `amount_changed`, with `details.amount`. */
  expectedAmount: z.int().optional(),
});
export type NewDonation = z.output<typeof newDonation>;

export const createDonation = endpoint({
  method: 'POST',
  path: '/donations',
  access: 'donor',
  summary: 'Apply for a donation, which holds its stock until it is paid; honours Idempotency-Key',
  body: newDonation,
  reply: donation,
});

export const donationFilters = ['pay', 'review'] as const;
export type DonationFilter = (typeof donationFilters)[number];

export const donationsQuery = pageQuery.extend({
  /** `pay` keeps unpaid donations; `review` keeps delivered ones that have no review. */
  filter: z.enum(donationFilters).optional(),
  year: wholeNumber(2000, 2199).optional(),
  municipalityCode: municipalityCode.optional(),
});

export const listDonations = endpoint({
  method: 'GET',
  path: '/donations',
  access: 'donor',
  summary: "List the donor's donations, newest first",
  query: donationsQuery,
  reply: listOf(donationSummary),
});

export const getDonation = endpoint({
  method: 'GET',
  path: '/donations/:id',
  access: 'donor',
  summary: 'Read a donation; an unresolved payment is first looked up at the processor',
  params: idParams,
  reply: donation,
});

const paymentRequest = z
  .object({
    card: cardFields.optional(),
    token: cardToken.optional(),
    acknowledgedWarnings: acknowledgedWarnings.optional(),
  })
  .check(
    rule(
      ({ card, token }) => (card === undefined) !== (token === undefined),
      { ja: 'カード情報かトークンのどちらか一方を送信してください。', en: 'Send either a card or a token.' },
      'card',
    ),
  );
export type PaymentRequest = z.output<typeof paymentRequest>;

export const payDonation = endpoint({
  method: 'POST',
  path: '/donations/:id/pay',
  access: 'donor',
  summary: 'Charge a card; a refusal is a 200 in the state payment_failed; honours Idempotency-Key',
  params: idParams,
  body: paymentRequest,
  reply: donation,
});

export const cancelOwnDonation = endpoint({
  method: 'POST',
  path: '/donations/:id/cancel',
  access: 'donor',
  summary: 'Cancel before shipping, with a refund; once the supplier has the order it becomes a request',
  params: idParams,
  reply: donation,
});
