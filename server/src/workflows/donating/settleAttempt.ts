import { japanYear, type RefusalCode } from '@hometown-tax/contract';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { grantPoints } from '../../subjects/campaigns/points';
import { countSale } from '../../subjects/catalogue/sales';
import { lockDonation, type LockedDonation, moveDonation } from '../../subjects/donations/records';
import { payByAfterFirstRefusal } from '../../subjects/donations/timeLimit';
import { type Attempt, moveAttempt } from '../../subjects/payments/attempts';
import { isInFlight } from '../../subjects/payments/attemptStates';
import type { CapturedCharge, Charge } from '../../subjects/payments/cardProcessor';
import { askProcessor } from '../../subjects/payments/processor';
import { queueRefund } from '../../subjects/payments/refunds';
import { scheduleParcels } from '../../subjects/shipments/schedule';
import { type DonationView, untouched } from './donationReply';

const QUESTION_TIMEOUT_MS = 4000;

const lockItsDonation = async (tx: Tx, { donationId }: Attempt): Promise<LockedDonation | undefined> =>
  donationId === null ? undefined : lockDonation(tx, donationId);

async function recordPayment(
  services: Services,
  tx: Tx,
  attempt: Attempt,
  { reference, chargedAt: paidAt }: CapturedCharge,
): Promise<DonationView | undefined> {
  const now = services.clock.now();
  const locked = await lockItsDonation(tx, attempt);
  const { userId, parties, payBy } = locked?.donation ?? {};
  // Only an unpaid donation has a time limit, so this also catches one that is cancelled or paid already.
  if (!locked?.wrappedKey || !userId || !parties || !payBy || paidAt > payBy) {
    if (await moveAttempt(tx, attempt, 'refund_due', now)) await queueRefund(services, tx, attempt.id);
    return undefined;
  }
  if (!(await moveAttempt(tx, attempt, 'paid', now))) return undefined;

  const { id: donationId, amount, giftId, receiptNo, addressId, shippingTerms } = locked.donation;
  const earned = await grantPoints(services, tx, { userId, donationId, amount, paidAt });
  const donation = await moveDonation(tx, locked.donation, 'paid', {
    paidAt,
    fiscalYear: japanYear(paidAt),
    paymentRef: reference,
    campaignEntryId: earned?.campaignEntryId ?? null,
  });
  const key = services.vault.donorKey(locked.wrappedKey);
  const address = key.open(parties).deliveryAddress;
  const municipalityName = locked.municipality.prefecture + locked.municipality.name;
  const parcels = {
    donationId,
    userId,
    receiptNo,
    paidAt,
    addressId,
    address,
    gift: shippingTerms,
    key,
    municipalityName,
  };
  const delivery = await scheduleParcels(services, tx, parcels);
  // Last, since every payment for this gift waits on the row that it writes.
  await countSale(tx, { giftId, paidAt, change: 1 });
  return { ...untouched, municipality: locked.municipality, donation, delivery, points: earned?.points ?? 0 };
}

async function recordRefusal(
  { clock }: Services,
  tx: Tx,
  attempt: Attempt,
  refusalCode: RefusalCode,
): Promise<void> {
  const now = clock.now();
  const donation = (await lockItsDonation(tx, attempt))?.donation;
  const isNews = await moveAttempt(tx, attempt, 'refused', now);
  if (!isNews || donation?.state !== 'pending_payment' || !donation.payBy) return;
  const payBy = donation.refusalCode ? donation.payBy : payByAfterFirstRefusal(donation.payBy, now);
  await moveDonation(tx, donation, 'payment_failed', { refusalCode, payBy });
}

/**
 * Records what the processor said of an attempt. The same news twice, or old news, changes nothing.
 * Returns the donation if this very call paid it.
 */
export async function settleAttempt(
  services: Services,
  attempt: Attempt,
  charge: Charge,
): Promise<DonationView | undefined> {
  const { db, clock, transaction } = services;
  if (charge.status === 'paid') return transaction((tx) => recordPayment(services, tx, attempt, charge));
  if (charge.status === 'refused')
    await transaction((tx) => recordRefusal(services, tx, attempt, charge.code));
  else if (charge.status === 'challenge')
    await moveAttempt(db, attempt, 'challenge', clock.now(), charge.challengeUrl);
  else await moveAttempt(db, attempt, charge.status === 'pending' ? 'unknown' : charge.status, clock.now());
  return undefined;
}

/** Asks the processor about an attempt. With `close`, a charge that is still open there is voided. */
export async function resolveAttempt(
  services: Services,
  attempt: Attempt,
  { close }: { close: boolean },
): Promise<void> {
  let charge = await askProcessor(services, QUESTION_TIMEOUT_MS, (processor) => processor.lookUp(attempt.id));
  if (charge === null || charge?.status === 'challenge' || charge?.status === 'pending') {
    if (isInFlight(attempt, services.clock.now())) return;
    // A charge that the processor has never seen was lost on its way, so nobody is waiting for it.
    if (close || charge === null) {
      charge = await askProcessor(services, QUESTION_TIMEOUT_MS, (processor) => processor.void(attempt.id));
    }
  }
  if (charge) await settleAttempt(services, attempt, charge);
}
