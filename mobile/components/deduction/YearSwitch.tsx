import { FIRST_DONATION_YEAR } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/common';

interface YearSwitchProps {
  year: number;
  latest: number;
  onChange: (year: number) => void;
}

export function YearSwitch({ year, latest, onChange }: YearSwitchProps): ReactElement {
  const { t } = useTranslation('deduction');
  return (
    <View className="flex-row items-center self-center rounded-pill bg-field">
      <IconButton
        bare
        icon="chevron-back"
        label={t('year.previous')}
        disabled={year <= FIRST_DONATION_YEAR}
        onPress={() => onChange(year - 1)}
      />
      <Text bold aria-live="polite">
        {t('year.name', { year })}
      </Text>
      <IconButton
        bare
        icon="chevron-forward"
        label={t('year.next')}
        disabled={year >= latest}
        onPress={() => onChange(year + 1)}
      />
    </View>
  );
}
