import { colors, radii } from '@theme/tokens';
import ExpoCheckbox from 'expo-checkbox';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';

export interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const box = { width: 24, height: 24, borderRadius: radii.small };

export function ToggleLabel({ label, detail }: Pick<ToggleProps, 'label' | 'detail'>): ReactElement {
  return (
    <View className="flex-1">
      <Text>{label}</Text>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function CheckboxFace({ label, detail, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <View className={`min-h-11 flex-row gap-3 py-2.5 ${disabled ? 'opacity-60' : ''}`}>
      <ExpoCheckbox
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={value ? colors.accent : colors.muted}
        style={box}
      />
      <ToggleLabel label={label} detail={detail} />
    </View>
  );
}
