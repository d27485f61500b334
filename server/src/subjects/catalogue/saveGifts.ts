import { randomUUID } from 'node:crypto';
import { shippingWindowFromText, yen, type GiftFields } from '@hometown-tax/contract';
import { inArray, or } from 'drizzle-orm';
import { isUniqueViolation, type Tx } from '../../platform/database';
import { upsertRows } from '../../platform/database/bulk';
import { found, problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { unknownMunicipality } from './municipalities';
import { indexGifts } from './search/indexGifts';
import { gifts, municipalities, type GiftRow } from './tables';

export type NewGift = GiftFields & { id?: undefined; demo?: boolean };
/** Fields that are left out keep their values. */
export type GiftChange = Partial<GiftFields> & { id: string };

const skuTaken = problem(409, 'sku_taken', {
  ja: 'この返礼品コードはほかの返礼品で使われています。',
  en: 'Another gift already has this SKU.',
});

const unknownPicture = problem(422, 'unknown_picture', {
  ja: 'アップロードされていない画像が含まれています。',
  en: 'One of these pictures has not been uploaded.',
});

export function newGiftRow(entry: NewGift, municipalityId: string, now: Date): GiftRow {
  return {
    id: randomUUID(),
    municipalityId,
    sku: entry.sku ?? null,
    title: entry.title,
    category: entry.category,
    description: entry.description,
    contents: entry.contents ?? null,
    donationAmount: yen(entry.donationAmount),
    pictures: entry.pictures ?? [],
    stock: entry.stock ?? null,
    shipWindow: entry.shipWindow,
    window: entry.window ?? shippingWindowFromText(entry.shipWindow),
    temperature: entry.temperature ?? 'ambient',
    parcelCount: entry.parcelCount ?? 1,
    supplier: entry.supplier ?? null,
    active: entry.active ?? true,
    demo: entry.demo ?? false,
    rankScore: entry.rankScore ?? 0,
    ratingAvg: 0,
    reviewCount: 0,
    createdAt: now,
  };
}

function changedGiftRow(stored: GiftRow, change: GiftChange, municipalityId: string): GiftRow {
  const given = Object.fromEntries(Object.entries(change).filter(([, value]) => value !== undefined));
  const gift: GiftRow = { ...stored, ...given, id: stored.id, municipalityId };
  const keepsWindow = change.window === undefined && gift.shipWindow === stored.shipWindow;
  return keepsWindow ? gift : { ...gift, window: change.window ?? shippingWindowFromText(gift.shipWindow) };
}

export const writeGifts = upsertRows(gifts, { key: 'id' });

/** Adds and changes gifts together with their search rows, and returns them in the order given. */
export async function saveGifts(
  services: Services,
  tx: Tx,
  entries: readonly (NewGift | GiftChange)[],
): Promise<GiftRow[]> {
  if (entries.length === 0) return [];
  const ids = entries.flatMap(({ id }) => id ?? []);
  // Locked, so that writing a whole row back cannot undo a donation's change of stock. That write sets `sku`,
  // a key, so a weaker lock would have to grow, and would deadlock with a review that refers to the gift.
  const stored = await tx.select().from(gifts).where(inArray(gifts.id, ids)).orderBy(gifts.id).for('update');
  const codes = new Set(entries.flatMap(({ municipalityCode }) => municipalityCode ?? []));
  // Locked, so that a suspension cannot miss these gifts.
  const places = await tx
    .select()
    .from(municipalities)
    .where(
      or(
        inArray(municipalities.code, [...codes]),
        inArray(
          municipalities.id,
          stored.map((gift) => gift.municipalityId),
        ),
      ),
    )
    .for('share');
  const storedById = new Map(stored.map((gift) => [gift.id, gift]));
  const placeByCodeOrId = new Map(
    places.flatMap((place) => [
      [place.code, place],
      [place.id, place],
    ]),
  );

  const now = services.clock.now();
  const placed = entries.map((entry) => {
    const before = entry.id === undefined ? undefined : found(storedById.get(entry.id));
    const municipality = placeByCodeOrId.get(entry.municipalityCode ?? before?.municipalityId ?? '');
    if (!municipality) throw unknownMunicipality({ field: 'municipalityCode' });
    const gift = before
      ? changedGiftRow(before, entry as GiftChange, municipality.id)
      : newGiftRow(entry as NewGift, municipality.id, now);
    return { gift, municipality };
  });
  const pictureIds = entries.flatMap(({ pictures }) => pictures ?? []);
  if (!pictureIds.every((id) => services.pictures.has(id, 'detail')))
    throw unknownPicture({ field: 'pictures' });

  const rows = placed.map(({ gift }) => gift);
  await writeGifts(tx, rows).catch((error: unknown) => {
    throw isUniqueViolation(error) ? skuTaken({ field: 'sku' }) : error;
  });
  await indexGifts(tx, placed);
  return rows;
}
