import {
  BACKUP_RETENTION_DAYS,
  DAY_MS,
  DELETION_DEADLINE_DAYS,
  DELETION_UNDO_DAYS,
  japanDay,
  type PendingDeletion,
} from '@hometown-tax/contract';

const PROMISED_DAYS = 30;

/** How long the last mail is tried, so that its address too has left every backup by the promised day. */
export const LAST_MAIL_PATIENCE_MS =
  (PROMISED_DAYS - DELETION_DEADLINE_DAYS - BACKUP_RETENTION_DAYS) * DAY_MS;

export const daysAfter = (time: Date, days: number): Date => new Date(time.getTime() + days * DAY_MS);

export const deletionDates = (requestedAt: Date): { undoUntil: Date; eraseBy: Date } => ({
  undoUntil: daysAfter(requestedAt, DELETION_UNDO_DAYS),
  eraseBy: daysAfter(requestedAt, DELETION_DEADLINE_DAYS),
});

export interface Progress {
  requestedAt: Date;
  failedAt: Date | null;
  awaitsGift: boolean;
}

export function isErasureDue({ requestedAt, awaitsGift }: Progress, now: Date): boolean {
  const { undoUntil, eraseBy } = deletionDates(requestedAt);
  return now >= (awaitsGift ? eraseBy : undoUntil);
}

export function statusOf(progress: Progress, now: Date): PendingDeletion['status'] {
  const { undoUntil, eraseBy } = deletionDates(progress.requestedAt);
  if (progress.failedAt || now >= eraseBy) return 'late';
  if (now < undoUntil) return 'undo_period';
  return progress.awaitsGift ? 'awaiting_gifts' : 'due';
}

/** A gift that is already late has no date that can be trusted, so it counts too. */
export const mayMissErasure = (expectedBy: string | null, now: Date): boolean =>
  expectedBy === null || expectedBy < japanDay(now) || expectedBy >= japanDay(deletionDates(now).eraseBy);
