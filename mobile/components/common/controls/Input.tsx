import { colors } from '@theme/tokens';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from '../content/Text';
import { IconButton } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface InputProps extends FieldFrameProps, TextInputProps {
  /** A unit after the text, such as 円. */
  suffix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text field that is not part of a form. With `secureTextEntry` it gets a button that shows the text. */
export function Input({
  label,
  hideLabel,
  optional,
  icon,
  hint,
  error,
  suffix,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const end = secureTextEntry ? (
    <IconButton
      bare
      tone="muted"
      icon={revealed ? 'eye-off-outline' : 'eye-outline'}
      label={t(revealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    trailing
  );
  return (
    <FieldFrame {...{ label, hideLabel, optional, icon, hint, error, focused }}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        secureTextEntry={secureTextEntry && !revealed}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 font-regular text-[1rem] text-body web:outline-none ${input.multiline ? 'min-h-[9rem] py-3.5' : 'min-h-[50px] py-0'}`}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {suffix ? <Text tone="muted">{suffix}</Text> : null}
      {end ? <View className="-mr-3">{end}</View> : null}
    </FieldFrame>
  );
}
