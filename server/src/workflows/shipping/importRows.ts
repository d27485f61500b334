import { wordedIn, type Carrier, type Language, type Wording } from '@hometown-tax/contract';
import { timeCell, type TableRow } from '../../platform/csv';
import { carrierNamed, statusNamed } from '../../subjects/shipments/rules/carrierWords';
import { readReference } from '../../subjects/shipments/rules/reference';
import { bareTrackingNo, checkDigitFault } from '../../subjects/shipments/rules/trackingNumber';
import type { ImportColumn, ImportFormat } from './importFormats';
import type { EventReport } from './intake';

export interface ImportRow {
  row: number;
  receiptNo: string;
  report: Omit<EventReport, 'donationId'>;
}

export interface RowError {
  row: number;
  message: string;
}

const quoted = (cell: string): string => cell.slice(0, 40);

export const rowFaults = {
  noReference: { ja: '受付番号（お客様管理番号）が空欄です。', en: 'The receipt number is missing.' },
  noTrackingNo: {
    ja: '追跡番号が空欄です。送り状は発行済みですか。',
    en: 'The tracking number is missing. Has the label been printed?',
  },
  noStatus: { ja: '配送状況が空欄です。', en: 'The status is missing.' },
  unknownReceipt: (receiptNo: string): Wording => ({
    ja: `受付番号「${quoted(receiptNo)}」の寄付はありません。`,
    en: `Unknown receipt number: no donation has "${quoted(receiptNo)}".`,
  }),
  unknownStatus: (word: string): Wording => ({
    ja: `「${quoted(word)}」は配送状況として登録されていない言葉です。`,
    en: `Unknown status: "${quoted(word)}" is neither ours nor a carrier's word.`,
  }),
  unknownCarrier: (name: string): Wording => ({
    ja: `配送業者「${quoted(name)}」が分かりません。yamato、sagawa、japan_post、other のいずれかにしてください。`,
    en: `Unknown carrier "${quoted(name)}". Use yamato, sagawa, japan_post or other.`,
  }),
};

/** One row of any format as an event report, or why it cannot be one. */
export function readRow(
  { row, cells, fault }: TableRow<ImportColumn>,
  format: ImportFormat,
  fallbackCarrier: Carrier | undefined,
  language: Language,
): ImportRow | RowError {
  const refuse = (wording: Wording): RowError => ({ row, message: wording[language] });
  if (fault) return refuse(fault);
  if (!cells.reference) return refuse(rowFaults.noReference);

  const word = cells.status ?? 'shipped';
  const meaning = statusNamed(word);
  if (!meaning) return refuse(word ? rowFaults.unknownStatus(word) : rowFaults.noStatus);

  // A status sheet may borrow a label program's headings, so there the operator's choice comes first.
  const assumed = cells.status === undefined ? format.labelsOf : (fallbackCarrier ?? format.labelsOf);
  const carrier = cells.carrier ? carrierNamed(cells.carrier) : (assumed ?? null);
  if (carrier === undefined) return refuse(rowFaults.unknownCarrier(cells.carrier ?? ''));

  const carrierTrackingNo = bareTrackingNo(cells.trackingNo ?? '');
  if (!carrierTrackingNo && cells.status === undefined) return refuse(rowFaults.noTrackingNo);
  // With a carrier, the number is checked as the event is recorded.
  const numberFault = carrier === null && checkDigitFault(carrierTrackingNo);
  if (numberFault) return refuse(numberFault);

  // The day of shipping says nothing of when a later step happened.
  const written =
    (meaning.status === 'shipped' && cells.shipDate) || `${cells.date ?? ''} ${cells.time ?? ''}`.trim();
  const time = written ? timeCell.safeParse(written, wordedIn[language]) : undefined;
  if (time?.error) return { row, message: time.error.issues.map(({ message }) => message).join(' ') };

  const { receiptNo, number } = readReference(cells.reference);
  const when = time && { occurredAt: time.data.at, dayOnly: !time.data.hasTime };
  return {
    row,
    receiptNo,
    report: {
      ...meaning,
      ...when,
      parcel: number ?? receiptNo,
      carrier,
      carrierTrackingNo,
      source: 'import',
    },
  };
}
