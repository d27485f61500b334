import { type Db, onlyRow, statement } from './database';
import { installation } from './tables';

/** The time that every rule uses. In demo mode it runs ahead by an offset kept in the database. */
export interface Clock {
  now(): Date;
  moveTo(time: Date): Promise<void>;
  /** Picks up a move made by another process. */
  sync(): Promise<void>;
}

const readOffset = statement((db) => db.select({ offsetMs: installation.clockOffsetMs }).from(installation));

export async function openClock(db: Db): Promise<Clock> {
  let offsetMs = 0;
  let moves = 0;
  const clock: Clock = {
    now: () => new Date(Date.now() + offsetMs),
    async moveTo(time) {
      const clockOffsetMs = time.getTime() - Date.now();
      await db.update(installation).set({ clockOffsetMs });
      offsetMs = clockOffsetMs;
      moves++;
    },
    async sync() {
      const movesBefore = moves;
      const stored = onlyRow(await readOffset(db));
      if (moves === movesBefore) offsetMs = stored.offsetMs;
    },
  };
  await clock.sync();
  return clock;
}
