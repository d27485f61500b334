import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import {
  MAX_GIFT_IMPORT_ROWS,
  wordedIn,
  type GiftColumn,
  type ImportReport,
  type Language,
} from '@hometown-tax/contract';
import { eq, inArray, sql } from 'drizzle-orm';
import { readTable, type TableRow } from '../../../platform/csv';
import type { Db, Tx } from '../../../platform/database';
import type { Services } from '../../../platform/services';
import { saveGifts } from '../../../subjects/catalogue/saveGifts';
import { gifts, municipalities } from '../../../subjects/catalogue/tables';
import { importedStocks } from '../tables';
import { giftFormat, giftRow } from './giftRow';
import { planRow, type KnownGift } from './planRow';
import { ReportWriter, type GoodRow } from './report';

/** A batch locks its gifts against donors until it commits, so it is small. */
const BATCH_ROWS = 250;

/** Checks rows in the file's order. A sku's first good row counts; a later one must say the same. */
function rowChecker(report: ReportWriter): (row: TableRow<GiftColumn>) => GoodRow[] {
  const { language } = report;
  const firstWithSku = new Map<string, GoodRow>();
  return ({ row, cells, fault }) => {
    const { data: fields, error } = giftRow.safeParse(cells, wordedIn[language]);
    const first = fields && firstWithSku.get(fields.sku);
    if (fault) {
      report.refuse(row, fault[language]);
    } else if (error) {
      const causes = error.issues.map(({ path, message }) =>
        report.aboutColumn(path[0] as GiftColumn, message),
      );
      report.refuse(row, causes.join('\n'));
    } else if (!first) {
      firstWithSku.set(fields.sku, { row, fields });
      return [{ row, fields }];
    } else if (isDeepStrictEqual(first.fields, fields)) {
      report.skip();
    } else {
      const repeated = { ja: `${first.row}行目と重複しています。`, en: `Row ${first.row} has the same one.` };
      report.refuse(row, report.aboutColumn('sku', repeated[language]));
    }
    return [];
  };
}

async function knownGifts(db: Db, rows: GoodRow[]): Promise<Map<string | null, KnownGift>> {
  const skus = rows.map(({ fields }) => fields.sku);
  const stored = await db
    .select({ gift: gifts, municipalityCode: municipalities.code, imported: importedStocks })
    .from(gifts)
    .innerJoin(municipalities, eq(municipalities.id, gifts.municipalityId))
    .leftJoin(importedStocks, eq(importedStocks.giftId, gifts.id))
    .where(inArray(gifts.sku, skus));
  return new Map(
    stored.map(({ gift, municipalityCode, imported }) => [
      gift.sku,
      { ...gift, municipalityCode, importedStock: imported?.stock },
    ]),
  );
}

async function rememberStocks(tx: Tx, stocks: (typeof importedStocks.$inferInsert)[]): Promise<void> {
  if (stocks.length === 0) return;
  await tx
    .insert(importedStocks)
    .values(stocks)
    .onConflictDoUpdate({ target: importedStocks.giftId, set: { stock: sql`excluded.stock` } });
}

async function applyBatch(services: Services, tx: Tx, rows: GoodRow[], report: ReportWriter): Promise<void> {
  // Two imports at once would both add a new sku.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('gift import'))`);
  const known = await knownGifts(tx, rows);
  const planned = rows.map((row) => ({ ...row, plan: planRow(row.fields, known.get(row.fields.sku)) }));
  const saved = await saveGifts(
    services,
    tx,
    planned.flatMap(({ plan }) => ('entry' in plan ? [plan.entry] : [])),
  );

  const idOfSku = new Map([...known.values(), ...saved].map(({ sku, id }) => [sku, id]));
  const stocks = planned.flatMap(({ fields: { sku, stock }, plan }) =>
    stock === undefined || plan.kind === 'otherMunicipality'
      ? []
      : [{ giftId: idOfSku.get(sku) as string, stock }],
  );
  await rememberStocks(tx, stocks);
  for (const row of planned) report.note(row, row.plan);
}

/** Applies the good rows and reports the others. If it is cut short, importing the file again finishes it. */
export async function importGiftFile(
  services: Services,
  file: Buffer,
  { dryRun, language }: { dryRun: boolean; language: Language },
): Promise<ImportReport> {
  const { rows } = await readTable(file, [giftFormat], MAX_GIFT_IMPORT_ROWS);
  const report = new ReportWriter(language);
  const check = rowChecker(report);

  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = rows.slice(start, start + BATCH_ROWS).flatMap(check);
    if (dryRun) {
      const known = await knownGifts(services.db, batch);
      for (const row of batch) report.note(row, planRow(row.fields, known.get(row.fields.sku)));
    } else {
      await services.transaction((tx) => applyBatch(services, tx, batch, report));
    }
    // The embedded database answers without leaving the event loop, which would keep donors waiting.
    await nextTurn();
  }
  return report.finish();
}
