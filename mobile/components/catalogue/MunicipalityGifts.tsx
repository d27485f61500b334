import { municipalityLabel, type Category, type GiftSort } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Screen } from '@/components/common';
import { useLanguage } from '@/i18n';
import { openTab, type ScreenProps } from '@/routes/navigation';
import { giftPages, municipalityQuery } from '@/store/catalogue';
import { CategoryChips, SortSelect } from './choices';
import { GiftGrid } from './GiftGrid';

export function MunicipalityGifts({ route }: ScreenProps<'MunicipalityGifts'>): ReactElement {
  const { t } = useTranslation('catalogue');
  const language = useLanguage();
  const { code } = route.params;
  const [category, setCategory] = useState<Category>();
  const [sort, setSort] = useState<GiftSort>('ranking');
  const municipality = municipalityQuery.useQuery({ params: { code } }).currentData;
  const query = { municipalityCode: code, category, sort };
  const pages = giftPages.usePages({ query }, { keepPrevious: true });
  const wayOut = category
    ? { label: t('filters.clear'), onPress: () => setCategory(undefined) }
    : { label: t('municipalities.others'), onPress: () => openTab('Search') };

  return (
    <Screen
      scroll={false}
      title={municipality ? municipalityLabel(municipality, language) : t('gift.municipality')}
    >
      <GiftGrid
        pages={pages}
        query={query}
        header={
          municipality?.giftCount !== 0 && (
            <View className="gap-1 pb-1">
              <CategoryChips value={category} onChange={setCategory} />
              <SortSelect value={sort} onChange={setSort} />
            </View>
          )
        }
        empty={
          <EmptyState
            drawing="town"
            message={t(category ? 'search.empty' : 'municipalities.emptyGifts')}
            action={wayOut}
          />
        }
      />
    </Screen>
  );
}
