import type { Parcel } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card, Icon, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { CarrierFacts } from './CarrierFacts';
import { Destination } from './Destination';
import { ParcelActions } from './ParcelActions';
import { ParcelAlerts } from './ParcelAlerts';
import { ParcelBadges } from './ParcelBadges';
import { Timeline } from './Timeline';
import { useParcelWords } from './useParcelWords';

interface ParcelCardProps {
  parcel: Parcel;
  open: boolean;
  /** Given where a donation has several parcels. */
  onToggle?: () => void;
}

function Summary({ parcel, named }: { parcel: Parcel; named: boolean }): ReactElement {
  const { t } = useTranslation('shipments');
  const { name, when } = useParcelWords(parcel);
  // A hold has a banner of its own, which does not say which of several parcels it means.
  const line = parcel.holdUntil && !named ? '' : when;
  return (
    <View className="flex-1 gap-1.5">
      {named && <Text bold>{name || t('parcel.firstSending')}</Text>}
      <ParcelBadges parcel={parcel} />
      {line ? <Text variant="small">{line}</Text> : null}
    </View>
  );
}

export function ParcelCard({ parcel, open, onToggle }: ParcelCardProps): ReactElement {
  const { t } = useTranslation('shipments');
  const format = useFormat();
  const summary = <Summary parcel={parcel} named={Boolean(onToggle)} />;
  return (
    <Card className="gap-4">
      {onToggle ? (
        <Pressable
          role="button"
          aria-expanded={open}
          onPress={onToggle}
          className="flex-row items-center gap-2 active:opacity-60"
        >
          {summary}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </Pressable>
      ) : (
        <View className="flex-row">{summary}</View>
      )}
      {open && (
        <>
          <ParcelAlerts parcel={parcel} />
          <View className="gap-2.5">
            <Timeline steps={parcel.steps} />
            <Text variant="caption" tone="muted">
              {t('parcel.updated', { time: format.dateTime(parcel.updatedAt) })}
            </Text>
          </View>
          <CarrierFacts parcel={parcel} />
          <Destination parcel={parcel} />
          <ParcelActions parcel={parcel} />
        </>
      )}
    </Card>
  );
}
