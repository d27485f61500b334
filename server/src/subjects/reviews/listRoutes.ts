import { listAllReviews, listGiftReviews, moderateReview } from '@hometown-tax/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { handle, type Route } from '../../platform/http';
import { found } from '../../platform/problems';
import { requireGift } from './requireGift';
import { refreshRatings, summariesOf } from './ratings';
import { reviewPage } from './reviewLists';
import { isShown, reviews } from './tables';

export const reviewListRoutes: Route[] = [
  handle(listGiftReviews, async ({ services, donor, params, query }) => {
    const giftId = await requireGift(services.db, params.id);
    const { items, nextPage } = await reviewPage(
      services,
      and(eq(reviews.giftId, giftId), isShown),
      query.page,
    );
    const summaryOf = await summariesOf(services.db, [giftId]);
    return {
      items: items.map((review) => ({
        ...review,
        donationId: review.userId === donor?.id ? review.donationId : null,
      })),
      nextPage,
      summary: summaryOf(giftId),
    };
  }),

  handle(listAllReviews, ({ services, query: { giftId, hidden, page } }) => {
    const ofGift = giftId === undefined ? undefined : eq(reviews.giftId, giftId);
    const isHidden = sql`${reviews.hidden}`;
    const byState = hidden === undefined ? undefined : hidden ? isHidden : not(isHidden);
    return reviewPage(services, and(not(reviews.withheld), ofGift, byState), page);
  }),

  handle(moderateReview, ({ services, params, body: { hidden } }) =>
    services.transaction(async (tx) => {
      const [changed] = await tx.update(reviews).set({ hidden }).where(eq(reviews.id, params.id)).returning();
      await refreshRatings(tx, [found(changed)]);
      return {};
    }),
  ),
];
