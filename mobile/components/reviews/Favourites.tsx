import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GiftCard } from '@/components/catalogue/GiftCard';
import { EmptyState, PagedList, Screen } from '@/components/common';
import { RowsSkeleton } from '@/components/skeletons';
import { openTab } from '@/routes/navigation';
import { favouritePages } from '@/store/reviews';

export function Favourites(): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <Screen title={t('favourites.title')} scroll={false}>
      <PagedList
        pages={favouritePages.usePages({ query: {} })}
        renderItem={(gift) => <GiftCard gift={gift} />}
        skeleton={<RowsSkeleton picture={96} />}
        empty={
          <EmptyState
            drawing="heart"
            message={t('favourites.empty')}
            detail={t('favourites.emptyDetail')}
            action={{ label: t('favourites.findGift'), onPress: () => openTab('Search') }}
          />
        }
      />
    </Screen>
  );
}
