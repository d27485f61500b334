import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen } from '@/components/common';
import { FormSkeleton } from '@/components/skeletons';
import type { ScreenProps } from '@/routes/navigation';
import { donationReviewQuery } from '@/store/reviews';
import { ReviewForm } from './ReviewForm';

export function ReviewEditor({ route }: ScreenProps<'ReviewEditor'>): ReactElement {
  const { t } = useTranslation('reviews');
  const { donationId } = route.params;
  const query = donationReviewQuery.useQuery({ params: { id: donationId } });
  const subject = query.currentData;
  if (subject && (subject.delivered || subject.review))
    return (
      <ReviewForm
        key={donationId}
        donationId={donationId}
        giftTitle={subject.giftTitle}
        review={subject.review}
      />
    );
  return (
    <Screen title={t('write')}>
      <QueryView query={query} skeleton={<FormSkeleton fields={2} />}>
        {() => <EmptyState drawing="parcel" message={t('notDelivered')} />}
      </QueryView>
    </Screen>
  );
}
