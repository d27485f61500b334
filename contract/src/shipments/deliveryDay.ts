import { addDays, type Language } from '../core';

const locales: Record<Language, string> = { ja: 'ja-JP', en: 'en-GB' };
const JAPANESE_WEEKDAYS = '日月火水木金土';

const dateOf = (day: string): Date => new Date(`${day}T00:00:00Z`);

function dayFormat(parts: Intl.DateTimeFormatOptions): (day: string, language: Language) => string {
  const formats: Partial<Record<Language, Intl.DateTimeFormat>> = {};
  return (day, language) => {
    const month = language === 'ja' || !parts.day ? 'long' : 'short';
    formats[language] ??= new Intl.DateTimeFormat(locales[language], { timeZone: 'UTC', month, ...parts });
    return formats[language].format(dateOf(day));
  };
}

const withYear = {
  day: dayFormat({ year: 'numeric', day: 'numeric' }),
  month: dayFormat({ year: 'numeric' }),
};
const withoutYear = { day: dayFormat({ day: 'numeric' }), month: dayFormat({}) };
const withWeekday = dayFormat({ weekday: 'short', day: 'numeric' });

/** A day to be at home on, with its weekday and no year: 1月8日(金) or Fri 8 Jan. */
export const formatDeliveryDay = (day: string, language: Language): string =>
  language === 'ja'
    ? `${withoutYear.day(day, language)}(${JAPANESE_WEEKDAYS[dateOf(day).getUTCDay()]})`
    : withWeekday(day, language);

/** Takes `2027-01`. */
export const formatDeliveryMonth = (month: string, language: Language): string =>
  withYear.month(`${month}-01`, language);

/** A window as whole months where it is, and with each year said once. */
export function formatDueDates(
  { dueFrom, dueTo }: { dueFrom: string; dueTo: string },
  language: Language,
): string {
  const unit = dueFrom.endsWith('-01') && addDays(dueTo, 1).endsWith('-01') ? 'month' : 'day';
  const [from, to] = [withYear[unit](dueFrom, language), withYear[unit](dueTo, language)];
  if (from === to) return from;
  const isOneYear = dueFrom.slice(0, 4) === dueTo.slice(0, 4);
  if (language === 'ja') return `${from}〜${isOneYear ? withoutYear[unit](dueTo, language) : to}`;
  return `${isOneYear ? withoutYear[unit](dueFrom, language) : from} – ${to}`;
}
