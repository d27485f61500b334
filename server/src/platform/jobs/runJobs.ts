import { eq, sql } from 'drizzle-orm';
import { errorCodeOf, rawStatement, statement } from '../database';
import type { Services } from '../services';
import { jobs } from '../tables';

const AT_ONCE = 6;
/** A claimed job comes due again after this, which is how the work of a killed process is picked up. */
const LEASE_MS = 30_000;
const LONGEST_BACKOFF_MS = 3_600_000;

interface ClaimedJob {
  id: string;
  kind: string;
  payload: never;
  attempts: number;
}

const claimDueJobs = rawStatement<ClaimedJob>(sql`
  update jobs set run_at = ${sql.placeholder('leaseEnd')}::timestamptz, attempts = attempts + 1
  where id = any (array(
    select id from jobs where run_at <= ${sql.placeholder('now')}::timestamptz
    order by run_at limit ${sql.raw(String(AT_ONCE))} for update skip locked))
  returning id, kind, payload, attempts`);

const deleteJob = statement((db) => db.delete(jobs).where(eq(jobs.id, sql.placeholder('id'))));

async function runJob(services: Services, { id, kind, payload, attempts }: ClaimedJob): Promise<void> {
  try {
    const job = services.features
      .flatMap((feature) => feature.jobs ?? [])
      .find((known) => known.kind === kind);
    if (!job) throw Object.assign(new Error('No feature runs this job'), { code: 'unknown_job' });
    await job.run(services, payload);
    await deleteJob(services.db, { id });
  } catch (err) {
    services.log.error({ err, job: kind, attempts }, 'job failed');
    const backoffMs = Math.min(1000 * 2 ** attempts, LONGEST_BACKOFF_MS);
    await services.db
      .update(jobs)
      .set({
        runAt: new Date(services.clock.now().getTime() + backoffMs),
        errorCode: errorCodeOf(err) ?? 'error',
      })
      .where(eq(jobs.id, id));
  }
}

/** Runs one batch of due jobs, and says how many there were. A job that fails is kept and tried later, for ever. */
export async function runJobBatch(services: Services): Promise<number> {
  const now = services.clock.now();
  const claimed = await claimDueJobs(services.db, { now, leaseEnd: new Date(now.getTime() + LEASE_MS) });
  await Promise.allSettled(claimed.map((job) => runJob(services, job)));
  return claimed.length;
}
