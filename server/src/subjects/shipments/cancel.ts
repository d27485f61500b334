import type { CancelReason } from '@hometown-tax/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db, Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { DonorKey } from '../../platform/vault';
import { raiseAttention, settleAttention } from './attention';
import { hasShipped } from './rules/journey';
import { awaitsCancellation, isWithSupplier } from './rules/parcelState';
import { attentionItems, parcels, type ParcelRow } from './tables';

export interface Cancellation {
  reason: CancelReason;
  /** Stops even the parcels that a supplier holds, so this is no longer only a request. */
  supplierAgreed?: true;
  /** Makes it a request though the parcels show no export, which a restored database may have lost. */
  supplierHasIt?: true;
}

type Cancellability = 'possible' | 'by_request' | 'impossible';

function cancellabilityOf(rows: readonly ParcelRow[], now: Date): Cancellability {
  const hasLeft = ({ status, endedAs, nextEventAt }: ParcelRow): boolean =>
    hasShipped(status) || endedAs === 'replaced' || (nextEventAt !== null && nextEventAt <= now);
  if (rows.some(hasLeft)) return 'impossible';
  return rows.some(isWithSupplier) ? 'by_request' : 'possible';
}

/**
 * Stops a donation's parcels, or asks the operator to when a supplier has one. The caller holds the
 * donation's lock, which every event takes too: that is why exactly one of a cancel and a shipment wins.
 */
export async function cancelParcels(
  services: Services,
  tx: Tx,
  donation: { id: string; userId: string; key: DonorKey },
  { reason, supplierAgreed, supplierHasIt }: Cancellation,
): Promise<'cancelled' | 'requested' | 'shipped'> {
  const now = services.clock.now();
  const ofDonation = eq(parcels.donationId, donation.id);
  const rows = await tx.select().from(parcels).where(ofDonation);
  if (rows.length === 0) return 'cancelled';

  const cancellability = cancellabilityOf(rows, now);
  if (cancellability === 'impossible') return 'shipped';
  const itsItems = eq(attentionItems.donationId, donation.id);
  if ((cancellability === 'by_request' || supplierHasIt) && !supplierAgreed) {
    const request = reason === 'operator' ? 'by_operator' : 'open';
    if (rows.some(({ cancelRequest }) => cancelRequest === 'open' || cancelRequest === request))
      return 'requested';
    // The donor's own request takes the place of an operator's, so that they hear the answer.
    if (rows.some(awaitsCancellation))
      await settleAttention(services, tx, itsItems, ['cancel_request'], 'lapsed');
    await tx.update(parcels).set({ cancelRequest: request }).where(ofDonation);
    const detail = donation.key.seal({ cancelReason: reason });
    await raiseAttention(services, tx, [
      { kind: 'cancel_request', userId: donation.userId, donationId: donation.id, detail },
    ]);
    return 'requested';
  }

  await tx
    .update(parcels)
    .set({
      endedAs: 'cancelled',
      cancelRequest: null,
      requestedPreferences: null,
      problemReported: false,
      updatedAt: now,
    })
    .where(ofDonation);
  await settleAttention(
    services,
    tx,
    itsItems,
    ['cancel_request', 'change_request', 'problem_report'],
    'lapsed',
  );
  return 'cancelled';
}

export const openCancelRequestsOf = (db: Db, userId: string): Promise<{ donationId: string }[]> =>
  db
    .selectDistinct({ donationId: parcels.donationId })
    .from(parcels)
    .where(and(eq(parcels.userId, userId), inArray(parcels.cancelRequest, ['open', 'by_operator'])));

interface GiftOnTheWay {
  donationId: string;
  /** The end of the last outstanding parcel's window. */
  expectedBy: string;
  cancel: Cancellability;
}

/** The donor's donations with a parcel still to come. A returned parcel is not coming unless it is sent again. */
export async function giftsOnTheWay({ clock }: Services, db: Db, userId: string): Promise<GiftOnTheWay[]> {
  const rows = await db.select().from(parcels).where(eq(parcels.userId, userId)).orderBy(parcels.dueTo);
  const lastDue = new Map(rows.filter(({ queue }) => queue).map((row) => [row.donationId, row.dueTo]));
  return [...lastDue].map(([donationId, expectedBy]) => ({
    donationId,
    expectedBy,
    cancel: cancellabilityOf(
      rows.filter((row) => row.donationId === donationId),
      clock.now(),
    ),
  }));
}
