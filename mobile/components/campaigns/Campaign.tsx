import { formatNumber, formatRate, type Campaign as CampaignReply } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Fact, OfflineNotice, QueryView, Screen, Section, Text } from '@/components/common';
import { CardsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import { openTab, type ScreenProps } from '@/routes/navigation';
import { campaignQuery } from '@/store/campaigns';
import { CampaignFace } from './CampaignFace';
import { useEntering } from './useEntering';

const rules = ['enterFirst', 'whenPaid', 'oneCampaign', 'cancelling'] as const;

function Terms({ campaign }: { campaign: CampaignReply }): ReactElement {
  const { t } = useTranslation('campaigns');
  const format = useFormat();
  const { status, entry, startAt, endAt, rateBp, capPoints } = campaign;
  const points = (count: number): string => t('pointCount', { points: formatNumber(count) });
  return (
    <>
      <CampaignFace campaign={campaign} />
      {status !== 'active' && <Banner message={t(status)} />}
      {status === 'active' && entry && (
        <Banner tone="good" title={t('entered')} message={t('enteredDetail')} />
      )}
      <View>
        <Fact label={t('terms.start')} value={format.dateTime(startAt)} />
        <Fact label={t('terms.end')} value={format.dateTime(endAt)} />
        <Fact label={t('terms.rate')} value={t('terms.ofAmount', { rate: formatRate(rateBp) })} />
        <Fact label={t('terms.cap')} value={points(capPoints)} />
        {entry && <Fact bold label={t('terms.earned')} value={points(entry.earnedPoints)} />}
      </View>
      <Section title={t('rules.title')}>
        {rules.map((rule) => (
          <Text key={rule} variant="small" tone="muted">
            {t(`rules.${rule}`)}
          </Text>
        ))}
      </Section>
    </>
  );
}

function NextStep({ campaign }: { campaign: CampaignReply }): ReactElement {
  const { t } = useTranslation('campaigns');
  const entering = useEntering(campaign.id);
  if (campaign.entry) return <Button label={t('findGift')} onPress={() => openTab('Search')} />;
  return (
    <>
      <OfflineNotice />
      <Button label={t('enter')} {...entering} />
    </>
  );
}

export function Campaign({ route }: ScreenProps<'Campaign'>): ReactElement {
  const { t } = useTranslation('campaigns');
  const query = campaignQuery.useQuery({ params: { id: route.params.campaignId } });
  const campaign = query.currentData;
  return (
    <Screen
      title={t('title')}
      onRefresh={query.refetch}
      footer={campaign?.status === 'active' && <NextStep campaign={campaign} />}
    >
      <QueryView query={query} skeleton={<CardsSkeleton heights={[112, 140]} />}>
        {(loaded) => <Terms campaign={loaded} />}
      </QueryView>
    </Screen>
  );
}
