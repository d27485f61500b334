import {
  type CampaignTerms,
  endCampaign,
  enterCampaign,
  getCampaign,
  listAllCampaigns,
  listCampaigns,
  offerCampaign,
  publishCampaign,
} from '@hometown-tax/contract';
import { and, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import { type Db, onlyRow } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { newestFirst, pageOf, wholeList } from '../../platform/paging';
import { found, problem } from '../../platform/problems';
import { lockDonor } from '../accounts/donors';
import { bestEarning, campaignStatus } from './rules';
import { campaignEntries, campaigns } from './tables';

/** The most that can be running or upcoming, so that the donor's list needs no pages. */
const MAX_OPEN_CAMPAIGNS = 50;

const campaignNotRunning = problem(409, 'campaign_not_running', {
  ja: 'エントリーできるのはキャンペーン期間中のみです。',
  en: 'You can enter only while the campaign is running.',
});

const tooManyCampaigns = problem(409, 'too_many_campaigns', {
  ja: `開催中・開催予定のキャンペーンは${MAX_OPEN_CAMPAIGNS}件までです。`,
  en: `At most ${MAX_OPEN_CAMPAIGNS} campaigns can be running or upcoming.`,
});

type Terms = typeof campaigns.$inferSelect & Pick<CampaignTerms, 'status'>;
type Entered = Terms & { entry: typeof campaignEntries.$inferSelect | null };

const termsAt = (now: Date, row: typeof campaigns.$inferSelect): Terms => ({
  ...row,
  status: campaignStatus(row, now),
});

const runningAt = (now: Date): SQL | undefined => and(lte(campaigns.startAt, now), gte(campaigns.endAt, now));

/** In the order in which `grantPoints` breaks ties. */
async function campaignsWithEntries(
  db: Db,
  now: Date,
  userId: string | undefined,
  which: SQL | undefined,
): Promise<Entered[]> {
  const own = userId === undefined ? sql`false` : eq(campaignEntries.userId, userId);
  const rows = await db
    .select({ campaign: campaigns, entry: campaignEntries })
    .from(campaigns)
    .leftJoin(campaignEntries, and(eq(campaignEntries.campaignId, campaigns.id), own))
    .where(which)
    .orderBy(campaigns.endAt, campaigns.id);
  return rows.map(({ campaign, entry }) => ({ ...termsAt(now, campaign), entry }));
}

export const campaignRoutes: Route[] = [
  handle(listCampaigns, async ({ services: { db, clock }, donor }) => {
    const now = clock.now();
    return wholeList(await campaignsWithEntries(db, now, donor?.id, runningAt(now)));
  }),

  handle(getCampaign, async ({ services: { db, clock }, donor, params }) =>
    found((await campaignsWithEntries(db, clock.now(), donor?.id, eq(campaigns.id, params.id)))[0]),
  ),

  handle(offerCampaign, async ({ services: { db, clock }, donor, body }) => {
    const now = clock.now();
    const running = await campaignsWithEntries(db, now, donor.id, runningAt(now));
    const enteredFirst = [...running.filter(({ entry }) => entry), ...running.filter(({ entry }) => !entry)];
    const best = bestEarning(
      body.amount,
      enteredFirst.map((campaign) => ({ ...campaign, earnedPoints: campaign.entry?.earnedPoints ?? 0 })),
    );
    return { offer: best && { campaign: best.earning, points: best.points } };
  }),

  handle(enterCampaign, ({ services, donor, params }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      const now = services.clock.now();
      const { entry, status } = found(
        (await campaignsWithEntries(tx, now, donor.id, eq(campaigns.id, params.id)))[0],
      );
      if (entry) return entry;
      if (status !== 'active') throw campaignNotRunning();
      return onlyRow(
        await tx
          .insert(campaignEntries)
          .values({ userId: donor.id, campaignId: params.id, enteredAt: now })
          .returning(),
      );
    }),
  ),

  handle(publishCampaign, async ({ services: { db, clock }, body }) => {
    const now = clock.now();
    if ((await db.$count(campaigns, gte(campaigns.endAt, now))) >= MAX_OPEN_CAMPAIGNS)
      throw tooManyCampaigns();
    return termsAt(now, onlyRow(await db.insert(campaigns).values(body).returning()));
  }),

  handle(listAllCampaigns, async ({ services: { db, clock }, query }) => {
    const { where, orderBy, limit } = newestFirst(query.page, campaigns.endAt, campaigns.id);
    const rows = await db
      .select()
      .from(campaigns)
      .where(where)
      .orderBy(...orderBy)
      .limit(limit);
    return pageOf(
      rows.map((row) => termsAt(clock.now(), row)),
      (row) => [row.endAt, row.id],
    );
  }),

  handle(endCampaign, async ({ services: { db, clock }, params }) => {
    const now = clock.now();
    // The end itself counts as running, so it goes just before now.
    const endAt = sql`least(${campaigns.endAt}, ${now.toISOString()}::timestamptz - interval '1 millisecond')`;
    const [row] = await db.update(campaigns).set({ endAt }).where(eq(campaigns.id, params.id)).returning();
    return termsAt(now, found(row));
  }),
];
