import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, smallint, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn, primaryId, sealed } from '../../platform/database/columns';
import { donorId, users } from '../accounts/tables';
import { gifts } from '../catalogue/tables';
import { donations } from '../donations/tables';

export interface ReviewWords {
  authorName: string;
  text: string;
}

/** A donor's review has a user, a donation and sealed text. A demo review has `demoWords` instead. */
export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    giftId: uuid('gift_id')
      .notNull()
      .references(() => gifts.id),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
    donationId: uuid('donation_id')
      .unique()
      .references(() => donations.id),
    stars: smallint('stars').notNull(),
    /** Sealed though it is public, so that erasure leaves no copy in the database's log. */
    text: sealed<string>('text'),
    demoWords: jsonb('demo_words').$type<ReviewWords>(),
    /** By an operator. */
    hidden: boolean('hidden').notNull().default(false),
    /** While its author's deletion is pending, or its donation is not delivered after all. */
    withheld: boolean('withheld').notNull().default(false),
    createdAt: instantColumn('created_at').notNull(),
    updatedAt: instantColumn('updated_at').notNull(),
  },
  (review) => [
    index('reviews_gift').on(review.giftId, review.createdAt, review.id),
    index('reviews_shown_stars')
      .on(review.giftId, review.stars)
      .where(sql`not hidden and not withheld`),
    index('reviews_user').on(review.userId),
    index('reviews_newest').on(review.createdAt, review.id),
    index('reviews_hidden')
      .on(review.createdAt, review.id)
      .where(sql`hidden`),
    check('reviews_stars', sql`stars between 1 and 5`),
    check(
      'reviews_authorship',
      sql`num_nulls(user_id, donation_id, text) = case when demo_words is null then 0 else 3 end`,
    ),
  ],
);
export type ReviewRow = typeof reviews.$inferSelect;

export const isShown = sql`not ${reviews.hidden} and not ${reviews.withheld}`;

/** Donations whose hidden review its author deleted. The next one starts hidden, as an edit would stay. */
export const deletedWhileHidden = pgTable(
  'reviews_deleted_while_hidden',
  {
    donationId: uuid('donation_id')
      .primaryKey()
      .references(() => donations.id),
    userId: donorId(),
  },
  (mark) => [index('reviews_deleted_while_hidden_user').on(mark.userId)],
);

export const favourites = pgTable(
  'favourites',
  {
    userId: donorId(),
    giftId: uuid('gift_id')
      .notNull()
      .references(() => gifts.id),
    createdAt: instantColumn('created_at').notNull(),
  },
  (favourite) => [
    uniqueIndex('favourites_once').on(favourite.userId, favourite.giftId),
    index('favourites_newest').on(favourite.userId, favourite.createdAt, favourite.giftId),
  ],
);
