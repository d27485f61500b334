import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Section, Stars, Text } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { donationReviewQuery } from '@/store/reviews';

/** On a delivered donation: the button that starts a review, or the review with its Edit button. */
export function ReviewAction({
  donationId,
  delivered,
}: {
  donationId: string;
  delivered: boolean;
}): ReactElement | null {
  const { t } = useTranslation('reviews');
  const navigation = useAppNavigation();
  const { currentData, isLoading } = donationReviewQuery.useQuery(
    { params: { id: donationId } },
    { skip: !delivered },
  );
  if (!delivered || isLoading) return null;

  const review = currentData?.review;
  const openEditor = (): void => navigation.navigate('ReviewEditor', { donationId });
  if (!review) return <Button writes icon="star-outline" label={t('write')} onPress={openEditor} />;
  return (
    <Section
      title={t('yours')}
      action={<Button compact variant="link" icon="create-outline" label={t('edit')} onPress={openEditor} />}
    >
      <Card className="gap-2">
        <Stars value={review.stars} size={18} />
        <Text>{review.text}</Text>
      </Card>
      {review.hidden && <Banner tone="caution" message={t('hidden')} />}
    </Section>
  );
}
