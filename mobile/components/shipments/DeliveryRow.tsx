import { municipalityLabel, type ListedDelivery } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { GiftPicture } from '@/components/catalogue/GiftPicture';
import { Icon, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { ParcelBadges } from './ParcelBadges';
import { useParcelWords } from './useParcelWords';

export const PICTURE_SIZE = 68;

export function DeliveryRow({ parcel }: { parcel: ListedDelivery }): ReactElement {
  const navigation = useAppNavigation();
  const { language } = useFormat();
  const { name, when } = useParcelWords(parcel);
  const isUrgent = parcel.holdUntil !== null;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('DonationDetail', { donationId: parcel.donationId })}
      className="flex-row items-center gap-3 border-b border-line py-3.5 active:opacity-60"
    >
      <View className="self-start">
        <GiftPicture path={parcel.giftImage} size={PICTURE_SIZE} />
      </View>
      <View className="flex-1 gap-1">
        <ParcelBadges parcel={parcel} />
        <Text bold numberOfLines={2}>
          {parcel.giftTitle}
        </Text>
        <Text variant="caption" tone="muted">
          {[municipalityLabel(parcel.municipality, language), name].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" bold={isUrgent} tone={isUrgent ? 'bad-text' : 'body'}>
          {when}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Pressable>
  );
}
