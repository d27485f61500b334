import {
  addDays,
  DAY_MS,
  japanDay,
  japanYear,
  startOfJapanDay,
  type DeductionRoute,
} from '@hometown-tax/contract';

const deadlineDays: Record<DeductionRoute, string> = { one_stop: '01-10', tax_return: '03-15' };

/** The last day for a year's paperwork, even where a weekend would allow a day more. */
export const deadlineOf = (year: number, route: DeductionRoute): string =>
  `${year + 1}-${deadlineDays[route]}`;

/** 0 on the day itself, and negative after it. */
export const daysUntil = (day: string, now: Date): number =>
  (startOfJapanDay(day).getTime() - startOfJapanDay(japanDay(now)).getTime()) / DAY_MS;

export const hasPassed = (day: string, now: Date): boolean => japanDay(now) > day;

/** From January to March, last year's open tasks count beside the new year's. */
export const carriesLastYear = (now: Date): boolean => !hasPassed(`${japanYear(now)}-03-31`, now);

/** Reminders wait for 09:00 in Japan, so that none wakes anybody. */
export const morningOf = (day: string): Date => new Date(`${day}T09:00:00+09:00`);

/** 1 December; for a limit saved later than that, the next morning. */
export function balanceReminderTime(year: number, savedAt: Date): Date {
  const dayAfter = addDays(japanDay(savedAt), 1);
  const december = `${year}-12-01`;
  return morningOf(dayAfter > december ? dayAfter : december);
}
