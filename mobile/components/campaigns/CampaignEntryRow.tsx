import { formatNumber, formatRate, type Campaign } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Text } from '@/components/common';
import { campaignOfferQuery } from '@/store/campaigns';
import { useEntering } from './useEntering';

function Offer({ campaign, points }: { campaign: Campaign; points: number }): ReactElement {
  const { t } = useTranslation('campaigns');
  const entering = useEntering(campaign.id);
  const { entry, capPoints, title, rateBp } = campaign;
  const outcome = entry?.earnedPoints === capPoints ? 'capReached' : entry ? 'willEarn' : 'enterToEarn';
  return (
    <View className="gap-2 rounded-card border border-highlight bg-highlight-soft p-4">
      <View className="gap-0.5">
        <Text variant="small">{t('titleWithRate', { title, rate: formatRate(rateBp) })}</Text>
        <Text bold>{t(outcome, { points: formatNumber(points) })}</Text>
      </View>
      {entry ? (
        <Badge tone="good" icon="checkmark-circle" label={t('entered')} />
      ) : (
        <Button compact variant="accent" label={t('enter')} {...entering} />
      )}
    </View>
  );
}

/** The campaign that would give most for this donation, with its Enter button. Without one it shows nothing. */
export function CampaignEntryRow({ amount }: { amount: number }): ReactElement | null {
  const offer = campaignOfferQuery.useQuery({ body: { amount } }, { refetchOnMountOrArgChange: true }).data
    ?.offer;
  return offer ? <Offer {...offer} /> : null;
}
