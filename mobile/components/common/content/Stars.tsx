import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';

const POSITIONS = [1, 2, 3, 4, 5];

function starAt(position: number, value: number): IconName {
  if (value >= position - 0.25) return 'star';
  return value >= position - 0.75 ? 'star-half' : 'star-outline';
}

export function Stars({ value, size = 14 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars', { value: Number(value.toFixed(1)) })}
      className="flex-row"
    >
      <Icon name={POSITIONS.map((position) => starAt(position, value))} size={size} tone="caution" />
    </View>
  );
}

interface StarInputProps {
  label: string;
  value: number | undefined;
  onChange: (stars: number) => void;
}

export function StarInput({ label, value = 0, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row">
      {POSITIONS.map((count) => (
        <Pressable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('starCount', { count })}
          onPress={() => onChange(count)}
          className="h-12 w-12 items-center justify-center active:opacity-60"
        >
          <Icon name={starAt(count, value)} size={34} tone={count <= value ? 'caution' : 'muted'} />
        </Pressable>
      ))}
    </View>
  );
}
