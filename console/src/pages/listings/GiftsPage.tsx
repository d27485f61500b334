import { listManagedGifts, municipalityLabel, picturePath, type ManagedGift } from '@hometown-tax/contract';
import { FileUp, ImageOff, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { usePages } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import { Badge, ButtonLink, FilterSelect, Page, PagedTable, SearchBox, useFilter } from '@/parts';
import { MunicipalityBox } from './MunicipalityField';
import { useGiftTexts } from './texts';

function GiftName({ gift: { id, title, sku, pictures } }: { gift: ManagedGift }): ReactElement {
  return (
    <div className="flex items-center gap-3">
      <span className="grid size-12 shrink-0 place-items-center overflow-hidden rounded-tile bg-field text-muted">
        {pictures[0] ? (
          <img alt="" src={picturePath(pictures[0], 'list')} className="size-full object-cover" />
        ) : (
          <ImageOff size={18} />
        )}
      </span>
      <div className="min-w-0">
        <Link to={`/gifts/${id}`} className="link line-clamp-2 leading-snug">
          {title}
        </Link>
        <p className="text-xs text-muted">{sku}</p>
      </div>
    </div>
  );
}

function GiftStatus({ gift: { active, availability } }: { gift: ManagedGift }): ReactElement {
  const t = useGiftTexts();
  if (!active) return <Badge>{t('withdrawn')}</Badge>;
  if (availability === 'closed') return <Badge tone="bad">{t('suspended')}</Badge>;
  return <Badge tone={availability === 'available' ? 'good' : 'caution'}>{t(availability)}</Badge>;
}

const troubles = ['sold_out', 'withdrawn'] as const;

export function GiftsPage(): ReactElement {
  const t = useGiftTexts();
  const language = useLanguage();
  const format = useFormats();
  const [q, setQ] = useFilter('q');
  const [municipalityCode, setMunicipalityCode] = useFilter('municipality');
  const [only, setOnly] = useFilter<(typeof troubles)[number]>('only');

  return (
    <Page
      title={t('gifts')}
      actions={
        <>
          <ButtonLink icon={FileUp} to="/gifts/import">
            {t('import')}
          </ButtonLink>
          <ButtonLink tone="main" icon={Plus} to="/gifts/new">
            {t('newGift')}
          </ButtonLink>
        </>
      }
    >
      <div className="flex flex-wrap items-end gap-4">
        <SearchBox label={t('titleOrSku')} value={q} onChange={setQ} />
        <div className="w-64 space-y-1">
          <label htmlFor="municipality" className="font-bold">
            {t('municipality')}
          </label>
          <MunicipalityBox id="municipality" value={municipalityCode ?? ''} onChange={setMunicipalityCode} />
        </div>
        <FilterSelect
          label={t('status')}
          value={only}
          onChange={setOnly}
          options={troubles.map((value) => ({ value, label: t(value) }))}
        />
      </div>
      <PagedTable
        label={t('gifts')}
        pages={usePages(listManagedGifts, { query: { q, municipalityCode, only } })}
        rowKey={({ id }) => id}
        empty={t('none')}
        columns={[
          { head: t('title'), prose: true, cell: (gift) => <GiftName gift={gift} /> },
          { head: t('municipality'), cell: ({ municipality }) => municipalityLabel(municipality, language) },
          { head: t('donationAmount'), cell: ({ donationAmount }) => format.yen(donationAmount), end: true },
          {
            head: t('stock'),
            cell: ({ stock }) => (stock === null ? t('unlimited') : format.number(stock)),
            end: true,
          },
          { head: t('status'), cell: (gift) => <GiftStatus gift={gift} /> },
        ]}
      />
    </Page>
  );
}
