import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { gifts } from '../../subjects/catalogue/tables';

/** The stock that a file last gave each gift, so that importing it again does not restock what was taken. */
export const importedStocks = pgTable('imported_stocks', {
  giftId: uuid('gift_id')
    .primaryKey()
    .references(() => gifts.id),
  stock: integer('stock'),
});
