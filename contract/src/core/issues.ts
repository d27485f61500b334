import { z } from 'zod';
import type { Language, Wording } from './language';
import { formatNumber } from './money';

/** A check with its own sentence: `z.string().check(rule(isOdd, { ja, en }))`. */
export function rule<T>(holds: (value: T) => boolean, wording: Wording, field?: string): z.core.$ZodCheck<T> {
  return z.refine<T>(holds, { params: { wording }, ...(field === undefined ? {} : { path: [field] }) });
}

const required: Wording = { ja: '入力してください。', en: 'This is required.' };
const formatExamples: Partial<Record<string, string>> = {
  date: '2027-01-06',
  datetime: '2027-01-06T14:20:00+09:00',
};
const grouped = (bound: number | bigint): string => formatNumber(Number(bound));

function tooSmall(origin: string, minimum: number | bigint): Wording {
  const bound = grouped(minimum);
  if (origin === 'array') return { ja: `${bound}件以上選んでください。`, en: `Choose at least ${bound}.` };
  if (origin !== 'string') return { ja: `${bound}以上で入力してください。`, en: `Enter ${bound} or more.` };
  if (minimum === 1) return required;
  return { ja: `${bound}文字以上で入力してください。`, en: `Use at least ${bound} characters.` };
}

function tooBig(origin: string, maximum: number | bigint): Wording {
  const bound = grouped(maximum);
  if (origin === 'array') return { ja: `${bound}件以内にしてください。`, en: `Choose at most ${bound}.` };
  if (origin !== 'string') return { ja: `${bound}以下で入力してください。`, en: `Enter ${bound} or less.` };
  return { ja: `${bound}文字以内で入力してください。`, en: `Use at most ${bound} characters.` };
}

function wordingOf(issue: z.core.$ZodRawIssue): Wording {
  if (issue.code === 'custom' && issue.params?.wording) return issue.params.wording as Wording;
  if (issue.input === undefined || issue.input === null || issue.input === '') return required;
  if (issue.code === 'too_small') return tooSmall(issue.origin, issue.minimum);
  if (issue.code === 'too_big') return tooBig(issue.origin, issue.maximum);
  if (issue.code === 'invalid_value')
    return { ja: '選択肢から選んでください。', en: 'Choose one of the options.' };
  if (issue.code === 'invalid_type' && (issue.expected === 'int' || issue.expected === 'number')) {
    return { ja: '整数で入力してください。', en: 'Enter a whole number.' };
  }
  const example = issue.code === 'invalid_format' ? formatExamples[issue.format] : undefined;
  if (example) {
    return {
      ja: `実在する日付を ${example} の形式で入力してください。`,
      en: `Enter a real date, written as ${example}.`,
    };
  }
  return { ja: '形式が正しくありません。', en: 'This is not in the expected form.' };
}

/** Parse options that word every issue for people. Forms and the server share them. */
export const wordedIn: Record<Language, { error: z.core.$ZodErrorMap }> = {
  ja: { error: (issue) => wordingOf(issue).ja },
  en: { error: (issue) => wordingOf(issue).en },
};
