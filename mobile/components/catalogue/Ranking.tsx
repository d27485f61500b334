import type { Category } from '@hometown-tax/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PagedList, Screen, Text } from '@/components/common';
import { RowsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { rankingPages } from '@/store/catalogue';
import { CategoryChips } from './choices';
import { CARD_PICTURE_SIZE, GiftCard } from './GiftCard';

const PODIUM = 3;

function RankMark({ rank }: { rank: number }): ReactElement {
  const { t } = useTranslation('catalogue');
  const onPodium = rank <= PODIUM;
  return (
    <View
      accessible
      role="img"
      aria-label={t('ranking.place', { rank })}
      className={`absolute left-0.5 top-0.5 min-h-8 min-w-8 items-center justify-center rounded-full border-2 border-page px-1 ${onPodium ? 'bg-highlight' : 'bg-band'}`}
    >
      <Text variant="small" bold tone={onPodium ? 'body' : 'page'}>
        {rank}
      </Text>
    </View>
  );
}

export function Ranking(): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const [category, setCategory] = useState<Category>();
  const pages = rankingPages.usePages({ query: { category } });
  const weekStart = pages.firstPage?.weekStart;

  return (
    <Screen
      scroll={false}
      title={t('ranking.title')}
      top={
        <View className="px-5 pb-1">
          <CategoryChips allLabel={t('ranking.overall')} value={category} onChange={setCategory} />
        </View>
      }
    >
      <PagedList
        key={category}
        pages={pages}
        header={
          weekStart && (
            <Text variant="caption" tone="muted" className="py-1">
              {t('ranking.since', { date: format.date(weekStart) })}
            </Text>
          )
        }
        renderItem={(gift) => <GiftCard gift={gift} corner={<RankMark rank={gift.rank} />} />}
        skeleton={<RowsSkeleton picture={CARD_PICTURE_SIZE} />}
        empty={<EmptyState drawing="gift" message={t('ranking.empty')} />}
      />
    </Screen>
  );
}
