import {
  carrierNames,
  formatTrackingNo,
  listDeskParcels,
  MAX_BULK_PARCELS,
  type DeskParcel,
  type ParcelQueue,
} from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { usePages } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { Button, Notice, PagedTable, toast, type Column } from '@/parts';
import { BulkEventDialog, EventDialog, type BulkResult } from './eventDialogs';
import { ParcelContents, ParcelLink, ParcelStatus } from './ParcelStatus';
import { useTexts } from './texts';

/** References by parcel id. It lasts from page to page. */
type Selection = ReadonlyMap<string, string>;

function useParcelColumns(): Column<DeskParcel>[] {
  const t = useTexts();
  const format = useFormats();
  const language = useLanguage();
  return [
    { head: t('reference'), cell: (parcel) => <ParcelLink {...parcel} /> },
    {
      head: t('gift'),
      prose: true,
      cell: (parcel) => (
        <>
          <ParcelContents parcel={parcel} />
          <p className="text-xs text-muted">{parcel.supplier}</p>
        </>
      ),
    },
    { head: t('dueBy'), cell: ({ dueTo }) => format.date(dueTo), nowrap: true },
    {
      head: t('status'),
      cell: (parcel) => (
        <>
          <ParcelStatus parcel={parcel} />
          <p className="mt-1 md:whitespace-nowrap text-xs tabular-nums text-muted empty:hidden">
            {[
              parcel.carrier && carrierNames[parcel.carrier][language],
              formatTrackingNo(parcel.carrierTrackingNo ?? ''),
            ]
              .join(' ')
              .trim() || null}
          </p>
        </>
      ),
    },
  ];
}

export function ParcelList({ queue, words }: { queue?: ParcelQueue; words?: string }): ReactElement {
  const t = useTexts();
  const pages = usePages(listDeskParcels, { query: { queue, q: words } });
  const columns = useParcelColumns();
  const [selection, setSelection] = useState<Selection>(new Map());
  const [updating, setUpdating] = useState<DeskParcel | 'selection'>();
  const [refusals, setRefusals] = useState<string[]>([]);
  const onPage = pages.reply.data?.items ?? [];

  const select = (parcels: DeskParcel[]): void =>
    setSelection(
      new Map(
        [...selection, ...parcels.map(({ id, reference }) => [id, reference] as const)].slice(
          0,
          MAX_BULK_PARCELS,
        ),
      ),
    );
  const keepOnly = (keeps: (id: string) => boolean): void =>
    setSelection(new Map([...selection].filter(([id]) => keeps(id))));

  function finishBulk({ applied, skipped, errors }: BulkResult): void {
    toast(t('bulkDone', { applied, skipped }));
    setRefusals(errors.map(({ parcelId, message }) => `${selection.get(parcelId)}: ${message}`));
    keepOnly((id) => errors.some(({ parcelId }) => parcelId === id));
  }

  const tickColumn: Column<DeskParcel> = {
    head: t('select'),
    cell: (parcel) => (
      <input
        type="checkbox"
        className="block size-6"
        aria-label={t('selectOne', { reference: parcel.reference })}
        checked={selection.has(parcel.id)}
        onChange={({ target }) => (target.checked ? select([parcel]) : keepOnly((id) => id !== parcel.id))}
      />
    ),
  };
  const actionColumn: Column<DeskParcel> = {
    head: t('actions'),
    end: true,
    cell: (parcel) => (
      <Button
        small
        aria-label={t('updateOne', { reference: parcel.reference })}
        onClick={() => setUpdating(parcel)}
      >
        {t('update')}
      </Button>
    ),
  };
  const close = (): void => setUpdating(undefined);

  return (
    <div className="space-y-3">
      {(onPage.length > 0 || selection.size > 0) && (
        <div className="flex flex-wrap items-center gap-2">
          <Button small onClick={() => select(onPage)}>
            {t('selectPage')}
          </Button>
          {selection.size > 0 && (
            <>
              <Button small tone="main" onClick={() => setUpdating('selection')}>
                {t('updateSelected', { number: selection.size })}
              </Button>
              <Button small tone="quiet" onClick={() => keepOnly(() => false)}>
                {t('clearSelection')}
              </Button>
            </>
          )}
        </div>
      )}
      {refusals.length > 0 && (
        <Notice tone="bad">
          <p className="max-h-40 overflow-y-auto whitespace-pre-line">{refusals.join('\n')}</p>
        </Notice>
      )}
      <PagedTable
        label={queue ? t(queue) : t('search')}
        pages={pages}
        rowKey={({ id }) => id}
        empty={t(words ? 'noMatch' : 'emptyQueue')}
        columns={[tickColumn, ...columns, actionColumn]}
      />
      {updating === 'selection' ? (
        <BulkEventDialog parcelIds={[...selection.keys()]} onDone={finishBulk} onClose={close} />
      ) : (
        updating && <EventDialog parcel={updating} onClose={close} />
      )}
    </div>
  );
}
