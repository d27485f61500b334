import { formatNumber, readTypedYen } from '@hometown-tax/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Input, Text } from '@/components/common';
import { useFormat } from '@/i18n';

type AmountInputProps = ComponentProps<typeof Input> & {
  value: string;
  onChangeText: (text: string) => void;
};

/** Money on the number pad, with a key for 万, which that pad lacks. What was understood is shown beneath. */
export function AmountInput({ value, onChangeText, hint, ...input }: AmountInputProps): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  const amount = readTypedYen(value);
  const reading = amount !== null && formatNumber(amount) !== value ? `= ${yen(amount)}` : undefined;
  const tenThousandKey = /^\d{1,4}(\.\d+)?$/.test(value) && (
    <Pressable
      role="button"
      aria-label={t('amount.tenThousand')}
      onPress={() => onChangeText(`${value}万`)}
      className="h-11 w-11 items-center justify-center rounded-full bg-accent-soft active:opacity-60"
    >
      <Text bold tone="accent">
        万
      </Text>
    </Pressable>
  );
  return (
    <Input
      value={value}
      onChangeText={onChangeText}
      inputMode="decimal"
      maxLength={30}
      suffix={t('amount.unit')}
      trailing={tenThousandKey}
      hint={[reading, hint].filter(Boolean).join('\n')}
      {...input}
    />
  );
}
