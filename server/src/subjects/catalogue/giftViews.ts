import { picturePath, type Availability, type Gift, type GiftSummary } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { rawStatement, type Db } from '../../platform/database';
import { found } from '../../platform/problems';
import type { GiftRow, MunicipalityRow } from './tables';

export type SummaryRow = Omit<GiftSummary, 'municipality' | 'images' | 'availability'> &
  Pick<MunicipalityRow, 'code' | 'name' | 'nameEn' | 'prefecture'> & {
    picture: string | null;
    open: boolean;
  };

export const giftWithMunicipality = sql.raw('gifts g join municipalities m on m.id = g.municipality_id');

export const summaryColumns = sql.raw(`
  g.id, g.municipality_id as "municipalityId", g.title, g.category, g.donation_amount as "donationAmount",
  g.pictures[1] as picture, g.stock, g.rating_avg as "ratingAvg", g.review_count as "reviewCount",
  g.temperature, g.parcel_count as "parcelCount", g.demo, g.active and not m.suspended as open,
  m.code, m.name, m.name_en as "nameEn", m.prefecture`);

function availabilityOf({ open, stock }: SummaryRow): Availability {
  if (!open) return 'closed';
  return stock === 0 ? 'sold_out' : 'available';
}

export function toSummary<Row extends SummaryRow>(row: Row): Row & GiftSummary {
  const { municipalityId: id, code, name, nameEn, prefecture, picture } = row;
  return Object.assign(row, {
    municipality: { id, code, name, nameEn, prefecture },
    images: picture === null ? [] : [picturePath(picture, 'list')],
    availability: availabilityOf(row),
  });
}

const readSummaries = rawStatement<SummaryRow>(sql`
  select ${summaryColumns} from ${giftWithMunicipality}
  join unnest(${sql.placeholder('ids')}::uuid[]) with ordinality as wanted (id, position) on wanted.id = g.id
  order by position`);

/** In the order of `ids`, closed gifts included. */
export async function giftSummaries(db: Db, ids: readonly string[]): Promise<GiftSummary[]> {
  return (await readSummaries(db, { ids })).map(toSummary);
}

const readDetail = rawStatement<SummaryRow & GiftRow>(sql`
  select ${summaryColumns}, g.description, g.contents, g.pictures, g.ship_window as "shipWindow", g.window,
    g.supplier, g.active, g.rank_score as "rankScore"
  from ${giftWithMunicipality} where g.id = ${sql.placeholder('id')}::uuid`);

export async function giftDetail(db: Db, id: string): Promise<Gift> {
  const gift = toSummary(found((await readDetail(db, { id }))[0]));
  gift.images = gift.pictures.map((picture) => picturePath(picture, 'detail'));
  return gift;
}
