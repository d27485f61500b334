import { eq } from 'drizzle-orm';
import { erasedWithDonor, impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { campaignRoutes } from './campaignRoutes';
import { pointRoutes } from './pointRoutes';
import { campaignEntries, campaigns, pointLedger } from './tables';

export const campaignsFeature: Feature = {
  name: 'campaigns',
  routes: [...campaignRoutes, ...pointRoutes],
  erasure: [
    impersonal(campaigns, ['id', 'title', 'startAt', 'endAt', 'rateBp', 'capPoints']),
    ...[campaignEntries, pointLedger].map(erasedWithDonor),
  ],

  async exportDonorData({ db }, donor) {
    const { delta, reason, donationId, createdAt } = pointLedger;
    return {
      campaignEntries: await db
        .select({ campaign: campaigns.title, enteredAt: campaignEntries.enteredAt })
        .from(campaignEntries)
        .innerJoin(campaigns, eq(campaigns.id, campaignEntries.campaignId))
        .where(eq(campaignEntries.userId, donor.id)),
      points: await db
        .select({ delta, reason, donationId, createdAt })
        .from(pointLedger)
        .where(eq(pointLedger.userId, donor.id))
        .orderBy(createdAt),
    };
  },
};
