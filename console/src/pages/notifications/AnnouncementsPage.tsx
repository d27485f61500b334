import { listAnnouncements, type Announcement } from '@hometown-tax/contract';
import { Megaphone, UserRound } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { usePages } from '@/api';
import { useFormats } from '@/i18n';
import { Badge, Button, Page, PagedTable } from '@/parts';
import { AnnouncementDialog } from './AnnouncementDialog';
import { useTexts } from './texts';

export function AnnouncementsPage(): ReactElement {
  const t = useTexts();
  const format = useFormats();
  const pages = usePages(listAnnouncements, { query: {} });
  const [writingTo, setWritingTo] = useState<Announcement['audience']>();
  return (
    <Page
      title={t('announcements')}
      lead={t('lead')}
      actions={
        <>
          <Button icon={UserRound} onClick={() => setWritingTo('donor')}>
            {t('writeToDonor')}
          </Button>
          <Button tone="main" icon={Megaphone} onClick={() => setWritingTo('everyone')}>
            {t('writeToEveryone')}
          </Button>
        </>
      }
    >
      <PagedTable
        label={t('announcements')}
        pages={pages}
        empty={t('empty')}
        rowKey={({ id }) => id}
        columns={[
          {
            head: t('title'),
            prose: true,
            cell: ({ title, body }) => (
              <details>
                <summary className="cursor-pointer py-1 font-bold">{title}</summary>
                <p className="whitespace-pre-wrap py-1">{body}</p>
              </details>
            ),
          },
          {
            head: t('audience'),
            cell: ({ audience }) => (
              <Badge tone={audience === 'everyone' ? 'accent' : 'neutral'}>{t(audience)}</Badge>
            ),
          },
          { head: t('publishedAt'), end: true, cell: ({ publishedAt }) => format.dateTime(publishedAt) },
        ]}
      />
      {writingTo && <AnnouncementDialog audience={writingTo} onClose={() => setWritingTo(undefined)} />}
    </Page>
  );
}
