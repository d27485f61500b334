import type { CapturedCharge } from '../../platform/cards/cardProcessor';
import type { Services } from '../../platform/services';
import type { Attempt } from '../../subjects/payments/attempts';
import { CHARGE_TIMEOUT_MS } from '../../subjects/payments/attemptStates';
import { storeReply } from '../../subjects/payments/idempotency';
import { askProcessor } from '../../subjects/payments/processor';
import { type DonationReply, donationReply, present } from './donationReply';
import { recordPayment, settleAttempt } from './settleAttempt';
import { type Payment, startAttempt } from './startAttempt';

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

/** Undefined if no attempt could be started. */
export async function chargeCard(services: Services, payment: Payment): Promise<DonationReply | undefined> {
  const { language, source } = payment;
  const started = await startAttempt(services, payment);
  if (!started) return undefined;

  const { attempt, donation } = started;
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
