import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CheckboxFace, type ToggleProps } from './CheckboxFace';

/** The whole row is the control. */
export function Checkbox(props: ToggleProps): ReactElement {
  const { label, detail, value, onChange, disabled } = props;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="active:opacity-60"
    >
      <View pointerEvents="none" importantForAccessibility="no-hide-descendants">
        <CheckboxFace {...props} />
      </View>
    </Pressable>
  );
}
