import { addDays, japanDay, MAX_RATE_BP, startOfJapanDay } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import { erasedWithDonor, impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { campaignRoutes } from './campaignRoutes';
import { pointRoutes } from './pointRoutes';
import { campaignEntries, campaigns, pointLedger } from './tables';

/** Fixed, so that seeding twice makes one campaign. */
const DEMO_CAMPAIGN_ID = 'de300000-0000-4000-8000-000000000001';
const DEMO_CAMPAIGN_DAYS = 60;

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

  async seedDemo({ db, clock }) {
    const today = japanDay(clock.now());
    await db
      .insert(campaigns)
      .values({
        id: DEMO_CAMPAIGN_ID,
        title: '【デモ】ふるさと応援ポイント祭',
        startAt: startOfJapanDay(today),
        endAt: new Date(startOfJapanDay(addDays(today, DEMO_CAMPAIGN_DAYS)).getTime() - 1),
        rateBp: MAX_RATE_BP,
        capPoints: 10_000,
      })
      .onConflictDoNothing();
  },
};
