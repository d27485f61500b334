import { MAX_KEYWORD_LENGTH, type GiftSort } from '@hometown-tax/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Text } from '@/components/common';
import { queryOf, type SearchFilters } from '@/store/catalogue/search';
import { useBalance } from '@/store/deduction/useBalance';
import { FilterBar } from './FilterBar';
import { KeywordInput } from './KeywordInput';
import { SearchResults } from './SearchResults';
import { Shortcuts } from './Shortcuts';

export function Search(): ReactElement {
  const { t } = useTranslation('catalogue');
  const [keyword, setKeyword] = useState('');
  // The shortcuts make way at the first key, so that the list has moved up before the results come.
  const [hasText, setHasText] = useState(false);
  const [filters, setFilters] = useState<SearchFilters>({});
  const [sort, setSort] = useState<GiftSort>('ranking');
  const [freshStarts, setFreshStarts] = useState(0);
  const balance = useBalance();
  const changeFilters = useCallback(
    (changed: SearchFilters) => setFilters((held) => ({ ...held, ...changed })),
    [],
  );
  const criteria = { keyword, sort, ...filters };
  const filtered = Object.values(filters).some((value) => value !== undefined && value !== false);

  // The keyword is what the donor came for, so it goes only when there is no filter left to clear.
  const clear = (): void => {
    if (filtered) return setFilters({});
    setKeyword('');
    setHasText(false);
    setFreshStarts(freshStarts + 1);
  };

  return (
    <Screen
      hideHeader
      scroll={false}
      title={t('search.title')}
      top={
        <View className="px-5 pb-3 pt-3">
          {/* The field says what this screen is for, so the heading is for screen readers alone. */}
          <Text role="heading" numberOfLines={1} className="absolute h-px w-px overflow-hidden">
            {t('search.title')}
          </Text>
          <KeywordInput
            key={freshStarts}
            label={t('search.keyword')}
            placeholder={t('search.placeholder')}
            maxLength={MAX_KEYWORD_LENGTH}
            onSettled={setKeyword}
            onTyped={setHasText}
          />
        </View>
      }
    >
      <SearchResults
        query={queryOf(criteria, balance)}
        criteria={criteria}
        onClear={filtered || keyword ? clear : undefined}
        controls={
          <>
            {!hasText && <Shortcuts />}
            <FilterBar
              filters={filters}
              onChange={changeFilters}
              sort={sort}
              onSort={setSort}
              balance={balance}
            />
          </>
        }
      />
    </Screen>
  );
}
