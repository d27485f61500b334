import {
  PAGE_SIZE,
  type List,
  type listManagedGifts,
  type listManagedMunicipalities,
  type ManagedGift,
  type ManagedMunicipality,
} from '@hometown-tax/contract';
import { and, eq, gt, inArray, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform/database';
import { newestFirst, pageOf, readCursor } from '../../platform/paging';
import { found } from '../../platform/problems';
import { toSummary } from '../../subjects/catalogue/giftViews';
import { codesMatching } from '../../subjects/catalogue/municipalities';
import { matchesKeywords } from '../../subjects/catalogue/search/searchGifts';
import { gifts, municipalities } from '../../subjects/catalogue/tables';

export async function managedMunicipalities(
  db: Db,
  { q, prefecture, suspended, page }: z.output<typeof listManagedMunicipalities.query>,
): Promise<List<ManagedMunicipality>> {
  const after = readCursor(page, z.string().regex(/^\d{6}$/));
  const rows = await db
    .select()
    .from(municipalities)
    .where(
      and(
        q ? inArray(municipalities.code, codesMatching(q)) : undefined,
        prefecture && eq(municipalities.prefecture, prefecture),
        suspended === undefined ? undefined : eq(municipalities.suspended, suspended),
        after ? gt(municipalities.code, after) : undefined,
      ),
    )
    .orderBy(municipalities.code)
    .limit(PAGE_SIZE + 1);
  return pageOf(rows, ({ code }) => code);
}

async function readGifts(db: Db, condition: SQL | undefined, page?: string): Promise<List<ManagedGift>> {
  const { where, orderBy, limit } = newestFirst(page, gifts.createdAt, gifts.id);
  const rows = await db
    .select({ gift: gifts, place: municipalities })
    .from(gifts)
    .innerJoin(municipalities, eq(municipalities.id, gifts.municipalityId))
    .where(and(condition, where))
    .orderBy(...orderBy)
    .limit(limit);
  const views = rows.map(({ gift, place }) =>
    toSummary({
      ...place,
      ...gift,
      picture: gift.pictures[0] ?? null,
      open: gift.active && !place.suspended,
    }),
  );
  return pageOf(views, ({ createdAt, id }) => [createdAt, id]);
}

export const managedGiftById = async (db: Db, id: string): Promise<ManagedGift> =>
  found((await readGifts(db, eq(gifts.id, id))).items[0]);

/** An OR of the two would use the index of neither. */
async function skuOrKeywords(db: Db, typed: string): Promise<SQL> {
  const hasSku = eq(gifts.sku, typed.normalize('NFKC'));
  return (await db.$count(gifts, hasSku)) > 0 ? hasSku : matchesKeywords(typed);
}

const troubles = { sold_out: sql`${gifts.soldOut}`, withdrawn: not(gifts.active) };

export async function managedGifts(
  db: Db,
  { q, municipalityCode, only, page }: z.output<typeof listManagedGifts.query>,
): Promise<List<ManagedGift>> {
  const condition = and(
    q ? await skuOrKeywords(db, q) : undefined,
    municipalityCode ? eq(municipalities.code, municipalityCode) : undefined,
    only && troubles[only],
  );
  return readGifts(db, condition, page);
}
