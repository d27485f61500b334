import {
  japanDay,
  type delivery,
  type parcel as parcelSchema,
  type parcelSummary,
  type trackedParcel,
} from '@hometown-tax/contract';
import type { z } from 'zod';
import type { Db } from '../../platform/database';
import type { Services } from '../../platform/services';
import type { DonorKey } from '../../platform/vault';
import { journeyOfParcel, parcelRecordsOf, type ParcelRecord } from './parcelRecords';
import { carrierLinks } from './rules/carriers';
import { canReceive, canReport, isLate, isUnshipped, isWithSupplier } from './rules/parcelState';
import { stepsOf } from './rules/steps';
import type { ParcelRow } from './tables';

export type DeliveryView = z.input<typeof delivery>;

export function summaryView(parcel: Omit<ParcelRow, 'queue'>, now: Date): z.input<typeof parcelSummary> {
  const { id, donationId, number, reference, round, rounds, temperature, dueFrom, dueTo } = parcel;
  const { status, endedAs, statusAt, updatedAt, carrier, holdUntil } = parcel;
  return {
    holdUntil: endedAs ? null : holdUntil,
    isResend: number > rounds,
    late: isLate(parcel, now),
    ...{ id, donationId, number, reference, round, rounds, temperature, dueFrom, dueTo },
    ...{ status, endedAs, statusAt, updatedAt, carrier },
  };
}

export function trackedView(parcel: ParcelRecord, key: DonorKey, now: Date): z.input<typeof trackedParcel> {
  const carrierTrackingNo = parcel.trackingNo && key.open(parcel.trackingNo);
  return {
    carrierTrackingNo,
    shipsOn: isUnshipped(parcel) && parcel.nextEventAt ? japanDay(parcel.nextEventAt) : null,
    withSupplier: isWithSupplier(parcel),
    steps: stepsOf(journeyOfParcel(parcel), parcel.createdAt, parcel.endedAs !== null),
    ...summaryView(parcel, now),
    ...carrierLinks(parcel.carrier, carrierTrackingNo),
  };
}

export const parcelView = (parcel: ParcelRecord, key: DonorKey, now: Date): z.input<typeof parcelSchema> => ({
  preferences: key.open(parcel.preferences),
  requestedPreferences: parcel.requestedPreferences && key.open(parcel.requestedPreferences),
  problemReported: parcel.problemReported,
  canChange: isUnshipped(parcel),
  canReceive: canReceive(parcel),
  canReport: !parcel.problemReported && canReport(parcel, now),
  ...trackedView(parcel, key, now),
});

const timelineView = (records: readonly ParcelRecord[]): DeliveryView['timeline'] =>
  records
    .flatMap((parcel) =>
      journeyOfParcel(parcel).entries.map((entry) => ({ ...entry, parcel: parcel.number })),
    )
    .sort((a, b) => a.occurredAt.getTime() - b.occurredAt.getTime());

const donorsRequest = (request: ParcelRow['cancelRequest']): DeliveryView['cancelRequest'] =>
  request === 'by_operator' ? null : request;

export const deliveryView = (records: readonly ParcelRecord[], key: DonorKey, now: Date): DeliveryView => ({
  timeline: timelineView(records),
  parcels: records.map((parcel) => parcelView(parcel, key, now)),
  cancelRequest: donorsRequest(records[0]?.cancelRequest ?? null),
});

/** A donation's timeline and parcels, for its donor. */
export const deliveryOf = async (
  { clock }: Services,
  db: Db,
  donationId: string,
  key: DonorKey,
): Promise<DeliveryView> => deliveryView(await parcelRecordsOf(db, [donationId]), key, clock.now());

export const timelineOf = async (db: Db, donationId: string): Promise<DeliveryView['timeline']> =>
  timelineView(await parcelRecordsOf(db, [donationId]));
