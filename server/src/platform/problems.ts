import type { Wording } from '@hometown-tax/contract';

interface Particulars {
  /** The input at fault, with dots for nesting: `card.number`. */
  field?: string;
  details?: Record<string, unknown>;
  /** Replaces the usual sentence, for one that quotes a figure. */
  wording?: Wording;
  retryAfterSeconds?: number;
}

/** A refusal that the caller is told about. Its sentence never quotes personal data. */
export class Problem extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly particulars: Particulars,
  ) {
    super(code);
  }
}

export const problem =
  (status: number, code: string, wording: Wording) =>
  (particulars: Particulars = {}): Problem =>
    new Problem(status, code, particulars.wording ?? wording, particulars);

export const invalidInput = problem(400, 'invalid_input', {
  ja: '入力内容を確認してください。',
  en: 'Check what you entered.',
});

export const unauthenticated = problem(401, 'unauthenticated', {
  ja: 'ログインしてください。',
  en: 'Please sign in.',
});

/** Also the answer for what belongs to someone else, so that its existence is not given away. */
export const notFound = problem(404, 'not_found', {
  ja: 'お探しの情報は見つかりませんでした。',
  en: 'We could not find that.',
});

export const unavailable = problem(503, 'unavailable', {
  ja: 'ただいま混み合っています。少し待ってからもう一度お試しください。',
  en: 'The service is busy. Please try again in a moment.',
});

/** The row, or a 404. */
export function found<Row>(row: Row | undefined, field?: string): Row {
  if (row === undefined) throw notFound({ field });
  return row;
}
