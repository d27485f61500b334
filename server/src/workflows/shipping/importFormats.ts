import type { Carrier } from '@hometown-tax/contract';
import type { TableFormat } from '../../platform/csv';

export type ImportColumn = 'reference' | 'status' | 'carrier' | 'trackingNo' | 'shipDate' | 'date' | 'time';

export interface ImportFormat extends TableFormat<ImportColumn> {
  /** The carrier whose label software writes it. Without a status column, its rows mean "shipped". */
  labelsOf?: Carrier;
}

/** Where a file has several, the day that it left counts before the day planned. */
const shipDate = ['出荷日時', '出荷日', '発送日', '仮引受確定作業年月日', '出荷予定日', '発送予定日'];
const labelHeadings = { shipDate, status: [], carrier: [], date: [], time: [] };

const b2Cloud: ImportFormat = {
  labelsOf: 'yamato',
  headings: {
    ...labelHeadings,
    reference: ['お客様管理番号'],
    trackingNo: ['伝票番号'],
  },
  required: ['reference', 'trackingNo'],
  headerless: {
    positions: { reference: 0, trackingNo: 3, shipDate: 4 },
    // 送り状種類 and クール区分 are codes of one character, and 出荷予定日 follows the number.
    isRow: ([, kind = '', cool = '', , date = '']) =>
      /^\w$/.test(kind.normalize('NFKC').trim()) &&
      cool.trim().length <= 1 &&
      /\d/.test(date.normalize('NFKC')),
  },
};

const eHiden: ImportFormat = {
  labelsOf: 'sagawa',
  headings: {
    ...labelHeadings,
    reference: ['お客様管理番号', 'お客様管理ナンバー'],
    trackingNo: ['お問い合せ送り状No', 'お問い合わせ送り状No', 'お問合せ送り状No'],
  },
  required: ['reference', 'trackingNo'],
};

const yuPri: ImportFormat = {
  labelsOf: 'japan_post',
  headings: {
    ...labelHeadings,
    reference: ['お客様側管理番号'],
    trackingNo: ['お問い合わせ番号', 'お問い合せ番号'],
  },
  required: ['reference', 'trackingNo'],
};

const labelFormats = [b2Cloud, eHiden, yuPri];
const onLabels = (column: ImportColumn): string[] => labelFormats.flatMap(({ headings }) => headings[column]);

/** A status sheet is often a label file with columns added, so it takes their headings too. */
const template: ImportFormat = {
  headings: {
    reference: ['reference', 'receiptNo', 'receipt number', '受付番号', '管理番号', ...onLabels('reference')],
    status: ['status', '配送状況', 'ステータス', '配送ステータス', '配達状況'],
    carrier: ['carrier', '配送業者', '配送会社', '運送会社'],
    trackingNo: [
      ...['carrierTrackingNo', 'trackingNo', 'tracking number', '追跡番号', '送り状番号'],
      ...onLabels('trackingNo'),
    ],
    shipDate,
    date: ['occurredAt', 'date', '日時', '発生日時', '更新日時', '配達日時', '日付', '配達日'],
    time: ['time', '時刻', '時間'],
  },
  required: ['reference', 'status'],
};

const withStatuses = ({ labelsOf, headings: { reference, trackingNo } }: ImportFormat): ImportFormat => ({
  labelsOf,
  headings: { ...template.headings, reference, trackingNo },
  required: ['reference', 'trackingNo', 'shipDate', 'status'],
});

export const importFormats = [...labelFormats, ...labelFormats.map(withStatuses), template];
