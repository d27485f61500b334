import {
  formatTrackingNo,
  listAttentionItems,
  parcelStatusNames,
  problemKindNames,
  settleAttentionItem,
  settlementsFor,
  type AttentionItem,
  type Settlement,
} from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { useAction, usePages } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { Button, ConfirmDialog, PagedTable, Table, toast, type Column } from '@/parts';
import { AddressPanel } from './AddressPanel';
import { useAttentionTexts } from './attentionTexts';
import { ParcelLink } from './ParcelStatus';
import { useTexts } from './texts';

type Effect =
  'refundWarning' | 'changeWarning' | 'declineEffect' | 'resendEffect' | 'callOffWarning' | 'noResendEffect';

function effectOf({ kind }: AttentionItem, settlement: Settlement): Effect | undefined {
  if (settlement === 'approve') return kind === 'cancel_request' ? 'refundWarning' : 'changeWarning';
  if (settlement === 'decline') return 'declineEffect';
  if (settlement === 'resend') return 'resendEffect';
  if (settlement === 'call_off') return 'callOffWarning';
  return kind === 'returned' || kind === 'problem_report' ? 'noResendEffect' : undefined;
}

function SettleButtons({ item }: { item: AttentionItem }): ReactElement {
  const t = useAttentionTexts();
  const settle = useAction(settleAttentionItem);
  const [asked, setAsked] = useState<Settlement>();
  const effect = asked && effectOf(item, asked);
  return (
    <span className="inline-flex gap-2 max-md:flex-wrap">
      {settlementsFor[item.kind].map((settlement) => (
        <Button key={settlement} small onClick={() => setAsked(settlement)}>
          {t(settlement)}
        </Button>
      ))}
      {asked && (
        <ConfirmDialog
          question={t(`${asked}Question`, { reference: item.reference })}
          confirmLabel={t(asked)}
          routine={effect !== 'refundWarning'}
          onClose={() => setAsked(undefined)}
          onConfirm={async () => {
            await settle({ params: { id: item.id }, body: { settlement: asked } });
            toast(t('settled'));
          }}
        >
          {effect && <p>{t(effect)}</p>}
          {item.kind === 'change_request' && item.parcelId && (
            <div className="mt-3">
              <AddressPanel requestedOnly parcelId={item.parcelId} />
            </div>
          )}
        </ConfirmDialog>
      )}
    </span>
  );
}

function Matter({ item: { kind, report, event } }: { item: AttentionItem }): ReactElement {
  const t = useAttentionTexts();
  const language = useLanguage();
  return (
    <>
      <p className="font-bold">{t(kind)}</p>
      {kind === 'two_labels' && <p>{t('twoLabelsAdvice')}</p>}
      {report && (
        <p className="whitespace-pre-line">{`${problemKindNames[report.kind][language]}\n${report.text}`}</p>
      )}
      {event && (
        <p>{`${parcelStatusNames[event.status][language]} ${formatTrackingNo(event.carrierTrackingNo ?? '')}`}</p>
      )}
    </>
  );
}

function useItemColumns(): Column<AttentionItem>[] {
  const t = useAttentionTexts();
  const desk = useTexts();
  const format = useFormats();
  return [
    { head: t('what'), prose: true, cell: (item) => <Matter item={item} /> },
    { head: t('since'), cell: ({ createdAt }) => format.dateTime(createdAt), nowrap: true },
    { head: desk('actions'), cell: (item) => <SettleButtons item={item} />, end: true },
  ];
}

function Subject({
  item: { parcelId, donationId, reference, giftTitle },
}: {
  item: AttentionItem;
}): ReactElement {
  return (
    <>
      {parcelId ? (
        <ParcelLink id={parcelId} reference={reference} />
      ) : (
        <Link to={`/donations/${donationId}`} className="link tabular-nums">
          {reference}
        </Link>
      )}
      <p className="line-clamp-2 text-xs text-muted">{giftTitle}</p>
    </>
  );
}

export function AttentionQueue(): ReactElement {
  const t = useAttentionTexts();
  const desk = useTexts();
  return (
    <PagedTable
      label={t('title')}
      pages={usePages(listAttentionItems, { query: {} })}
      rowKey={({ id }) => id}
      empty={t('none')}
      columns={[{ head: desk('reference'), cell: (item) => <Subject item={item} /> }, ...useItemColumns()]}
    />
  );
}

export function ParcelAttention({ items }: { items: AttentionItem[] }): ReactElement {
  const t = useAttentionTexts();
  return <Table label={t('title')} rows={items} rowKey={({ id }) => id} columns={useItemColumns()} />;
}
