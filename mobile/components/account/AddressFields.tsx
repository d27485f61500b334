import { prefectures } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, SelectField, Text, TextField } from '@/components/common';
import { useFormat } from '@/i18n';
import { usePostalCodeFill } from './usePostalCodeFill';

/** These bind to the form around them. `prefix` places them in it, as in `address.`. */
interface Nested {
  prefix?: string;
}

function PostalAddressFields({ prefix = '' }: Nested): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const fill = usePostalCodeFill(prefix);
  return (
    <>
      <TextField
        name={`${prefix}postalCode`}
        label={t('address.postalCode')}
        icon="mail-outline"
        hint={t(fill.unknown ? 'address.unknownCode' : 'address.postalCodeHint')}
        inputMode="numeric"
        autoComplete="postal-code"
        onChangeText={() => void fill.onTyped()}
      />
      {fill.choices.length > 0 && (
        <View>
          <Text variant="small" tone="muted">
            {t('address.choosePlace')}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            {fill.choices.map((place) => (
              <Chip
                key={place.city + place.town}
                role="button"
                label={place.city + place.town}
                onPress={() => fill.choose(place)}
              />
            ))}
          </View>
        </View>
      )}
      <SelectField
        name={`${prefix}prefecture`}
        label={t('address.prefecture')}
        icon="map-outline"
        options={prefectures.map((value) => ({ value, label: format.prefecture(value) }))}
      />
      <TextField name={`${prefix}city`} label={t('address.city')} icon="location-outline" />
      <TextField
        name={`${prefix}line1`}
        label={t('address.line1')}
        icon="home-outline"
        hint={t('address.line1Hint')}
        autoComplete="address-line1"
      />
      <TextField
        optional
        name={`${prefix}line2`}
        label={t('address.line2')}
        icon="business-outline"
        autoComplete="address-line2"
      />
    </>
  );
}

/** The contract's `addressFields`: where a gift is sent. */
export function AddressFields({ prefix = '' }: Nested): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View className="gap-4">
      <TextField
        name={`${prefix}recipientName`}
        label={t('address.recipientName')}
        icon="person-outline"
        autoComplete="name"
      />
      <PostalAddressFields prefix={prefix} />
      <TextField
        name={`${prefix}phone`}
        label={t('address.phone')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
    </View>
  );
}

/** The contract's `donorIdentity`: who the receipt is made out to. */
export function DonorIdentityFields({ prefix = '' }: Nested): ReactElement {
  const { t } = useTranslation('account');
  return (
    <View className="gap-4">
      <TextField name={`${prefix}name`} label={t('profile.name')} icon="person-outline" autoComplete="name" />
      <PostalAddressFields prefix={`${prefix}address.`} />
    </View>
  );
}
