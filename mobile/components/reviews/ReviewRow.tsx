import type { GiftReview } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Stars, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';

export function ReviewRow({ review }: { review: GiftReview }): ReactElement {
  const { t } = useTranslation('reviews');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { stars, authorName, text, demo, donationId, createdAt } = review;
  return (
    <View className="gap-1.5 border-b border-line py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Stars value={stars} size={16} />
        <Text variant="caption" tone="muted">
          {format.date(createdAt)}
        </Text>
      </View>
      <Text selectable>{text}</Text>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" tone="muted" className="shrink">
          {t('author', { name: authorName })}
        </Text>
        {demo && <Badge label={t('demo')} />}
        {donationId && (
          <Button
            compact
            variant="link"
            icon="create-outline"
            label={t('edit')}
            className="ml-auto"
            onPress={() => navigation.navigate('ReviewEditor', { donationId })}
          />
        )}
      </View>
    </View>
  );
}
