import { listFailingJobs, retryJob } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useAction, usePages } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { Badge, Button, Page, PagedTable, toast, useCommonTexts } from '@/parts';
import { nameOfCode } from './codeNames';
import { useTexts } from './texts';

const REFRESH_MS = 10_000;

export function FailingJobsPage(): ReactElement {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormats();
  const language = useLanguage();
  const retry = useAction(retryJob);
  return (
    <Page title={t('jobs')} lead={t('jobsLead')}>
      <PagedTable
        label={t('jobs')}
        pages={usePages(listFailingJobs, { query: {} }, { refetchInterval: REFRESH_MS })}
        rowKey={({ id }) => id}
        empty={t('noJobs')}
        columns={[
          { head: t('kind'), cell: ({ kind }) => nameOfCode(kind, language) },
          {
            head: t('errorCode'),
            cell: ({ errorCode }) => errorCode && <Badge tone="bad">{errorCode}</Badge>,
          },
          { head: t('attempts'), cell: ({ attempts }) => attempts, end: true },
          { head: t('queued'), cell: ({ createdAt }) => format.dateTime(createdAt), nowrap: true },
          { head: t('nextTry'), cell: ({ runAt }) => format.dateTime(runAt), nowrap: true },
          {
            head: common('actions'),
            end: true,
            cell: ({ id }) => (
              <Button
                small
                tone="quiet"
                onClick={() => retry({ params: { id } }).then(() => toast(t('retried')))}
              >
                {t('retryNow')}
              </Button>
            ),
          },
        ]}
      />
    </Page>
  );
}
