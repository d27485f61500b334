import { z } from 'zod';
import {
  endpoint,
  id,
  idParams,
  instant,
  line,
  listOf,
  pageQuery,
  rule,
  timestamp,
  wholeNumber,
} from '../core';

export const MAX_RATE_BP = 1400;
export const MAX_POINTS = 10_000_000;

/** 1400 reads as `14%`, and 250 as `2.5%`. */
export const formatRate = (rateBp: number): string => `${rateBp / 100}%`;

const campaignEntry = z.object({
  id,
  campaignId: id,
  enteredAt: timestamp,
  /** How much of the campaign's cap this donor has used. */
  earnedPoints: z.int(),
});

const campaignTerms = z.object({
  id,
  title: z.string(),
  startAt: timestamp,
  endAt: timestamp,
  rateBp: z.int(),
  capPoints: z.int(),
  status: z.enum(['upcoming', 'active', 'ended']),
});
export type CampaignTerms = z.output<typeof campaignTerms>;

export const campaign = campaignTerms.extend({ entry: campaignEntry.nullable() });
export type Campaign = z.output<typeof campaign>;

export const listCampaigns = endpoint({
  method: 'GET',
  path: '/campaigns',
  access: 'guestOrDonor',
  summary: "List running campaigns, the soonest to end first, with the donor's entries",
  reply: listOf(campaign),
});

export const getCampaign = endpoint({
  method: 'GET',
  path: '/campaigns/:id',
  access: 'guestOrDonor',
  summary: "Read a campaign, with the donor's entry",
  params: idParams,
  reply: campaign,
});

export const enterCampaign = endpoint({
  method: 'POST',
  path: '/campaigns/:id/entries',
  access: 'donor',
  summary: 'Enter a running campaign; entering again returns the first entry',
  params: idParams,
  reply: campaignEntry,
});

export const offerCampaign = endpoint({
  method: 'POST',
  // A POST keeps the amount out of URLs.
  path: '/campaigns/offer',
  access: 'donor',
  summary: 'The running campaign that would give this donor the most points for an amount, entered or not',
  body: z.object({ amount: wholeNumber(0, 100_000_000_000) }),
  reply: z.object({ offer: z.object({ campaign, points: z.int() }).nullable() }),
});

export const campaignFields = z.object({
  title: line(1, 80),
  startAt: instant,
  endAt: instant,
  rateBp: wholeNumber(1, MAX_RATE_BP),
  capPoints: wholeNumber(1, MAX_POINTS),
  pointsRuleAcknowledged: z
    .boolean()
    .default(false)
    .check(
      rule((acknowledged) => acknowledged, {
        ja: '2025年10月1日から、自治体はポイントを付与するサイトを通じて寄付を募集できません。このルールを確認したうえで公開してください。',
        en: 'Since 1 October 2025, municipalities may not collect donations through portals that grant points. Acknowledge this rule to publish.',
      }),
    ),
});

export const endsAfterStart = rule<{ startAt: Date; endAt: Date }>(
  ({ startAt, endAt }) => endAt > startAt,
  { ja: '開始より後の日時にしてください。', en: 'The end must come after the start.' },
  'endAt',
);

export const publishCampaign = endpoint({
  method: 'POST',
  path: '/operator/campaigns',
  access: 'operator',
  summary: 'Publish a points campaign',
  body: campaignFields.check(endsAfterStart),
  reply: campaignTerms,
});

export const listAllCampaigns = endpoint({
  method: 'GET',
  path: '/operator/campaigns',
  access: 'operator',
  summary: 'List every campaign, the last to end first',
  query: pageQuery,
  reply: listOf(campaignTerms),
});

export const endCampaign = endpoint({
  method: 'POST',
  path: '/operator/campaigns/:id/end',
  access: 'operator',
  summary: 'End a campaign now; points already granted stay',
  params: idParams,
  reply: campaignTerms,
});
