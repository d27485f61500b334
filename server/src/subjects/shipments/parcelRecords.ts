import { eq, sql } from 'drizzle-orm';
import { statement, type Db } from '../../platform/database';
import { journeyOf, type Journey } from './rules/journey';
import { eventRetractions, parcels, shipmentEvents, type EventRow, type ParcelRow } from './tables';

export type KnownEvent = EventRow & { retracted: boolean };

/** A parcel with every event ever recorded for it. */
export type ParcelRecord = Omit<ParcelRow, 'queue'> & { events: KnownEvent[] };

const selectWithEvents = statement((db) =>
  db
    .select({ parcel: parcels, event: shipmentEvents, retractedAt: eventRetractions.at })
    .from(parcels)
    .leftJoin(shipmentEvents, eq(shipmentEvents.parcelId, parcels.id))
    .leftJoin(eventRetractions, eq(eventRetractions.eventId, shipmentEvents.id))
    .where(sql`${parcels.donationId} = any (${sql.placeholder('donationIds')}::uuid[])`)
    .orderBy(parcels.number),
);

/** The donations' parcels, by number. */
export async function parcelRecordsOf(db: Db, donationIds: readonly string[]): Promise<ParcelRecord[]> {
  const byId = new Map<string, ParcelRecord>();
  for (const { parcel, event, retractedAt } of await selectWithEvents(db, { donationIds })) {
    const record = byId.get(parcel.id) ?? { ...parcel, events: [] };
    byId.set(parcel.id, record);
    if (event) record.events.push({ ...event, retracted: retractedAt !== null });
  }
  return [...byId.values()];
}

/** The events that count: neither retracted nor waiting for their date. */
export const standingEvents = ({
  events,
  nextEventAt,
}: Pick<ParcelRecord, 'events' | 'nextEventAt'>): KnownEvent[] =>
  events.filter(({ retracted, occurredAt }) => !retracted && !(nextEventAt && occurredAt >= nextEventAt));

export const journeyOfParcel = (parcel: ParcelRecord): Journey<KnownEvent> =>
  journeyOf(standingEvents(parcel), parcel.temperature);
