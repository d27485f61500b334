import { z } from 'zod';
import { addressFields, type AddressFields } from '../accounts/addresses';
import { temperature } from '../catalogue/shipping';
import { day, id, rule, timestamp } from '../core';
import { carrier, parcelEnding, parcelStatus, shipmentStatus, timeSlot } from './vocabulary';

const timelineEntry = z.object({
  status: shipmentStatus,
  occurredAt: timestamp,
  /** The source gave a date and no time. */
  dayOnly: z.boolean(),
  /** The carrier's own word for the status. */
  carrierWord: z.string().nullable(),
  /** The parcel's `number`. */
  parcel: z.int(),
});

const parcelStep = z.object({
  status: parcelStatus,
  progress: z.enum(['done', 'current', 'coming']),
  occurredAt: timestamp.nullable(),
  dayOnly: z.boolean(),
  carrierWord: z.string().nullable(),
});
export type ParcelStep = z.output<typeof parcelStep>;

export const awayPeriod = z
  .object({ from: day, to: day })
  .check(
    rule(
      ({ from, to }) => from <= to,
      { ja: '終了日は開始日以降にしてください。', en: 'The last day cannot be before the first.' },
      'to',
    ),
  );

export const isSameAddress = (a: AddressFields, b: AddressFields): boolean =>
  addressFields.keyof().options.every((field) => (a[field] ?? '') === (b[field] ?? ''));

export const parcelPreferences = z.object({
  address: addressFields,
  /** The saved address that `address` was copied from. */
  addressId: id.nullable(),
  timeSlot,
  awayPeriods: z.array(awayPeriod),
});
export type ParcelPreferences = z.output<typeof parcelPreferences>;

/** What every list shows of a parcel. */
export const parcelSummary = z.object({
  id,
  donationId: id,
  /** Counts a donation's parcels from 1, re-sends included. */
  number: z.int(),
  reference: z.string(),
  /** Which of a recurring gift's `rounds` this is. A re-send keeps the round of the parcel it replaces. */
  round: z.int(),
  rounds: z.int(),
  isResend: z.boolean(),
  temperature,
  dueFrom: z.string(),
  dueTo: z.string(),
  late: z.boolean(),
  status: parcelStatus,
  endedAs: parcelEnding.nullable(),
  /** When the event behind `status` happened. */
  statusAt: timestamp.nullable(),
  /** When we last heard anything of it. */
  updatedAt: timestamp,
  carrier: carrier.nullable(),
  /** After a missed delivery, the last day that the carrier keeps it. */
  holdUntil: z.string().nullable(),
});
export type ParcelSummary = z.output<typeof parcelSummary>;

/** A parcel without its address. */
export const trackedParcel = parcelSummary.extend({
  carrierTrackingNo: z.string().nullable(),
  trackingUrl: z.string().nullable(),
  redeliveryUrl: z.string().nullable(),
  /** The date of a label printed ahead. */
  shipsOn: z.string().nullable(),
  /** The supplier has it, so a cancellation or a change is a request. */
  withSupplier: z.boolean(),
  steps: z.array(parcelStep),
});

export const parcel = trackedParcel.extend({
  preferences: parcelPreferences,
  /** A change that waits for the operator. */
  requestedPreferences: parcelPreferences.nullable(),
  problemReported: z.boolean(),
  canChange: z.boolean(),
  canReceive: z.boolean(),
  canReport: z.boolean(),
});
export type Parcel = z.output<typeof parcel>;

/** The delivery's part of a donation. */
export const delivery = z.object({
  /** Every parcel's events, oldest first. */
  timeline: z.array(timelineEntry),
  parcels: z.array(parcel),
  /** The donor's latest request to cancel a gift that a supplier already has. */
  cancelRequest: z.enum(['open', 'declined']).nullable(),
});
export type Delivery = z.output<typeof delivery>;
