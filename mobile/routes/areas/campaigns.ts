import { Campaign } from '@/components/campaigns/Campaign';
import { Points } from '@/components/campaigns/Points';
import type { Area } from '../area';

export type CampaignsParams = {
  Campaign: { campaignId: string };
  Points: undefined;
};

export const campaignsArea: Area<CampaignsParams> = {
  screens: {
    Campaign: { component: Campaign, path: 'campaigns/:campaignId' },
    Points: { component: Points, path: 'points', donorOnly: true },
  },
};
