import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, QueryView, Section, Text } from '@/components/common';
import { RowsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { giftReviewPages } from '@/store/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewRow } from './ReviewRow';

const SHOWN_ON_GIFT = 5;

/** The summary and the newest reviews, leading to all of them. */
export function GiftReviews({ giftId }: { giftId: string }): ReactElement {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const navigation = useAppNavigation();
  const pages = giftReviewPages.usePages({ params: { id: giftId }, query: {} });
  return (
    <Section title={t('title')}>
      <QueryView query={{ ...pages, currentData: pages.firstPage }} skeleton={<RowsSkeleton count={2} />}>
        {({ items, summary }) =>
          items.length === 0 ? (
            <Text variant="small" tone="muted">
              {t('none')}
            </Text>
          ) : (
            <View>
              <RatingSummary summary={summary} />
              {items.slice(0, SHOWN_ON_GIFT).map((review) => (
                <ReviewRow key={review.id} review={review} />
              ))}
              {items.length > SHOWN_ON_GIFT && (
                <Button
                  variant="outline"
                  className="mt-4"
                  label={t('seeAll', { shown: format.number(summary.reviewCount) })}
                  onPress={() => navigation.navigate('Reviews', { giftId })}
                />
              )}
            </View>
          )
        }
      </QueryView>
    </Section>
  );
}
