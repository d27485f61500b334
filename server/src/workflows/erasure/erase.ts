import { DELETION_DEADLINE_DAYS, DELETION_UNDO_DAYS } from '@hometown-tax/contract';
import { and, eq, lte, not, or } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import type { ErasureRule } from '../../platform/erasure';
import type { Sweep } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { lockUser } from '../../subjects/accounts/donors';
import { users } from '../../subjects/accounts/tables';
import { forgetDonor } from '../donating/forgetDonor';
import { isNoted, note } from './journal';
import { unlockAccount } from './locking';
import { queueLastMail } from './mails';
import { grantOpenCancellations, repeatRefunds, sealedRefundsOf } from './refunds';
import { awaitsGift, findRequest, pageOfRequests } from './requests';
import { daysAfter, isErasureDue } from './schedule';
import { type DeletionRequest, deletionRequests } from './tables';

async function applyRule(tx: Tx, rule: ErasureRule, userId: string): Promise<void> {
  if (rule.kind === 'delete') await tx.delete(rule.table).where(eq(rule.owner, userId));
  if (rule.kind !== 'anonymise') return;
  const cleared = Object.keys(rule.columns).filter((column) => rule.columns[column] === 'clear');
  await tx
    .update(rule.table)
    .set(Object.fromEntries(cleared.map((column) => [column, null])))
    .where(eq(rule.owner, userId));
}

async function applyRules({ features }: Services, tx: Tx, userId: string): Promise<void> {
  const rules = features.flatMap((feature) => feature.erasure ?? []);
  // The donor's own row goes last, taking their key and every row that cascades from it.
  rules.sort((a, b) => Number(a.table === users) - Number(b.table === users));
  for (const rule of rules) await applyRule(tx, rule, userId);
}

/** One transaction, so an erasure that is killed midway has changed nothing and simply runs again. */
function eraseIfDue(services: Services, { id, userId }: DeletionRequest): Promise<void> {
  const { settings, clock } = services;
  return services.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const request = await findRequest(tx, id);
    if (!user || !request) return;
    // An undo that was noted but never committed still stands.
    if (isNoted(settings, request, 'undone')) return unlockAccount(services, tx, userId);
    // After a restore, a request that looks open may have been declined, and its gift sent.
    if (isNoted(settings, request, 'erased'))
      await repeatRefunds(services, tx, user, { ...request, event: 'erased' });
    else if (isErasureDue(request, clock.now())) await grantOpenCancellations(services, tx, userId);
    else return;
    const refunds = await sealedRefundsOf(services, tx, user);
    await queueLastMail(services, tx, user);
    await forgetDonor(tx, userId);
    await applyRules(services, tx, userId);
    await note(settings, request, 'erased', refunds);
  });
}

/** A failure is flagged for the console and tried again, and holds up no other donor. */
export async function tryErasure(services: Services, request: DeletionRequest): Promise<void> {
  try {
    await eraseIfDue(services, request);
  } catch (err) {
    services.log.error({ err, request: request.id }, 'erasure failed');
    await services.db
      .update(deletionRequests)
      .set({ failedAt: services.clock.now() })
      .where(eq(deletionRequests.id, request.id));
  }
}

export const eraseDueDonors: Sweep = {
  name: 'erasure',
  everySeconds: 60,
  async run(services, now) {
    const { db } = services;
    const due = and(
      lte(deletionRequests.requestedAt, daysAfter(now, -DELETION_UNDO_DAYS)),
      or(lte(deletionRequests.requestedAt, daysAfter(now, -DELETION_DEADLINE_DAYS)), not(awaitsGift(db))),
    );
    let page: string | undefined;
    do {
      const { items, nextPage } = await pageOfRequests(db, page, due);
      for (const request of items) await tryErasure(services, request);
      page = nextPage ?? undefined;
    } while (page);
  },
};
