import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text, useRefetchOnFocus } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { runningCampaignsQuery } from '@/store/campaigns';
import { CampaignFace } from './CampaignFace';

/** Shows nothing while no campaign is running. */
export function CampaignBanners(): ReactElement | null {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const query = runningCampaignsQuery.useQuery();
  useRefetchOnFocus(query);
  const campaigns = query.currentData?.items ?? [];
  if (campaigns.length === 0) return null;
  return (
    <View className="gap-3">
      {campaigns.map((campaign) => (
        <Pressable
          key={campaign.id}
          role="button"
          onPress={() => navigation.navigate('Campaign', { campaignId: campaign.id })}
          className="active:opacity-70"
        >
          <CampaignFace campaign={campaign}>
            <View className="mt-1 max-w-full flex-row items-center gap-1 self-start rounded-pill bg-page px-3 py-1">
              {campaign.entry && <Icon name="checkmark-circle" size={16} tone="good-text" />}
              <Text variant="small" bold tone={campaign.entry ? 'good-text' : 'accent'} className="shrink">
                {t(campaign.entry ? 'entered' : 'openForEntry')}
              </Text>
              {!campaign.entry && <Icon name="chevron-forward" size={14} tone="accent" />}
            </View>
          </CampaignFace>
        </Pressable>
      ))}
    </View>
  );
}
