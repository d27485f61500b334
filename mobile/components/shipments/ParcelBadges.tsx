import type { ParcelStatus, ParcelSummary } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type Tone } from '@/components/common';
import { TemperatureBadge } from './TemperatureBadge';
import { useParcelWords } from './useParcelWords';

const statusTones: Record<ParcelStatus, Tone> = {
  scheduled: 'neutral',
  preparing: 'highlight',
  shipped: 'accent',
  in_transit: 'accent',
  held: 'accent',
  out_for_delivery: 'accent',
  absent: 'bad',
  problem: 'bad',
  returned: 'bad',
  delivered: 'good',
};

export function ParcelBadges({ parcel }: { parcel: ParcelSummary }): ReactElement {
  const { t } = useTranslation('shipments');
  const { status } = useParcelWords(parcel);
  const tone = parcel.endedAs ? 'neutral' : parcel.holdUntil ? 'bad' : statusTones[parcel.status];
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge tone={tone} label={status} />
      {parcel.late && <Badge tone="caution" icon="time-outline" label={t('parcel.late')} />}
      <TemperatureBadge temperature={parcel.temperature} />
    </View>
  );
}
