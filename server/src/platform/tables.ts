import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { bytes, instantColumn, primaryId } from './database/columns';

/** One row: what this database remembers about the servers that use it. */
export const installation = pgTable('installation', {
  singleton: boolean('singleton').primaryKey().default(true),
  mode: text('mode', { enum: ['demo', 'production'] }).notNull(),
  wrappedLookupKey: bytes('wrapped_lookup_key').notNull(),
  /** Every master key that may still wrap something. */
  masterKeyIds: text('master_key_ids').array().notNull(),
  clockOffsetMs: bigint('clock_offset_ms', { mode: 'number' }).notNull().default(0),
  finishedSeeds: text('finished_seeds').array().notNull().default([]),
});

export const jobs = pgTable(
  'jobs',
  {
    id: primaryId(),
    kind: text('kind').notNull(),
    payload: jsonb('payload').notNull(),
    /** The donor whose erasure drops this job. */
    userId: uuid('user_id'),
    runAt: instantColumn('run_at').notNull(),
    attempts: integer('attempts').notNull().default(0),
    errorCode: text('error_code'),
    createdAt: instantColumn('created_at').notNull(),
  },
  (job) => [
    index('jobs_due').on(job.runAt),
    index('jobs_user').on(job.userId),
    index('jobs_failing')
      .on(job.createdAt, job.id)
      .where(sql`${job.errorCode} is not null`),
  ],
);

/** The shape that rate-limiter-flexible expects. Keys are keyed hashes. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
