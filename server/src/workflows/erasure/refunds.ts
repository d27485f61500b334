import { and, eq, isNotNull } from 'drizzle-orm';
import type { Db, Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { Sealed } from '../../platform/vault';
import type { UserRow } from '../../subjects/accounts/donors';
import { donations } from '../../subjects/donations/tables';
import { openCancelRequestsOf } from '../../subjects/shipments/cancel';
import { cancelDonation } from '../donating/cancelDonation';
import { contentOf, type JournalEntry } from './journal';

// A donor who has left cannot ask again for a refund that a restore forgot, so the journal keeps these too.
// They are sealed with the donor's key, which after erasure only a backup holds.

interface Refunds {
  granted: string[];
  requested: string[];
}

const paidDonationsOf = (db: Db, userId: string): Promise<{ id: string; state: string }[]> =>
  db
    .select({ id: donations.id, state: donations.state })
    .from(donations)
    .where(and(eq(donations.userId, userId), isNotNull(donations.paidAt)));

export async function sealedRefundsOf({ vault }: Services, db: Db, user: UserRow): Promise<Sealed<Refunds>> {
  // Requests first: one that is approved between the two reads is then in both lists, not in neither.
  const requested = (await openCancelRequestsOf(db, user.id)).map(({ donationId }) => donationId);
  const granted = (await paidDonationsOf(db, user.id))
    .filter(({ state }) => state === 'cancelled')
    .map(({ id }) => id);
  return vault.donorKey(user.wrappedKey).seal({ granted, requested });
}

/** The caller holds the donor's lock. The processor refunds a charge once, however often it is asked. */
export async function repeatRefunds(
  services: Services,
  tx: Tx,
  user: UserRow,
  entry: JournalEntry,
): Promise<void> {
  const sealed = (await contentOf(services.settings, entry)) as Sealed<Refunds>;
  const { granted, requested } = services.vault.donorKey(user.wrappedKey).open(sealed);
  const reason = 'account_deleted';
  for (const { id } of await paidDonationsOf(tx, user.id)) {
    if (granted.includes(id)) await cancelDonation(services, tx, id, { reason, supplierAgreed: true });
    else if (requested.includes(id)) await cancelDonation(services, tx, id, { reason, supplierHasIt: true });
  }
}

/** After erasure there is no card to refund and no address to ship to, so an unanswered request is granted. */
export async function grantOpenCancellations(services: Services, tx: Tx, userId: string): Promise<void> {
  for (const { donationId } of await openCancelRequestsOf(tx, userId)) {
    await cancelDonation(services, tx, donationId, { reason: 'account_deleted', supplierAgreed: true });
  }
}
