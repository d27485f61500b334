import { isSameAddress, type AddressFields, type PreferenceChanges } from '@hometown-tax/contract';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressText } from '@/components/account/AddressText';
import { Button, FieldError, RadioCard, Section, Text } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { addressesQuery } from '@/store/account';

/** The parcel's own address, which may no longer be a saved one, or any saved address. */
export function AddressChoice({
  current,
  currentLabel,
}: {
  current: AddressFields;
  currentLabel: string;
}): ReactElement {
  const { t } = useTranslation('shipments');
  const navigation = useAppNavigation();
  const { field, fieldState } = useController<PreferenceChanges, 'addressId'>({ name: 'addressId' });
  const { value, onChange } = field;
  const saved = addressesQuery.useQuery().currentData?.items;

  // An address that is added from here is the one wanted.
  const before = useRef(saved);
  useEffect(() => {
    const added =
      before.current && saved?.find(({ id }) => !before.current?.some((known) => known.id === id));
    if (added) onChange(added.id);
    before.current = saved;
  }, [saved, onChange]);

  const others = saved?.filter((address) => !isSameAddress(address, current)) ?? [];
  return (
    <Section title={t('preferences.address')}>
      <View role="radiogroup" aria-label={t('preferences.address')} className="gap-2">
        <RadioCard selected={!others.some(({ id }) => id === value)} onPress={() => onChange(null)}>
          <Text variant="caption" tone="accent" bold>
            {currentLabel}
          </Text>
          <AddressText address={current} />
        </RadioCard>
        {others.map((address) => (
          <RadioCard key={address.id} selected={address.id === value} onPress={() => onChange(address.id)}>
            <AddressText address={address} />
          </RadioCard>
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
      <Button
        compact
        variant="quiet"
        icon="add"
        label={t('preferences.addAddress')}
        onPress={() => navigation.navigate('AddressEditor')}
      />
    </Section>
  );
}
