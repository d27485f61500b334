import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, PagedList, Screen } from '@/components/common';
import type { ScreenProps } from '@/routes/navigation';
import { giftReviewPages } from '@/store/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewRow } from './ReviewRow';

export function Reviews({ route }: ScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation('reviews');
  const pages = giftReviewPages.usePages({ params: { id: route.params.giftId }, query: {} });
  const summary = pages.firstPage?.summary;
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        pages={pages}
        header={
          summary &&
          summary.reviewCount > 0 && (
            <View className="pt-3">
              <RatingSummary summary={summary} />
            </View>
          )
        }
        renderItem={(review) => <ReviewRow review={review} />}
        empty={<EmptyState drawing="papers" message={t('none')} />}
      />
    </Screen>
  );
}
