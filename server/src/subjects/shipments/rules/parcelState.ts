import { japanDay, type DonationState, type ParcelEnding, type ParcelStatus } from '@hometown-tax/contract';
import { hasShipped, isWithCarrier } from './journey';

interface ParcelState {
  status: ParcelStatus;
  endedAs: ParcelEnding | null;
}

export const isUnshipped = ({ status, endedAs }: ParcelState): boolean =>
  endedAs === null && !hasShipped(status);

export const isLate = ({ status, endedAs, dueTo }: ParcelState & { dueTo: string }, now: Date): boolean =>
  endedAs === null && status !== 'delivered' && status !== 'returned' && dueTo < japanDay(now);

export const canReceive = ({ status, endedAs }: ParcelState): boolean =>
  endedAs === null && isWithCarrier(status);

export const canReport = (parcel: ParcelState & { dueTo: string }, now: Date): boolean =>
  parcel.endedAs === null && (hasShipped(parcel.status) || isLate(parcel, now));

export const canResend = ({ status, endedAs }: ParcelState): boolean =>
  hasShipped(status) && (endedAs === null || endedAs === 'not_resent');

/** The re-send of a replaced parcel, while it has not left. */
export function unshippedResendOf<Parcel extends ParcelState & { round: number; number: number }>(
  parcel: Parcel,
  all: readonly Parcel[],
): Parcel | undefined {
  const resend = all.find(
    ({ round, number, endedAs }) =>
      round === parcel.round && number > parcel.number && endedAs !== 'cancelled',
  );
  return resend && isUnshipped(resend) ? resend : undefined;
}

/**
 * A paid donation is shipped from its first parcel, and delivered once each round has had one arrive.
 * A round that was returned and is not sent again does not hold up the others.
 */
export function donationStateOf(parcels: readonly (ParcelState & { round: number })[]): DonationState {
  const arrivedRounds = new Set(
    parcels.filter(({ status }) => status === 'delivered').map(({ round }) => round),
  );
  const isToCome = parcels.some(({ round, endedAs }) => endedAs === null && !arrivedRounds.has(round));
  if (arrivedRounds.size > 0 && !isToCome) return 'delivered';
  if (parcels.some(({ status }) => hasShipped(status))) return 'shipped';
  return parcels.some(({ status }) => status === 'preparing') ? 'preparing' : 'paid';
}

/** Exported, or its label is printed: it may leave before we hear of it. */
export const isWithSupplier = (parcel: { exportId: string | null; nextEventAt: Date | null }): boolean =>
  parcel.exportId !== null || parcel.nextEventAt !== null;

export const awaitsCancellation = ({ cancelRequest }: { cancelRequest: string | null }): boolean =>
  cancelRequest === 'open' || cancelRequest === 'by_operator';
