import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { useDonor } from '@/store/session';

export function DonorHeading(): ReactElement {
  const donor = useDonor();
  return (
    <View className="flex-row items-center gap-4">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-highlight">
        <Icon name="person" size={30} />
      </View>
      <View className="flex-1">
        <Text variant="heading">{donor?.displayName}</Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {donor?.email}
        </Text>
      </View>
    </View>
  );
}
