import { MAX_QUEUED_PUSHES_PER_REPLY, type Push } from '@hometown-tax/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { type Db, rawStatement, statement } from '../../platform/database';
import { perServer } from '../../platform/services';
import { pushOf } from './pushOf';
import { queuedPushes } from './tables';

const CHECK_EVERY_MS = 200;
/** Well inside the app's 15-second timeout. */
const LONGEST_WAIT_MS = 10_000;

const selectQueued = statement((db) =>
  db
    .select()
    .from(queuedPushes)
    .where(eq(queuedPushes.deviceId, sql.placeholder('deviceId')))
    .orderBy(queuedPushes.createdAt)
    .limit(MAX_QUEUED_PUSHES_PER_REPLY),
);

export const pushesQueuedFor = async (db: Db, deviceId: string): Promise<Push[]> =>
  (await selectQueued(db, { deviceId })).map(pushOf);

export async function dropReceivedPushes(db: Db, deviceId: string, pushIds: string[]): Promise<void> {
  if (pushIds.length === 0) return;
  await db
    .delete(queuedPushes)
    .where(and(eq(queuedPushes.deviceId, deviceId), inArray(queuedPushes.id, pushIds)));
}

const selectDevicesWithPushes = rawStatement<{ id: string }>(sql`
  select waiting.id from unnest(${sql.placeholder('deviceIds')}::uuid[]) as waiting (id),
    lateral (select from queued_pushes where device_id = waiting.id limit 1) as push`);

interface Waiter {
  deviceId: string;
  until: number;
  wake(): void;
}

interface QueueWatch {
  /** Resolves when the device has a push, or when it has waited long enough. */
  waitForPush(deviceId: string): Promise<void>;
  stop(): void;
}

/** Asks the database, since another process may have queued the push, with one query for all who wait. */
export const queueWatchOf = perServer(({ db, log }): QueueWatch => {
  const waiters = new Set<Waiter>();
  let nextCheck: NodeJS.Timeout | undefined;
  let stopped = false;

  function release(isDue: (waiter: Waiter) => boolean): void {
    for (const waiter of [...waiters].filter(isDue)) {
      waiters.delete(waiter);
      waiter.wake();
    }
  }

  async function check(): Promise<void> {
    try {
      const deviceIds = [...waiters].map(({ deviceId }) => deviceId);
      const ready = new Set((await selectDevicesWithPushes(db, { deviceIds })).map(({ id }) => id));
      release(({ deviceId, until }) => ready.has(deviceId) || performance.now() >= until);
    } catch (err) {
      log.error({ err }, 'the push queue could not be read');
      release(() => true);
    }
    nextCheck = waiters.size > 0 ? setTimeout(() => void check(), CHECK_EVERY_MS) : undefined;
  }

  return {
    async waitForPush(deviceId) {
      if (stopped) return;
      nextCheck ??= setTimeout(() => void check(), CHECK_EVERY_MS);
      await new Promise<void>((wake) =>
        waiters.add({ deviceId, until: performance.now() + LONGEST_WAIT_MS, wake }),
      );
    },
    stop() {
      stopped = true;
      clearTimeout(nextCheck);
      release(() => true);
    },
  };
});
