import { eq, sql, type SQL } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { isAnyOf } from '../../platform/database/bulk';
import { refreshRatings } from './ratings';
import { reviews } from './tables';

async function workOutWithheld(tx: Tx, which: SQL): Promise<void> {
  const changed = await tx
    .update(reviews)
    .set({
      withheld: sql`(select deletion_requested_at is not null from users where id = reviews.user_id)
        or (select state <> 'delivered' from donations where id = reviews.donation_id)`,
    })
    .where(which)
    .returning({ giftId: reviews.giftId });
  await refreshRatings(tx, changed);
}

/** Call after locking or unlocking an account. A locked donor's reviews count in no rating, so erasure changes none. */
export const followAccountLock = (tx: Tx, userId: string): Promise<void> =>
  workOutWithheld(tx, eq(reviews.userId, userId));

/** Call after these donations became delivered, or stopped being. */
export async function followDeliveries(tx: Tx, donationIds: readonly string[]): Promise<void> {
  if (donationIds.length > 0) await workOutWithheld(tx, isAnyOf(reviews.donationId, donationIds));
}
