import { ownReview } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import { erasedWithDonor } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { gifts } from '../catalogue/tables';
import { favouriteRoutes } from './favouriteRoutes';
import { reviewListRoutes } from './listRoutes';
import { openOwnReview, ownReviewRoutes } from './ownRoutes';
import { deletedWhileHidden, favourites, reviews } from './tables';

export const reviewsFeature: Feature = {
  name: 'reviews',
  routes: [...ownReviewRoutes, ...reviewListRoutes, ...favouriteRoutes],
  erasure: [reviews, deletedWhileHidden, favourites].map(erasedWithDonor),
  async exportDonorData({ db }, donor) {
    const written = await db
      .select()
      .from(reviews)
      .where(eq(reviews.userId, donor.id))
      .orderBy(reviews.createdAt);
    return {
      reviews: written.map((row) => ownReview.parse(openOwnReview(donor.key, row))),
      reviewsDeletedWhileHidden: await db
        .select({ donationId: deletedWhileHidden.donationId })
        .from(deletedWhileHidden)
        .where(eq(deletedWhileHidden.userId, donor.id)),
      favourites: await db
        .select({ giftId: gifts.id, title: gifts.title, addedAt: favourites.createdAt })
        .from(favourites)
        .innerJoin(gifts, eq(gifts.id, favourites.giftId))
        .where(eq(favourites.userId, donor.id)),
    };
  },
};
