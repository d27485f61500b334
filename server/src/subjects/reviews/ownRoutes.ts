import { createReview, deleteReview, getDonationReview, updateReview } from '@hometown-tax/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { type Donor, handle, type Route } from '../../platform/http';
import { found, problem } from '../../platform/problems';
import type { DonorKey } from '../../platform/vault';
import { lockDonor } from '../accounts/donors';
import { donations } from '../donations/tables';
import { refreshRatings } from './ratings';
import { deletedWhileHidden, type ReviewRow, reviews } from './tables';

const notDelivered = problem(409, 'not_delivered', {
  ja: 'レビューは返礼品のお届け後に投稿できます。',
  en: 'You can write a review once the gift is delivered.',
});

const alreadyReviewed = problem(409, 'already_reviewed', {
  ja: 'この寄付のレビューは投稿済みです。投稿したレビューは編集できます。',
  en: 'You have already reviewed this donation. You can edit that review.',
});

type OwnRow = Omit<ReviewRow, 'text' | 'donationId'> & { text: string; donationId: string };

export const openOwnReview = (key: DonorKey, row: ReviewRow): OwnRow => ({
  ...row,
  donationId: found(row.donationId ?? undefined),
  text: key.open(found(row.text ?? undefined)),
});

const reviewOf = (donor: Donor, id: string): SQL | undefined =>
  and(eq(reviews.id, id), eq(reviews.userId, donor.id));
const donationOf = (donor: Donor, id: string): SQL | undefined =>
  and(eq(donations.id, id), eq(donations.userId, donor.id));

export const ownReviewRoutes: Route[] = [
  handle(getDonationReview, async ({ services, donor, params }) => {
    const rows = await services.db
      .select({ giftTitle: donations.giftTitle, state: donations.state, review: reviews })
      .from(donations)
      .leftJoin(reviews, eq(reviews.donationId, donations.id))
      .where(donationOf(donor, params.id));
    const { giftTitle, state, review } = found(rows[0]);
    return {
      giftTitle,
      delivered: state === 'delivered',
      review: review && openOwnReview(donor.key, review),
    };
  }),

  handle(createReview, ({ services, donor, body: { donationId, stars, text } }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      const [donation] = await tx.select().from(donations).where(donationOf(donor, donationId)).for('share');
      const { state, giftId } = found(donation, 'donationId');
      if (state !== 'delivered') throw notDelivered({ field: 'donationId' });

      const marks = await tx
        .delete(deletedWhileHidden)
        .where(eq(deletedWhileHidden.donationId, donationId))
        .returning();
      const now = services.clock.now();
      const [row] = await tx
        .insert(reviews)
        .values({
          userId: donor.id,
          giftId,
          donationId,
          stars,
          text: donor.key.seal(text),
          hidden: marks.length > 0,
          createdAt: now,
          updatedAt: now,
        })
        .onConflictDoNothing()
        .returning();
      if (!row) throw alreadyReviewed({ field: 'donationId' });
      await refreshRatings(tx, [row]);
      return openOwnReview(donor.key, row);
    }),
  ),

  handle(updateReview, ({ services, donor, params, body: { stars, text } }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      const changes = {
        stars,
        text: text === undefined ? undefined : donor.key.seal(text),
        updatedAt: services.clock.now(),
      };
      const row = found(
        (await tx.update(reviews).set(changes).where(reviewOf(donor, params.id)).returning())[0],
      );
      await refreshRatings(tx, [row]);
      return openOwnReview(donor.key, row);
    }),
  ),

  handle(deleteReview, ({ services, donor, params }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      const row = found((await tx.delete(reviews).where(reviewOf(donor, params.id)).returning())[0]);
      if (row.hidden && row.donationId)
        await tx.insert(deletedWhileHidden).values({ donationId: row.donationId, userId: donor.id });
      await refreshRatings(tx, [row]);
      return {};
    }),
  ),
];
