import { randomUUID } from 'node:crypto';
import {
  addDays,
  createParcelExport,
  downloadParcelExport,
  EXPORT_LEAD_DAYS,
  japanDay,
  line,
  listExportableSuppliers,
  listParcelExports,
  MAX_EXPORTED_PARCELS,
  PAGE_SIZE,
  SUPPLIER_COUNT_CAP,
  type ReplyOf,
} from '@hometown-tax/contract';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { rawRows, type Tx } from '../../platform/database';
import { isAnyOf } from '../../platform/database/bulk';
import { handle } from '../../platform/http';
import { newestFirst, pageOf, readCursor } from '../../platform/paging';
import { found } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { recordAudit } from '../../subjects/operations/audit';
import { isExportable, parcelExports, parcels } from '../../subjects/shipments/tables';
import { labelFile, labelsOf } from './exportFile';
import { recordEventsOn } from './recordEvents';
import { lockRecords } from './records';
import { nothingToExport } from './refusals';

const BATCH_SIZE = 500;

type ExportRow = typeof parcelExports.$inferSelect;

const dueByOr = (given: string | undefined, { clock }: Services): string =>
  given ?? addDays(japanDay(clock.now()), EXPORT_LEAD_DAYS);

/** Steps through the index from one supplier's first parcel to the next's, so a backlog adds no work. */
const listSuppliers = handle(listExportableSuppliers, async ({ services, query }) => {
  const after = readCursor(query.page, line(0, 200));
  const dueBy = dueByOr(query.dueBy, services);
  const firstParcel = (where: SQL): SQL => sql`
    select supplier, due_from,
      due_from <= ${dueBy} and strpos(lower(supplier), lower(${query.q ?? ''})) > 0 as is_wanted
    from ${parcels} where ${isExportable} and ${where} order by supplier, due_from limit 1`;
  const rows = await rawRows<ReplyOf<typeof listExportableSuppliers>['items'][number]>(
    services.db,
    sql`with recursive steps as (
      select *, is_wanted::int as wanted_so_far
      from (${firstParcel(after === undefined ? sql`true` : sql`supplier > ${after}`)}) first
      union all
      select next.*, steps.wanted_so_far + next.is_wanted::int
      from steps, lateral (${firstParcel(sql`supplier > steps.supplier`)}) next
      where steps.wanted_so_far <= ${PAGE_SIZE})
    select supplier, due_from::text as "firstDueFrom", (
      select count(*)::int from (
        select from ${parcels} where ${isExportable} and supplier = steps.supplier and due_from <= ${dueBy}
        order by due_from limit ${SUPPLIER_COUNT_CAP}) counted) as "parcelCount"
    from steps where is_wanted order by wanted_so_far`,
  );
  return pageOf(rows, ({ supplier }) => supplier);
});

/** Adds to the export those of the candidates that are still exportable once locked, and says how many. */
async function handOver(
  services: Services,
  tx: Tx,
  batch: ExportRow,
  candidates: readonly { id: string; donationId: string }[],
): Promise<number> {
  const records = await lockRecords(
    services,
    tx,
    candidates.map(({ donationId }) => donationId),
  );
  await tx.insert(parcelExports).values(batch).onConflictDoNothing();
  const taken = await tx
    .update(parcels)
    .set({ exportId: batch.id })
    .where(
      and(
        isAnyOf(
          parcels.id,
          candidates.map(({ id }) => id),
        ),
        isExportable,
      ),
    )
    .returning({ parcel: parcels.id, donationId: parcels.donationId });
  await recordEventsOn(
    services,
    tx,
    records,
    taken.map((row) => ({ ...row, status: 'preparing', source: 'export' })),
  );
  await tx
    .update(parcelExports)
    .set({ parcelCount: batch.parcelCount + taken.length })
    .where(eq(parcelExports.id, batch.id));
  return taken.length;
}

const createExport = handle(createParcelExport, async ({ services, body }) => {
  const batch: ExportRow = {
    id: randomUUID(),
    supplier: body.supplier ?? null,
    dueBy: dueByOr(body.dueBy, services),
    parcelCount: 0,
    createdAt: services.clock.now(),
  };
  const candidates = await services.db
    .select({ id: parcels.id, donationId: parcels.donationId })
    .from(parcels)
    .where(
      and(
        isExportable,
        lte(parcels.dueFrom, batch.dueBy),
        body.supplier ? eq(parcels.supplier, body.supplier) : undefined,
      ),
    )
    .orderBy(parcels.supplier, parcels.dueFrom)
    .limit(MAX_EXPORTED_PARCELS);
  // Short transactions, so that no donor waits long for their lock.
  for (let start = 0; start < candidates.length; start += BATCH_SIZE) {
    const slice = candidates.slice(start, start + BATCH_SIZE);
    batch.parcelCount += await services.transaction((tx) => handOver(services, tx, batch, slice));
  }
  if (batch.parcelCount === 0) throw nothingToExport();
  return batch;
});

const listExports = handle(listParcelExports, async ({ services, query }) => {
  const { where, orderBy, limit } = newestFirst(query.page, parcelExports.createdAt, parcelExports.id);
  const rows = await services.db
    .select()
    .from(parcelExports)
    .where(and(gt(parcelExports.parcelCount, 0), where))
    .orderBy(...orderBy)
    .limit(limit);
  return pageOf(rows, (row) => [row.createdAt, row.id]);
});

const download = handle(downloadParcelExport, async ({ services, operator, params, query }) => {
  const batch = found(
    (await services.db.select().from(parcelExports).where(eq(parcelExports.id, params.id)))[0],
  );
  const labels = await labelsOf(services, batch.id);
  const file = labelFile(
    `parcels-${japanDay(batch.createdAt)}-${batch.id.slice(0, 8)}.csv`,
    labels,
    query.encoding,
  );
  await recordAudit(services, services.db, operator, {
    action: 'export_parcels',
    subject: `${batch.supplier ?? '*'} ${batch.dueBy} ${batch.id.slice(0, 8)}`,
    rowCount: labels.length,
  });
  return file;
});

export const exportRoutes = [listSuppliers, createExport, listExports, download];
