import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLargeText } from '@/services/useLargeText';
import { Text } from '../content/Text';
import { IconButton } from './Button';
import { ToggleLabel } from './CheckboxFace';

export interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, detail, value, min, max, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const stacked = useLargeText();
  return (
    <View className={`flex-row items-center justify-end gap-1 ${stacked ? 'flex-wrap' : ''}`}>
      <View className={`flex-row ${stacked ? 'w-full' : 'flex-1'}`}>
        <ToggleLabel label={label} detail={detail} />
      </View>
      <IconButton
        icon="remove"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-9 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
