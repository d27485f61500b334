import { randomUUID } from 'node:crypto';
import { isPaid, type PaymentRequest } from '@hometown-tax/contract';
import { and, eq, sql } from 'drizzle-orm';
import { type Db, rawStatement, statement } from '../../platform/database';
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
import type { CardSource } from '../../subjects/payments/cardProcessor';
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
import { resolveAttempt, settleAttempt } from './settleAttempt';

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
  const attempt: Attempt = { id: randomUUID(), donationId, status: 'sent', createdAt: now };
  const values = { ...key, donationId, now, userId: donor.id, attemptId: attempt.id, reply: null };
  const write = async (db: Db): Promise<Attempt | undefined> =>
    (await writeAttempt(db, { ...values, checkAt: nextCheck('sent', now, now) })).length > 0
      ? attempt
      : undefined;

  if (acknowledged === undefined) return write(services.db);
  return services.transaction(async (tx) => {
    await lockDonor(tx, donor.id);
    await requireConfirmedWarnings(services, tx, { donor, donation, acknowledged });
    return write(tx);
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
  const paid = await settleAttempt(services, attempt, outcome ?? { status: 'pending' });
  if (!paid) return donationReply(services, services.db, payment);
  await services.limiter.refund(paymentAttemptLimit, donor.id);
  return present(paid, payment);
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
  return donationReply(services, services.db, payment);
}

async function tryToPay(services: Services, payment: Payment): Promise<DonationReply | undefined> {
  const { donor, donationId, key } = payment;
  const facts = await readFacts(services.db, { ...key, donationId, userId: donor.id });
  const { donation, openAttempt, record, keyIsUnused } = found(facts[0]);
  const replay = replayOf<DonationReply>(donor, key, record);
  if (replay) return replay;

  if (donation.state === 'cancelled') throw closed();
  let reply: DonationReply | undefined;
  if (isPaid(donation.state)) reply = await donationReply(services, services.db, payment);
  else if (record && keyIsUnused) await releaseKey(services, record);
  else if (openAttempt && (!record || record.attemptId === openAttempt.id)) {
    reply = await awaitAttempt(services, payment, openAttempt, record !== null);
  } else if (record) reply = await donationReply(services, services.db, payment);
  else if (isOverdue(donation, services.clock.now())) await expireDonation(services, donationId);
  else reply = await charge(services, payment, donation);

  if (reply && reply.state !== 'pending_payment') await storeReply(services, donor, key, reply);
  return reply;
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
