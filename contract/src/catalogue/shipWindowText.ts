import { MAX_WINDOW_DAYS, OPEN_WINDOW, type ShippingWindow } from './shipping';

const UNIT = '営業日|business days?|日|days?|週間?|weeks?|[かカヵケヶ箇]月|months?';
const SPAN = new RegExp(`(?<![\\d月])(?:(\\d+) ?(${UNIT})? ?(?:[~〜\\-–]|から|to) ?)?(\\d+) ?(${UNIT})`, 'i');
const MONTHS = /(?:(20\d\d)年 ?)?(?<!\d)(1[0-2]|0?[1-9])(?=(?:[~〜\-–、・,]\d+)*月)/g;
const SLASHED_DATE = /(?<![\d/])(?:(\d{4})\/)?(\d\d?)\/(\d\d?)(?!\d)/g;
const REIWA_YEAR = /(?:令和|R)(\d\d?)年/g;
const YEAR_BEFORE_REIWA = 2018;
const ENGLISH_MONTH = /\b([A-Z][a-z]{2,8})\b(?:,? (\d{4}))?/g;
const ENGLISH_MONTHS =
  'January February March April May June July August September October November December'.split(' ');
const BRACKETED = /\([^)]*\)/g;
const EXCEPTION = /除[くき]|以外|休[業みむ止]|不可|できません|except|closed/i;
/** 「10月以降」 names no end, and a season of October alone would make a November donor wait a year. */
const OPEN_ENDED = /以降|から|より|順次|[~〜]\s*$|from/i;
const DEADLINE = /月(?:\d+日|末日?|[上中下]旬)?(?:頃|ごろ)?(?:まで|迄)|\b(?:by|until) \d/i;
const OPEN_SEASON_MONTHS = 6;
/** As in 「12月31日までのお申込みで2月発送」, where only February is about shipping. */
const ORDER = '[おご]?(?:申し?込み?|入金|寄[付附]|決済|受付)';
const ORDER_DEADLINE = new RegExp(
  `[^、。※() ]*まで[のに]${ORDER}|${ORDER}(?:は|期[限間]:?)[^、。※()]*?まで`,
  'g',
);
const CROP_YEAR = /(20\d\d)年度?産/;
const KANJI_COUNT = /(十?)([一二三四五六七八九]?)(?=年|週|[かカヵケヶ箇]?月)/g;

/** Spells spans of time in digits, and in units that `SPAN` knows. */
const withPlainSpans = (text: string): string =>
  text
    .replace(KANJI_COUNT, (count, ten: string, one: string) =>
      count ? String(ten.length * 10 + (one ? '一二三四五六七八九'.indexOf(one) + 1 : 0)) : '',
    )
    .replace(/最[短大長]|約/g, '')
    .replace(/半年/g, '6ヶ月')
    .replace(
      /(?<!\d)([12]) ?(?:年(?=以内|程度|ほど|前後|後)|years?)/g,
      (_, years: string) => `${Number(years) * 12}ヶ月`,
    )
    .replace(
      /(\d+)(?:[かカヵケヶ箇]月半|\.5[かカヵケヶ箇]月)/g,
      (_, months: string) => `${Number(months) * 30 + 15}日`,
    );

const monthOf = (year: string | undefined, month: string | number): string =>
  `${year ? `${year}年` : ''}${month}月`;

/** Spells every date as 2027年9月 or 9月. */
const withPlainDates = (text: string): string =>
  text
    .replace(REIWA_YEAR, (_, year: string) => `${YEAR_BEFORE_REIWA + Number(year)}年`)
    .replace(
      SLASHED_DATE,
      (_, year: string | undefined, month: string, day: string) => `${monthOf(year, month)}${day}日`,
    )
    .replace(ENGLISH_MONTH, (words, word: string, year: string | undefined) => {
      const month = ENGLISH_MONTHS.findIndex((name) => name.startsWith(word)) + 1;
      return month ? monthOf(year, month) : words;
    });

const monthsAfter = (month: number, count: number): number => ((month + count + 11) % 12) + 1;

function seasonAround(month: number, text: string): [from: number, to: number] {
  if (DEADLINE.test(text)) return [monthsAfter(month, 1 - OPEN_SEASON_MONTHS), month];
  return [month, OPEN_ENDED.test(text) ? monthsAfter(month, OPEN_SEASON_MONTHS - 1) : month];
}

function seasonNamedIn(text: string): ShippingWindow | undefined {
  const named = [...text.matchAll(MONTHS)].map(([, year, month]) => ({
    year: Number(year ?? 0),
    month: Number(month),
  }));
  const [first, last] = [named[0], named.slice(1).at(-1)];
  if (!first) return undefined;
  const [fromMonth, toMonth] = last ? [first.month, last.month] : seasonAround(first.month, text);
  const dated = named.find(({ year }) => year);
  const season = { kind: 'season', fromMonth, toMonth } as const;
  const fromYear = dated ? dated.year - (dated.month < fromMonth ? 1 : 0) : Number(CROP_YEAR.exec(text)?.[1]);
  return fromYear ? { ...season, fromYear } : season;
}

function daysIn(unit: string): number {
  if (/月|month/i.test(unit)) return 30;
  if (/週|week/i.test(unit)) return 7;
  return /営業|business/i.test(unit) ? 7 / 5 : 1;
}

function daysNamedIn(text: string): ShippingWindow | undefined {
  const [, least, leastUnit, most, unit] = SPAN.exec(text) ?? [];
  if (!most || !unit) return undefined;
  const maxDays = Math.min(MAX_WINDOW_DAYS, Math.ceil(Number(most) * daysIn(unit)));
  const minDays = Math.floor(Number(least ?? 1) * (least ? daysIn(leastUnit ?? unit) : 1));
  return { kind: 'days', minDays: Math.min(minDays, maxDays), maxDays };
}

/**
 * The window behind a `shipWindow` text, for a gift that was listed without a structured one.
 * A remark, as in 「2週間以内（12月は1か月）」, counts only where the rest names no time.
 */
export function shippingWindowFromText(shipWindow: string): ShippingWindow {
  const text = withPlainDates(withPlainSpans(shipWindow.normalize('NFKC'))).replace(ORDER_DEADLINE, '');
  const [main = '', ...sentences] = text.replace(BRACKETED, ' ').split(/[※。]/);
  const remarks = [...sentences, ...(text.match(BRACKETED) ?? [])].filter(
    (remark) => !EXCEPTION.test(remark),
  );
  return (
    [main, ...remarks].map((part) => seasonNamedIn(part) ?? daysNamedIn(part)).find(Boolean) ?? OPEN_WINDOW
  );
}
