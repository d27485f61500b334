import { type ReviewSummary, starLevels } from '@hometown-tax/contract';
import { and, count, sql } from 'drizzle-orm';
import { type Db, statement, type Tx } from '../../platform/database';
import { setGiftRatings } from '../catalogue/ratings';
import { gifts } from '../catalogue/tables';
import { isShown, reviews } from './tables';

const givenGifts = sql`any (${sql.placeholder('giftIds')}::uuid[])`;

const countStars = statement((db) =>
  db
    .select({ giftId: reviews.giftId, stars: reviews.stars, count: count() })
    .from(reviews)
    .where(and(sql`${reviews.giftId} = ${givenGifts}`, isShown))
    .groupBy(reviews.giftId, reviews.stars),
);

const lockGifts = statement((db) =>
  db
    .select({ id: gifts.id })
    .from(gifts)
    .where(sql`${gifts.id} = ${givenGifts}`)
    .orderBy(gifts.id)
    .for('no key update'),
);

/** Counts the shown reviews of these gifts in one query, and gives a function that reads each gift's summary. */
export async function summariesOf(db: Db, giftIds: string[]): Promise<(giftId: string) => ReviewSummary> {
  const rows = await countStars(db, { giftIds });
  const counts = new Map(rows.map((row) => [`${row.giftId} ${row.stars}`, row.count]));
  return (giftId) => {
    const starCounts = starLevels.map((stars) => counts.get(`${giftId} ${stars}`) ?? 0);
    const reviewCount = starCounts.reduce((sum, given) => sum + given);
    const totalStars = starCounts.reduce((sum, given, index) => sum + given * (index + 1), 0);
    const ratingAvg = reviewCount === 0 ? 0 : Math.round((totalStars / reviewCount) * 100) / 100;
    return { ratingAvg, reviewCount, starCounts };
  };
}

/** Call after changing reviews. It counts under the gifts' locks, so the last of two writers sees both changes. */
export async function refreshRatings(tx: Tx, changed: readonly { giftId: string }[]): Promise<void> {
  const giftIds = [...new Set(changed.map(({ giftId }) => giftId))];
  if (giftIds.length === 0) return;
  await lockGifts(tx, { giftIds });
  const summaryOf = await summariesOf(tx, giftIds);
  await setGiftRatings(
    tx,
    giftIds.map((giftId) => ({ giftId, ...summaryOf(giftId) })),
  );
}
