import { startOfJapanDay, type AttentionKind, type ParcelStatus } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { isAnyOf, updateMany } from '../../platform/database/bulk';
import type { Services } from '../../platform/services';
import { donations } from '../../subjects/donations/tables';
import { notify, type Notice } from '../../subjects/notifications/notify';
import { followDeliveries } from '../../subjects/reviews/visibility';
import { raiseAttention, settleAttention, type NewAttentionItem } from '../../subjects/shipments/attention';
import { standingEvents, type ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { hasShipped, isCarrierNews, journeyOf } from '../../subjects/shipments/rules/journey';
import { labelsConflict } from '../../subjects/shipments/rules/labels';
import {
  awaitsCancellation,
  donationStateOf,
  unshippedResendOf,
} from '../../subjects/shipments/rules/parcelState';
import { attentionItems, parcels, type ParcelRow } from '../../subjects/shipments/tables';
import { isAhead } from './intake';
import { deskMessages } from './messages';
import { eventNotices, noticeOf } from './notices';
import type { ParcelInRecord, ShipmentRecord } from './records';

const REMINDER_HOUR_MS = 8 * 3_600_000;

const attentionFor: Partial<Record<ParcelStatus, AttentionKind>> = {
  problem: 'carrier_problem',
  returned: 'returned',
};

interface Consequences {
  parcels: (Partial<ParcelRow> & { id: string })[];
  notices: Notice[];
  raised: NewAttentionItem[];
  /** Parcels that are no longer returned or under investigation. */
  recovered: string[];
}

function reminderTime(holdUntil: string | null, parcel: ParcelRecord, now: Date): Date | null {
  if (holdUntil === null) return null;
  if (holdUntil === parcel.holdUntil) return parcel.remindAt;
  const morning = new Date(startOfJapanDay(holdUntil).getTime() + REMINDER_HOUR_MS);
  return morning > now ? morning : null;
}

/** When the first event dated ahead is due. A label stops waiting for its date once the carrier has the parcel. */
function nextEventTime({ events }: ParcelRecord, now: Date): Date | null {
  const live = events.filter(({ retracted }) => !retracted);
  const hasLeft = live.some(({ status }) => isCarrierNews(status));
  const times = live
    .filter((event) => isAhead(event, now) && !(event.dayOnly && hasLeft))
    .map(({ occurredAt }) => occurredAt.getTime());
  return times.length > 0 ? new Date(Math.min(...times)) : null;
}

/** What an operator should look at, now that the parcel has these new events and this status. */
function* mattersRaised(
  { record, parcel }: ParcelInRecord,
  status: ParcelStatus,
  newIds: ReadonlySet<string>,
  now: Date,
): Generator<AttentionKind> {
  const earlier = parcel.events.filter(({ id }) => !newIds.has(id));
  if (labelsConflict(parcel.events, now) && !labelsConflict(earlier, now)) yield 'two_labels';
  if (status === parcel.status) return;
  const kind = attentionFor[status];
  if (kind && !parcel.endedAs) yield kind;
  // It may have come damaged, or the carrier may mean its return to the sender, so a person decides.
  if (status === 'delivered' && unshippedResendOf(parcel, record.parcels)) yield 'arrived_before_resend';
}

function refold(
  { record, parcel }: ParcelInRecord,
  newIds: ReadonlySet<string>,
  now: Date,
  out: Consequences,
): void {
  const earlier = standingEvents(parcel).filter(({ id }) => !newIds.has(id));
  const nextEventAt = nextEventTime(parcel, now);
  const standing = standingEvents({ events: parcel.events, nextEventAt });
  const journey = journeyOf(standing, parcel.temperature);
  const fresh = standing.filter((event) => !earlier.includes(event));
  out.notices.push(...eventNotices(record, parcel, journey, { fresh, earlier }));

  if (journey.status !== parcel.status && attentionFor[parcel.status]) out.recovered.push(parcel.id);
  for (const kind of mattersRaised({ record, parcel }, journey.status, newIds, now))
    out.raised.push({ kind, userId: record.userId, donationId: record.id, parcelId: parcel.id });

  const derived = {
    id: parcel.id,
    status: journey.status,
    statusAt: journey.statusAt,
    carrier: journey.carrier,
    trackingNo: journey.numbered?.trackingNo ?? null,
    trackingHash: journey.numbered?.trackingHash ?? null,
    holdUntil: journey.holdUntil,
    remindAt: reminderTime(journey.holdUntil, parcel, now),
    endedAs: parcel.endedAs === 'not_resent' && journey.status !== 'returned' ? null : parcel.endedAs,
    nextEventAt,
    updatedAt: now,
  };
  Object.assign(parcel, derived);
  out.parcels.push(derived);
}

/** Stores the states that locked donations' parcels now give them. */
export async function moveDonations(tx: Tx, records: readonly ShipmentRecord[]): Promise<void> {
  const moves = records
    .map(({ id, state, parcels: itsParcels }) => ({ id, from: state, to: donationStateOf(itsParcels) }))
    .filter(({ from, to }) => from !== to);
  await updateMany(
    tx,
    donations,
    moves.map(({ id, to }) => ({ id, state: to })),
  );
  await followDeliveries(
    tx,
    moves.filter(({ from, to }) => from === 'delivered' || to === 'delivered').map(({ id }) => id),
  );
}

/** Marks these donations' open cancellation requests as declined, and returns what to tell the donors who asked. */
export async function declineCancellations(
  services: Services,
  tx: Tx,
  records: ShipmentRecord[],
): Promise<Notice[]> {
  if (records.length === 0) return [];
  const ids = records.map(({ id }) => id);
  await tx
    .update(parcels)
    .set({ cancelRequest: sql`case when ${parcels.cancelRequest} = 'open' then 'declined' end` })
    .where(isAnyOf(parcels.donationId, ids));
  await settleAttention(services, tx, isAnyOf(attentionItems.donationId, ids), ['cancel_request'], 'decline');
  const key = `cancel-declined:${services.clock.now().getTime()}`;
  return records
    .filter((record) => record.parcels.some(({ cancelRequest }) => cancelRequest === 'open'))
    .map((record) => noticeOf(record, undefined, `${key}:${record.id}`, deskMessages.cancelDeclined));
}

const shippedBeforeCancel = (record: ShipmentRecord): boolean =>
  record.parcels.some((parcel) => awaitsCancellation(parcel) && hasShipped(parcel.status));

/**
 * Works out locked parcels' states again from their events, then their donations', and tells the donors.
 * It takes the same few statements for one parcel as for a thousand.
 */
export async function reconcile(
  services: Services,
  tx: Tx,
  changed: readonly ParcelInRecord[],
  newEventIds: ReadonlySet<string> = new Set(),
): Promise<void> {
  const now = services.clock.now();
  const out: Consequences = { parcels: [], notices: [], raised: [], recovered: [] };
  for (const target of changed) refold(target, newEventIds, now, out);
  await updateMany(tx, parcels, out.parcels);

  const records = [...new Set(changed.map(({ record }) => record))];
  await moveDonations(tx, records);

  if (out.recovered.length > 0) {
    const recovered = isAnyOf(attentionItems.parcelId, out.recovered);
    await settleAttention(services, tx, recovered, ['carrier_problem', 'returned'], 'lapsed');
  }
  await raiseAttention(services, tx, out.raised);
  const declined = await declineCancellations(services, tx, records.filter(shippedBeforeCancel));
  await notify(services, tx, [...declined, ...out.notices]);
}
