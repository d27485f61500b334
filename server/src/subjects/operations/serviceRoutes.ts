import { setTimeout as delay } from 'node:timers/promises';
import { getHealth, getService, listFailingJobs, retryJob } from '@hometown-tax/contract';
import { and, eq, isNotNull } from 'drizzle-orm';
import { handle, type Route } from '../../platform/http';
import { newestFirst, pageOf } from '../../platform/paging';
import { found, unavailable } from '../../platform/problems';
import { jobs } from '../../platform/tables';

const HEALTH_WAIT_MS = 3000;

export const serviceRoutes: Route[] = [
  handle(getHealth, async ({ services }) => {
    const answered = services.db.driverQuery({ text: 'select 1' }).catch(() => undefined);
    if (!(await Promise.race([answered, delay(HEALTH_WAIT_MS, undefined, { ref: false })])))
      throw unavailable({ retryAfterSeconds: 2 });
    return { status: 'ok' as const };
  }),

  handle(getService, ({ services }) => ({ mode: services.settings.MODE, now: services.clock.now() })),

  handle(listFailingJobs, async ({ services, query }) => {
    const { where, orderBy, limit } = newestFirst(query.page, jobs.createdAt, jobs.id);
    const rows = await services.db
      .select()
      .from(jobs)
      .where(and(isNotNull(jobs.errorCode), where))
      .orderBy(...orderBy)
      .limit(limit);
    return pageOf(rows, (row) => [row.createdAt, row.id]);
  }),

  handle(retryJob, async ({ services: { db, clock, worker }, params }) => {
    const failing = and(eq(jobs.id, params.id), isNotNull(jobs.errorCode));
    found((await db.update(jobs).set({ runAt: clock.now() }).where(failing).returning({ id: jobs.id }))[0]);
    worker.wake();
    return {};
  }),
];
