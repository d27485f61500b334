import {
  day,
  getDeliveryOutlook,
  id,
  japanDay,
  listDeliveries,
  PAGE_SIZE,
  picturePath,
  type List,
} from '@hometown-tax/contract';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { onlyRow, statement, type Db } from '../../platform/database';
import { handle } from '../../platform/http';
import { newestFirst, pageOf, readCursor } from '../../platform/paging';
import { found } from '../../platform/problems';
import { gifts, municipalities, type MunicipalityRow } from '../../subjects/catalogue/tables';
import { donations } from '../../subjects/donations/tables';
import { dueDatesOf } from '../../subjects/shipments/rules/dueDates';
import { parcels, type ParcelRow } from '../../subjects/shipments/tables';
import { summaryView } from '../../subjects/shipments/views';

const isOnTheWay = sql`${parcels.endedAs} is null and ${parcels.status} <> 'delivered'`;
const hasArrived = sql`${parcels.status} = 'delivered'`;

/** A parcel that waits at the carrier comes first, then those that are moving, then the rest by due date. */
const expectedOn = sql<string>`(case when ${parcels.holdUntil} is not null then date '2000-01-01'
  when ${parcels.status} not in ('scheduled', 'preparing') then date '2000-01-02' else ${parcels.dueFrom} end)`;

interface ListedRow {
  parcel: ParcelRow;
  giftTitle: string;
  giftPicture: string | null;
  municipality: MunicipalityRow;
  expectedOn: string;
}

const selectListed = (db: Db, where: SQL | undefined, orderBy: SQL[]): Promise<ListedRow[]> =>
  db
    .select({
      parcel: parcels,
      giftTitle: donations.giftTitle,
      giftPicture: donations.giftPicture,
      municipality: municipalities,
      expectedOn: sql<string>`${expectedOn}::text`,
    })
    .from(parcels)
    .innerJoin(donations, eq(donations.id, parcels.donationId))
    .innerJoin(municipalities, eq(municipalities.id, donations.municipalityId))
    .where(where)
    .orderBy(...orderBy)
    .limit(PAGE_SIZE + 1);

async function onTheWayPage(db: Db, mine: SQL, page: string | undefined): Promise<List<ListedRow>> {
  const after = readCursor(page, z.tuple([day, id]));
  const rest = after && sql`(${expectedOn}, ${parcels.id}) > (${after[0]}::date, ${after[1]}::uuid)`;
  const rows = await selectListed(db, and(mine, isOnTheWay, rest), [expectedOn, sql`${parcels.id}`]);
  return pageOf(rows, (row) => [row.expectedOn, row.parcel.id]);
}

async function arrivedPage(db: Db, mine: SQL, page: string | undefined): Promise<List<ListedRow>> {
  const { where, orderBy } = newestFirst(page, parcels.statusAt, parcels.id);
  return pageOf(await selectListed(db, and(mine, hasArrived, where), orderBy), ({ parcel }) => [
    parcel.statusAt,
    parcel.id,
  ]);
}

/** What is overdue or already moving is expected this month. */
function monthOf({ parcel, expectedOn: expected }: ListedRow, today: string): string {
  if (parcel.status === 'delivered' && parcel.statusAt) return japanDay(parcel.statusAt).slice(0, 7);
  return (expected > today ? expected : today).slice(0, 7);
}

const list = handle(listDeliveries, async ({ services: { db, clock }, donor, query }) => {
  const now = clock.now();
  const mine = eq(parcels.userId, donor.id);
  const page = await (query.list === 'arrived' ? arrivedPage : onTheWayPage)(db, mine, query.page);
  const counts = await db
    .select({
      on_the_way: sql<number>`count(*) filter (where ${isOnTheWay})::int`,
      arrived: sql<number>`count(*) filter (where ${hasArrived})::int`,
    })
    .from(parcels)
    .where(mine);
  return {
    nextPage: page.nextPage,
    counts: onlyRow(counts),
    items: page.items.map((row) => ({
      ...summaryView(row.parcel, now),
      giftTitle: row.giftTitle,
      giftImage: row.giftPicture && picturePath(row.giftPicture, 'list'),
      municipality: row.municipality,
      month: monthOf(row, japanDay(now)),
    })),
  };
});

const selectTerms = statement((db) =>
  db
    .select({ window: gifts.window, parcelCount: gifts.parcelCount, temperature: gifts.temperature })
    .from(gifts)
    .where(eq(gifts.id, sql.placeholder('giftId'))),
);

const selectFrozenToCome = statement((db) =>
  db
    .select({
      donationId: parcels.donationId,
      giftTitle: donations.giftTitle,
      dueFrom: parcels.dueFrom,
      dueTo: parcels.dueTo,
      queue: parcels.queue,
    })
    .from(parcels)
    .innerJoin(donations, eq(donations.id, parcels.donationId))
    .where(
      and(
        eq(parcels.userId, sql.placeholder('userId')),
        eq(parcels.temperature, 'frozen'),
        isNotNull(parcels.queue),
      ),
    )
    .orderBy(parcels.dueFrom),
);

const outlook = handle(getDeliveryOutlook, async ({ services: { db, clock }, donor, params }) => {
  const { window, parcelCount, temperature } = found((await selectTerms(db, { giftId: params.id }))[0]);
  const due = dueDatesOf(window, parcelCount, clock.now());
  const frozen = donor ? await selectFrozenToCome(db, { userId: donor.id }) : [];
  const frozenDueThen = frozen.filter(
    (other) =>
      other.queue !== 'in_transit' &&
      due.some(({ dueFrom, dueTo }) => other.dueFrom <= dueTo && dueFrom <= other.dueTo),
  );
  return { temperature, parcels: due, frozenDueThen };
});

export const deliveryRoutes = [list, outlook];
