import type { Language } from './language';

// Japan keeps no daylight saving time, so a fixed offset is exact and needs no zone data on the phone.
const JAPAN_OFFSET_MS = 9 * 3_600_000;
export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

type Instant = Date | string;

/** A date whose UTC fields read as the wall clock in Japan. */
const wallClock = (instant: Instant): Date => new Date(new Date(instant).getTime() + JAPAN_OFFSET_MS);

export const japanYear = (instant: Instant): number => wallClock(instant).getUTCFullYear();

/** The calendar day in Japan, as `2027-01-06`. */
export const japanDay = (instant: Instant): string => wallClock(instant).toISOString().slice(0, 10);

/** The time in Japan, as `15:04`. */
export const japanTimeOfDay = (instant: Instant): string => wallClock(instant).toISOString().slice(11, 16);

export const startOfJapanDay = (day: string): Date => new Date(`${day}T00:00:00+09:00`);

export const addDays = (day: string, count: number): string =>
  japanDay(new Date(startOfJapanDay(day).getTime() + count * DAY_MS));

/** Monday 00:00 in Japan. */
export function startOfJapanWeek(instant: Instant): Date {
  const daysSinceMonday = (wallClock(instant).getUTCDay() + 6) % 7;
  return startOfJapanDay(addDays(japanDay(instant), -daysSinceMonday));
}

const dayFormats: Record<Language, Intl.DateTimeFormat> = {
  ja: new Intl.DateTimeFormat('ja-JP', { timeZone: 'UTC', year: 'numeric', month: 'long', day: 'numeric' }),
  en: new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', year: 'numeric', month: 'short', day: 'numeric' }),
};

/** Takes an instant or a calendar day. */
export const formatJapanDate = (instant: Instant, language: Language): string =>
  dayFormats[language].format(wallClock(instant));

export const formatJapanDateTime = (instant: Instant, language: Language): string =>
  `${formatJapanDate(instant, language)} ${japanTimeOfDay(instant)}`;
