import {
  carrierNames,
  japanDay,
  japanTimeOfDay,
  MAX_SHIPMENT_IMPORT_ROWS,
  parcelStatusNames,
  type Carrier,
  type ImportReport,
  type Language,
  type Wording,
} from '@hometown-tax/contract';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { readTable, type TableRow } from '../../platform/csv';
import type { Services } from '../../platform/services';
import { donations } from '../../subjects/donations/tables';
import { readReference } from '../../subjects/shipments/rules/reference';
import { importFormats, type ImportColumn } from './importFormats';
import { readRow, rowFaults, type ImportRow, type RowError } from './importRows';
import { previewEvents, problemIn, recordEvents } from './recordEvents';

/** Small enough that a donor whose lock a batch holds hardly notices. */
const BATCH_ROWS = 400;
const ROWS_PER_TURN = 5000;
const PREVIEW_ROWS = 20;

interface ImportOptions {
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

type Batch = TableRow<ImportColumn>[];

/** Each donation's rows stay in one batch, so that only the newest of its events is pushed. */
async function inBatches(rows: Batch): Promise<Batch[]> {
  const batches: Batch[] = [];
  const batchOf = new Map<string, Batch>();
  let filling: Batch = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) await nextTurn();
    if (filling.length >= BATCH_ROWS) filling = [];
    const { receiptNo } = readReference(row.cells.reference ?? '');
    const batch = (receiptNo && batchOf.get(receiptNo)) || filling;
    if (batch.length === 0) batches.push(batch);
    batch.push(row);
    batchOf.set(receiptNo, batch);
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

const undated: Wording = { ja: '取込時の日時', en: 'When imported' };

function previewCells({ receiptNo, report }: ImportRow, language: Language): string[] {
  const { parcel, status, carrier, carrierTrackingNo, occurredAt, dayOnly } = report;
  return [
    typeof parcel === 'number' ? `${receiptNo}-${parcel}` : receiptNo,
    parcelStatusNames[status][language],
    carrier ? carrierNames[carrier][language] : '',
    carrierTrackingNo ?? '',
    occurredAt
      ? `${japanDay(occurredAt)}${dayOnly ? '' : ` ${japanTimeOfDay(occurredAt)}`}`
      : undated[language],
  ];
}

/** Each batch commits alone. Repeats change nothing, so an import that was cut short is finished by running it again. */
export async function importShipmentFile(
  services: Services,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportReport> {
  const tally: Tally = { applied: 0, skipped: 0, errors: [], firstApplied: [] };
  const { format, rows } = await readTable(file, importFormats, MAX_SHIPMENT_IMPORT_ROWS);
  const total = rows.length;
  // Rows are read a batch at a time and let go once done, which keeps a large file's memory low.
  for (const batch of await inBatches(rows.splice(0))) {
    const readings = batch.splice(0).map((row) => readRow(row, format, options.carrier, options.language));
    for (const reading of readings) if ('message' in reading) tally.errors.push(reading);
    await importBatch(
      services,
      readings.filter((reading) => 'report' in reading),
      options,
      tally,
    );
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
