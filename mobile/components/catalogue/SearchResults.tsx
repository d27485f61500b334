import type { GiftQuery } from '@hometown-tax/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState } from '@/components/common';
import { useGiftSearch } from '@/store/catalogue/search';
import { GiftGrid } from './GiftGrid';

interface SearchResultsProps {
  /** Null when the balance leaves nothing to search for. */
  query: GiftQuery | null;
  /** What the donor chose. Unlike the query, it stays the same when a donation lowers the balance. */
  criteria: unknown;
  controls: ReactNode;
  /** Undefined when there is nothing to clear. */
  onClear: (() => void) | undefined;
}

/** Apart from the controls, so that the arrival of a page does not redraw them. */
export function SearchResults({ query, criteria, controls, onClear }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { pages, showsSavedRanking } = useGiftSearch(query);
  return (
    <GiftGrid
      pages={pages}
      query={criteria}
      header={
        <>
          {controls}
          {showsSavedRanking && <Banner icon="cloud-offline-outline" message={t('search.savedRanking')} />}
        </>
      }
      empty={
        <EmptyState
          drawing="search"
          message={t('search.empty')}
          detail={t(query ? 'search.emptyHint' : 'search.noBalance')}
          action={onClear && { label: t('filters.clear'), onPress: onClear }}
        />
      }
    />
  );
}
