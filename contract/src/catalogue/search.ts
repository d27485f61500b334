import { z } from 'zod';
import { endpoint, listOf, pageQuery, paragraph, prefecture, rule, timestamp, wholeNumber } from '../core';
import { category, giftSummary } from './gifts';
import { municipalityCode } from './municipalities';

export const MAX_KEYWORD_LENGTH = 100;
export const RANKING_SIZE = 100;

/** `amount` puts the lowest first. */
export const giftSorts = ['ranking', 'rating', 'reviews', 'amount', 'amount_desc'] as const;
export type GiftSort = (typeof giftSorts)[number];

const amountBound = wholeNumber(0, Number.MAX_SAFE_INTEGER).optional();

const rangeInOrder = rule<{ minAmount?: number; maxAmount?: number }>(
  ({ minAmount = 0, maxAmount = Infinity }) => minAmount <= maxAmount,
  { ja: '上限は下限以上の金額にしてください。', en: 'The highest amount cannot be below the lowest.' },
  'maxAmount',
);

export const amountRange = z.object({ minAmount: amountBound, maxAmount: amountBound }).check(rangeInOrder);

export const giftQuery = pageQuery
  .extend({
    q: paragraph(0, MAX_KEYWORD_LENGTH).optional(),
    category: category.optional(),
    prefecture: prefecture.optional(),
    municipalityCode: municipalityCode.optional(),
    ...amountRange.shape,
    sort: z.enum(giftSorts).optional(),
  })
  .check(rangeInOrder);
export type GiftQuery = z.output<typeof giftQuery>;

export const listGifts = endpoint({
  method: 'GET',
  path: '/gifts',
  access: 'anyone',
  summary: 'Search and browse gifts, by ranking unless another sort is given',
  query: giftQuery,
  reply: listOf(giftSummary),
});

export const getRanking = endpoint({
  method: 'GET',
  path: '/ranking',
  access: 'anyone',
  summary: "The week's top 100 gifts, by donations paid since Monday 00:00 in Japan",
  query: z.object({ category: category.optional() }),
  reply: listOf(giftSummary.extend({ rank: z.int() })).extend({ weekStart: timestamp }),
});
