import { addDays, japanDay, type DueDates, type ShippingWindow } from '@hometown-tax/contract';

/** A season with fewer days than this left is missed, and the gift comes in the next. */
const DAYS_TO_CATCH_SEASON = 7;

/** `month` counts from 1 and may run past 12; day 0 is the last day of the month before. */
const dayOf = (year: number, month: number, day: number): string =>
  new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);

const partsOf = (day: string): [number, number, number] =>
  day.split('-').map(Number) as [number, number, number];

const earlier = (a: string, b: string): string => (a < b ? a : b);
const later = (a: string, b: string): string => (a > b ? a : b);

function addMonths(day: string, count: number): string {
  const [year, month, date] = partsOf(day);
  return earlier(dayOf(year, month + count, date), dayOf(year, month + count + 1, 0));
}

function wholeMonth(day: string, monthsLater: number): DueDates {
  const [year, month] = partsOf(day);
  return { dueFrom: dayOf(year, month + monthsLater, 1), dueTo: dayOf(year, month + monthsLater + 1, 0) };
}

type Season = Extract<ShippingWindow, { kind: 'season' }>;

function nextSeason({ fromMonth, toMonth, fromYear = 0 }: Season, paidOn: string): DueDates {
  const lastMonth = toMonth < fromMonth ? toMonth + 12 : toMonth;
  const earliestEnd = addDays(paidOn, DAYS_TO_CATCH_SEASON);
  let year = Math.max(fromYear, partsOf(paidOn)[0] - 1);
  while (dayOf(year, lastMonth + 1, 0) < earliestEnd) year += 1;
  return {
    dueFrom: later(dayOf(year, fromMonth, 1), addDays(paidOn, 1)),
    dueTo: dayOf(year, lastMonth + 1, 0),
  };
}

/** When each parcel of a gift paid at `paidAt` should come. */
export function dueDatesOf(window: ShippingWindow, parcelCount: number, paidAt: Date): DueDates[] {
  const paidOn = japanDay(paidAt);
  const rounds = Array.from({ length: parcelCount }, (_, index) => index);

  if (window.kind === 'days') {
    const [from, to] = [addDays(paidOn, window.minDays), addDays(paidOn, window.maxDays)];
    return rounds.map((index) => ({ dueFrom: addMonths(from, index), dueTo: addMonths(to, index) }));
  }

  const season = nextSeason(window, paidOn);
  if (parcelCount === 1) return [season];
  const firstMonth = later(season.dueFrom, addDays(paidOn, DAYS_TO_CATCH_SEASON));
  return rounds.map((index) => {
    const month = wholeMonth(firstMonth, index);
    return { ...month, dueFrom: later(month.dueFrom, season.dueFrom) };
  });
}

export const resendDueDates = (now: Date): DueDates => ({
  dueFrom: addDays(japanDay(now), 1),
  dueTo: addDays(japanDay(now), 21),
});
