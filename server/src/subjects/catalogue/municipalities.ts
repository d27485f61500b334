import { randomUUID } from 'node:crypto';
import { GIFT_COUNT_CAP, type List, type ListedMunicipality, type Prefecture } from '@hometown-tax/contract';
import { and, eq, gt, inArray, ne, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Db, Tx } from '../../platform/database';
import { upsertRows } from '../../platform/database/bulk';
import { newestFirst, pageOf, readCursor } from '../../platform/paging';
import { found, problem } from '../../platform/problems';
import { municipalityPlaces, prefecturePlaces } from './places';
import { fold } from './search/fold';
import { indexGifts } from './search/indexGifts';
import { gifts, municipalities, type MunicipalityRow } from './tables';

const PAGE_SIZE = 50;
const REINDEX_BATCH = 1000;
const allPlaces = [...prefecturePlaces, ...municipalityPlaces];

const writeMunicipalities = upsertRows(municipalities, {
  key: 'code',
  keep: ['id', 'suspended', 'oneStopAddress', 'oneStopUrl'],
});

export async function loadMunicipalities(db: Db): Promise<void> {
  const unset = { suspended: false, oneStopAddress: null, oneStopUrl: null };
  await writeMunicipalities(
    db,
    allPlaces.map((place) => ({ id: randomUUID(), ...place, ...unset })),
  );
}

export const unknownMunicipality = problem(422, 'unknown_municipality', {
  ja: 'この自治体コードは存在しません。',
  en: 'No municipality has this code.',
});

/** For a code that a caller sent as `municipalityCode`. */
export async function municipalityIdOf(db: Db, code: string): Promise<string> {
  const [row] = await db
    .select({ id: municipalities.id })
    .from(municipalities)
    .where(eq(municipalities.code, code));
  if (!row) throw unknownMunicipality({ field: 'municipalityCode' });
  return row.id;
}

/** Suspending a municipality, or lifting that, takes its gifts out of every list or puts them back. */
export async function changeMunicipality(
  tx: Tx,
  code: string,
  change: Partial<Pick<MunicipalityRow, 'suspended' | 'oneStopAddress' | 'oneStopUrl'>>,
): Promise<MunicipalityRow> {
  const byCode = eq(municipalities.code, code);
  const before = found((await tx.select().from(municipalities).where(byCode).for('no key update'))[0]);
  const changed = await tx
    .update(municipalities)
    .set({ ...change, name: before.name })
    .where(byCode)
    .returning();
  const municipality = found(changed[0]);
  if (municipality.suspended !== before.suspended) await reindexGiftsOf(tx, municipality);
  return municipality;
}

async function reindexGiftsOf(tx: Tx, municipality: MunicipalityRow, page?: string): Promise<void> {
  const { where, orderBy } = newestFirst(page, gifts.createdAt, gifts.id);
  const rows = await tx
    .select()
    .from(gifts)
    .where(and(eq(gifts.municipalityId, municipality.id), where))
    .orderBy(...orderBy)
    .limit(REINDEX_BATCH + 1);
  const { items, nextPage } = pageOf(rows, (gift) => [gift.createdAt, gift.id], REINDEX_BATCH);
  await indexGifts(
    tx,
    items.map((gift) => ({ gift, municipality })),
  );
  if (nextPage) await reindexGiftsOf(tx, municipality, nextPage);
}

const prefectureByName = new Map(prefecturePlaces.map((place) => [place.name, place]));
const placeTexts = allPlaces.map(({ code, name, nameEn, reading, prefecture }) => {
  const region = prefectureByName.get(prefecture);
  return {
    code,
    text: fold(`${code} ${prefecture}${name} ${region?.reading}${reading} ${nameEn} ${region?.nameEn}`),
  };
});

/** The codes of the places that hold every typed word in a name, reading or code. */
export function codesMatching(typed: string): string[] {
  const words = fold(typed).split(' ');
  return placeTexts.filter(({ text }) => words.every((word) => text.includes(word))).map(({ code }) => code);
}

const giftCount = sql<number>`(
  select count(*) from (
    select from gifts
    where municipality_id = municipalities.id and active and not municipalities.suspended
    limit ${sql.raw(String(GIFT_COUNT_CAP))}
  ) counted)`;

function readMunicipalities(db: Db, where: SQL | undefined): Promise<ListedMunicipality[]> {
  const { id, code, name, nameEn, prefecture } = municipalities;
  return db
    .select({ id, code, name, nameEn, prefecture, giftCount })
    .from(municipalities)
    .where(where)
    .orderBy(code)
    .limit(PAGE_SIZE + 1);
}

export const municipalityByCode = async (db: Db, code: string): Promise<ListedMunicipality> =>
  found((await readMunicipalities(db, eq(municipalities.code, code)))[0]);

export async function findMunicipalities(
  db: Db,
  query: { q?: string; prefecture?: Prefecture; includeSuspended?: boolean; page?: string },
): Promise<List<ListedMunicipality>> {
  const after = readCursor(query.page, z.string().regex(/^\d{6}$/));
  // A prefecture is listed only once it offers a gift.
  const listed = and(
    eq(municipalities.suspended, false),
    or(ne(municipalities.name, municipalities.prefecture), gt(giftCount, 0)),
  );
  const rows = await readMunicipalities(
    db,
    and(
      query.includeSuspended ? undefined : listed,
      query.prefecture && eq(municipalities.prefecture, query.prefecture),
      query.q ? inArray(municipalities.code, codesMatching(query.q)) : undefined,
      after ? gt(municipalities.code, after) : undefined,
    ),
  );
  return pageOf(rows, ({ code }) => code, PAGE_SIZE);
}
