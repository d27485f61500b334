import { z } from 'zod';
import { day, endpoint, flag, id, idParams, line, listOf, pageQuery, timestamp } from '../core';
import { importReport } from '../listings/importReport';
import { carrier } from './vocabulary';

export const MAX_SHIPMENT_IMPORT_ROWS = 100_000;
const MAX_SHIPMENT_IMPORT_BYTES = 40 * 1024 * 1024;
export const MAX_EXPORTED_PARCELS = 5000;
export const SUPPLIER_COUNT_CAP = 1000;
/** Without `dueBy`, an export takes the parcels whose window opens within this many days. */
export const EXPORT_LEAD_DAYS = 14;

export const importShipments = endpoint({
  method: 'POST',
  path: '/operator/shipments/import',
  access: 'operator',
  summary: 'Import results from B2クラウド, e飛伝III, ゆうプリR or the status template',
  query: z.object({ carrier: carrier.optional(), dryRun: flag.optional(), progressId: id.optional() }),
  upload: { contentTypes: ['text/csv'], maxBytes: MAX_SHIPMENT_IMPORT_BYTES },
  reply: importReport,
});

export const getShipmentImportProgress = endpoint({
  method: 'GET',
  path: '/operator/shipments/imports/:id',
  access: 'operator',
  summary: 'How many rows the import sent with this `progressId` has worked through',
  params: idParams,
  reply: z.object({ done: z.int(), total: z.int() }),
});

export const listExportableSuppliers = endpoint({
  method: 'GET',
  path: '/operator/shipments/suppliers',
  access: 'operator',
  summary: `List suppliers with how many parcels wait for an export, counted up to ${SUPPLIER_COUNT_CAP}`,
  query: pageQuery.extend({ dueBy: day.optional(), q: line(0, 100).optional() }),
  reply: listOf(z.object({ supplier: z.string(), parcelCount: z.int(), firstDueFrom: z.string() })),
});

export const parcelExport = z.object({
  id,
  /** Null for an export of every supplier. */
  supplier: z.string().nullable(),
  dueBy: z.string(),
  parcelCount: z.int(),
  createdAt: timestamp,
});
export type ParcelExport = z.output<typeof parcelExport>;

export const createParcelExport = endpoint({
  method: 'POST',
  path: '/operator/shipments/exports',
  access: 'operator',
  summary: 'Hand due parcels to their supplier: they become preparing and are left out next time',
  body: z.object({ supplier: line(1, 200).optional(), dueBy: day.optional() }),
  reply: parcelExport,
});

export const listParcelExports = endpoint({
  method: 'GET',
  path: '/operator/shipments/exports',
  access: 'operator',
  summary: 'List exports, newest first',
  query: pageQuery,
  reply: listOf(parcelExport),
});

export const downloadParcelExport = endpoint({
  method: 'GET',
  path: '/operator/shipments/exports/:id/file',
  access: 'operator',
  summary: "An audited CSV, for label software, of an export's parcels that are still to ship",
  params: idParams,
  query: z.object({ encoding: z.enum(['utf-8', 'shift_jis']).default('utf-8') }),
  reply: 'file',
});
