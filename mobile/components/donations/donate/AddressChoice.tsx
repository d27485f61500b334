import { MAX_ADDRESSES, type Address } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressFields } from '@/components/account/AddressFields';
import { AddressText } from '@/components/account/AddressText';
import { Button, RadioCard, Section, Text } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import type { DonateValues } from './donateValues';

export function AddressChoice({ addresses }: { addresses: Address[] }): ReactElement {
  const { t } = useTranslation('donations');
  const { value, onChange } = useController<DonateValues, 'addressId'>({ name: 'addressId' }).field;
  const navigation = useAppNavigation();
  const edit = value !== null && (
    <Button
      compact
      variant="link"
      label={t('form.editAddress')}
      onPress={() => navigation.navigate('AddressEditor', { addressId: value })}
    />
  );
  return (
    <Section title={t('deliverTo')} action={edit}>
      {addresses.length > 0 && (
        <View role="radiogroup" aria-label={t('deliverTo')} className="gap-2">
          {addresses.map((address) => (
            <RadioCard key={address.id} selected={address.id === value} onPress={() => onChange(address.id)}>
              <AddressText address={address} />
            </RadioCard>
          ))}
          {addresses.length < MAX_ADDRESSES && (
            <RadioCard selected={value === null} onPress={() => onChange(null)}>
              <Text className="shrink">{t('form.newAddress')}</Text>
            </RadioCard>
          )}
        </View>
      )}
      {value === null && <AddressFields prefix="address." />}
    </Section>
  );
}
