import { DAY_MS, MINUTE_MS, startOfJapanDay, type Wording } from '@hometown-tax/contract';
import { z } from 'zod';

const REIWA_YEAR_ZERO = 2018;
const EXCEL_DAY_ZERO = '1899-12-30';

const dayPart = String.raw`(?:(?<year>\d{4})|(?:令和|R)(?<reiwa>\d{1,2}))[-/.年] ?(?<month>\d\d?)[-/.月] ?(?<day>\d\d?)日?(?: ?\(.\))?`;
const timePart = String.raw`(?:[T ]*(?<hour>\d\d?)[:時](?<minute>\d\d|\d(?=分))分?(?::?(?<second>\d\d(?:\.\d+)?)秒?)?(?: ?(?<half>[AP])M)? ?(?<zone>Z|[+-]\d\d:?\d\d)?)?`;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const monthName = String.raw`(?<monthName>${MONTHS.join('|')})[a-z]{0,6}\.?`;
const spellings = [
  new RegExp(`^${dayPart}${timePart}$`, 'i'),
  new RegExp(String.raw`^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)${timePart}$`, 'i'),
  new RegExp(String.raw`^(?<day>\d\d?)[ -]${monthName}[ -](?<year>\d{4})${timePart}$`, 'i'),
  new RegExp(String.raw`^${monthName} (?<day>\d\d?),? (?<year>\d{4})${timePart}$`, 'i'),
  /^(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)[T ]?(?<hour>\d\d)(?<minute>\d\d)(?<second>\d\d)?$/,
];

export interface CellTime {
  at: Date;
  /** False when the cell gave only a day, and `at` is that day's start in Japan. */
  hasTime: boolean;
}

function readTime(cell: string): CellTime | undefined {
  const text = cell
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/時$/, ':00')
    .replace(/午([前後]) ?(.+)$/, (_, half: string, time: string) => `${time} ${half === '前' ? 'A' : 'P'}M`);
  // A date whose cell lost its format is a count of days.
  if (/^[4-6]\d{4}(\.\d+)?$/.test(text)) {
    const minutes = Math.round(Number(text) * (DAY_MS / MINUTE_MS));
    return {
      at: new Date(startOfJapanDay(EXCEL_DAY_ZERO).getTime() + minutes * MINUTE_MS),
      hasTime: text.includes('.'),
    };
  }
  const parts = spellings.map((spelling) => spelling.exec(text)?.groups).find(Boolean);
  if (!parts) return undefined;
  const two = (digits: string | number = 0): string => String(digits).padStart(2, '0');
  const month = parts.monthName ? MONTHS.indexOf(parts.monthName.toLowerCase()) + 1 : parts.month;
  const day = `${parts.year ?? REIWA_YEAR_ZERO + Number(parts.reiwa)}-${two(month)}-${two(parts.day)}`;
  const hour = parts.half
    ? (Number(parts.hour) % 12) + (parts.half.toUpperCase() === 'P' ? 12 : 0)
    : parts.hour;
  const at = new Date(
    `${day}T${two(hour)}:${two(parts.minute)}:${two(parts.second)}${parts.zone?.toUpperCase() ?? '+09:00'}`,
  );
  const real =
    z.iso.date().safeParse(day).success && day >= '2000' && day < '2200' && !Number.isNaN(at.getTime());
  return real ? { at, hasTime: parts.hour !== undefined } : undefined;
}

function readNumber(cell: string): number | undefined {
  const text = cell
    .normalize('NFKC')
    .replace(/^[¥\\]\s*|\s*円$/g, '')
    .trim();
  const parts = /^(?<whole>-?(?:\d{1,3}(?:[, ]\d{3})+|\d+))(?:\.00?)?(?<myriad>万)?$/.exec(text)?.groups;
  return parts?.whole === undefined
    ? undefined
    : Number(parts.whole.replace(/[, ]/g, '')) * (parts.myriad ? 10_000 : 1);
}

function cellOf<Value>(
  read: (cell: string) => Value | undefined,
  wording: (cell: string) => Wording,
): z.ZodType<Value, string> {
  return z
    .string()
    .min(1)
    .transform((cell, context) => {
      const value = read(cell);
      if (value === undefined)
        context.addIssue({ code: 'custom', input: cell, params: { wording: wording(cell.slice(0, 40)) } });
      return value as Value;
    });
}

/** A day or time as spreadsheets spell it, in Japan time unless it gives an offset. In figures, the year must come first. */
export const timeCell = cellOf(readTime, (cell) => ({
  ja: `「${cell}」を日付として読めません。2027/1/6 や 2027/1/6 14:20 のように年から書いてください。`,
  en: `"${cell}" cannot be read as a date. Write the year first, as in 2027/1/6 or 2027/1/6 14:20.`,
}));

/** A whole number, with or without thousands separators and a yen sign. */
export const numberCell = cellOf(readNumber, (cell) => ({
  ja: `「${cell}」を整数として読めません。10000 のように書いてください。`,
  en: `"${cell}" cannot be read as a whole number. Write it as in 10000.`,
}));
