import { randomUUID } from 'node:crypto';
import type { PaymentRequest, Yen } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { rawStatement } from '../../platform/database';
import type { Services } from '../../platform/services';
import { lockDonor } from '../../subjects/accounts/donors';
import { requireConfirmedWarnings } from '../../subjects/deduction/warnings';
import type { Attempt } from '../../subjects/payments/attempts';
import { CHARGE_TIMEOUT_MS, nextCheck } from '../../subjects/payments/attemptStates';
import type { CapturedCharge, CardSource } from '../../platform/cards/cardProcessor';
import { recordKeyAfter, type RequestKey, storeReply } from '../../subjects/payments/idempotency';
import { askProcessor } from '../../subjects/payments/processor';
import { type DonationReply, donationReply, present, type Reader } from './donationReply';
import { recordPayment, settleAttempt } from './settleAttempt';

const value = sql.placeholder;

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

interface Payable {
  id: string;
  receiptNo: string;
  amount: Yen;
  municipalityCode: string;
}

export interface Payment extends Reader {
  donationId: string;
  source: CardSource;
  acknowledged: PaymentRequest['acknowledgedWarnings'];
  key: RequestKey;
}

async function startAttempt(
  services: Services,
  payment: Payment,
  donation: Payable,
): Promise<Attempt | undefined> {
  const { donor, donationId, acknowledged, key } = payment;
  const now = services.clock.now();
  const attempt: Attempt = { id: randomUUID(), userId: donor.id, donationId, status: 'sent', createdAt: now };
  const checkAt = nextCheck('sent', now, now);
  const values = { donationId, now, checkAt, userId: donor.id, attemptId: attempt.id, reply: null, ...key };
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
export async function currentReply(services: Services, payment: Payment): Promise<DonationReply> {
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

/** Makes a new attempt. Undefined if the donation stopped being payable a moment ago. */
export async function chargeCard(
  services: Services,
  payment: Payment,
  donation: Payable,
): Promise<DonationReply | undefined> {
  const { language, source } = payment;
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
  return (await replyToCapture(services, payment, attempt, outcome)) ?? currentReply(services, payment);
}
