import {
  formatDeliveryDay,
  japanDay,
  japanTimeOfDay,
  parcelStatusNames,
  type ParcelStatus,
  type ParcelStep,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, type IconName } from '@/components/common';
import { useFormat } from '@/i18n';

const currentLooks: Record<ParcelStatus, { icon: IconName; fill: string }> = {
  scheduled: { icon: 'receipt', fill: 'bg-accent' },
  preparing: { icon: 'cube', fill: 'bg-accent' },
  shipped: { icon: 'paper-plane', fill: 'bg-accent' },
  in_transit: { icon: 'navigate', fill: 'bg-accent' },
  held: { icon: 'business', fill: 'bg-accent' },
  out_for_delivery: { icon: 'car', fill: 'bg-accent' },
  absent: { icon: 'alert', fill: 'bg-bad-text' },
  problem: { icon: 'alert', fill: 'bg-bad-text' },
  returned: { icon: 'arrow-undo', fill: 'bg-bad-text' },
  delivered: { icon: 'home', fill: 'bg-good-text' },
};

function Marker({ step }: { step: ParcelStep }): ReactElement {
  if (step.progress === 'coming')
    return <View className="my-1.5 h-4 w-4 rounded-full border-2 border-line bg-page" />;
  if (step.progress === 'done') {
    return (
      <View className="my-1 h-5 w-5 items-center justify-center rounded-full bg-accent-soft">
        <Icon name="checkmark" size={13} tone="accent" />
      </View>
    );
  }
  const { icon, fill } = currentLooks[step.status];
  return (
    <View className={`h-7 w-7 items-center justify-center rounded-full ${fill}`}>
      <Icon name={icon} size={15} tone="page" />
    </View>
  );
}

function Step({ step, next }: { step: ParcelStep; next: ParcelStep | undefined }): ReactElement {
  const { t } = useTranslation('shipments');
  const { language } = useFormat();
  const { occurredAt, dayOnly, carrierWord, progress } = step;
  const name = parcelStatusNames[step.status][language];
  const time =
    occurredAt &&
    `${formatDeliveryDay(japanDay(occurredAt), language)}${dayOnly ? '' : ` ${japanTimeOfDay(occurredAt)}`}`;
  const detail = [time, carrierWord !== name && carrierWord].filter(Boolean).join(' · ');
  return (
    <View
      role="listitem"
      accessible
      aria-label={[name, t(`parcel.progress.${progress}`), detail].filter(Boolean).join(', ')}
      className="flex-row gap-3"
    >
      <View className="w-7 items-center">
        <Marker step={step} />
        {next && <View className={`w-0.5 flex-1 ${next.progress === 'coming' ? 'bg-line' : 'bg-accent'}`} />}
      </View>
      <View className={`flex-1 pt-0.5 ${next ? 'pb-3' : ''}`}>
        <Text bold={progress === 'current'} tone={progress === 'coming' ? 'muted' : 'body'}>
          {name}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function Timeline({ steps }: { steps: readonly ParcelStep[] }): ReactElement {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <Step key={index} step={step} next={steps[index + 1]} />
      ))}
    </View>
  );
}
