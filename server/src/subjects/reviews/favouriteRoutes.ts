import { getFavourite, listFavourites, setFavourite } from '@hometown-tax/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { handle, type Route } from '../../platform/http';
import { newestFirst, pageOf } from '../../platform/paging';
import { giftSummaries } from '../catalogue/giftViews';
import { requireGift } from './requireGift';
import { favourites } from './tables';

const favouriteOf = (userId: string, giftId: string): SQL | undefined =>
  and(eq(favourites.userId, userId), eq(favourites.giftId, giftId));

export const favouriteRoutes: Route[] = [
  handle(listFavourites, async ({ services: { db }, donor, query }) => {
    const { where, orderBy, limit } = newestFirst(query.page, favourites.createdAt, favourites.giftId);
    const rows = await db
      .select()
      .from(favourites)
      .where(and(eq(favourites.userId, donor.id), where))
      .orderBy(...orderBy)
      .limit(limit);
    const { items, nextPage } = pageOf(rows, (row) => [row.createdAt, row.giftId]);
    return {
      items: await giftSummaries(
        db,
        items.map(({ giftId }) => giftId),
      ),
      nextPage,
    };
  }),

  handle(getFavourite, async ({ services: { db }, donor, params }) => ({
    favourite: (await db.$count(favourites, favouriteOf(donor.id, params.id))) > 0,
  })),

  handle(setFavourite, async ({ services: { db, clock }, donor, params, body }) => {
    const giftId = await requireGift(db, params.id);
    await (body.favourite
      ? db
          .insert(favourites)
          .values({ userId: donor.id, giftId, createdAt: clock.now() })
          .onConflictDoNothing()
      : db.delete(favourites).where(favouriteOf(donor.id, giftId)));
    return body;
  }),
];
