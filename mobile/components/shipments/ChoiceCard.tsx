import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/common';

interface ChoiceCardProps {
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One option of a radio group whose options are more than a word. */
export function ChoiceCard({ selected, onPress, children }: ChoiceCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border p-3.5 active:opacity-70 ${selected ? 'border-accent' : 'border-line'}`}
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
