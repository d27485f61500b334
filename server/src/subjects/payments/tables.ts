import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytes, instantColumn, primaryId, sealed } from '../../platform/database/columns';
import { donorId } from '../accounts/tables';
import { donations } from '../donations/tables';
import { attemptStatuses, openStatuses } from './attemptStates';

export const attemptIsOpen = sql.raw(`status in (${openStatuses.map((status) => `'${status}'`).join(', ')})`);

/** Its id is what the processor knows the charge by. An erased donor's stays, unlinked, until it is settled. */
export const paymentAttempts = pgTable(
  'payment_attempts',
  {
    id: primaryId(),
    userId: uuid('user_id'),
    donationId: uuid('donation_id').references(() => donations.id),
    status: text('status', { enum: attemptStatuses }).notNull(),
    challengeUrl: text('challenge_url'),
    createdAt: instantColumn('created_at').notNull(),
    /** When to ask the processor about it again. */
    checkAt: instantColumn('check_at'),
  },
  (attempt) => [
    index('payment_attempts_user').on(attempt.userId, attempt.createdAt),
    index('payment_attempts_donation').on(attempt.donationId),
    uniqueIndex('payment_attempts_one_open').on(attempt.donationId).where(attemptIsOpen),
    index('payment_attempts_check')
      .on(attempt.checkAt)
      .where(sql`check_at is not null`),
  ],
);

export type AttemptRow = typeof paymentAttempts.$inferSelect;

/** One for each Idempotency-Key that led to a donation or an attempt, written in the same statement. */
export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    userId: donorId(),
    keyHash: bytes('key_hash').notNull(),
    fingerprint: integer('fingerprint').notNull(),
    attemptId: uuid('attempt_id'),
    /** Null until there is an outcome to replay. */
    reply: sealed<unknown>('reply'),
    createdAt: instantColumn('created_at').notNull(),
  },
  (record) => [
    primaryKey({ columns: [record.userId, record.keyHash] }),
    index('idempotency_records_created').on(record.createdAt),
  ],
);
