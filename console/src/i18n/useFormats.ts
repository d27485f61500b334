import {
  formatJapanDate,
  formatJapanDateTime,
  formatNumber,
  formatYen,
  prefectureLabel,
  type Prefecture,
} from '@hometown-tax/contract';
import { useLanguage } from './language';

interface Formats {
  yen: (amount: number) => string;
  number: (value: number) => string;
  /** A count that stopped at `cap`. */
  capped: (count: number, cap: number) => string;
  date: (instant: string) => string;
  dateTime: (instant: string) => string;
  prefecture: (name: Prefecture) => string;
}

/** Dates and times are Japan's, wherever the operator sits. */
export function useFormats(): Formats {
  const language = useLanguage();
  return {
    yen: (amount) => formatYen(amount, language),
    number: formatNumber,
    capped: (count, cap) => `${formatNumber(count)}${count < cap ? '' : '+'}`,
    date: (instant) => formatJapanDate(instant, language),
    dateTime: (instant) => formatJapanDateTime(instant, language),
    prefecture: (name) => prefectureLabel(name, language),
  };
}
