import { z } from 'zod';
import { addressFields } from '../accounts';
import { municipality } from '../catalogue/municipalities';
import { id, timestamp, yenSchema } from '../core';
import { delivery } from '../shipments/parcel';
import { refusalCodes } from './card';
import { cancelReasons, donationState } from './states';

export const MAX_DONATION_QUANTITY = 10;

/** Counted from the first refusal, or from creation while no card has been refused. */
export const PAYMENT_WINDOW_MINUTES = 30;

/** A donation as lists show it. The gift's title and amount are as they were when it was made. */
export const donationSummary = z.object({
  id,
  receiptNo: z.string(),
  state: donationState,
  giftId: id,
  giftTitle: z.string(),
  giftImage: z.string().nullable(),
  municipalityId: id,
  municipality,
  quantity: z.int(),
  amount: yenSchema,
  /** The year in Japan of `paidAt`; until then, of `createdAt`. */
  fiscalYear: z.int(),
  oneStopRequested: z.boolean(),
  createdAt: timestamp,
  /** While unpaid: when it will be cancelled. */
  payBy: timestamp.nullable(),
  paidAt: timestamp.nullable(),
  cancelledAt: timestamp.nullable(),
  cancelReason: z.enum(cancelReasons).nullable(),
});
export type DonationSummary = z.output<typeof donationSummary>;

/** A payment whose outcome is not known yet. Reading the donation asks the processor again. */
export const openPayment = z.discriminatedUnion('status', [
  z.object({ status: z.literal('challenge'), challengeUrl: z.string() }),
  z.object({ status: z.literal('unknown') }),
]);
export type OpenPayment = z.output<typeof openPayment>;

/** What an operator gets: no name, address or review. */
export const operatorDonation = donationSummary.extend({
  paymentRef: z.string().nullable(),
  refund: z.enum(['due', 'done']).nullable(),
  timeline: delivery.shape.timeline,
});
export type OperatorDonation = z.output<typeof operatorDonation>;

export const donation = operatorDonation.extend({
  ...delivery.shape,
  addressId: id.nullable(),
  /** As it was when the donation was made; each parcel has its own from then on. */
  deliveryAddress: addressFields,
  openPayment: openPayment.nullable(),
  /** Present while the state is `payment_failed`. */
  failureCode: z.enum(refusalCodes).optional(),
  failureReason: z.string().optional(),
  campaignEntryId: id.nullable(),
  /** Earned by this donation, less any reversal. */
  points: z.int(),
  reviewId: id.nullable(),
});
export type Donation = z.output<typeof donation>;
