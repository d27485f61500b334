import { sql } from 'drizzle-orm';
import type { Clock } from '../clock';
import { rawStatement, type Tx } from '../database';
import type { Job } from './definitions';

interface JobOptions {
  /** The donor whose erasure drops the job. Give it whenever the payload leads to one donor. */
  userId?: string;
  runAt?: Date;
}

/** Jobs are rows written in the transaction of the change that calls for them. */
export interface JobQueue {
  enqueue<Payload>(tx: Tx, job: Job<Payload>, payload: Payload, options?: JobOptions): Promise<void>;
  enqueueMany<Payload>(
    tx: Tx,
    job: Job<Payload>,
    entries: readonly (JobOptions & { payload: Payload })[],
  ): Promise<void>;
}

const insertJobs = rawStatement(sql`
  insert into jobs (kind, payload, user_id, run_at, created_at)
  select ${sql.placeholder('kind')}::text, payload, "userId",
    coalesce("runAt", ${sql.placeholder('now')}::timestamptz), ${sql.placeholder('now')}::timestamptz
  from jsonb_to_recordset(${sql.placeholder('entries')}::text::jsonb) as entry (payload jsonb, "userId" uuid, "runAt" timestamptz)`);

export function createJobQueue(clock: Clock, wakeWorker: () => void): JobQueue {
  const enqueueMany: JobQueue['enqueueMany'] = async (tx, job, entries) => {
    if (entries.length === 0) return;
    await insertJobs(tx, { kind: job.kind, now: clock.now(), entries: JSON.stringify(entries) });
    tx.afterCommit(wakeWorker);
  };
  return {
    enqueueMany,
    enqueue: (tx, job, payload, options) => enqueueMany(tx, job, [{ payload, ...options }]),
  };
}
