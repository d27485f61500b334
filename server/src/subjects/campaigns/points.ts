import { eq, type SQL, sql } from 'drizzle-orm';
import { type Db, onlyRow, rawStatement, type Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { bestEarning, type Earning } from './rules';
import { pointLedger } from './tables';

export interface PaidDonation {
  userId: string;
  donationId: string;
  amount: number;
}

type Entry = Earning & { id: string; campaignId: string };

const selectEntriesInForce = rawStatement<Entry>(sql`
  select entry.id, campaign_id as "campaignId", earned_points as "earnedPoints",
    rate_bp as "rateBp", cap_points as "capPoints"
  from campaign_entries entry join campaigns on campaigns.id = entry.campaign_id
  where entry.user_id = ${sql.placeholder('userId')}::uuid
    and ${sql.placeholder('paidAt')}::timestamptz between greatest(start_at, entered_at) and end_at
  order by end_at, campaigns.id
  for update of entry`);

/** The donor's entries that a payment at this time counts toward. */
export const lockEntriesInForce = (tx: Tx, userId: string | null, paidAt: Date): Promise<Entry[]> =>
  selectEntriesInForce(tx, { userId, paidAt });

/** Adds the ledger row that `source` selects, unless its donation has one like it, and moves the entry's total with it. */
const ledgerWrite = (source: SQL): ((db: Db, values: Record<string, unknown>) => Promise<unknown[]>) =>
  rawStatement(sql`
    with written as (
      insert into point_ledger (user_id, campaign_id, delta, donation_id, created_at, reason)
      select *, 'campaign' from (${source}) as source
      on conflict do nothing
      returning user_id, campaign_id, delta
    )
    update campaign_entries entry set earned_points = earned_points + written.delta
    from written where entry.user_id = written.user_id and entry.campaign_id = written.campaign_id
    returning entry.id`);

const writeGrant = ledgerWrite(sql`
  select ${sql.placeholder('userId')}::uuid, ${sql.placeholder('campaignId')}::uuid, ${sql.placeholder('points')}::int,
    ${sql.placeholder('donationId')}::uuid, ${sql.placeholder('now')}::timestamptz`);

const writeReversal = ledgerWrite(sql`
  select user_id, campaign_id, -delta, donation_id,
    greatest(${sql.placeholder('now')}::timestamptz, created_at + interval '1 millisecond')
  from point_ledger where donation_id = ${sql.placeholder('donationId')}::uuid and delta > 0`);

/** Grants a paid donation its points, once. Null if it earns none. */
export async function grantPoints(
  { clock }: Services,
  tx: Tx,
  { userId, donationId, amount }: PaidDonation,
  lockedEntries: readonly Entry[],
): Promise<{ points: number; campaignEntryId: string } | null> {
  const best = bestEarning(amount, lockedEntries);
  if (!best || best.points === 0) return null;
  const { points, earning } = best;
  const written = await writeGrant(tx, {
    userId,
    donationId,
    points,
    campaignId: earning.campaignId,
    now: clock.now(),
  });
  return written.length > 0 ? { points, campaignEntryId: earning.id } : null;
}

/** Takes back a cancelled donation's points, once. That frees as much of the cap, and may leave the balance below 0. */
export async function reversePoints({ clock }: Services, tx: Tx, donationId: string): Promise<void> {
  await writeReversal(tx, { donationId, now: clock.now() });
}

export async function pointsBalance(db: Db, userId: string): Promise<number> {
  const balance = sql`coalesce(sum(${pointLedger.delta}), 0)`.mapWith(Number);
  return onlyRow(await db.select({ balance }).from(pointLedger).where(eq(pointLedger.userId, userId)))
    .balance;
}
