import type { GiftSummary } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stars, Text } from '@/components/common';
import { useFormat } from '@/i18n';

export function GiftRating({ gift }: { gift: GiftSummary }): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  const { ratingAvg, reviewCount: count } = gift;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      {count > 0 && <Stars value={ratingAvg} size={13} />}
      <Text variant="caption" tone="muted">
        {count > 0 ? `${ratingAvg.toFixed(1)} (${format.number(count)})` : t('noReviews')}
      </Text>
    </View>
  );
}
