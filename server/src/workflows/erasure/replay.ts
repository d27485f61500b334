import { eq, sql } from 'drizzle-orm';
import type { Services } from '../../platform/services';
import { lockUser } from '../../subjects/accounts/donors';
import { users } from '../../subjects/accounts/tables';
import { tryErasure } from './erase';
import { isNoted, type JournalEntry, readJournal } from './journal';
import { lockAccount, unlockAccount } from './locking';
import { repeatRefunds } from './refunds';
import { findRequest } from './requests';
import { deletionRequests } from './tables';

/** Brings one request's row into line with the journal, which is read again now that the donor is locked. */
function replayEntry(services: Services, entry: JournalEntry): Promise<void> {
  return services.transaction(async (tx) => {
    const user = await lockUser(tx, entry.userId);
    if (!user) return;
    if (isNoted(services.settings, entry, 'undone')) {
      if (await findRequest(tx, entry.id)) await unlockAccount(services, tx, user.id);
    } else if (!user.deletionRequestedAt) {
      await repeatRefunds(services, tx, user, entry);
      await lockAccount(services, tx, entry);
    }
  });
}

/** A database restored from a backup has forgotten the requests, undos and erasures made since. */
export async function replayJournal(services: Services): Promise<string[]> {
  const journal = await readJournal(services.settings);
  const donors = await services.db
    .select({ userId: users.id, requestId: deletionRequests.id })
    .from(users)
    .leftJoin(deletionRequests, eq(deletionRequests.userId, users.id))
    .where(sql`${users.id} = any (${sql.param(journal.map((entry) => entry.userId))}::uuid[])`);
  const pendingOf = new Map(donors.map(({ userId, requestId }) => [userId, requestId]));

  const forgotten = journal.filter(({ id, userId, event }) => {
    if (!pendingOf.has(userId)) return false;
    const pending = pendingOf.get(userId) === id;
    return event === 'erased' || (event === 'undone' ? pending : !pending);
  });
  for (const entry of forgotten) {
    await replayEntry(services, entry);
    if (entry.event !== 'undone') await tryErasure(services, entry);
  }
  return forgotten.length > 0 ? [`Deletion requests replayed from the journal: ${forgotten.length}`] : [];
}
