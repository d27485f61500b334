import { MAX_ADDRESSES, type Address } from '@hometown-tax/contract';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AddressFields } from '@/components/account/AddressFields';
import { AddressText } from '@/components/account/AddressText';
import { Icon, Section, Text } from '@/components/common';
import type { DonateValues } from './donateValues';

interface ChoiceProps {
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Choice({ chosen, onPress, children }: ChoiceProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-card border p-3 active:opacity-70 ${chosen ? 'border-accent' : 'border-line'}`}
    >
      <Icon
        name={chosen ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        tone={chosen ? 'accent' : 'muted'}
      />
      {children}
    </Pressable>
  );
}

export function AddressChoice({ addresses }: { addresses: Address[] }): ReactElement {
  const { t } = useTranslation('donations');
  const { value, onChange } = useController<DonateValues, 'addressId'>({ name: 'addressId' }).field;
  return (
    <Section title={t('deliverTo')}>
      {addresses.length > 0 && (
        <View role="radiogroup" aria-label={t('deliverTo')} className="gap-2">
          {addresses.map((address) => (
            <Choice key={address.id} chosen={address.id === value} onPress={() => onChange(address.id)}>
              <AddressText address={address} />
            </Choice>
          ))}
          {addresses.length < MAX_ADDRESSES && (
            <Choice chosen={value === null} onPress={() => onChange(null)}>
              <Text className="shrink">{t('form.newAddress')}</Text>
            </Choice>
          )}
        </View>
      )}
      {value === null && <AddressFields prefix="address." />}
    </Section>
  );
}
