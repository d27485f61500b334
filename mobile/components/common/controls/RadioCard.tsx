import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../content/Icon';

interface RadioCardProps {
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One option of a `radiogroup` whose options are more than a word. */
export function RadioCard({ selected, disabled, onPress, children }: RadioCardProps): ReactElement {
  const look = selected ? 'border-accent bg-accent-soft' : `border-line ${disabled ? 'opacity-50' : ''}`;
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={`flex-row gap-3 rounded-card border p-3.5 active:opacity-70 ${look}`}
    >
      <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        tone={selected ? 'accent' : 'muted'}
      />
      <View className="flex-1">{children}</View>
    </Pressable>
  );
}
