import type { ParcelSummary } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { useParcelWords } from './useParcelWords';

/** Says which parcel a form is about. */
export function ParcelHeading({ parcel }: { parcel: ParcelSummary & { giftTitle: string } }): ReactElement {
  const { name, when } = useParcelWords(parcel);
  return (
    <View className="gap-0.5 border-b border-line pb-4">
      <Text bold>{parcel.giftTitle}</Text>
      <Text variant="small" tone="muted">
        {[name, when].filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}
