import { z } from 'zod';
import { temperature } from '../catalogue/shipping';
import { endpoint, id, idParams, listOf, pageQuery, paragraph, prefecture } from '../core';
import { awayPeriod, delivery, parcel, parcelSummary } from './parcel';
import { problemKind, timeSlot } from './vocabulary';

export const MAX_AWAY_PERIODS = 5;

export const deliveryList = z.enum(['on_the_way', 'arrived']);
export type DeliveryList = z.output<typeof deliveryList>;

const listedDelivery = parcelSummary.extend({
  giftTitle: z.string(),
  giftImage: z.string().nullable(),
  municipality: z.object({ name: z.string(), nameEn: z.string(), prefecture }),
  /** The month it is expected or arrived in, as `2027-01`. */
  month: z.string(),
});
export type ListedDelivery = z.output<typeof listedDelivery>;

export const listDeliveries = endpoint({
  method: 'GET',
  path: '/deliveries',
  access: 'donor',
  summary:
    "List the donor's parcels of every year: those on the way soonest first, or those arrived newest first",
  query: pageQuery.extend({ list: deliveryList.default('on_the_way') }),
  reply: listOf(listedDelivery).extend({ counts: z.record(deliveryList, z.int()) }),
});

const dueDates = z.object({ dueFrom: z.string(), dueTo: z.string() });
export type DueDates = z.output<typeof dueDates>;

export const getDeliveryOutlook = endpoint({
  method: 'GET',
  path: '/gifts/:id/delivery-outlook',
  access: 'guestOrDonor',
  summary: "When a gift paid for now should come, and which of the donor's frozen gifts are due then",
  params: idParams,
  reply: z.object({
    temperature,
    parcels: z.array(dueDates),
    frozenDueThen: z.array(dueDates.extend({ donationId: id, giftTitle: z.string() })),
  }),
});

export const getParcel = endpoint({
  method: 'GET',
  path: '/parcels/:id',
  access: 'donor',
  summary: 'Read one parcel',
  params: idParams,
  reply: parcel.extend({ giftTitle: z.string(), laterParcelCount: z.int() }),
});

/** What is left out stays as it is. */
export const preferenceChanges = z.object({
  addressId: id.nullish(),
  timeSlot: timeSlot.optional(),
  awayPeriods: z.array(awayPeriod).max(MAX_AWAY_PERIODS).optional(),
  includeLaterParcels: z.boolean().optional(),
});
export type PreferenceChanges = z.output<typeof preferenceChanges>;

/** How many parcels were changed at once, and how many wait for the operator. */
const changeCounts = z.object({ changed: z.int(), requested: z.int() });
export type ChangeCounts = z.output<typeof changeCounts>;

export const changeParcelPreferences = endpoint({
  method: 'PATCH',
  path: '/parcels/:id/preferences',
  access: 'donor',
  summary: "Change an unshipped parcel's address, time slot or days away; a request once a supplier has it",
  params: idParams,
  body: preferenceChanges,
  reply: changeCounts,
});

export const listParcelsToReaddress = endpoint({
  method: 'GET',
  path: '/addresses/:id/parcels',
  access: 'donor',
  summary: 'List unshipped parcels that still go to an earlier version of a saved address',
  params: idParams,
  reply: listOf(parcelSummary.extend({ giftTitle: z.string(), withSupplier: z.boolean() })),
});

export const readdressParcels = endpoint({
  method: 'POST',
  path: '/addresses/:id/parcels',
  access: 'donor',
  summary: 'Send unshipped parcels to a saved address as it now stands',
  params: idParams,
  body: z.object({ parcelIds: z.array(id).min(1).max(2000) }),
  reply: changeCounts,
});

export const confirmParcelReceived = endpoint({
  method: 'POST',
  path: '/parcels/:id/received',
  access: 'donor',
  summary: 'Say that a shipped parcel has arrived, which delivers it',
  params: idParams,
  reply: delivery,
});

export const problemReport = z.object({ kind: problemKind, text: paragraph(0, 1000).default('') });
export type ProblemReport = z.output<typeof problemReport>;

export const reportParcelProblem = endpoint({
  method: 'POST',
  path: '/parcels/:id/problems',
  access: 'donor',
  summary: 'Report a problem with a shipped or late parcel to the operator',
  params: idParams,
  body: problemReport,
  reply: delivery,
});
