import { eq } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { refreshRatings } from './ratings';
import { reviews } from './tables';

async function setWithheld(tx: Tx, userId: string, withheld: boolean): Promise<void> {
  const changed = await tx
    .update(reviews)
    .set({ withheld })
    .where(eq(reviews.userId, userId))
    .returning({ giftId: reviews.giftId });
  await refreshRatings(tx, changed);
}

/** Takes a donor's reviews out of lists and ratings, so that erasing them later changes no rating. */
export const hideReviewsOf = (tx: Tx, userId: string): Promise<void> => setWithheld(tx, userId, true);

/** Undoes `hideReviewsOf`. What an operator hid stays hidden. */
export const showReviewsOf = (tx: Tx, userId: string): Promise<void> => setWithheld(tx, userId, false);
