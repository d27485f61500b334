import type { GiftSort } from '@hometown-tax/contract';
import { sql, type SQL } from 'drizzle-orm';
import { rawStatement } from '../../../platform/database';
import { giftWithMunicipality, summaryColumns, type SummaryRow } from '../giftViews';

/*
 * A search has two ways to fill a page, in one statement.
 *
 * 1. Walk the sort's index from the cursor, testing each gift. That is quick while matches are common,
 *    and it gives up after a budget of rows.
 * 2. If the page is not full, matches are rare here, so look them all up in the inverted index and sort them.
 */

/** Where a gift stands in a sort. `sales` is 0 in every sort but the ranking. */
export interface Position {
  sales: number;
  score: number;
  id: string;
}

const parameterTypes = {
  tags: 'int[]',
  patterns: 'text[]',
  keys: 'int[]',
  bands: 'int[]',
  minAmount: 'float8',
  maxAmount: 'float8',
  week: 'date',
  sales: 'int',
  score: 'float8',
  id: 'uuid',
  unsoldScore: 'float8',
  unsoldId: 'uuid',
  size: 'int',
  walks: 'boolean',
};
export type SearchValues = Record<keyof typeof parameterTypes, unknown>;

// Read through sub-selects, the values are hidden from the planner, which then plans once and keeps that plan.
const given = (name: keyof SearchValues): SQL => sql.raw(`(select "${name}" from given)`);
const parameters = sql.join(
  Object.entries(parameterTypes).map(
    ([name, type]) => sql`${sql.placeholder(name)}::${sql.raw(`${type} as "${name}"`)}`,
  ),
  sql`, `,
);

// The two ways cost the same at about this many rows, which grows with the root of the catalogue's size.
const budget = sql`(select 8 * sqrt(greatest(reltuples, 100000)) from pg_class where oid = 'gift_search'::regclass)`;

const matches = sql`
  amount between ${given('minAmount')} and ${given('maxAmount')}
  and tags @> ${given('tags')} and words like all (${given('patterns')}::text[])`;

interface Order {
  column: 'rank_score' | 'rating_score' | 'review_score' | 'amount';
  ascending: boolean;
}

export const orders: Record<GiftSort, Order> = {
  ranking: { column: 'rank_score', ascending: false },
  rating: { column: 'rating_score', ascending: false },
  reviews: { column: 'review_score', ascending: false },
  amount: { column: 'amount', ascending: true },
  amount_desc: { column: 'amount', ascending: false },
};

const salesThisWeek = (giftId: string): SQL =>
  sql`coalesce((select sales from gift_sales where gift_id = ${sql.raw(giftId)} and week = ${given('week')}), 0)`;

function searchStatement(sort: GiftSort): SQL {
  const { column, ascending } = orders[sort];
  const ranked = sort === 'ranking';
  const byAmount = column === 'amount';
  const score = sql.raw(column);
  const direction = sql.raw(ascending ? 'asc' : 'desc');
  const beyond = sql.raw(ascending ? '>' : '<');
  const inOrder = sql`sales ${direction}, score ${direction}, gift_id ${direction}`;
  const cursor = sql`(${given('sales')}, ${given('score')}, ${given('id')})`;
  const rangeEnd = ascending ? sql`amount <= ${given('maxAmount')}` : sql`amount >= ${given('minAmount')}`;

  const catalogueWalk = sql`
    select 0 as sales, ${score} as score, gift_id, tags, words, amount from gift_search
    where listed and (${score}, gift_id) ${beyond} (${given('unsoldScore')}, ${given('unsoldId')})
      ${byAmount ? sql`and ${rangeEnd}` : sql``}
    order by ${score} ${direction}, gift_id ${direction} limit ${budget}`;

  // The week's sellers lead the ranking. The rest follow by their rank score, less those already passed.
  const rankingWalk = sql`
    (select sales, rank_score as score, gift_id, tags, words, amount from gift_sales
     where week = ${given('week')} and sales > 0 and listed and (sales, rank_score, gift_id) < ${cursor}
     order by sales desc, rank_score desc, gift_id desc limit ${budget})
    union all (${catalogueWalk}) limit ${budget}`;
  const notPassed = sql`and (sales > 0 or ${salesThisWeek('walk.gift_id')} <= 0)`;

  // Bands come in the sort's order, so a search by amount stops at the band that fills its page.
  const lookUp = sql`
    select in_band.* from unnest(${given('bands')}::int[]) as band, lateral (
      select * from (
        select ${ranked ? salesThisWeek('candidate.gift_id') : sql`0`} as sales, score, gift_id from (
          select ${score} as score, gift_id, tags, words, amount, listed from gift_search
          where lookup_keys @> array(select key | band from unnest(${given('keys')}::int[]) as key) offset 0
        ) candidate where listed and ${matches} offset 0
      ) matched
      where (sales, score, gift_id) ${beyond} ${cursor}
      order by ${inOrder} limit ${given('size')}
    ) in_band
    where not (select is_full from outcome)
    ${byAmount ? sql`` : sql`order by ${inOrder}`} limit ${given('size')}`;

  return sql`
    with given as materialized (select ${parameters}),
    walked as materialized (
      select sales, score, gift_id from (${ranked ? rankingWalk : catalogueWalk}) walk
      where ${given('walks')} and ${matches} ${ranked ? notPassed : sql``} limit ${given('size')}
    ),
    outcome as materialized (select count(*) = ${given('size')} as is_full from walked)
    select sales, score, card.*
    from (select * from walked where (select is_full from outcome) union all (${lookUp})) page,
      lateral (select ${summaryColumns} from ${giftWithMunicipality} where g.id = page.gift_id offset 0) card
    order by ${inOrder}`;
}

export const searchStatements = Object.fromEntries(
  (Object.keys(orders) as GiftSort[]).map((sort) => [sort, rawStatement(searchStatement(sort))]),
) as Record<GiftSort, ReturnType<typeof rawStatement<SummaryRow & Position>>>;
