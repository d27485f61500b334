import { z } from 'zod';
import { rule } from './issues';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });

// PostgreSQL cannot store NUL or half a surrogate pair, and no form can produce the other controls.
const unprintable = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/** Text typed by a person, trimmed. It may span lines. */
export const paragraph = (min: number, max: number): z.ZodString =>
  z
    .string()
    .trim()
    .min(min)
    .max(max)
    .check(
      rule((value) => !unprintable.test(value), {
        ja: '使用できない文字が含まれています。',
        en: 'This contains a character that cannot be used.',
      }),
    );

/** One line of text typed by a person, trimmed. */
export const line = (min: number, max: number): z.ZodString =>
  paragraph(min, max).check(
    rule((value) => !/[\r\n]/.test(value), {
      ja: '改行せずに入力してください。',
      en: 'Keep this to one line.',
    }),
  );

/** Folds full-width digits, and drops the spaces, brackets and many dashes that people type between them. */
export const bareDigits = (typed: string): string =>
  typed.normalize('NFKC').replace(/[\s\p{Pd}ー−()〒]/gu, '');

/** A whole number sent as JSON, in a query, or typed with commas or full-width digits. */
export const wholeNumber = (min: number, max: number): z.ZodType<number, string | number> =>
  z
    .union([z.number(), z.string()])
    .transform((value) => {
      if (typeof value === 'number') return value;
      const digits = value.normalize('NFKC').replace(/[\s,]/g, '');
      return /^-?\d+$/.test(digits) ? Number(digits) : digits;
    })
    .pipe(z.int().min(min).max(max) as z.ZodType<number, string | number>);

/** A query's `true` or `false`. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** A calendar day, as `2027-01-06`. */
export const day = z.iso.date().check(
  rule((value) => value >= '2000' && value < '2200', {
    ja: '2000年から2199年までの日付を入力してください。',
    en: 'Enter a date from 2000 to 2199.',
  }),
);

/** A time that a client sends: ISO 8601 with its offset. */
export const instant = z.iso
  .datetime({ offset: true })
  .check(
    rule((value) => value >= '2000' && value < '2200', {
      ja: '2000年から2199年までの日時を入力してください。',
      en: 'Enter a time from 2000 to 2199.',
    }),
  )
  .transform((value) => new Date(value));

/** A time in a reply: the server gives a date, and the client reads ISO 8601. */
export const timestamp = z
  .custom<Date | string>()
  .transform((value) => new Date(value).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));
