import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CountBadge } from '../content/Badge';
import { Text } from '../content/Text';
import type { ChoiceProps, Option } from './option';

/** The charcoal strip that switches a list between open and done. It spans the screen, as a Screen's `top`. */
export function WorkListBand<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, Option<Value> & { count?: number }>): ReactElement {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row flex-wrap justify-center gap-2 bg-band px-3 py-2.5"
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-16 flex-row items-center justify-center gap-2 rounded-pill px-3 active:opacity-70 ${selected ? 'bg-accent' : 'bg-page'}`}
          >
            <Text variant="small" bold tone={selected ? 'page' : 'body'}>
              {option.label}
            </Text>
            {option.count !== undefined && <CountBadge count={option.count} inverse={selected} />}
          </Pressable>
        );
      })}
    </View>
  );
}
