import { starLevels, type ReviewFields } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError, StarInput, Text } from '@/components/common';

export function StarsField(): ReactElement {
  const { t } = useTranslation('reviews');
  const { field, fieldState } = useController<ReviewFields, 'stars'>({ name: 'stars' });
  const chosen = starLevels.find((stars) => stars === field.value);
  return (
    <View className="items-center gap-1">
      <Text bold>{t('starsQuestion')}</Text>
      <StarInput label={t('stars')} value={chosen} onChange={field.onChange} />
      {fieldState.error ? (
        <FieldError message={t('chooseStars')} />
      ) : (
        <Text variant="small" tone="muted">
          {chosen ? t(`verdicts.stars${chosen}`) : t('tapStars')}
        </Text>
      )}
    </View>
  );
}
