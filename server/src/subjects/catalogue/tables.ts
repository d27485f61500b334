import type { Category, Prefecture, ShippingWindow, Temperature } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn, primaryId, yenColumn } from '../../platform/database/columns';

/** The 1,741 municipalities, and the 47 prefectures, which take donations too. */
export const municipalities = pgTable('municipalities', {
  id: primaryId(),
  code: text('code').notNull().unique(),
  name: text('name').notNull(),
  nameEn: text('name_en').notNull(),
  reading: text('reading').notNull(),
  prefecture: text('prefecture').$type<Prefecture>().notNull(),
  suspended: boolean('suspended').notNull().default(false),
  /** Where one-stop applications must arrive. */
  oneStopAddress: text('one_stop_address'),
  oneStopUrl: text('one_stop_url'),
});
export type MunicipalityRow = typeof municipalities.$inferSelect;

/** Write through `saveGifts`, except for `stock`: no index holds it, so a donation changes it cheaply. */
export const gifts = pgTable(
  'gifts',
  {
    id: primaryId(),
    municipalityId: uuid('municipality_id')
      .notNull()
      .references(() => municipalities.id),
    sku: text('sku'),
    title: text('title').notNull(),
    category: text('category').$type<Category>().notNull(),
    description: text('description').notNull(),
    contents: text('contents'),
    donationAmount: yenColumn('donation_amount').notNull(),
    pictures: text('pictures').array().notNull(),
    /** Null is unlimited. */
    stock: integer('stock'),
    /** Indexed in place of `stock`, so that only taking the last one writes to an index. */
    soldOut: boolean('sold_out').generatedAlwaysAs(sql`stock = 0`),
    shipWindow: text('ship_window').notNull(),
    window: jsonb('window').$type<ShippingWindow>().notNull(),
    temperature: text('temperature').$type<Temperature>().notNull(),
    parcelCount: integer('parcel_count').notNull(),
    supplier: text('supplier'),
    active: boolean('active').notNull(),
    demo: boolean('demo').notNull(),
    rankScore: doublePrecision('rank_score').notNull(),
    ratingAvg: doublePrecision('rating_avg').notNull(),
    reviewCount: integer('review_count').notNull(),
    createdAt: instantColumn('created_at').notNull(),
  },
  (gift) => [
    uniqueIndex('gifts_sku').on(gift.sku),
    index('gifts_newest').on(gift.createdAt, gift.id),
    index('gifts_municipality').on(gift.municipalityId, gift.createdAt, gift.id),
    index('gifts_sold_out')
      .on(gift.createdAt, gift.id)
      .where(sql`sold_out`),
    index('gifts_withdrawn')
      .on(gift.createdAt, gift.id)
      .where(sql`not active`),
  ],
);
export type GiftRow = Omit<typeof gifts.$inferSelect, 'soldOut'>;

/** What a search tests and sorts by. Every sort value is a double, so one kind of cursor serves them all. */
const searchColumns = {
  giftId: uuid('gift_id')
    .notNull()
    .references(() => gifts.id),
  listed: boolean('listed').notNull(),
  tags: integer('tags').array().notNull(),
  words: text('words').notNull(),
  amount: doublePrecision('amount').notNull(),
  rankScore: doublePrecision('rank_score').notNull(),
};

/** One row per gift, apart from `gifts` so that a change of stock touches none of these indexes. */
export const giftSearch = pgTable(
  'gift_search',
  {
    ...searchColumns,
    ratingScore: doublePrecision('rating_score').notNull(),
    reviewScore: doublePrecision('review_score').notNull(),
    lookupKeys: integer('lookup_keys').array().notNull(),
  },
  (row) => {
    const listed = sql`${row.listed}`;
    // The columns after the id let a walk test each gift without leaving the index.
    const tested = [row.giftId, row.tags, row.words] as const;
    return [
      primaryKey({ columns: [row.giftId] }),
      index('gift_search_ranking')
        .on(row.rankScore, ...tested, row.amount)
        .where(listed),
      index('gift_search_rating')
        .on(row.ratingScore, ...tested, row.amount)
        .where(listed),
      index('gift_search_reviews')
        .on(row.reviewScore, ...tested, row.amount)
        .where(listed),
      index('gift_search_amount')
        .on(row.amount, ...tested)
        .where(listed),
      // Every look-up would scan a pending list once for each amount band.
      index('gift_search_lookup').using('gin', row.lookupKeys).with({ fastupdate: false }),
    ];
  },
);

/** Paid donations per gift and week. It copies what searches test, so the ranking is one walk of one index. */
export const giftSales = pgTable(
  'gift_sales',
  {
    ...searchColumns,
    /** The Monday, in Japan. */
    week: date('week').notNull(),
    sales: integer('sales').notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.giftId, row.week] }),
    index('gift_sales_ranking').on(row.week, row.sales, row.rankScore, row.giftId),
  ],
);

/** One row: the word lists that the stored tags were made with. */
export const searchVocabulary = pgTable('search_vocabulary', {
  singleton: boolean('singleton').primaryKey().default(true),
  fingerprint: integer('fingerprint').notNull(),
});
