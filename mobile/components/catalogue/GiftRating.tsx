import { formatNumber, type GiftSummary } from '@hometown-tax/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stars, Text } from '@/components/common';

// Most ratings round to the same few half stars, so a recycled card seldom redraws them.
const HalfStars = memo(Stars);

const NoReviews = (): string => useTranslation('catalogue').t('noReviews');

export function GiftRating({ gift }: { gift: GiftSummary }): ReactElement {
  const { ratingAvg, reviewCount: count } = gift;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      {count > 0 && <HalfStars value={Math.round(ratingAvg * 2) / 2} size={13} />}
      <Text variant="caption" tone="muted">
        {count > 0 ? `${ratingAvg.toFixed(1)} (${formatNumber(count)})` : <NoReviews />}
      </Text>
    </View>
  );
}
