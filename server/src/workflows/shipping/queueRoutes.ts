import {
  countShipmentQueues,
  day,
  id,
  japanDay,
  listDeskParcels,
  PAGE_SIZE,
  QUEUE_COUNT_CAP,
  type ParcelQueue,
} from '@hometown-tax/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { onlyRow, rawRows } from '../../platform/database';
import { handle } from '../../platform/http';
import { pageOf, readCursor } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { users } from '../../subjects/accounts/tables';
import { donations } from '../../subjects/donations/tables';
import { isWithSupplier } from '../../subjects/shipments/rules/parcelState';
import { readReference } from '../../subjects/shipments/rules/reference';
import { bareTrackingNo } from '../../subjects/shipments/rules/trackingNumber';
import { attentionItems, parcels } from '../../subjects/shipments/tables';
import { summaryView } from '../../subjects/shipments/views';
import { trackingHashOf } from './intake';

const inQueue = (queue: ParcelQueue, now: Date): SQL =>
  queue === 'late'
    ? sql`${parcels.queue} is not null and ${parcels.dueTo} < ${japanDay(now)}`
    : eq(parcels.queue, queue);

function matching(services: Services, typed: string): SQL {
  const { receiptNo, number } = readReference(typed);
  return sql`${parcels.id} in (
    select p.id from ${parcels} p join ${donations} d on d.id = p.donation_id
      where d.receipt_no = ${receiptNo} ${number === null ? sql`` : sql`and p.number = ${number}`}
    union select p.id from ${parcels} p where p.tracking_hash = ${trackingHashOf(services, bareTrackingNo(typed))})`;
}

const listParcels = handle(listDeskParcels, async ({ services, query }) => {
  const now = services.clock.now();
  const after = readCursor(query.page, z.tuple([day, id]));
  const rows = await services.db
    .select({
      parcel: parcels,
      giftTitle: donations.giftTitle,
      quantity: donations.quantity,
      wrappedKey: users.wrappedKey,
    })
    .from(parcels)
    .innerJoin(donations, eq(donations.id, parcels.donationId))
    .innerJoin(users, eq(users.id, parcels.userId))
    .where(
      and(
        query.q ? matching(services, query.q) : inQueue(query.queue, now),
        after && sql`(${parcels.dueTo}, ${parcels.id}) > (${after[0]}::date, ${after[1]}::uuid)`,
      ),
    )
    .orderBy(parcels.dueTo, parcels.id)
    .limit(PAGE_SIZE + 1);
  const items = rows.map(({ parcel, wrappedKey, ...gift }) => ({
    ...summaryView(parcel, now),
    ...gift,
    supplier: parcel.supplier,
    withSupplier: isWithSupplier(parcel),
    carrierTrackingNo: parcel.trackingNo && services.vault.donorKey(wrappedKey).open(parcel.trackingNo),
  }));
  return pageOf(items, (item) => [item.dueTo, item.id]);
});

const cappedCount = (table: PgTable, where: SQL): SQL =>
  sql`(select count(*)::int from (select from ${table} where ${where} limit ${QUEUE_COUNT_CAP}) counted)`;

const countQueues = handle(countShipmentQueues, async ({ services: { db, clock } }) => {
  const sizeOf = (queue: ParcelQueue): SQL => cappedCount(parcels, inQueue(queue, clock.now()));
  return onlyRow(
    await rawRows<Record<ParcelQueue | 'attention', number>>(
      db,
      sql`select ${sizeOf('to_prepare')} as to_prepare, ${sizeOf('to_ship')} as to_ship,
        ${sizeOf('in_transit')} as in_transit, ${sizeOf('late')} as late,
        ${cappedCount(attentionItems, sql`settled_at is null`)} as attention`,
    ),
  );
});

export const queueRoutes = [listParcels, countQueues];
