import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  isPaid,
  MINUTE_MS,
  type Carrier,
  type EventOutcome,
  type EventSource,
  type ShipmentStatus,
} from '@hometown-tax/contract';
import { Problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import type { NewAttentionItem } from '../../subjects/shipments/attention';
import { standingEvents, type KnownEvent, type ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { journeyOf } from '../../subjects/shipments/rules/journey';
import { isRepeat, type Report } from '../../subjects/shipments/rules/repeats';
import { bareTrackingNo, trackingNoFault } from '../../subjects/shipments/rules/trackingNumber';
import type { ShipmentRecord } from './records';
import { badTrackingNo, eventInFuture, parcelNeeded, tooManyEvents, unknownParcel } from './refusals';

const MAX_EVENTS_PER_PARCEL = 200;
const MAX_DAYS_AHEAD = 366;
/** The reporter's clock may run a little ahead of ours. */
const CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** An event as someone reports it. */
export interface EventReport {
  donationId: string;
  /** A parcel's number, reference or id. */
  parcel?: number | string | null;
  status: ShipmentStatus;
  source: EventSource;
  /** Left out, it is now. */
  occurredAt?: Date | null;
  dayOnly?: boolean;
  carrierWord?: string | null;
  carrier?: Carrier | null;
  carrierTrackingNo?: string | null;
}

/** What a batch of reports comes to. The new events are also added to their parcels' records. */
export interface Intake {
  events: KnownEvent[];
  strays: NewAttentionItem[];
}

export const trackingHashOf = ({ vault }: Services, bareNumber: string): string =>
  vault.lookupHash('tracking-number', bareNumber).subarray(0, 16).toString('base64url');

/** An event that had happened when it was recorded stays past, even for a process whose clock is behind. */
export const isAhead = (
  { occurredAt, dayOnly, recordedAt }: Pick<KnownEvent, 'occurredAt' | 'dayOnly' | 'recordedAt'>,
  now: Date,
): boolean =>
  occurredAt.getTime() > Math.max(now.getTime(), recordedAt.getTime()) + (dayOnly ? 0 : CLOCK_SKEW_MS);

function parcelMeant(
  { parcels, receiptNo }: ShipmentRecord,
  named: EventReport['parcel'],
  facts: Report,
  now: Date,
): ParcelRecord | Problem {
  const { trackingHash } = facts;
  const name = String(named ?? '').toLowerCase();
  const exact = parcels.find(({ id, number, reference }) =>
    [id, String(number), reference.toLowerCase()].includes(name),
  );
  if (name && name !== receiptNo.toLowerCase()) return exact ?? unknownParcel({ field: 'parcel' });

  // The bare receipt number is also a first parcel's reference, and suppliers go on using it for its re-send.
  const [only, ...others] =
    parcels.length > 1
      ? parcels.filter(({ events }) =>
          events.some((event) => trackingHash && !event.retracted && event.trackingHash === trackingHash),
        )
      : parcels;
  if (only && others.length === 0) return only;
  const isPlain = exact && (exact.endedAs !== 'replaced' || isKnown(exact, facts, now));
  return isPlain ? exact : parcelNeeded({ field: 'parcel' });
}

function isKnown(parcel: ParcelRecord, facts: Report, now: Date): boolean {
  const events = standingEvents(parcel).filter((event) => !isAhead(event, now));
  return isRepeat(facts, parcel.events, { events, current: journeyOf(events, parcel.temperature).current });
}

function strayOf(
  { vault }: Services,
  record: ShipmentRecord,
  facts: Report,
  trackingNo: string | null,
  parcelId: string | null,
): NewAttentionItem {
  const { status, occurredAt, trackingHash } = facts;
  return {
    kind: record.state === 'cancelled' ? 'event_for_cancelled' : 'event_for_unpaid',
    userId: record.userId,
    donationId: record.id,
    parcelId,
    detail: record.key.seal({ event: { status, carrierTrackingNo: trackingNo } }),
    eventHash: vault.lookupHash(
      'stray-event',
      JSON.stringify([record.id, parcelId, status, occurredAt, trackingHash]),
    ),
  };
}

/** Decides what one report means for its donation. It writes nothing, so a preview and an import agree. */
export function takeReport(
  services: Services,
  intake: Intake,
  record: ShipmentRecord,
  report: EventReport,
  now: Date,
): EventOutcome | Problem {
  const { status, source, occurredAt = null, dayOnly = false, carrierWord = null, carrier = null } = report;
  const trackingNo = bareTrackingNo(report.carrierTrackingNo ?? '') || null;
  const fault = trackingNo && trackingNoFault(trackingNo, carrier);
  if (fault) return badTrackingNo({ field: 'carrierTrackingNo', wording: fault });

  const ahead = occurredAt !== null && isAhead({ occurredAt, dayOnly, recordedAt: now }, now);
  if (ahead && (status !== 'shipped' || occurredAt.getTime() > now.getTime() + MAX_DAYS_AHEAD * DAY_MS)) {
    return eventInFuture({ field: 'occurredAt' });
  }

  const trackingHash = trackingNo && trackingHashOf(services, trackingNo);
  const facts = { status, source, occurredAt, dayOnly, carrierWord, carrier, trackingHash };
  const parcel = parcelMeant(record, report.parcel, facts, now);
  if (!(parcel instanceof Problem) && isKnown(parcel, facts, now)) return 'duplicate';
  if (!isPaid(record.state)) {
    intake.strays.push(
      strayOf(services, record, facts, trackingNo, parcel instanceof Problem ? null : parcel.id),
    );
    return 'set_aside';
  }
  if (parcel instanceof Problem) return parcel;
  if (parcel.events.length >= MAX_EVENTS_PER_PARCEL) return tooManyEvents();

  const event: KnownEvent = {
    ...facts,
    id: randomUUID(),
    parcelId: parcel.id,
    occurredAt: occurredAt ?? now,
    trackingNo: trackingNo === null ? null : record.key.seal(trackingNo),
    recordedAt: now,
    retracted: false,
  };
  parcel.events.push(event);
  intake.events.push(event);
  if (!ahead) return 'recorded';

  // A printed label is not yet a shipment, but it does show that the parcel is being prepared.
  if (parcel.status === 'scheduled') {
    takeReport(
      services,
      intake,
      record,
      { donationId: record.id, parcel: parcel.id, status: 'preparing', source },
      now,
    );
  }
  return 'scheduled';
}
