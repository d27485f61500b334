import type { Language } from '../core';

const formats: Record<Language, Intl.DateTimeFormat> = {
  ja: new Intl.DateTimeFormat('ja-JP', { timeZone: 'UTC', month: 'long', day: 'numeric' }),
  en: new Intl.DateTimeFormat('en-GB', { timeZone: 'UTC', weekday: 'short', day: 'numeric', month: 'short' }),
};
const JAPANESE_WEEKDAYS = '日月火水木金土';

/** A day to be at home on, with its weekday and no year: 1月8日(金) or Fri 8 Jan. */
export function formatDeliveryDay(day: string, language: Language): string {
  const date = new Date(`${day}T00:00:00Z`);
  const text = formats[language].format(date);
  return language === 'ja' ? `${text}(${JAPANESE_WEEKDAYS[date.getUTCDay()]})` : text;
}
