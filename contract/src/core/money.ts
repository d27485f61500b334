import { z } from 'zod';
import type { Language } from './language';

export const yenSchema = z.int().brand<'Yen'>();
export type Yen = z.output<typeof yenSchema>;

/** Money is whole yen: a fraction is a bug, so it throws. */
export function yen(amount: number): Yen {
  if (!Number.isSafeInteger(amount)) throw new RangeError('Money must be a whole number of yen');
  return amount as Yen;
}

const grouping = new Intl.NumberFormat('en-US');

/** `2,800` or `−2,800`, the same in both languages. */
export const formatNumber = (value: number): string =>
  `${value < 0 ? '−' : ''}${grouping.format(Math.abs(value))}`;

export const formatYen = (amount: number, language: Language): string =>
  language === 'ja' ? `${formatNumber(amount)}円` : formatNumber(amount).replace(/\d/, '¥$&');
