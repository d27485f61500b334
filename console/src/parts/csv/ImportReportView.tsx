import type { ImportReport } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useFormats } from '@/i18n';
import { Button } from '../Button';
import { Table } from '../Table';
import { useImportTexts } from './texts';

const ERRORS_AT_A_TIME = 50;

export function ImportCounts({
  report,
  isApplied,
}: {
  report: ImportReport;
  isApplied: boolean;
}): ReactElement {
  const t = useImportTexts();
  const format = useFormats();
  const refused = report.errorCount ?? report.errors.length;
  const counts = [
    { label: t(isApplied ? 'applied' : 'toApply'), count: report.applied, border: 'border-good' },
    { label: t('skipped'), count: report.skipped, border: 'border-line' },
    { label: t('refused'), count: refused, border: refused > 0 ? 'border-bad text-bad-text' : 'border-line' },
  ];
  return (
    <dl className="grid grid-cols-3 gap-3">
      {counts.map(({ label, count, border }) => (
        <div key={label} className={`rounded-tile border px-4 py-3 ${border}`}>
          <dt className="text-muted">{label}</dt>
          <dd className="text-2xl font-bold tabular-nums">{format.number(count)}</dd>
        </div>
      ))}
    </dl>
  );
}

export function BadRows({
  report: { errors, errorCount = errors.length },
}: {
  report: ImportReport;
}): ReactElement {
  const t = useImportTexts();
  const [shown, setShown] = useState(ERRORS_AT_A_TIME);
  const rows = errors.slice(0, shown);
  return (
    <div className="space-y-2">
      <h3 className="font-bold text-bad-text">{t('badRows')}</h3>
      <p className="text-muted">{t('badRowsHint')}</p>
      <Table
        label={t('badRows')}
        rows={rows}
        rowKey={({ row, message }) => `${row} ${message}`}
        columns={[
          { head: t('row'), cell: ({ row }) => row, nowrap: true },
          { head: t('cause'), cell: ({ message }) => <p className="whitespace-pre-line">{message}</p> },
        ]}
      />
      {errorCount > rows.length && (
        <p className="text-muted">{t('unlisted', { count: errorCount - rows.length })}</p>
      )}
      {errors.length > shown && (
        <Button small onClick={() => setShown(shown * 4)}>
          {t('showMore')}
        </Button>
      )}
    </div>
  );
}

export function FirstRows({
  rows,
  heads,
}: {
  rows: NonNullable<ImportReport['preview']>;
  heads: string[];
}): ReactElement {
  const t = useImportTexts();
  return (
    <div className="space-y-2">
      <h3 className="font-bold">{t('firstRows')}</h3>
      <Table
        label={t('firstRows')}
        rows={rows}
        rowKey={({ row }) => row}
        columns={[
          { head: t('row'), cell: ({ row }) => row, nowrap: true },
          ...heads.map((head, index) => ({ head, cell: ({ cells }: { cells: string[] }) => cells[index] })),
        ]}
      />
    </div>
  );
}
