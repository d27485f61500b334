import {
  createParcelExport,
  day,
  downloadParcelExport,
  EXPORT_LEAD_DAYS,
  japanDay,
  listExportableSuppliers,
  listParcelExports,
  MAX_EXPORTED_PARCELS,
  SUPPLIER_COUNT_CAP,
  type ParcelExport,
} from '@hometown-tax/contract';
import { Download } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useAction, useDownload, usePages } from '@/api';
import { useFormats } from '@/i18n';
import {
  Button,
  ConfirmDialog,
  FilterSelect,
  Page,
  PagedTable,
  SearchBox,
  Section,
  toast,
  toastFailure,
  useFilter,
} from '@/parts';
import { useFileTexts } from './fileTexts';
import { useTexts } from './texts';

type Save = (batch: ParcelExport) => Promise<void>;

function Waiting({ save }: { save: Save }): ReactElement {
  const t = useFileTexts();
  const desk = useTexts();
  const format = useFormats();
  const [typedDay, setTypedDay] = useState('');
  const [words, setWords] = useFilter('supplier');
  const [asked, setAsked] = useState<{ supplier?: string }>();
  const dueBy = day.safeParse(typedDay).data;
  const pages = usePages(listExportableSuppliers, { query: { dueBy, q: words } });
  const create = useAction(createParcelExport);

  async function exportParcels(supplier: string | undefined): Promise<void> {
    const batch = await create({ body: { supplier, dueBy } });
    toast(t('exported', { number: format.number(batch.parcelCount) }));
    // The export stands even if its file fails, and is listed below.
    await save(batch).catch(toastFailure);
  }

  const exportAll = !words && (
    <Button tone="main" disabled={!pages.reply.data?.items.length} onClick={() => setAsked({})}>
      {t('exportAll')}
    </Button>
  );
  return (
    <Section title={t('waiting')} actions={exportAll}>
      <div className="flex flex-wrap items-start gap-4">
        <label className="block w-72 space-y-1">
          <span className="font-bold">{t('dueBy')}</span>
          <input
            type="date"
            max="2199-12-31"
            className="control block"
            value={typedDay}
            onChange={({ target }) => setTypedDay(target.value)}
          />
          <span className="block px-1 text-xs text-muted">{t('dueByHint', { days: EXPORT_LEAD_DAYS })}</span>
        </label>
        <SearchBox label={desk('supplier')} value={words} onChange={setWords} />
      </div>
      <PagedTable
        label={t('waiting')}
        pages={pages}
        rowKey={({ supplier }) => supplier}
        empty={t('noneWaiting')}
        columns={[
          { head: desk('supplier'), prose: true, cell: ({ supplier }) => supplier },
          { head: t('firstDue'), cell: ({ firstDueFrom }) => format.date(firstDueFrom), nowrap: true },
          {
            head: t('parcels'),
            cell: ({ parcelCount }) => format.capped(parcelCount, SUPPLIER_COUNT_CAP),
            end: true,
          },
          {
            head: desk('actions'),
            end: true,
            cell: ({ supplier }) => (
              <Button small aria-label={t('exportFor', { supplier })} onClick={() => setAsked({ supplier })}>
                {t('exportOne')}
              </Button>
            ),
          },
        ]}
      />
      {asked && (
        <ConfirmDialog
          routine
          question={t('exportQuestion', { supplier: asked.supplier ?? t('everySupplier') })}
          confirmLabel={t('exportOne')}
          onConfirm={() => exportParcels(asked.supplier)}
          onClose={() => setAsked(undefined)}
        >
          {t('exportEffect', { limit: format.number(MAX_EXPORTED_PARCELS) })}
        </ConfirmDialog>
      )}
    </Section>
  );
}

function History({ save }: { save: Save }): ReactElement {
  const t = useFileTexts();
  const desk = useTexts();
  const format = useFormats();
  return (
    <Section title={t('history')} lead={t('historyLead')}>
      <PagedTable
        label={t('history')}
        pages={usePages(listParcelExports, { query: {} })}
        rowKey={({ id }) => id}
        empty={t('noHistory')}
        columns={[
          { head: t('exportedAt'), cell: ({ createdAt }) => format.dateTime(createdAt), nowrap: true },
          { head: desk('supplier'), prose: true, cell: ({ supplier }) => supplier ?? t('everySupplier') },
          { head: t('parcels'), cell: ({ parcelCount }) => format.number(parcelCount), end: true },
          {
            head: desk('actions'),
            end: true,
            cell: (batch) => (
              <Button small icon={Download} onClick={() => save(batch)}>
                {t('download')}
              </Button>
            ),
          },
        ]}
      />
    </Section>
  );
}

export function ExportPage(): ReactElement {
  const t = useFileTexts();
  const [encoding, setEncoding] = useFilter<'shift_jis'>('encoding');
  const download = useDownload(downloadParcelExport);
  const save: Save = ({ id, supplier, createdAt }) =>
    download(
      { params: { id }, query: { encoding } },
      `${['parcels', japanDay(createdAt), supplier].filter(Boolean).join('-')}.csv`,
    );

  return (
    <Page
      title={t('exportTitle')}
      lead={t('exportLead')}
      actions={
        <FilterSelect
          label={t('encoding')}
          none="UTF-8"
          options={[{ value: 'shift_jis', label: 'Shift_JIS' }]}
          value={encoding}
          onChange={setEncoding}
        />
      }
    >
      <Waiting save={save} />
      <History save={save} />
    </Page>
  );
}
