import { type List, PAGE_SIZE } from '@hometown-tax/contract';
import { and, asc, eq, exists, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { laterThanPage, pageOf } from '../../platform/paging';
import { parcels } from '../../subjects/shipments/tables';
import type { Progress } from './schedule';
import { type DeletionRequest, deletionRequests } from './tables';

type PendingRequest = DeletionRequest & Progress;

/** A parcel is in one of the desk's queues for as long as it is still to come. */
export const awaitsGift = (db: Db): SQL<boolean> =>
  exists(
    db
      .select({ id: parcels.id })
      .from(parcels)
      .where(and(eq(parcels.userId, deletionRequests.userId), isNotNull(parcels.queue))),
  ).mapWith(Boolean);

const selectRequests = (db: Db, where: SQL | undefined): Promise<PendingRequest[]> =>
  db
    .select({ ...getTableColumns(deletionRequests), awaitsGift: awaitsGift(db) })
    .from(deletionRequests)
    .where(where)
    .orderBy(asc(deletionRequests.requestedAt), asc(deletionRequests.id))
    .limit(PAGE_SIZE + 1);

export async function findRequest(db: Db, requestId: string): Promise<PendingRequest | undefined> {
  return (await selectRequests(db, eq(deletionRequests.id, requestId)))[0];
}

/** Oldest first. */
export async function pageOfRequests(
  db: Db,
  page: string | undefined,
  only?: SQL,
): Promise<List<PendingRequest>> {
  const later = laterThanPage(page, deletionRequests.requestedAt, deletionRequests.id);
  return pageOf(await selectRequests(db, and(only, later)), (row) => [row.requestedAt, row.id]);
}
