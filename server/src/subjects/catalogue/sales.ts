import { addDays, japanDay, startOfJapanWeek } from '@hometown-tax/contract';
import { lt, sql } from 'drizzle-orm';
import { rawStatement, type Tx } from '../../platform/database';
import type { Sweep } from '../../platform/jobs';
import { giftSales } from './tables';

export const weekOf = (time: Date): string => japanDay(startOfJapanWeek(time));

const [giftId, week, change] = ['giftId', 'week', 'change'].map(sql.placeholder);

// The week's first sale locks the row that it copies, so that an edit of the gift cannot slip past it.
const addSale = rawStatement(sql`
  with counted as (
    update gift_sales set sales = sales + ${change}::int
    where gift_id = ${giftId}::uuid and week = ${week}::date
    returning 1
  )
  insert into gift_sales (gift_id, week, sales, listed, tags, words, amount, rank_score)
  select gift_id, ${week}::date, 1, listed, tags, words, amount, rank_score from gift_search
  where gift_id = ${giftId}::uuid and ${change}::int > 0 and not exists (select from counted)
  for share
  on conflict (gift_id, week) do update set sales = gift_sales.sales + 1`);

/** Counts a payment, or its cancellation, in the ranking of the week in which it was paid. */
export function countSale(tx: Tx, sale: { giftId: string; paidAt: Date; change: 1 | -1 }): void {
  void addSale.queue(tx, { ...sale, week: weekOf(sale.paidAt) });
}

/** Last week stays, for a process whose clock has not yet reached Monday. */
export const dropPastWeeks: Sweep = {
  name: 'drop past rankings',
  everySeconds: 3600,
  async run({ db }, now) {
    await db.delete(giftSales).where(lt(giftSales.week, addDays(weekOf(now), -7)));
  },
};
