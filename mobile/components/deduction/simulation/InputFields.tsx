import { MAX_DEPENDANTS_PER_AGE } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclosure, Select, Stepper, Text } from '@/components/common';
import {
  type AmountName,
  type CountName,
  detailAmounts,
  detailCounts,
  householdCounts,
  type Reading,
  type TypedInputs,
} from '@/store/deduction/typedInputs';
import { AmountInput } from '../AmountInput';

interface InputFieldsProps {
  year: number;
  typed: TypedInputs;
  errors: Reading['errors'];
  onChange: (fields: TypedInputs) => void;
}

export function InputFields({ year, typed, errors, onChange }: InputFieldsProps): ReactElement {
  const { t } = useTranslation('deduction');
  const anyFilled = (names: readonly (keyof TypedInputs)[]): boolean => names.some((name) => typed[name]);

  const amount = (name: AmountName): ReactElement => (
    <AmountInput
      key={name}
      label={t(`fields.${name}.label`, { year })}
      hint={t(`fields.${name}.hint`)}
      optional={name === 'socialInsurance'}
      placeholder={name === 'salary' ? t('fields.salary.example') : undefined}
      value={typed[name] ?? ''}
      error={errors[name]}
      onChangeText={(text) => onChange({ [name]: text })}
    />
  );

  const count = (name: CountName): ReactElement => (
    <Stepper
      key={name}
      label={t(`fields.${name}.label`)}
      detail={t(`fields.${name}.hint`)}
      min={0}
      max={MAX_DEPENDANTS_PER_AGE}
      value={typed[name] ?? 0}
      onChange={(value) => onChange({ [name]: value })}
    />
  );

  return (
    <View className="gap-4">
      {amount('salary')}
      <Select
        label={t('fields.spouse.label')}
        hint={t('fields.spouse.hint')}
        options={[
          { value: false, label: t('fields.spouse.without') },
          { value: true, label: t('fields.spouse.with') },
        ]}
        value={typed.spouse ?? false}
        onChange={(spouse) => onChange({ spouse })}
      />
      <View className="border-t border-line">
        <Disclosure
          title={t('simulation.dependants')}
          detail={t('simulation.dependantsHint', { year })}
          startsOpen={anyFilled(householdCounts)}
        >
          {householdCounts.map(count)}
        </Disclosure>
        <Disclosure
          title={t('simulation.detail')}
          detail={t('simulation.detailHint')}
          startsOpen={anyFilled(['socialInsurance', ...detailCounts, ...detailAmounts])}
        >
          {amount('socialInsurance')}
          <Text variant="small" tone="muted" className="pt-2">
            {t('simulation.lawOnly', { year })}
          </Text>
          {detailCounts.map(count)}
          {detailAmounts.map(amount)}
        </Disclosure>
      </View>
    </View>
  );
}
