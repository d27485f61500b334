import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { addDays, exportDonorReport, formatNumber, japanDay, startOfJapanDay } from '@hometown-tax/contract';
import { and, eq, gte, lt, ne } from 'drizzle-orm';
import { notInShiftJis, writeCsv } from '../../platform/csv';
import { handle } from '../../platform/http';
import { type Problem, problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { users } from '../../subjects/accounts/tables';
import { municipalityIdOf } from '../../subjects/catalogue/municipalities';
import { type DonationRow, donations } from '../../subjects/donations/tables';
import { recordAudit } from '../../subjects/operations/audit';

const MAX_ROWS = 50_000;
const ROWS_PER_TURN = 500;

const header = [
  '受付番号',
  '寄付日',
  '寄付金額',
  '返礼品',
  '数量',
  '寄付者氏名',
  '郵便番号',
  '都道府県',
  '市区町村',
  '町名・番地',
  '建物名',
  'ワンストップ特例',
  '備考',
];

const tooManyRows = problem(422, 'report_too_large', {
  ja: `この期間の寄付は${formatNumber(MAX_ROWS)}件を超えています。期間を分けて出力してください。`,
  en: `This period has over ${formatNumber(MAX_ROWS)} donations. Export it in shorter periods.`,
});

const lostInShiftJis = (receiptNo: unknown): Problem =>
  problem(422, 'not_in_shift_jis', {
    ja: `受付番号 ${receiptNo} に Shift_JIS で表せない文字があります。UTF-8 で出力してください。`,
    en: `Donation ${receiptNo} has a character that Shift_JIS lacks. Export as UTF-8.`,
  })({ field: 'encoding' });

type ReportedDonation = Pick<
  DonationRow,
  'receiptNo' | 'paidAt' | 'amount' | 'giftTitle' | 'quantity' | 'parties' | 'oneStopRequested'
> & { wrappedKey: Uint8Array | null };

const selectDonations = (
  { db }: Services,
  municipalityId: string,
  from: string,
  to: string,
): Promise<ReportedDonation[]> =>
  db
    .select({
      receiptNo: donations.receiptNo,
      paidAt: donations.paidAt,
      amount: donations.amount,
      giftTitle: donations.giftTitle,
      quantity: donations.quantity,
      parties: donations.parties,
      oneStopRequested: donations.oneStopRequested,
      wrappedKey: users.wrappedKey,
    })
    .from(donations)
    .leftJoin(users, eq(users.id, donations.userId))
    .where(
      and(
        eq(donations.municipalityId, municipalityId),
        gte(donations.paidAt, startOfJapanDay(from)),
        lt(donations.paidAt, startOfJapanDay(addDays(to, 1))),
        ne(donations.state, 'cancelled'),
      ),
    )
    .orderBy(donations.paidAt, donations.id)
    .limit(MAX_ROWS + 1);

type Cells = (string | number | null | undefined)[];

function cellsOf({ vault }: Services, row: ReportedDonation): Cells {
  const given = [row.receiptNo, row.paidAt && japanDay(row.paidAt), row.amount, row.giftTitle, row.quantity];
  if (!row.wrappedKey || !row.parties)
    return [...given, ...Array<string>(7).fill(''), '寄付者データ削除済み'];
  const { name, address } = vault.donorKey(row.wrappedKey).open(row.parties).donor;
  // With its hyphen, a spreadsheet keeps a postal code's leading zero.
  const postalCode = address.postalCode.replace(/^\d{3}/, '$&-');
  const oneStop = row.oneStopRequested ? '希望する' : '希望しない';
  return [
    ...given,
    name,
    postalCode,
    address.prefecture,
    address.city,
    address.line1,
    address.line2,
    oneStop,
    '',
  ];
}

/** In Japanese whatever the console's language, since its readers are the municipality's staff. */
export const donorReportRoute = handle(exportDonorReport, async ({ services, operator, query }) => {
  const { municipalityCode, from, to, encoding } = query;
  const rows = await selectDonations(
    services,
    await municipalityIdOf(services.db, municipalityCode),
    from,
    to,
  );
  if (rows.length > MAX_ROWS) throw tooManyRows({ field: 'to' });

  const lines: Cells[] = [header];
  for (const row of rows) {
    const cells = cellsOf(services, row);
    if (encoding === 'shift_jis' && notInShiftJis(cells.join('')).length > 0)
      throw lostInShiftJis(row.receiptNo);
    if (lines.push(cells) % ROWS_PER_TURN === 0) await yieldToRequests();
  }
  const subject = `${municipalityCode} ${from}..${to}`;
  await recordAudit(services, services.db, operator, {
    action: 'export donor report',
    subject,
    rowCount: rows.length,
  });
  return writeCsv(`donors-${municipalityCode}-${from}-${to}.csv`, lines, encoding);
});
