import { colors } from '@theme/tokens';
import type { ReactElement } from 'react';
import { Switch as NativeSwitch, Pressable, View } from 'react-native';
import { ToggleLabel, type ToggleProps } from './CheckboxFace';

// The web's switch has its own name for the thumb's colour when on.
const thumb = { thumbColor: colors.page, activeThumbColor: colors.page };

export function Switch({ label, detail, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="min-h-11 flex-1 flex-row items-center py-2"
      >
        <ToggleLabel label={label} detail={detail} />
      </Pressable>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: colors.accent, false: colors.muted }}
        {...thumb}
      />
    </View>
  );
}
