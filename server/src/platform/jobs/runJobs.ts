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
    select id from jobs
    where run_at <= ${sql.placeholder('now')}::timestamptz and id <> all (${sql.placeholder('running')}::uuid[])
    order by run_at limit ${sql.placeholder('room')}::int for update skip locked))
  returning id, kind, payload, attempts`);

const deleteJob = statement((db) => db.delete(jobs).where(eq(jobs.id, sql.placeholder('id'))));

/** A job that fails is kept and tried again, for as long as it takes. */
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

/** The jobs that this process is running, by id. */
export type RunningJobs = Map<string, Promise<void>>;

/** Starts as many due jobs as there is room for, so that a slow one never holds up the rest. */
export async function startDueJobs(
  services: Services,
  running: RunningJobs,
  onEnd: () => void,
): Promise<void> {
  const room = AT_ONCE - running.size;
  if (room === 0) return;
  const now = services.clock.now();
  const leaseEnd = new Date(now.getTime() + LEASE_MS);
  for (const job of await claimDueJobs(services.db, { now, leaseEnd, room, running: [...running.keys()] })) {
    const run = runJob(services, job)
      // Even the failure could not be noted, so the job comes back when its lease ends.
      .catch(() => undefined)
      .then(() => {
        running.delete(job.id);
        onEnd();
      });
    running.set(job.id, run);
  }
}
