import { Picker } from '@react-native-picker/picker';
import { colors } from '@theme/tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Sheet } from '../dialogs/Sheet';
import { Button } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import type { ChoiceProps } from './option';

export interface SelectProps<Value> extends FieldFrameProps, ChoiceProps<Value> {
  /** Shown while `value` is none of the options. To allow "any", make it an option. */
  placeholder?: string;
}

// Android's and the browser's own control lies unseen over the pill, and takes the tap.
const overlay = [
  StyleSheet.absoluteFill,
  { opacity: 0, width: '100%', height: '100%', fontSize: 16 } as const,
];
const NONE = '';

export function Select<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...frame
}: SelectProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [active, setActive] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('choose');
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      aria-label={frame.label}
      prompt={frame.label}
      selectedValue={chosen ? String(chosen.value) : NONE}
      onValueChange={(picked) => {
        const option = options.find((candidate) => String(candidate.value) === picked);
        if (option) onChange(option.value);
      }}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      style={wheel ? undefined : overlay}
      itemStyle={{ color: colors.body }}
    >
      {!chosen && <Picker.Item label={shown} value={NONE} />}
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...frame} focused={active}>
      <Text aria-hidden tone={chosen ? 'body' : 'muted'} className="flex-1 py-2">
        {shown}
      </Text>
      <Icon name="chevron-down" size={18} tone="muted" />
      {wheel ? (
        <>
          <Pressable
            role="combobox"
            aria-label={frame.label}
            aria-valuetext={shown}
            onPress={() => setActive(true)}
            style={StyleSheet.absoluteFill}
          />
          <Sheet
            visible={active}
            title={frame.label}
            onClose={() => setActive(false)}
            scroll={false}
            footer={<Button label={t('done')} onPress={() => setActive(false)} />}
          >
            {picker}
          </Sheet>
        </>
      ) : (
        picker
      )}
    </FieldFrame>
  );
}
