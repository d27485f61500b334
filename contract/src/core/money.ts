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

export function formatYen(amount: number, language: Language): string {
  const sign = amount < 0 ? '−' : '';
  const digits = grouping.format(Math.abs(amount));
  return language === 'ja' ? `${sign}${digits}円` : `${sign}¥${digits}`;
}
