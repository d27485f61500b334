import { MAX_KEYWORD_LENGTH, type GiftSort } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, EmptyState, Screen } from '@/components/common';
import { queryOf, useGiftSearch, type SearchFilters } from '@/store/catalogue/search';
import { useBalance } from '@/store/deduction/useBalance';
import { FilterBar } from './FilterBar';
import { GiftGrid } from './GiftGrid';
import { KeywordInput } from './KeywordInput';
import { Shortcuts } from './Shortcuts';

export function Search(): ReactElement {
  const { t } = useTranslation('catalogue');
  const [keyword, setKeyword] = useState('');
  const [filters, setFilters] = useState<SearchFilters>({});
  const [sort, setSort] = useState<GiftSort>('ranking');
  const [freshStarts, setFreshStarts] = useState(0);
  const balance = useBalance();
  const query = queryOf({ keyword, sort, ...filters }, balance);
  const { pages, showsSavedRanking } = useGiftSearch(query);
  const filtered = Object.values(filters).some((value) => value !== undefined && value !== false);

  // The keyword is what the donor came for, so it goes only when there is no filter left to clear.
  const clear = (): void => {
    if (filtered) return setFilters({});
    setKeyword('');
    setFreshStarts(freshStarts + 1);
  };

  return (
    <Screen
      hideHeader
      scroll={false}
      title={t('search.title')}
      top={
        <View className="px-5 pb-3 pt-3">
          <KeywordInput
            key={freshStarts}
            label={t('search.keyword')}
            placeholder={t('search.placeholder')}
            maxLength={MAX_KEYWORD_LENGTH}
            onSettled={setKeyword}
          />
        </View>
      }
    >
      <GiftGrid
        pages={pages}
        query={{ keyword, sort, filters }}
        header={
          <>
            {keyword === '' && <Shortcuts />}
            <FilterBar
              filters={filters}
              onChange={(changed) => setFilters({ ...filters, ...changed })}
              sort={sort}
              onSort={setSort}
              balance={balance}
            />
            {showsSavedRanking && <Banner icon="cloud-offline-outline" message={t('search.savedRanking')} />}
          </>
        }
        empty={
          <EmptyState
            drawing="search"
            message={t('search.empty')}
            detail={t(query ? 'search.emptyHint' : 'search.noBalance')}
            action={filtered || keyword ? { label: t('filters.clear'), onPress: clear } : undefined}
          />
        }
      />
    </Screen>
  );
}
