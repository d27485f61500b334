import { endCampaign, formatRate, listAllCampaigns, type CampaignTerms } from '@hometown-tax/contract';
import { Plus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useAction, usePages } from '@/api';
import { useFormats } from '@/i18n';
import { Badge, Button, ConfirmDialog, Page, PagedTable, useCommonTexts } from '@/parts';
import { CampaignDialog } from './CampaignDialog';
import { useTexts } from './texts';

const statusTones = { upcoming: 'cold', active: 'good', ended: 'neutral' } as const;

export function CampaignsPage(): ReactElement {
  const t = useTexts();
  const common = useCommonTexts();
  const format = useFormats();
  const pages = usePages(listAllCampaigns, { query: {} });
  const end = useAction(endCampaign);
  const [isAdding, setIsAdding] = useState(false);
  const [ending, setEnding] = useState<CampaignTerms>();
  return (
    <Page
      title={t('campaigns')}
      lead={t('campaignsLead')}
      actions={
        <Button tone="main" icon={Plus} onClick={() => setIsAdding(true)}>
          {t('newCampaign')}
        </Button>
      }
    >
      <PagedTable
        label={t('campaigns')}
        pages={pages}
        empty={t('noCampaigns')}
        rowKey={({ id }) => id}
        columns={[
          { head: t('title'), prose: true, cell: ({ title }) => <b>{title}</b> },
          { head: t('status'), cell: ({ status }) => <Badge tone={statusTones[status]}>{t(status)}</Badge> },
          { head: t('startAt'), cell: ({ startAt }) => format.dateTime(startAt) },
          { head: t('endAt'), cell: ({ endAt }) => format.dateTime(endAt) },
          { head: t('rate'), end: true, cell: ({ rateBp }) => formatRate(rateBp) },
          { head: t('cap'), end: true, cell: ({ capPoints }) => format.number(capPoints) },
          {
            head: common('actions'),
            end: true,
            cell: (campaign) =>
              campaign.status !== 'ended' && (
                <Button small tone="quiet" onClick={() => setEnding(campaign)}>
                  {t('end')}
                </Button>
              ),
          },
        ]}
      />
      {isAdding && <CampaignDialog onClose={() => setIsAdding(false)} />}
      {ending && (
        <ConfirmDialog
          question={t('endQuestion', { title: ending.title })}
          confirmLabel={t('end')}
          onConfirm={() => end({ params: { id: ending.id } })}
          onClose={() => setEnding(undefined)}
        >
          {t('endDetail')}
        </ConfirmDialog>
      )}
    </Page>
  );
}
