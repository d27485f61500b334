import { isPaid, type PaymentRequest } from '@hometown-tax/contract';
import { and, eq, sql } from 'drizzle-orm';
import { statement } from '../../platform/database';
import { found, problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { donations } from '../../subjects/donations/tables';
import { isOverdue } from '../../subjects/donations/timeLimit';
import { limitReachedSince, refusePastLimit, windowStartOf } from '../../subjects/payments/attemptLimit';
import { type Attempt, openAttemptOf, toOpenAttempt } from '../../subjects/payments/attempts';
import { isInFlight } from '../../subjects/payments/attemptStates';
import {
  releaseKey,
  replayOf,
  type RequestKey,
  toRecordOfKey,
  untilDecided,
} from '../../subjects/payments/idempotency';
import { idempotencyRecords, paymentAttempts } from '../../subjects/payments/tables';
import { chargeCard, currentReply } from './chargeCard';
import { expireDonation } from './deadlines';
import type { DonationReply, Reader } from './donationReply';
import { resolveAttempt } from './settleAttempt';
import type { Payment } from './startAttempt';

const value = sql.placeholder;

const tokensOnly = problem(422, 'token_required', {
  ja: 'カード情報は決済会社の入力画面でご入力ください。',
  en: "Enter the card on the processor's page, and send its token.",
});

const inProgress = problem(409, 'payment_in_progress', {
  ja: 'この寄付のお支払いを処理しています。しばらくお待ちください。',
  en: 'A payment for this donation is being processed. Please wait a moment.',
});

const closed = problem(409, 'donation_cancelled', {
  ja: 'この寄付はキャンセルされたか、お支払い期限を過ぎています。もう一度お申し込みください。',
  en: 'This donation was cancelled or ran out of time. Please apply again.',
});

const readFacts = statement((db) =>
  db
    .select({
      donation: { state: donations.state, payBy: donations.payBy },
      openAttempt: paymentAttempts,
      record: idempotencyRecords,
      limitReachedSince,
      keyIsUnused: sql<boolean>`exists (
        select from payment_attempts where id = idempotency_records.attempt_id and status = 'voided')`,
    })
    .from(donations)
    .leftJoin(paymentAttempts, toOpenAttempt)
    .leftJoin(idempotencyRecords, toRecordOfKey)
    .where(and(eq(donations.id, value('donationId')), eq(donations.userId, value('userId')))),
);

/** Undefined once the attempt is closed. A repeat of the request that made it never voids it. */
async function awaitAttempt(
  services: Services,
  payment: Payment,
  attempt: Attempt,
  isRepeat: boolean,
): Promise<DonationReply | undefined> {
  await resolveAttempt(services, attempt, { close: !isRepeat });
  const open = await openAttemptOf(services.db, payment.donationId);
  if (!open) return undefined;
  if (isInFlight(open, services.clock.now())) throw inProgress({ retryAfterSeconds: 1 });
  return currentReply(services, payment);
}

/** Answers for whatever kept an attempt from starting. Undefined once that is out of the way. */
async function meetObstacle(services: Services, payment: Payment): Promise<DonationReply | undefined> {
  const { donor, donationId, key } = payment;
  const windowStart = windowStartOf(services);
  const facts = found(
    (await readFacts(services.db, { donationId, userId: donor.id, windowStart, ...key }))[0],
  );
  const { donation, openAttempt, record, keyIsUnused } = facts;
  const replay = replayOf<DonationReply>(donor, key, record);
  if (replay) return replay;

  if (donation.state === 'cancelled') throw closed();
  if (isPaid(donation.state)) return currentReply(services, payment);
  if (record && keyIsUnused) await releaseKey(services, record);
  else if (openAttempt && (!record || record.attemptId === openAttempt.id)) {
    return awaitAttempt(services, payment, openAttempt, record !== null);
  } else if (record) return currentReply(services, payment);
  else if (isOverdue(donation, services.clock.now())) await expireDonation(services, donationId);
  else refusePastLimit(services, facts.limitReachedSince);
  return undefined;
}

export function payForDonation(
  services: Services,
  call: Reader & { donationId: string; key: RequestKey },
  { card, token = '', acknowledgedWarnings }: PaymentRequest,
): Promise<DonationReply> {
  if (card && !services.cardFields.accepted) throw tokensOnly({ field: 'card' });
  const payment = { source: card ? { card } : { token }, acknowledged: acknowledgedWarnings, ...call };
  return untilDecided(async () => (await chargeCard(services, payment)) ?? meetObstacle(services, payment));
}
