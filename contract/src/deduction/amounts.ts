import { z } from 'zod';
import { formatYen, rule } from '../core';

const counted = (unit: string): string => String.raw`(?:(\d+(?:\.\d+)?)${unit})?`;
const belowTenThousand = new RegExp(`^${counted('千')}${counted('百')}${counted('')}$`);
const inGroups = /^(?:([^億万]+)億)?(?:([^億万]+)万)?([^億万]*)$/;

function readGroup(group: string): number {
  const parts = belowTenThousand.exec(group);
  if (!parts) return NaN;
  const [, thousands = '0', hundreds = '0', ones = '0'] = parts;
  return Number(thousands) * 1_000 + Number(hundreds) * 100 + Number(ones);
}

/** Reads money as people type it: 5,000,000, ５００００００, 500万, 512.5万円, 1万5千. Null if it is not whole yen. */
export function readTypedYen(typed: string): number | null {
  const bare = typed.normalize('NFKC').replace(/[\s,、]|^\s*¥|円\s*$/g, '');
  const unsigned = bare.replace(/^[-−ー]/, '');
  const groups = inGroups.exec(unsigned);
  // "5.000" may be five or five thousand, so a decimal point needs a unit after it.
  if (!groups || unsigned === '' || /\.\d*$/.test(unsigned)) return null;
  const [, oku = '', man = '', rest = ''] = groups;
  const amount = readGroup(oku) * 100_000_000 + readGroup(man) * 10_000 + readGroup(rest);
  const whole = Math.round(amount);
  if (!(Math.abs(amount - whole) < 0.001)) return null;
  return unsigned === bare ? whole : -whole;
}

/** Whole yen, sent as a number or as typed. */
export const typedYen = (min: number, max: number): z.ZodType<number, string | number> =>
  z
    .union([z.number(), z.string().trim().min(1).max(30)])
    .transform((value) => (typeof value === 'number' ? value : (readTypedYen(value) ?? 0.5)))
    .check(
      rule(Number.isInteger, {
        ja: '金額は「30,000」や「500万」のように、1円単位で入力してください。',
        en: 'Enter whole yen, such as 30,000 or 500万.',
      }),
      rule((amount) => !Number.isInteger(amount) || (amount >= min && amount <= max), {
        ja: `${formatYen(min, 'ja')}から${formatYen(max, 'ja')}までの金額を入力してください。`,
        en: `Enter an amount from ${formatYen(min, 'en')} to ${formatYen(max, 'en')}.`,
      }),
    );
