import { carrierNames, formatTrackingNo, type Parcel } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { copyText } from '@/services/clipboard';
import { openLink } from '@/services/links';
import { useLargeText } from '@/services/useLargeText';

export function CarrierFacts({ parcel }: { parcel: Parcel }): ReactElement | null {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const isLarge = useLargeText();
  const { carrier, carrierTrackingNo, trackingUrl } = parcel;
  if (!carrier && !carrierTrackingNo) return null;
  const carrierName = carrier && carrierNames[carrier][language];
  const label = carrierTrackingNo
    ? [carrierName, t('parcel.trackingNo')].filter(Boolean).join(' · ')
    : t('parcel.carrier');

  return (
    <View className={`rounded-tile bg-field px-3.5 pt-2.5 ${trackingUrl ? '' : 'pb-2.5'}`}>
      <View className={isLarge ? 'items-start' : 'flex-row items-center gap-2'}>
        <View className={isLarge ? 'w-full' : 'flex-1'}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant={isLarge ? 'small' : 'heading'} bold selectable>
            {carrierTrackingNo ? formatTrackingNo(carrierTrackingNo) : carrierName}
          </Text>
        </View>
        {carrierTrackingNo && (
          <IconButton
            bare
            icon="copy-outline"
            tone="accent"
            label={t('parcel.copyTrackingNo')}
            onPress={() => copyText(carrierTrackingNo)}
          />
        )}
      </View>
      {trackingUrl && (
        <Button
          compact
          variant="link"
          icon="open-outline"
          label={t('parcel.track')}
          onPress={() => openLink(trackingUrl)}
          className="max-w-full self-start"
        />
      )}
    </View>
  );
}
