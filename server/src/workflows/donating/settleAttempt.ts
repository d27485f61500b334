import { japanYear, type RefusalCode } from '@hometown-tax/contract';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { grantPoints, lockEntriesInForce } from '../../subjects/campaigns/points';
import { countSale } from '../../subjects/catalogue/sales';
import { lockDonation, type LockedDonation, moveDonation } from '../../subjects/donations/records';
import type { Parties } from '../../subjects/donations/tables';
import { payByAfterFirstRefusal } from '../../subjects/donations/timeLimit';
import { type Attempt, moveAttempt } from '../../subjects/payments/attempts';
import { isInFlight } from '../../subjects/payments/attemptStates';
import type { CapturedCharge, Charge } from '../../platform/cards/cardProcessor';
import { askProcessor } from '../../subjects/payments/processor';
import { refundAttempt } from '../../subjects/payments/refunds';
import { scheduleParcels } from '../../subjects/shipments/schedule';
import { type DonationView, untouched } from './donationReply';

const QUESTION_TIMEOUT_MS = 4000;

const lockItsDonation = async (tx: Tx, { donationId }: Attempt): Promise<LockedDonation | undefined> =>
  donationId === null ? undefined : lockDonation(tx, donationId);

export interface PaidView extends DonationView {
  parties: Parties;
}

/** Returns the donation if this very call paid it. Two round trips: the locks, then the writes with the commit. */
export async function recordPayment(
  services: Services,
  tx: Tx,
  attempt: Attempt,
  { reference, chargedAt: paidAt }: CapturedCharge,
): Promise<PaidView | undefined> {
  const [locked, isNews, entries] = await Promise.all([
    lockItsDonation(tx, attempt),
    moveAttempt(tx, attempt, 'paid', services.clock.now()),
    lockEntriesInForce(tx, attempt.userId, paidAt),
  ]);
  if (!isNews) return undefined;
  const { userId, parties: sealedParties, payBy } = locked?.donation ?? {};
  // Only an unpaid donation has a time limit, so this also catches one that is cancelled or paid already.
  if (!locked?.wrappedKey || !userId || !sealedParties || !payBy || paidAt > payBy) {
    await refundAttempt(services, tx, attempt.id);
    return undefined;
  }

  const { municipality } = locked;
  const { id: donationId, amount, giftId, receiptNo, addressId, shippingTerms } = locked.donation;
  const earned = await grantPoints(services, tx, { userId, donationId, amount }, entries);
  const donation = moveDonation(tx, locked.donation, 'paid', {
    paidAt,
    fiscalYear: japanYear(paidAt),
    paymentRef: reference,
    campaignEntryId: earned?.campaignEntryId ?? null,
  });
  const key = services.vault.donorKey(locked.wrappedKey);
  const parties = key.open(sealedParties);
  const delivery = scheduleParcels(services, tx, {
    donationId,
    userId,
    receiptNo,
    paidAt,
    addressId,
    address: parties.deliveryAddress,
    gift: shippingTerms,
    key,
    municipalityName: municipality.prefecture + municipality.name,
  });
  countSale(tx, { giftId, paidAt, change: 1 });
  return { municipality, donation, parties, ...untouched, delivery, points: earned?.points ?? 0 };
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
  moveDonation(tx, donation, 'payment_failed', { refusalCode, payBy });
}

/** Records what the processor said of an attempt. The same news twice, or old news, changes nothing. */
export async function settleAttempt(services: Services, attempt: Attempt, charge: Charge): Promise<void> {
  const { db, clock, transaction } = services;
  if (charge.status === 'paid') await transaction((tx) => recordPayment(services, tx, attempt, charge));
  else if (charge.status === 'refused')
    await transaction((tx) => recordRefusal(services, tx, attempt, charge.code));
  else if (charge.status === 'challenge')
    await moveAttempt(db, attempt, 'challenge', clock.now(), charge.challengeUrl);
  else await moveAttempt(db, attempt, charge.status === 'pending' ? 'unknown' : charge.status, clock.now());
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
