import type { Area } from '../area';

export type CampaignsParams = {
  Campaign: { campaignId: string };
  Points: undefined;
};

export const campaignsArea: Area<CampaignsParams> = { screens: {} };
