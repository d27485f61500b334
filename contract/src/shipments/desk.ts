import { z } from 'zod';
import { emptyReply, endpoint, id, idParams, instant, line, listOf, pageQuery, timestamp } from '../core';
import { operatorGetDonation } from '../donations/operator';
import { attentionItem } from './attention';
import { parcelPreferences, parcelSummary, trackedParcel } from './parcel';
import { carrier, shipmentStatus } from './vocabulary';

export const MAX_BULK_PARCELS = 500;
/** A queue's count stops here, since counting further costs more than it tells. */
export const QUEUE_COUNT_CAP = 10_000;

export const parcelQueues = ['to_prepare', 'to_ship', 'in_transit', 'late'] as const;
export type ParcelQueue = (typeof parcelQueues)[number];

export const eventSources = ['operator', 'import', 'export', 'donor'] as const;
export type EventSource = (typeof eventSources)[number];

/** `scheduled` waits for its date; `set_aside` went to the attention queue and changed nothing. */
export const eventOutcome = z.enum(['recorded', 'scheduled', 'duplicate', 'set_aside']);
export type EventOutcome = z.output<typeof eventOutcome>;

const deskFacts = {
  giftTitle: z.string(),
  quantity: z.int(),
  supplier: z.string(),
  carrierTrackingNo: z.string().nullable(),
  withSupplier: z.boolean(),
};
const deskParcel = parcelSummary.extend(deskFacts);
export type DeskParcel = z.output<typeof deskParcel>;

export const countShipmentQueues = endpoint({
  method: 'GET',
  path: '/operator/shipments/counts',
  access: 'operator',
  summary: "Count each of the shipment desk's queues",
  reply: z.record(z.enum([...parcelQueues, 'attention']), z.int()),
});

export const listDeskParcels = endpoint({
  method: 'GET',
  path: '/operator/parcels',
  access: 'operator',
  summary: 'List a queue, soonest due first, or find parcels by receipt or tracking number with `q`',
  query: pageQuery.extend({ queue: z.enum(parcelQueues).default('to_prepare'), q: line(0, 60).optional() }),
  reply: listOf(deskParcel),
});

const recordedEvent = z.object({
  id,
  status: shipmentStatus,
  occurredAt: timestamp,
  dayOnly: z.boolean(),
  carrierWord: z.string().nullable(),
  carrier: carrier.nullable(),
  carrierTrackingNo: z.string().nullable(),
  source: z.enum(eventSources),
  recordedAt: timestamp,
  retraction: z.object({ reason: z.string(), at: timestamp }).nullable(),
});
export type RecordedEvent = z.output<typeof recordedEvent>;

const deskParcelDetail = trackedParcel.extend({
  ...deskFacts,
  canResend: z.boolean(),
  events: z.array(recordedEvent),
  attention: z.array(attentionItem),
  siblings: z.array(parcelSummary),
});
export type DeskParcelDetail = z.output<typeof deskParcelDetail>;

export const getDeskParcel = endpoint({
  method: 'GET',
  path: '/operator/parcels/:id',
  access: 'operator',
  summary: 'Read a parcel with every event, retracted ones too',
  params: idParams,
  reply: deskParcelDetail,
});

export const revealParcelAddress = endpoint({
  method: 'GET',
  path: '/operator/parcels/:id/address',
  access: 'operator',
  summary: "Read a parcel's address and any change that the donor has asked for; audited",
  params: idParams,
  reply: z.object({ preferences: parcelPreferences, requestedPreferences: parcelPreferences.nullable() }),
});

export const shipmentEventFields = z.object({
  status: shipmentStatus,
  carrier: carrier.nullish(),
  carrierTrackingNo: line(0, 60).nullish(),
  occurredAt: instant.nullish(),
});

export const addShipmentEvent = endpoint({
  method: 'POST',
  path: '/operator/donations/:id/events',
  access: 'operator',
  summary: "Record a shipment event; `parcel` is a parcel's number, reference or id, where there are several",
  params: idParams,
  body: shipmentEventFields.extend({ parcel: z.union([z.int(), line(1, 60)]).nullish() }),
  reply: operatorGetDonation.reply.extend({ eventOutcome }),
});

export const updateParcels = endpoint({
  method: 'POST',
  path: '/operator/shipments/events',
  access: 'operator',
  summary: 'Record one status for many parcels',
  body: shipmentEventFields
    .omit({ carrierTrackingNo: true })
    .extend({ parcelIds: z.array(id).min(1).max(MAX_BULK_PARCELS) }),
  reply: z.object({
    applied: z.int(),
    skipped: z.int(),
    errors: z.array(z.object({ parcelId: id, message: z.string() })),
  }),
});

export const retractShipmentEvent = endpoint({
  method: 'POST',
  path: '/operator/shipments/events/:id/retraction',
  access: 'operator',
  summary: 'Retract a wrong event: the state is worked out again and the donor is told',
  params: idParams,
  body: z.object({ reason: line(1, 200) }),
  reply: emptyReply,
});

export const resendParcel = endpoint({
  method: 'POST',
  path: '/operator/parcels/:id/resend',
  access: 'operator',
  summary: 'Schedule a replacement for a parcel that has shipped',
  params: idParams,
  reply: z.object({ id, reference: z.string() }),
});
