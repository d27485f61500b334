import { MAX_RATE_BP, pointReasons } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, primaryId } from '../../platform/database/columns';
import { donorId } from '../accounts/tables';
import { donations } from '../donations/tables';

export const campaigns = pgTable(
  'campaigns',
  {
    id: primaryId(),
    title: text('title').notNull(),
    startAt: instantColumn('start_at').notNull(),
    endAt: instantColumn('end_at').notNull(),
    rateBp: integer('rate_bp').notNull(),
    capPoints: integer('cap_points').notNull(),
  },
  (campaign) => [
    index('campaigns_end').on(campaign.endAt, campaign.id),
    check('campaigns_rate', sql`${campaign.rateBp} between 1 and ${sql.raw(String(MAX_RATE_BP))}`),
  ],
);

export const campaignEntries = pgTable(
  'campaign_entries',
  {
    id: primaryId(),
    userId: donorId(),
    campaignId: uuid('campaign_id')
      .notNull()
      .references(() => campaigns.id),
    enteredAt: instantColumn('entered_at').notNull(),
    /** The sum of this entry's ledger rows, kept here so that locking the entry guards the cap. */
    earnedPoints: integer('earned_points').notNull().default(0),
  },
  (entry) => [uniqueIndex('campaign_entries_once').on(entry.userId, entry.campaignId)],
);

export const pointLedger = pgTable(
  'point_ledger',
  {
    id: primaryId(),
    userId: donorId(),
    delta: integer('delta').notNull(),
    reason: text('reason', { enum: pointReasons }).notNull(),
    donationId: uuid('donation_id').references(() => donations.id),
    campaignId: uuid('campaign_id').references(() => campaigns.id),
    createdAt: instantColumn('created_at').notNull(),
  },
  (row) => [
    index('point_ledger_newest').on(row.userId, row.createdAt, row.id),
    // One grant and one reversal for each donation.
    uniqueIndex('point_ledger_donation').on(row.donationId, sql`(${row.delta} > 0)`),
  ],
);
