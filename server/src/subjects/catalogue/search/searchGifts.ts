import {
  id,
  MAX_GIFT_AMOUNT,
  PAGE_SIZE,
  type GiftQuery,
  type GiftSummary,
  type List,
} from '@hometown-tax/contract';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { pageOf, readCursor } from '../../../platform/paging';
import type { Services } from '../../../platform/services';
import { toSummary } from '../giftViews';
import { weekOf } from '../sales';
import { gifts } from '../tables';
import { demandsOf, type Demand } from './keywords';
import { bandsBetween, keysOfDemands } from './lookupKeys';
import { orders, searchStatements, type Position, type SearchValues } from './statements';
import { tagFor } from './vocabulary';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';
const TOP: Position = { sales: 2 ** 31 - 1, score: Number.MAX_SAFE_INTEGER, id: LAST_ID };

const cursor = z
  .tuple([z.int32().min(0), z.number().min(0), id])
  .transform(([sales, score, giftId]): Position => ({ sales, score, id: giftId }));

function demandsOfQuery({ q = '', category, prefecture, municipalityCode }: GiftQuery): Demand[] {
  const demands = demandsOf(q);
  if (category) demands.push(tagFor.category(category));
  if (prefecture) demands.push(tagFor.prefecture(prefecture));
  if (municipalityCode) demands.push(tagFor.municipality(municipalityCode));
  return demands.length > 0 ? demands : [tagFor.anyGift];
}

const containing = (text: string): string => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

const testsOf = (demands: Demand[]): { tags: number[]; patterns: string[]; keys: number[] } => ({
  tags: demands.filter((demand) => typeof demand === 'number'),
  patterns: demands.filter((demand) => typeof demand === 'string').map(containing),
  keys: keysOfDemands(demands),
});

/** A condition on `gifts` for the operator's lists, which show closed gifts too. */
export function matchesKeywords(q: string): SQL {
  const { tags, patterns, keys } = testsOf(demandsOfQuery({ q }));
  const inBands = bandsBetween(0, MAX_GIFT_AMOUNT).map(
    (band) => sql`lookup_keys @> ${sql.param(keys.map((key) => key | band))}::int[]`,
  );
  return sql`${gifts.id} in (
    select gift_id from gift_search
    where (${sql.join(inBands, sql` or `)})
      and tags @> ${sql.param(tags)}::int[] and words like all (${sql.param(patterns)}::text[]))`;
}

function valuesOf(query: GiftQuery, now: Date, size: number): SearchValues {
  const { sort = 'ranking', minAmount = 0, maxAmount = MAX_GIFT_AMOUNT } = query;
  const { column, ascending } = orders[sort];
  const rangeStart = ascending
    ? { sales: 0, score: minAmount, id: FIRST_ID }
    : { sales: 0, score: maxAmount, id: LAST_ID };
  const after = readCursor(query.page, cursor) ?? (column === 'amount' ? rangeStart : TOP);
  const unsoldAfter = after.sales > 0 ? TOP : after;

  const bands =
    column !== 'amount'
      ? bandsBetween(minAmount, maxAmount)
      : ascending
        ? bandsBetween(after.score, maxAmount)
        : bandsBetween(minAmount, after.score).reverse();
  return {
    bands,
    minAmount,
    maxAmount,
    week: weekOf(now),
    ...after,
    unsoldScore: unsoldAfter.score,
    unsoldId: unsoldAfter.id,
    size,
    // One municipality's gifts are too thinly spread for a walk to fill a page.
    walks: !query.municipalityCode,
    ...testsOf(demandsOfQuery(query)),
  };
}

/** One page of the listed gifts that meet the keywords and every filter. */
export async function searchGifts(
  { db, clock }: Services,
  query: GiftQuery,
  size: number = PAGE_SIZE,
): Promise<List<GiftSummary>> {
  const rows = await searchStatements[query.sort ?? 'ranking'](db, valuesOf(query, clock.now(), size + 1));
  return pageOf(rows.map(toSummary), (row) => [row.sales, row.score, row.id], size);
}
