import { unpaidStates } from '@hometown-tax/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db, Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { endSessionsOf } from '../../subjects/accounts/sessions';
import { passwordResets, users } from '../../subjects/accounts/tables';
import { donations } from '../../subjects/donations/tables';
import { stopPushes } from '../../subjects/notifications/pushes';
import { followAccountLock } from '../../subjects/reviews/visibility';
import { cancelDonation } from '../donating/cancelDonation';
import { mailDeletionNotice } from './mails';
import { deletionDates } from './schedule';
import { type DeletionRequest, deletionRequests } from './tables';

export const unpaidDonationsOf = (db: Db, userId: string): Promise<{ id: string }[]> =>
  db
    .select({ id: donations.id })
    .from(donations)
    .where(and(eq(donations.userId, userId), inArray(donations.state, unpaidStates)));

/** The caller holds the donor's lock. */
export async function lockAccount(services: Services, tx: Tx, request: DeletionRequest): Promise<void> {
  const { id, userId, requestedAt } = request;
  await tx.update(users).set({ deletionRequestedAt: requestedAt }).where(eq(users.id, userId));
  await tx.insert(deletionRequests).values({ id, userId, requestedAt });
  await endSessionsOf(tx, userId);
  await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
  for (const unpaid of await unpaidDonationsOf(tx, userId)) {
    await cancelDonation(services, tx, unpaid.id, { reason: 'account_deleted' });
  }
  await stopPushes(tx, userId);
  await followAccountLock(tx, userId);
  if (services.clock.now() < deletionDates(requestedAt).undoUntil) {
    await services.jobs.enqueue(tx, mailDeletionNotice, { requestId: id }, { userId });
  }
}

/** The caller holds the donor's lock. Ended sessions and cancelled donations do not come back. */
export async function unlockAccount(services: Services, tx: Tx, userId: string): Promise<void> {
  await tx.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, userId));
  await tx.delete(deletionRequests).where(eq(deletionRequests.userId, userId));
  await followAccountLock(tx, userId);
}
