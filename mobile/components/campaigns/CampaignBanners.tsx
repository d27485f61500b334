import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, Text, useRefetchOnFocus } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { runningCampaignsQuery } from '@/store/campaigns';
import { CampaignFace } from './CampaignFace';

/** How much narrower than the page each of several banners is, so that the next shows at the edge. */
const PEEK = 20;

/** The running campaigns, side by side. Shows nothing while there are none. */
export function CampaignBanners(): ReactElement | null {
  const { t } = useTranslation('campaigns');
  const navigation = useAppNavigation();
  const query = runningCampaignsQuery.useQuery();
  useRefetchOnFocus(query);
  const [width, setWidth] = useState(0);
  const campaigns = query.currentData?.items ?? [];
  if (campaigns.length === 0) return null;
  const several = campaigns.length > 1;
  const banners = campaigns.map((campaign) => (
    <Pressable
      key={campaign.id}
      role="button"
      onPress={() => navigation.navigate('Campaign', { campaignId: campaign.id })}
      className="active:opacity-70"
      style={several && { width: width - PEEK }}
    >
      <CampaignFace campaign={campaign} className="grow">
        <View className="mt-1 max-w-full flex-row items-center gap-1 self-start rounded-pill bg-page px-3 py-1">
          {campaign.entry && <Icon name="checkmark-circle" size={16} tone="good-text" />}
          <Text variant="small" bold tone={campaign.entry ? 'good-text' : 'accent'} className="shrink">
            {t(campaign.entry ? 'entered' : 'openForEntry')}
          </Text>
          {!campaign.entry && <Icon name="chevron-forward" size={14} tone="accent" />}
        </View>
      </CampaignFace>
    </Pressable>
  ));
  return (
    <View onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}>
      {several
        ? width > 0 && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              className="-mx-5"
              contentContainerClassName="gap-3 px-5"
            >
              {banners}
            </ScrollView>
          )
        : banners}
    </View>
  );
}
