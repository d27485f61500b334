import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n';

export function Total({ amount }: { amount: number }): ReactElement {
  const { t } = useTranslation('donations');
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 border-t border-line pt-3">
      <Text bold>{t('total')}</Text>
      <Text variant="title" tone="accent" aria-live="polite">
        {useFormat().yen(amount)}
      </Text>
    </View>
  );
}
