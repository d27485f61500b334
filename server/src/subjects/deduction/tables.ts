import type { SimulationInputs } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn, primaryId, sealed, yenColumn } from '../../platform/database/columns';
import { donorId } from '../accounts/tables';
import { municipalities } from '../catalogue/tables';
import type { Ticks } from './standing';

/** What a donor has decided for a year. A year without a row has no limit and the one-stop route. */
export const deductionPlans = pgTable(
  'deduction_plans',
  {
    id: primaryId(),
    userId: donorId(),
    fiscalYear: smallint('fiscal_year').notNull(),
    /** Sealed like the inputs, since a limit gives the salary away. */
    savedLimit: sealed<number>('saved_limit'),
    inputs: sealed<SimulationInputs>('inputs'),
    filesReturn: boolean('files_return').notNull().default(false),
    returnFiledAt: instantColumn('return_filed_at'),
    /** Set while December's reminder is still to be considered. */
    balanceReminderAt: instantColumn('balance_reminder_at'),
  },
  (plan) => [
    uniqueIndex('deduction_plans_user_year').on(plan.userId, plan.fiscalYear),
    index('deduction_plans_balance_reminder')
      .on(plan.balanceReminderAt)
      .where(sql`balance_reminder_at is not null`),
  ],
);
export type PlanRow = typeof deductionPlans.$inferSelect;

export const outsideDonations = pgTable(
  'outside_donations',
  {
    id: primaryId(),
    userId: donorId(),
    fiscalYear: smallint('fiscal_year').notNull(),
    municipalityId: uuid('municipality_id')
      .notNull()
      .references(() => municipalities.id),
    amount: yenColumn('amount').notNull(),
    donatedOn: date('donated_on').notNull(),
    note: sealed<string>('note'),
  },
  (donation) => [index('outside_donations_user_year').on(donation.userId, donation.fiscalYear)],
);

/** Tasks are derived from the donations; only what the donor has ticked is stored. */
export const deductionTicks = pgTable(
  'deduction_ticks',
  {
    userId: donorId(),
    /** A donation made here or elsewhere. */
    donationId: uuid('donation_id').notNull(),
    ticks: jsonb('ticks').$type<Ticks>().notNull(),
  },
  (row) => [primaryKey({ columns: [row.userId, row.donationId] })],
);

/** One row for each round of deadline reminders that has begun. */
export const reminderRounds = pgTable('reminder_rounds', { name: text('name').primaryKey() });
