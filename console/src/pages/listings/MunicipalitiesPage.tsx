import {
  listManagedMunicipalities,
  municipalityLabel,
  prefectures,
  type ManagedMunicipality,
  type Prefecture,
} from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { usePages } from '@/api';
import { useFormats, useLanguage } from '@/i18n';
import {
  Badge,
  Button,
  ButtonLink,
  FilterSelect,
  Page,
  PagedTable,
  SearchBox,
  useCommonTexts,
  useFilter,
} from '@/parts';
import { MunicipalityDialog } from './MunicipalityDialog';
import { useMunicipalityTexts } from './texts';

export function MunicipalitiesPage(): ReactElement {
  const t = useMunicipalityTexts();
  const common = useCommonTexts();
  const language = useLanguage();
  const format = useFormats();
  const [q, setQ] = useFilter('q');
  const [prefecture, setPrefecture] = useFilter<Prefecture>('prefecture');
  const [suspended, setSuspended] = useFilter('suspended');
  const [editing, setEditing] = useState<ManagedMunicipality>();

  const oneStopWays = ({ oneStopAddress, oneStopUrl }: ManagedMunicipality): string =>
    [oneStopAddress && t('byPost'), oneStopUrl && t('online')].filter(Boolean).join(' / ');

  return (
    <Page title={t('municipalities')} lead={t('lead')}>
      <div className="flex flex-wrap items-end gap-4">
        <SearchBox label={t('nameOrCode')} value={q} onChange={setQ} />
        <FilterSelect
          label={t('prefecture')}
          value={prefecture}
          onChange={setPrefecture}
          options={prefectures.map((value) => ({ value, label: format.prefecture(value) }))}
        />
        <FilterSelect
          label={t('status')}
          value={suspended}
          onChange={setSuspended}
          options={[
            { value: 'false', label: t('open') },
            { value: 'true', label: t('suspended') },
          ]}
        />
      </div>
      <PagedTable
        label={t('municipalities')}
        pages={usePages(listManagedMunicipalities, { query: { q, prefecture, suspended } })}
        rowKey={({ code }) => code}
        empty={t('none')}
        columns={[
          { head: t('code'), cell: ({ code }) => code },
          { head: t('municipality'), cell: (place) => <b>{municipalityLabel(place, language)}</b> },
          {
            head: t('status'),
            cell: (place) =>
              place.suspended ? (
                <Badge tone="bad">{t('suspended')}</Badge>
              ) : (
                <Badge tone="good">{t('open')}</Badge>
              ),
          },
          {
            head: t('oneStop'),
            cell: (place) => oneStopWays(place) || <span className="text-muted">{t('notSet')}</span>,
          },
          {
            head: common('actions'),
            end: true,
            cell: (place) => (
              <>
                <ButtonLink small tone="quiet" to={`/gifts?municipality=${place.code}`}>
                  {t('gifts')}
                </ButtonLink>
                <Button small tone="quiet" onClick={() => setEditing(place)}>
                  {common('edit')}
                </Button>
              </>
            ),
          },
        ]}
      />
      {editing && <MunicipalityDialog place={editing} onClose={() => setEditing(undefined)} />}
    </Page>
  );
}
