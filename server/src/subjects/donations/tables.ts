import {
  type AddressFields,
  cancelReasons,
  donationStates,
  type DonorIdentity,
  refusalCodes,
  type ShippingWindow,
  type Temperature,
} from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, smallint, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, primaryId, sealed, yenColumn } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { gifts, municipalities } from '../catalogue/tables';

export interface ShippingTerms {
  window: ShippingWindow;
  parcelCount: number;
  temperature: Temperature;
  supplier: string | null;
}

/** Who gave, and where the gift was to go, as they were at the time. */
export interface Parties {
  donor: DonorIdentity;
  deliveryAddress: AddressFields;
}

/** `userId` and every other column that could point to a person is null once the donor is erased. */
export const donations = pgTable(
  'donations',
  {
    id: primaryId(),
    receiptNo: text('receipt_no').notNull().unique(),
    userId: uuid('user_id').references(() => users.id),
    state: text('state', { enum: donationStates }).notNull(),
    giftId: uuid('gift_id')
      .notNull()
      .references(() => gifts.id),
    municipalityId: uuid('municipality_id')
      .notNull()
      .references(() => municipalities.id),
    giftTitle: text('gift_title').notNull(),
    giftPicture: text('gift_picture'),
    shippingTerms: jsonb('shipping_terms').$type<ShippingTerms>().notNull(),
    quantity: smallint('quantity').notNull(),
    amount: yenColumn('amount').notNull(),
    /** False if the gift was unlimited at the time, so that cancelling returns only what was taken. */
    tookStock: boolean('took_stock').notNull().default(false),
    fiscalYear: smallint('fiscal_year').notNull(),
    addressId: uuid('address_id'),
    parties: sealed<Parties>('parties'),
    oneStopRequested: boolean('one_stop_requested'),
    createdAt: instantColumn('created_at').notNull(),
    /** Set while, and only while, it is unpaid. */
    payBy: instantColumn('pay_by'),
    /** Which of the donor's few places for unpaid donations it takes; the unique index is the cap. */
    unpaidSlot: smallint('unpaid_slot'),
    /** Of the latest refusal. It stays while the next attempt runs, since only the first resets `payBy`. */
    refusalCode: text('refusal_code', { enum: refusalCodes }),
    paidAt: instantColumn('paid_at'),
    paymentRef: text('payment_ref'),
    campaignEntryId: uuid('campaign_entry_id'),
    cancelledAt: instantColumn('cancelled_at'),
    cancelReason: text('cancel_reason', { enum: cancelReasons }),
  },
  (donation) => [
    index('donations_user').on(donation.userId, donation.createdAt, donation.id),
    index('donations_created').on(donation.createdAt, donation.id),
    index('donations_state').on(donation.state, donation.createdAt, donation.id),
    index('donations_municipality_paid')
      .on(donation.municipalityId, donation.paidAt, donation.id)
      .where(sql`paid_at is not null`),
    index('donations_pay_by')
      .on(donation.payBy)
      .where(sql`pay_by is not null`),
    uniqueIndex('donations_unpaid_slot')
      .on(donation.userId, donation.unpaidSlot)
      .where(sql`unpaid_slot is not null`),
  ],
);

export type DonationRow = typeof donations.$inferSelect;
