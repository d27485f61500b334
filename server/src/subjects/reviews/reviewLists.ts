import type { List } from '@hometown-tax/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { newestFirst, pageOf } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { users } from '../accounts/tables';
import { gifts } from '../catalogue/tables';
import { type ReviewRow, reviews, type ReviewWords } from './tables';

type OpenedReview = Omit<ReviewRow, 'text'> & ReviewWords & { demo: boolean; giftTitle: string };

/** The author's name is read from their profile, so a review holds no copy and follows a change of name. */
export async function reviewPage(
  { db, vault }: Services,
  which: SQL | undefined,
  page: string | undefined,
): Promise<List<OpenedReview>> {
  const { where, orderBy, limit } = newestFirst(page, reviews.createdAt, reviews.id);
  const rows = await db
    .select({
      review: reviews,
      giftTitle: gifts.title,
      author: { wrappedKey: users.wrappedKey, profile: users.profile },
    })
    .from(reviews)
    .innerJoin(gifts, eq(gifts.id, reviews.giftId))
    .leftJoin(users, eq(users.id, reviews.userId))
    .where(and(which, where))
    .orderBy(...orderBy)
    .limit(limit);

  const opened = rows.flatMap(({ review, giftTitle, author }): OpenedReview[] => {
    if (review.demoWords) return [{ ...review, ...review.demoWords, giftTitle, demo: true }];
    if (!author || !review.text) return [];
    const key = vault.donorKey(author.wrappedKey);
    return [
      {
        ...review,
        giftTitle,
        demo: false,
        text: key.open(review.text),
        authorName: key.open(author.profile).displayName,
      },
    ];
  });
  return pageOf(opened, (review) => [review.createdAt, review.id]);
}
