import { z } from 'zod';
import { rule, wholeNumber, type Wording } from '../core';

export const temperatures = ['ambient', 'chilled', 'frozen'] as const;
export const temperature = z.enum(temperatures);
export type Temperature = z.output<typeof temperature>;

export const temperatureNames: Record<Temperature, Wording> = {
  ambient: { ja: '常温', en: 'Room temperature' },
  chilled: { ja: '冷蔵', en: 'Chilled' },
  frozen: { ja: '冷凍', en: 'Frozen' },
};

const MAX_DAYS = 730;
const month = wholeNumber(1, 12);

/** When a gift's first parcel should come. Later parcels of a recurring gift follow monthly. */
export const shippingWindow = z.discriminatedUnion('kind', [
  z
    .object({ kind: z.literal('days'), minDays: wholeNumber(0, MAX_DAYS), maxDays: wholeNumber(0, MAX_DAYS) })
    .check(
      rule(
        ({ minDays, maxDays }) => minDays <= maxDays,
        { ja: '最短の日数以上で入力してください。', en: 'This cannot be less than the fewest days.' },
        'maxDays',
      ),
    ),
  /** The next such season after payment; it may wrap the year's end. */
  z.object({ kind: z.literal('season'), fromMonth: month, toMonth: month }),
]);
export type ShippingWindow = z.output<typeof shippingWindow>;

/** For a text that names no time, such as 「順次発送」: wide, so that the gift is not called late too soon. */
export const OPEN_WINDOW: ShippingWindow = { kind: 'days', minDays: 7, maxDays: 60 };

const UNIT = '営業日|business days?|日|days?|週間?|weeks?|[かカヵケヶ箇]月|months?';
const SPAN = new RegExp(`(?<![\\d月])(?:(\\d+) ?(${UNIT})? ?(?:[~〜\\-–]|から|to) ?)?(\\d+) ?(${UNIT})`, 'i');
const MONTHS = /(?<!\d)(1[0-2]|0?[1-9])(?=月|[~〜\-–]\d+月)/g;
const SLASHED_DATE = /(?<![\d/])(?:\d{4}\/)?(\d\d?)\/(\d\d?)(?!\d)/g;
const BRACKETED = /\([^)]*\)/g;
const EXCEPTION = /除[くき]|以外|休[業みむ止]|不可|できません|except|closed/i;
/** 「10月以降」 names no end, and a season of October alone would make a November donor wait a year. */
const OPEN_ENDED = /以降|から|より|順次|[~〜]\s*$|from/i;
const OPEN_SEASON_MONTHS = 6;
const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(' ');

function daysIn(unit: string): number {
  if (/月|month/i.test(unit)) return 30;
  if (/週|week/i.test(unit)) return 7;
  return /営業|business/i.test(unit) ? 7 / 5 : 1;
}

function monthsNamedIn(text: string): number[] {
  const inEnglish = (text.match(/\b[A-Z][a-z]{2,8}\b/g) ?? [])
    .map((word) => ENGLISH_MONTHS.findIndex((name) => name.startsWith(word)) + 1)
    .filter(Boolean);
  return [...(text.match(MONTHS) ?? []).map(Number), ...inEnglish];
}

function windowNamedIn(text: string): ShippingWindow | undefined {
  const [fromMonth, toMonth] = monthsNamedIn(text);
  if (fromMonth) {
    const months = OPEN_ENDED.test(text) ? OPEN_SEASON_MONTHS : 1;
    return { kind: 'season', fromMonth, toMonth: toMonth ?? ((fromMonth + months - 2) % 12) + 1 };
  }

  const [, least, leastUnit, most, unit] = SPAN.exec(text) ?? [];
  if (!most || !unit) return undefined;
  const maxDays = Math.min(MAX_DAYS, Math.ceil(Number(most) * daysIn(unit)));
  const minDays = Math.floor(Number(least ?? 1) * (least ? daysIn(leastUnit ?? unit) : 1));
  return { kind: 'days', minDays: Math.min(minDays, maxDays), maxDays };
}

/**
 * The window behind a `shipWindow` text, for a gift that was listed without a structured one.
 * A remark, as in 「2週間以内（12月は1か月）」, counts only where the rest names no time.
 */
export function shippingWindowFromText(shipWindow: string): ShippingWindow {
  const text = shipWindow.normalize('NFKC').replace(SLASHED_DATE, '$1月$2日');
  const [main = '', ...sentences] = text.replace(BRACKETED, ' ').split(/[※。]/);
  const remarks = [...sentences, ...(text.match(BRACKETED) ?? [])].filter(
    (remark) => !EXCEPTION.test(remark),
  );
  return [main, ...remarks].map(windowNamedIn).find(Boolean) ?? OPEN_WINDOW;
}
