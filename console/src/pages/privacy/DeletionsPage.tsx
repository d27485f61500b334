import { DELETION_DEADLINE_DAYS, DELETION_UNDO_DAYS, listPendingDeletions } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { usePages } from '@/api';
import { useFormats } from '@/i18n';
import { Badge, Notice, Page, PagedTable } from '@/parts';
import { useTexts } from './texts';

const tones = { undo_period: 'neutral', awaiting_gifts: 'cold', due: 'accent', late: 'bad' } as const;

export function DeletionsPage(): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const pages = usePages(listPendingDeletions, { query: {} }, { refetchInterval: 30_000 });
  return (
    <Page
      title={t('title')}
      lead={t('lead', { undoDays: DELETION_UNDO_DAYS, deadlineDays: DELETION_DEADLINE_DAYS })}
    >
      {pages.reply.data?.items.some(({ status }) => status === 'late') && (
        <Notice tone="bad">{t('lateNotice')}</Notice>
      )}
      <PagedTable
        label={t('title')}
        pages={pages}
        rowKey={({ id }) => id}
        empty={t('empty')}
        columns={[
          { head: t('status'), cell: ({ status }) => <Badge tone={tones[status]}>{t(status)}</Badge> },
          { head: t('requestedAt'), cell: ({ requestedAt }) => format.dateTime(requestedAt), nowrap: true },
          { head: t('undoUntil'), cell: ({ undoUntil }) => format.dateTime(undoUntil), nowrap: true },
          { head: t('eraseBy'), cell: ({ eraseBy }) => format.dateTime(eraseBy), nowrap: true },
          { head: t('request'), cell: ({ id }) => <span className="text-muted">{id}</span> },
        ]}
      />
    </Page>
  );
}
