import {
  attentionKinds,
  carriers,
  eventSources,
  settlements,
  shipmentStatuses,
  temperatures,
  type AttentionItem,
  type CancelReason,
  type ParcelEnding,
  type ParcelPreferences,
  type ParcelStatus,
} from '@hometown-tax/contract';
import { sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  type PgUUIDBuilderInitial,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instantColumn, primaryId, sealed } from '../../platform/database/columns';
import { donorId } from '../accounts/tables';
import { donations } from '../donations/tables';

const donationId = (): NotNull<PgUUIDBuilderInitial<'donation_id'>> =>
  uuid('donation_id')
    .notNull()
    .references(() => donations.id);

export const parcelExports = pgTable(
  'parcel_exports',
  {
    id: primaryId(),
    supplier: text('supplier'),
    dueBy: date('due_by').notNull(),
    parcelCount: integer('parcel_count').notNull(),
    createdAt: instantColumn('created_at').notNull(),
  },
  (batch) => [index('parcel_exports_newest').on(batch.createdAt, batch.id)],
);

/** Unshipped, unknown to the supplier, and with no cancellation waiting. */
export const isExportable = sql`ended_as is null and status in ('scheduled', 'preparing')
  and export_id is null and next_event_at is null and coalesce(cancel_request, 'declined') = 'declined'`;

export const parcels = pgTable(
  'parcels',
  {
    id: primaryId(),
    userId: donorId(),
    donationId: donationId(),
    number: smallint('number').notNull(),
    reference: text('reference').notNull(),
    round: smallint('round').notNull(),
    rounds: smallint('rounds').notNull(),
    supplier: text('supplier').notNull(),
    temperature: text('temperature', { enum: temperatures }).notNull(),
    dueFrom: date('due_from').notNull(),
    dueTo: date('due_to').notNull(),
    createdAt: instantColumn('created_at').notNull(),
    preferences: sealed<ParcelPreferences>('preferences').notNull(),
    exportId: uuid('export_id').references(() => parcelExports.id),
    endedAs: text('ended_as').$type<ParcelEnding>(),

    // What the donor has asked of the operator. Each has an attention item while it is open.
    requestedPreferences: sealed<ParcelPreferences>('requested_preferences'),
    /** `by_operator` is open too, but the donor has not asked and hears only if it is approved. */
    cancelRequest: text('cancel_request', { enum: ['open', 'by_operator', 'declined'] }),
    problemReported: boolean('problem_reported').notNull().default(false),

    // Worked out from the events, and kept here for lists, searches and sweeps.
    status: text('status').$type<ParcelStatus>().notNull().default('scheduled'),
    statusAt: instantColumn('status_at'),
    updatedAt: instantColumn('updated_at').notNull(),
    carrier: text('carrier', { enum: carriers }),
    trackingNo: sealed<string>('tracking_no'),
    trackingHash: text('tracking_hash'),
    holdUntil: date('hold_until'),
    remindAt: instantColumn('remind_at'),
    /** Events from this time on are labels dated ahead, and do not count yet. */
    nextEventAt: instantColumn('next_event_at'),
    queue: text('queue', { enum: ['to_prepare', 'to_ship', 'in_transit'] }).generatedAlwaysAs(
      sql`case when ended_as is not null or status in ('returned', 'delivered') then null
        when status = 'scheduled' and export_id is null then 'to_prepare'
        when status in ('scheduled', 'preparing') then 'to_ship' else 'in_transit' end`,
    ),
  },
  (parcel) => [
    uniqueIndex('parcels_donation').on(parcel.donationId, parcel.number),
    index('parcels_user').on(parcel.userId),
    index('parcels_queue')
      .on(parcel.queue, parcel.dueTo, parcel.id)
      .where(sql`queue is not null`),
    index('parcels_late')
      .on(parcel.dueTo, parcel.id)
      .where(sql`queue is not null`),
    index('parcels_exportable').on(parcel.supplier, parcel.dueFrom).where(isExportable),
    index('parcels_export')
      .on(parcel.exportId)
      .where(sql`export_id is not null`),
    index('parcels_tracking')
      .on(parcel.trackingHash)
      .where(sql`tracking_hash is not null`),
    index('parcels_remind')
      .on(parcel.remindAt)
      .where(sql`remind_at is not null`),
    index('parcels_next_event')
      .on(parcel.nextEventAt)
      .where(sql`next_event_at is not null and ended_as is null`),
  ],
);
export type ParcelRow = typeof parcels.$inferSelect;

/** Rows are only ever added. */
export const shipmentEvents = pgTable(
  'shipment_events',
  {
    id: primaryId(),
    parcelId: uuid('parcel_id')
      .notNull()
      .references(() => parcels.id, { onDelete: 'cascade' }),
    status: text('status', { enum: shipmentStatuses }).notNull(),
    occurredAt: instantColumn('occurred_at').notNull(),
    dayOnly: boolean('day_only').notNull(),
    carrierWord: text('carrier_word'),
    carrier: text('carrier', { enum: carriers }),
    trackingNo: sealed<string>('tracking_no'),
    trackingHash: text('tracking_hash'),
    source: text('source', { enum: eventSources }).notNull(),
    recordedAt: instantColumn('recorded_at').notNull(),
  },
  (event) => [index('shipment_events_parcel').on(event.parcelId)],
);
export type EventRow = typeof shipmentEvents.$inferSelect;

export const eventRetractions = pgTable('event_retractions', {
  eventId: uuid('event_id')
    .primaryKey()
    .references(() => shipmentEvents.id, { onDelete: 'cascade' }),
  /** An operator's free text, which may name the donor. */
  reason: sealed<string>('reason').notNull(),
  at: instantColumn('at').notNull(),
});

type AttentionDetail = Partial<Pick<AttentionItem, 'report' | 'event'>> & { cancelReason?: CancelReason };

export const attentionItems = pgTable(
  'attention_items',
  {
    id: primaryId(),
    userId: donorId(),
    donationId: donationId(),
    parcelId: uuid('parcel_id').references(() => parcels.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: attentionKinds }).notNull(),
    detail: sealed<AttentionDetail>('detail'),
    /** Of a stray event, so that hearing it again raises nothing. */
    eventHash: bytes('event_hash').unique(),
    createdAt: instantColumn('created_at').notNull(),
    settledAt: instantColumn('settled_at'),
    /** `lapsed`: events made it moot. */
    settlement: text('settlement', { enum: [...settlements, 'lapsed'] }),
  },
  (item) => [
    index('attention_items_open')
      .on(item.createdAt, item.id)
      .where(sql`settled_at is null`),
    index('attention_items_donation').on(item.donationId),
    index('attention_items_parcel').on(item.parcelId),
    index('attention_items_user').on(item.userId),
  ],
);
export type AttentionRow = typeof attentionItems.$inferSelect;

/** A running import's progress, here because another server process may be the one asked for it. */
export const shipmentImports = pgTable('shipment_imports', {
  id: uuid('id').primaryKey(),
  done: integer('done').notNull(),
  total: integer('total').notNull(),
  startedAt: instantColumn('started_at').notNull(),
});
