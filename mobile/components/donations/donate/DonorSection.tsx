import type { Address, DonorIdentity } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DonorIdentityFields } from '@/components/account/AddressFields';
import { AddressText } from '@/components/account/AddressText';
import { identityFrom } from '@/components/account/addressValues';
import { Button, Checkbox, Section, Text } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import type { DonateValues } from './donateValues';

function FirstDonationFields({ addresses }: { addresses: Address[] }): ReactElement {
  const { t } = useTranslation('donations');
  const { getValues, setValue } = useFormContext<DonateValues>();
  const { value: same, onChange } = useController<DonateValues, 'livesAtAddress'>({
    name: 'livesAtAddress',
  }).field;

  function choose(isSame: boolean): void {
    const { addressId, address, identity } = getValues();
    const delivery = addresses.find(({ id }) => id === addressId) ?? address;
    if (!isSame && identity.name === '') setValue('identity', identityFrom(delivery));
    onChange(isSame);
  }

  return (
    <>
      <Text variant="small" tone="muted">
        {t('form.donorHint')}
      </Text>
      <Checkbox label={t('form.sameAsDelivery')} value={same} onChange={choose} />
      {!same && <DonorIdentityFields prefix="identity." />}
    </>
  );
}

export function DonorSection({
  identity,
  addresses,
}: {
  identity: DonorIdentity | null;
  addresses: Address[];
}): ReactElement {
  const { t } = useTranslation('donations');
  const navigation = useAppNavigation();
  const change = (
    <Button compact variant="link" label={t('form.change')} onPress={() => navigation.navigate('Profile')} />
  );
  return (
    <Section title={t('form.donor')} action={identity && change}>
      {identity ? (
        <AddressText name={identity.name} address={identity.address} />
      ) : (
        <FirstDonationFields addresses={addresses} />
      )}
    </Section>
  );
}
