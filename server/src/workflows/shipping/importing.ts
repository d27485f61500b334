import {
  carrierNames,
  japanDay,
  japanTimeOfDay,
  MAX_SHIPMENT_IMPORT_ROWS,
  parcelStatusNames,
  type Carrier,
  type ImportReport,
  type Language,
} from '@hometown-tax/contract';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { readTable } from '../../platform/csv';
import type { Services } from '../../platform/services';
import { donations } from '../../subjects/donations/tables';
import { importFormats } from './importFormats';
import { readRow, rowFaults, type ImportRow, type RowError } from './importRows';
import { previewEvents, problemIn, recordEvents } from './recordEvents';

/** Small enough that a donor whose lock a batch holds hardly notices. */
const BATCH_ROWS = 500;
const PREVIEW_ROWS = 20;

export interface ImportOptions {
  carrier?: Carrier;
  dryRun?: boolean;
  language: Language;
  onProgress?(done: number, total: number): Promise<void>;
}

interface Tally {
  applied: number;
  skipped: number;
  errors: RowError[];
  firstApplied: ImportRow[];
}

/** Each donation's rows stay in one batch, so that only the newest of its events is pushed. */
async function readBatches(
  file: Buffer,
  { carrier, language }: ImportOptions,
  errors: RowError[],
): Promise<ImportRow[][]> {
  const { format, rows } = await readTable(file, importFormats, MAX_SHIPMENT_IMPORT_ROWS);
  const batches: ImportRow[][] = [];
  const batchOf = new Map<string, ImportRow[]>();
  let filling: ImportRow[] = [];
  for (const [index, cells] of rows.entries()) {
    if (index % BATCH_ROWS === 0) await nextTurn();
    const read = readRow(cells, format, carrier, language);
    if ('message' in read) {
      errors.push(read);
      continue;
    }
    if (filling.length >= BATCH_ROWS) filling = [];
    const batch = batchOf.get(read.receiptNo) ?? filling;
    if (batch.length === 0) batches.push(batch);
    batch.push(read);
    batchOf.set(read.receiptNo, batch);
  }
  return batches;
}

async function importBatch(
  services: Services,
  batch: ImportRow[],
  options: ImportOptions,
  tally: Tally,
): Promise<void> {
  const receipts = batch.map(({ receiptNo }) => receiptNo).filter((receiptNo) => /^\w+$/.test(receiptNo));
  const matches = await services.db
    .select({ id: donations.id, receiptNo: donations.receiptNo })
    .from(donations)
    .where(sql`${donations.receiptNo} = any (${sql.param(receipts)}::text[])`);
  const idOf = new Map(matches.map(({ id, receiptNo }) => [receiptNo, id]));

  const known = batch.flatMap((read) => {
    const donationId = idOf.get(read.receiptNo);
    if (donationId) return [{ read, report: { ...read.report, donationId } }];
    tally.errors.push({ row: read.row, message: rowFaults.unknownReceipt(read.receiptNo)[options.language] });
    return [];
  });
  const results = await (options.dryRun ? previewEvents : recordEvents)(
    services,
    known.map(({ report }) => report),
  );

  for (const [index, { read }] of known.entries()) {
    const result = results[index] ?? 'duplicate';
    const problem = problemIn(result);
    if (problem) tally.errors.push({ row: read.row, message: problem.wording[options.language] });
    else if (result === 'duplicate') tally.skipped += 1;
    else if (tally.applied++ < PREVIEW_ROWS) tally.firstApplied.push(read);
  }
}

function previewCells({ receiptNo, report }: ImportRow, language: Language): string[] {
  const { parcel, status, carrier, carrierTrackingNo, occurredAt, dayOnly } = report;
  return [
    typeof parcel === 'number' ? `${receiptNo}-${parcel}` : receiptNo,
    parcelStatusNames[status][language],
    carrier ? carrierNames[carrier][language] : '',
    carrierTrackingNo ?? '',
    occurredAt ? `${japanDay(occurredAt)}${dayOnly ? '' : ` ${japanTimeOfDay(occurredAt)}`}` : '',
  ];
}

/** Each batch commits alone. Repeats change nothing, so an import that was cut short is finished by running it again. */
export async function importShipmentFile(
  services: Services,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  const tally: Tally = { applied: 0, skipped: 0, errors: [], firstApplied: [] };
  const batches = await readBatches(file, options, tally.errors);
  const total = batches.reduce((sum, batch) => sum + batch.length, tally.errors.length);
  for (const batch of batches) {
    await importBatch(services, batch, options, tally);
    await options.onProgress?.(tally.applied + tally.skipped + tally.errors.length, total);
    // The embedded database answers without yielding, which would starve other requests.
    await nextTurn();
  }
  return {
    applied: tally.applied,
    skipped: tally.skipped,
    errors: tally.errors.sort((a, b) => a.row - b.row),
    preview: tally.firstApplied.map((read) => ({
      row: read.row,
      cells: previewCells(read, options.language),
    })),
  };
}
