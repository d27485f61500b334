import { randomUUID } from 'node:crypto';
import type { DeletionForm } from '@hometown-tax/contract';
import type { Tx } from '../../platform/database';
import { problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { lockDonor, lockUser } from '../../subjects/accounts/donors';
import { cancelDonation } from '../donating/cancelDonation';
import { note } from './journal';
import { lockAccount, unlockAccount } from './locking';
import { awaitedGifts } from './preview';
import { sealedRefundsOf } from './refunds';
import { findRequest } from './requests';
import { deletionDates } from './schedule';
import type { DeletionRequest } from './tables';
import { requestIdIn } from './undoToken';

type GiftChoices = NonNullable<DeletionForm['gifts']>;

const giftsChanged = problem(409, 'gifts_changed', {
  ja: 'お届け前の返礼品の状況が変わりました。内容を確認して、もう一度お手続きください。',
  en: 'Something changed with your gifts on the way. Please check them and confirm again.',
});

const linkSpent = problem(400, 'undo_link_invalid', {
  ja: 'このリンクは取り消しの期限を過ぎているか、すでに使用されています。',
  en: 'This link has expired or has been used.',
});

/** Nobody gives up a gift that they were not shown, or is promised a refund that cannot be made. */
async function settleGifts(services: Services, tx: Tx, userId: string, choices: GiftChoices): Promise<void> {
  const chosen = new Map(choices.map(({ donationId, choice }) => [donationId, choice]));
  const { atRisk } = await awaitedGifts(services, tx, userId);
  const shown = new Set(atRisk.map(({ donationId }) => donationId));
  const changed = giftsChanged({ field: 'gifts' });
  if (atRisk.some(({ donationId }) => !chosen.has(donationId))) throw changed;
  for (const [donationId, choice] of chosen) {
    if (choice !== 'cancel') continue;
    if (!shown.has(donationId)) throw changed;
    if ((await cancelDonation(services, tx, donationId, { reason: 'account_deleted' })) === 'shipped')
      throw changed;
  }
}

export async function startDeletion(
  services: Services,
  userId: string,
  choices?: GiftChoices,
): Promise<DeletionRequest> {
  const request = { id: randomUUID(), userId, requestedAt: services.clock.now() };
  const refunds = await services.transaction(async (tx) => {
    const user = await lockDonor(tx, userId);
    if (choices) await settleGifts(services, tx, userId, choices);
    await lockAccount(services, tx, request);
    return sealedRefundsOf(services, tx, user);
  });
  // Only after the commit, or a request that failed would be carried out at the next start.
  // The notice's job notes it too, and keeps trying.
  await note(services.settings, request, 'requested', refunds).catch((err: unknown) =>
    services.log.error({ err }, 'could not note a deletion request'),
  );
  return request;
}

export function withdrawDeletion(services: Services, token: string): Promise<void> {
  return services.transaction(async (tx) => {
    const requestId = requestIdIn(services.vault, token);
    const named = requestId === undefined ? undefined : await findRequest(tx, requestId);
    const request = named && (await lockUser(tx, named.userId)) && (await findRequest(tx, named.id));
    if (!request || services.clock.now() >= deletionDates(request.requestedAt).undoUntil) {
      throw linkSpent({ field: 'token' });
    }
    // Before the commit, so that no crash leaves a journal that would erase a donor who stayed.
    await note(services.settings, request, 'undone');
    await unlockAccount(services, tx, request.userId);
  });
}
