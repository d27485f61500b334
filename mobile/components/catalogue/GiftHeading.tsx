import { municipalityLabel, type Gift } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '@/components/common';
import { TemperatureBadge } from '@/components/shipments/TemperatureBadge';
import { useFormat } from '@/i18n';
import { GiftRating } from './GiftRating';

/** A donor can take up to ten at once, so fewer than that is worth saying. */
const FEW = 10;

function StockBadge({ gift: { availability, stock } }: { gift: Gift }): ReactElement {
  const { t } = useTranslation('catalogue');
  if (availability !== 'available') return <Badge tone="bad" label={t(`availability.${availability}`)} />;
  if (stock !== null && stock < FEW) return <Badge tone="caution" label={t('fewLeft', { count: stock })} />;
  return <Badge tone="good" label={t('availability.available')} />;
}

export function GiftHeading({ gift }: { gift: Gift }): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();
  return (
    <View className="gap-1.5">
      <Text variant="small" tone="muted">
        {municipalityLabel(gift.municipality, format.language)}
      </Text>
      <Text variant="heading" role="heading" aria-level={2} selectable>
        {gift.title}
      </Text>
      <GiftRating gift={gift} />
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="small" tone="muted">
          {t('gift.amount')}
        </Text>
        <Text variant="figure">{format.yen(gift.donationAmount)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StockBadge gift={gift} />
        <TemperatureBadge temperature={gift.temperature} />
        {gift.parcelCount > 1 && (
          <Badge tone="accent" icon="repeat" label={t('monthly', { count: gift.parcelCount })} />
        )}
      </View>
    </View>
  );
}
