import {
  formatDeliveryDay,
  timeSlotNames,
  type Parcel,
  type ParcelPreferences,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressText } from '@/components/account/AddressText';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n';

function Wishes({ preferences }: { preferences: ParcelPreferences }): ReactElement {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const { address, timeSlot, awayPeriods } = preferences;
  const periods = awayPeriods
    .map(({ from, to }) =>
      [...new Set([from, to])]
        .map((day) => formatDeliveryDay(day, language))
        .join(language === 'ja' ? '〜' : ' – '),
    )
    .join(' / ');
  return (
    <>
      <AddressText address={address} />
      {timeSlot !== 'any' && (
        <Text variant="small">{t('parcel.timeSlot', { slot: timeSlotNames[timeSlot][language] })}</Text>
      )}
      {periods ? <Text variant="small">{t('parcel.away', { periods })}</Text> : null}
    </>
  );
}

export function Destination({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation('shipments');
  return (
    <View className="gap-0.5">
      <Text variant="caption" tone="muted">
        {t('parcel.destination')}
      </Text>
      <Wishes preferences={parcel.preferences} />
      {parcel.requestedPreferences && (
        <View className="mt-2 gap-0.5 rounded-tile bg-caution-soft p-3">
          <Text variant="small" bold tone="caution-text">
            {t('parcel.changeWaiting')}
          </Text>
          <Wishes preferences={parcel.requestedPreferences} />
        </View>
      )}
    </View>
  );
}
