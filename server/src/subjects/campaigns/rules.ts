import type { CampaignTerms } from '@hometown-tax/contract';

export interface Earning {
  rateBp: number;
  capPoints: number;
  /** What the donor already holds from this campaign. */
  earnedPoints: number;
}

function pointsFor(amount: number, { rateBp, capPoints, earnedPoints }: Earning): number {
  return Math.min(Math.floor((amount * rateBp) / 10_000), capPoints - earnedPoints);
}

/** A donation counts toward one campaign: the one that gives most, and among equals the first. */
export function bestEarning<T extends Earning>(
  amount: number,
  earnings: readonly T[],
): { earning: T; points: number } | null {
  let best: { earning: T; points: number } | null = null;
  for (const earning of earnings) {
    const points = pointsFor(amount, earning);
    if (best === null || points > best.points) best = { earning, points };
  }
  return best;
}

/** Both ends of the period count. */
export function campaignStatus(period: { startAt: Date; endAt: Date }, now: Date): CampaignTerms['status'] {
  if (now > period.endAt || period.endAt < period.startAt) return 'ended';
  return now < period.startAt ? 'upcoming' : 'active';
}
