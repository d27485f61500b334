import {
  formatNumber,
  formatYen,
  giftColumnNames,
  type GiftColumn,
  type ImportReport,
  type Language,
} from '@hometown-tax/contract';
import type { GiftRowFields } from './giftRow';
import { placeName } from './municipalityCell';
import type { Plan } from './planRow';

const PREVIEW_ROWS = 20;

const words = {
  add: { ja: '新規', en: 'New' },
  change: { ja: '更新', en: 'Update' },
  unlimited: { ja: '無制限', en: 'Unlimited' },
};

export interface GoodRow {
  row: number;
  fields: GiftRowFields;
}

/** Gathers what happened to each row, in the operator's language. */
export class ReportWriter {
  private readonly report = { applied: 0, skipped: 0, errors: [], preview: [] } as Required<
    Omit<ImportReport, 'errorCount'>
  >;

  constructor(readonly language: Language) {}

  refuse(row: number, message: string): void {
    this.report.errors.push({ row, message });
  }

  /** Japanese names the column as the template does, and English by its key. */
  aboutColumn(column: GiftColumn, message: string): string {
    return `${this.language === 'ja' ? giftColumnNames[column].ja : column}: ${message}`;
  }

  skip(): void {
    this.report.skipped += 1;
  }

  note({ row, fields }: GoodRow, plan: Plan): void {
    const { language, report } = this;
    if (plan.kind === 'keep') return this.skip();
    if (plan.kind === 'otherMunicipality') {
      const owner = placeName(plan.code, language);
      const taken = { ja: `${owner}の返礼品で使われています。`, en: `A gift of ${owner} already has this.` };
      return this.refuse(row, this.aboutColumn('sku', taken[language]));
    }
    if (++report.applied > PREVIEW_ROWS) return;
    const cells = [
      words[plan.kind][language],
      fields.sku,
      placeName(fields.municipalityCode, language),
      fields.title,
      formatYen(fields.donationAmount, language),
      typeof plan.stock === 'number' ? formatNumber(plan.stock) : words.unlimited[language],
    ];
    report.preview.push({ row, cells });
  }

  finish(): ImportReport {
    return { ...this.report, errors: this.report.errors.toSorted((a, b) => a.row - b.row) };
  }
}
