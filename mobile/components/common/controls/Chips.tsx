import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import type { ChoiceProps } from './option';

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** `checkbox` for one that switches on and off, `button` for one that opens or does something. */
  role?: 'checkbox' | 'radio' | 'button';
  onPress: () => void;
}

export function Chip({ label, selected = false, icon, role = 'checkbox', onPress }: ChipProps): ReactElement {
  const tone = selected ? 'page' : 'body';
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-pill px-3.5 ${selected ? 'bg-accent' : 'bg-field'}`}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="small" bold={selected} tone={tone} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** One choice among a few. With `scroll` they stay on one line, which runs into the page's margins. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  scroll,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${scroll ? 'px-5' : 'flex-wrap'}`}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      {group}
    </ScrollView>
  );
}
