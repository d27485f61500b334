import { z } from 'zod';
import { emptyReply, endpoint, id, idParams, listOf, pageQuery, timestamp } from '../core';
import { problemKind, shipmentStatus } from './vocabulary';

export const attentionKinds = [
  'cancel_request',
  'change_request',
  'problem_report',
  'carrier_problem',
  'returned',
  'two_labels',
  'arrived_before_resend',
  'event_for_unpaid',
  'event_for_cancelled',
] as const;
export type AttentionKind = (typeof attentionKinds)[number];

export const settlements = ['approve', 'decline', 'resend', 'call_off', 'close'] as const;
export type Settlement = (typeof settlements)[number];

/** How an operator may settle each kind of item. */
export const settlementsFor: Record<AttentionKind, readonly Settlement[]> = {
  cancel_request: ['approve', 'decline'],
  change_request: ['approve', 'decline'],
  problem_report: ['resend', 'close'],
  carrier_problem: ['resend', 'close'],
  returned: ['resend', 'close'],
  two_labels: ['close'],
  arrived_before_resend: ['call_off', 'close'],
  event_for_unpaid: ['close'],
  event_for_cancelled: ['close'],
};

export const attentionItem = z.object({
  id,
  kind: z.enum(attentionKinds),
  donationId: id,
  parcelId: id.nullable(),
  /** The parcel's reference, or the receipt number. */
  reference: z.string(),
  giftTitle: z.string(),
  createdAt: timestamp,
  report: z.object({ kind: problemKind, text: z.string() }).nullable(),
  /** The event that was set aside. */
  event: z.object({ status: shipmentStatus, carrierTrackingNo: z.string().nullable() }).nullable(),
});
export type AttentionItem = z.output<typeof attentionItem>;

export const listAttentionItems = endpoint({
  method: 'GET',
  path: '/operator/shipments/attention',
  access: 'operator',
  summary: 'List the requests, reports and stray events that wait for an operator, oldest first',
  query: pageQuery,
  reply: listOf(attentionItem),
});

export const settleAttentionItem = endpoint({
  method: 'POST',
  path: '/operator/shipments/attention/:id/settle',
  access: 'operator',
  summary: 'Approve or decline a request, send a parcel again or call that off, or close an item',
  params: idParams,
  body: z.object({ settlement: z.enum(settlements) }),
  reply: emptyReply,
});
