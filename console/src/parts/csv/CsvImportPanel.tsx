import type { Endpoint } from '@hometown-tax/contract';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '../Button';
import { FilePicker } from '../FilePicker';
import { Notice, ProgressBar } from '../status';
import { useCommonTexts } from '../texts';
import { BadRows, FirstRows, ImportCounts } from './ImportReportView';
import { useImportTexts } from './texts';
import { useCsvImport, type ReadProgress } from './useCsvImport';

interface Props {
  /** Takes a CSV body and `dryRun`, and replies with an import report. */
  endpoint: Endpoint;
  query?: object;
  /** With this, each request carries a `progressId`, whose progress is polled. */
  progress?: ReadProgress;
  previewHeads: string[];
  help?: ReactNode;
  /** Controls that set `query`. */
  children?: ReactNode;
}

export function CsvImportPanel({
  endpoint,
  query = {},
  progress,
  previewHeads,
  help,
  children,
}: Props): ReactElement {
  const t = useImportTexts();
  const common = useCommonTexts();
  const { file, choose, apply, work, sentFraction, workFraction, report, isApplied, failure } = useCsvImport(
    endpoint,
    query,
    progress,
  );

  return (
    <div className="space-y-5">
      {children}
      <FilePicker
        endpoint={endpoint}
        accept=".csv,.tsv,.txt"
        label={t('choose')}
        hint={t('chooseHint')}
        disabled={work === 'applying'}
        onPick={choose}
      />
      {work &&
        (sentFraction < 1 ? (
          <ProgressBar label={t('sending')} fraction={sentFraction} />
        ) : (
          <ProgressBar label={t(work)} fraction={workFraction} />
        ))}
      {failure && <Notice tone="bad">{failure}</Notice>}
      <div aria-live="polite" className="space-y-4 empty:hidden">
        {file && report && isApplied && <Notice tone="good">{t('done', { name: file.name })}</Notice>}
        {file && report && !isApplied && (
          <div className="flex flex-wrap items-center gap-3">
            <h2 className="grow text-base font-bold">{t('previewOf', { name: file.name })}</h2>
            <Button disabled={work === 'applying'} onClick={() => choose()}>
              {common('cancel')}
            </Button>
            <Button
              tone="main"
              disabled={report.applied + report.errors.length === 0}
              busy={work === 'applying'}
              onClick={apply}
            >
              {t('apply', { count: report.applied })}
            </Button>
          </div>
        )}
        {report && <ImportCounts report={report} isApplied={isApplied} />}
      </div>
      {report && report.errors.length > 0 && <BadRows report={report} />}
      {!isApplied && report?.preview?.length ? (
        <FirstRows rows={report.preview} heads={previewHeads} />
      ) : null}
      {help}
    </div>
  );
}
