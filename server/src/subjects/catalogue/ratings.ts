import { sql } from 'drizzle-orm';
import { rawStatement, type Tx } from '../../platform/database';
import { scoresOf } from './search/indexGifts';

export interface GiftRating {
  giftId: string;
  ratingAvg: number;
  reviewCount: number;
}

const writeRatings = rawStatement(sql`
  with rated as (
    update gifts set rating_avg = "ratingAvg", review_count = "reviewCount"
    from json_to_recordset(${sql.placeholder('ratings')}::text::json) as rating
      ("giftId" uuid, "ratingAvg" float8, "reviewCount" int, "ratingScore" float8, "reviewScore" float8)
    where id = "giftId" and id = any(${sql.placeholder('ids')}::uuid[])
    returning rating.*
  )
  update gift_search set rating_score = "ratingScore", review_score = "reviewScore"
  from rated where gift_id = "giftId" and gift_id = any(${sql.placeholder('ids')}::uuid[])`);

/** The gift's summary and the rating and review-count sorts follow as soon as the transaction commits. */
export async function setGiftRatings(tx: Tx, ratings: readonly GiftRating[]): Promise<void> {
  await writeRatings(tx, {
    ids: ratings.map(({ giftId }) => giftId),
    ratings: JSON.stringify(ratings.map((rating) => ({ ...rating, ...scoresOf(rating) }))),
  });
}
