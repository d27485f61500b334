import { enterCampaign, getCampaign, listCampaigns, listPoints, offerCampaign } from '@hometown-tax/contract';
import { defineMutation, definePagedQuery, defineQuery } from '../api';

export const runningCampaignsQuery = defineQuery(listCampaigns, { tags: ['Campaigns'] });
export const campaignQuery = defineQuery(getCampaign, { tags: ['Campaigns'] });
export const campaignOfferQuery = defineQuery(offerCampaign, { tags: ['Campaigns'] });
export const campaignEntering = defineMutation(enterCampaign, { invalidates: ['Campaigns'] });
export const pointPages = definePagedQuery(listPoints, { tags: ['Points'], offline: true });
