import { randomUUID } from 'node:crypto';
import { isPaid, type PaymentRequest } from '@hometown-tax/contract';
import { and, eq, sql } from 'drizzle-orm';
import { rawStatement, statement } from '../../platform/database';
import { found, problem } from '../../platform/problems';
import type { RateLimit } from '../../platform/rateLimits';
import type { Services } from '../../platform/services';
import { lockDonor } from '../../subjects/accounts/donors';
import { municipalities } from '../../subjects/catalogue/tables';
import { requireConfirmedWarnings } from '../../subjects/deduction/warnings';
import { toItsMunicipality } from '../../subjects/donations/records';
import { donations } from '../../subjects/donations/tables';
import { isOverdue } from '../../subjects/donations/timeLimit';
import { type Attempt, openAttemptOf, toOpenAttempt } from '../../subjects/payments/attempts';
import { CHARGE_TIMEOUT_MS, isInFlight, nextCheck } from '../../subjects/payments/attemptStates';
import type { CapturedCharge, CardSource } from '../../subjects/payments/cardProcessor';
import {
  recordKeyAfter,
  releaseKey,
  replayOf,
  type RequestKey,
  storeReply,
  toRecordOfKey,
  untilDecided,
} from '../../subjects/payments/idempotency';
import { acceptsCardFields } from '../../subjects/payments/pageRoutes';
import { askProcessor } from '../../subjects/payments/processor';
import { idempotencyRecords, paymentAttempts } from '../../subjects/payments/tables';
import { expireDonation } from './deadlines';
import { type DonationReply, donationReply, present, type Reader } from './donationReply';
import { recordPayment, resolveAttempt, settleAttempt } from './settleAttempt';

const value = sql.placeholder;

/** Against trying out stolen cards. An attempt that pays is not counted. */
const paymentAttemptLimit: RateLimit = { name: 'payment', attempts: 20, seconds: 600 };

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
      donation: {
        id: donations.id,
        state: donations.state,
        receiptNo: donations.receiptNo,
        amount: donations.amount,
        payBy: donations.payBy,
        municipalityCode: municipalities.code,
      },
      openAttempt: paymentAttempts,
      record: idempotencyRecords,
      keyIsUnused: sql<boolean>`exists (
        select from payment_attempts where id = idempotency_records.attempt_id and status = 'voided')`,
    })
    .from(donations)
    .innerJoin(municipalities, toItsMunicipality)
    .leftJoin(paymentAttempts, toOpenAttempt)
    .leftJoin(idempotencyRecords, toRecordOfKey)
    .where(and(eq(donations.id, value('donationId')), eq(donations.userId, value('userId')))),
);

type Payable = Awaited<ReturnType<typeof readFacts>>[number]['donation'];

const writeAttempt = rawStatement(sql`
  with payable as (
    update donations set state = 'pending_payment'
    where id = ${value('donationId')} and pay_by > ${value('now')}::timestamptz
    returning id, user_id
  ), started as (
    insert into payment_attempts (id, user_id, donation_id, status, created_at, check_at)
    select ${value('attemptId')}::uuid, user_id, id, 'sent', ${value('now')}, ${value('checkAt')} from payable
    returning id
  ), recorded as (${recordKeyAfter('started')})
  select id from started`);

interface Payment extends Reader {
  donationId: string;
  source: CardSource;
  acknowledged: PaymentRequest['acknowledgedWarnings'];
  key: RequestKey;
}

/** Undefined if the donation stopped being payable a moment ago. */
async function startAttempt(
  services: Services,
  payment: Payment,
  donation: Payable,
): Promise<Attempt | undefined> {
  const { donor, donationId, acknowledged, key } = payment;
  const now = services.clock.now();
  const attempt: Attempt = { id: randomUUID(), userId: donor.id, donationId, status: 'sent', createdAt: now };
  const checkAt = nextCheck('sent', now, now);
  const values = { ...key, donationId, now, checkAt, userId: donor.id, attemptId: attempt.id, reply: null };
  if (acknowledged === undefined) return (await writeAttempt(services.db, values))[0] ? attempt : undefined;

  const { written } = await services.transaction(async (tx) => {
    await Promise.all([
      lockDonor(tx, donor.id),
      requireConfirmedWarnings(services, tx, { donor, donation, acknowledged }),
    ]);
    return { written: writeAttempt.queue(tx, values) };
  });
  return (await written).rows[0] ? attempt : undefined;
}

/** The donation as it stands, which is kept for a repeat of the request once there is an outcome. */
async function currentReply(services: Services, payment: Payment): Promise<DonationReply> {
  const reply = await donationReply(services, services.db, payment);
  if (reply.state !== 'pending_payment') {
    await services.transaction(async (tx) => storeReply(tx, payment.donor, payment.key, reply));
  }
  return reply;
}

/** Undefined if something else recorded the charge first, or it came too late. */
function replyToCapture(
  services: Services,
  payment: Payment,
  attempt: Attempt,
  captured: CapturedCharge,
): Promise<DonationReply | undefined> {
  return services.transaction(async (tx) => {
    const paid = await recordPayment(services, tx, attempt, captured);
    if (!paid) return undefined;
    const reply = present(paid, payment, paid.parties);
    storeReply(tx, payment.donor, payment.key, reply);
    return reply;
  });
}

async function charge(
  services: Services,
  payment: Payment,
  donation: Payable,
): Promise<DonationReply | undefined> {
  const { donor, language, source } = payment;
  await services.limiter.consume(paymentAttemptLimit, donor.id);
  const attempt = await startAttempt(services, payment, donation);
  if (!attempt) return undefined;

  const request = {
    id: attempt.id,
    amount: donation.amount,
    receiptNo: donation.receiptNo,
    source,
    language,
  };
  const outcome = await askProcessor(services, CHARGE_TIMEOUT_MS, (processor) => processor.charge(request));
  if (outcome?.status !== 'paid') {
    await settleAttempt(services, attempt, outcome ?? { status: 'pending' });
    return currentReply(services, payment);
  }
  const reply = await replyToCapture(services, payment, attempt, outcome);
  if (!reply) return currentReply(services, payment);
  await services.limiter.refund(paymentAttemptLimit, donor.id);
  return reply;
}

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

async function tryToPay(services: Services, payment: Payment): Promise<DonationReply | undefined> {
  const { donor, donationId, key } = payment;
  const facts = await readFacts(services.db, { ...key, donationId, userId: donor.id });
  const { donation, openAttempt, record, keyIsUnused } = found(facts[0]);
  const replay = replayOf<DonationReply>(donor, key, record);
  if (replay) return replay;

  if (donation.state === 'cancelled') throw closed();
  if (isPaid(donation.state)) return currentReply(services, payment);
  if (record && keyIsUnused) await releaseKey(services, record);
  else if (openAttempt && (!record || record.attemptId === openAttempt.id)) {
    return awaitAttempt(services, payment, openAttempt, record !== null);
  } else if (record) return currentReply(services, payment);
  else if (isOverdue(donation, services.clock.now())) await expireDonation(services, donationId);
  else return charge(services, payment, donation);
  return undefined;
}

export function payForDonation(
  services: Services,
  call: Reader & { donationId: string; key: RequestKey },
  { card, token = '', acknowledgedWarnings }: PaymentRequest,
): Promise<DonationReply> {
  if (card && !acceptsCardFields(services.settings)) throw tokensOnly({ field: 'card' });
  const payment = { ...call, source: card ? { card } : { token }, acknowledged: acknowledgedWarnings };
  return untilDecided(() => tryToPay(services, payment));
}
