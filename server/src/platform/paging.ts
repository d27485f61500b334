import { id, instant, type List, PAGE_SIZE } from '@hometown-tax/contract';
import { desc, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { invalidInput } from './problems';

const encodeCursor = (position: unknown): string =>
  Buffer.from(JSON.stringify(position)).toString('base64url');

/** The position that `pageOf` wrote into `nextPage`, or undefined on the first page. */
export function readCursor<Position>(
  page: string | undefined,
  schema: z.ZodType<Position>,
): Position | undefined {
  if (!page) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(page, 'base64url').toString()));
  } catch {
    throw invalidInput({
      field: 'page',
      wording: {
        ja: 'page には前の応答の nextPage を指定してください。',
        en: 'Give the nextPage of the reply before as page.',
      },
    });
  }
}

/** Makes a page of rows that were read with a limit of `size + 1`. */
export function pageOf<Row>(
  rows: Row[],
  positionOf: (row: Row) => unknown,
  size: number = PAGE_SIZE,
): List<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return {
    items,
    nextPage: rows.length > size && last !== undefined ? encodeCursor(positionOf(last)) : null,
  };
}

const timeAndId = z.tuple([instant, id]);

function pastCursor(
  page: string | undefined,
  time: PgColumn,
  key: PgColumn,
  direction: SQL,
): SQL | undefined {
  const at = readCursor(page, timeAndId);
  return at && sql`(${time}, ${key}) ${direction} (${at[0].toISOString()}::timestamptz, ${at[1]}::uuid)`;
}

/** The rows still to come in an oldest-first list, or undefined on its first page. */
export const laterThanPage = (page: string | undefined, time: PgColumn, key: PgColumn): SQL | undefined =>
  pastCursor(page, time, key, sql`>`);

/** The clauses of a newest-first list. Pass its rows to `pageOf` with `(row) => [row.createdAt, row.id]`. */
export function newestFirst(
  page: string | undefined,
  time: PgColumn,
  key: PgColumn,
): { where: SQL | undefined; orderBy: SQL[]; limit: number } {
  return {
    where: pastCursor(page, time, key, sql`<`),
    orderBy: [desc(time), desc(key)],
    limit: PAGE_SIZE + 1,
  };
}

export const wholeList = <Row>(items: Row[]): List<Row> => ({ items, nextPage: null });
