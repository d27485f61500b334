import { z } from 'zod';
import { endpoint, formatNumber, id, listOf, pageQuery, timestamp, wholeNumber } from '../core';
import { donorReference } from '../notifications/announcements';
import { MAX_POINTS } from './campaign';

export const pointSpendReasons = ['used', 'expired'] as const;
export const pointReasons = ['campaign', ...pointSpendReasons] as const;
type PointReason = (typeof pointReasons)[number];

/** `+2,800` or `−2,800`. */
export const formatPointChange = (delta: number): string => `${delta > 0 ? '+' : ''}${formatNumber(delta)}`;

const pointLedgerRow = z.object({
  id,
  delta: z.int(),
  reason: z.enum(pointReasons),
  donationId: id.nullable(),
  campaignTitle: z.string().nullable(),
  createdAt: timestamp,
});
export type PointLedgerRow = z.output<typeof pointLedgerRow>;

/** A cancelled donation's reversal is a negative `campaign` row. */
export const ledgerRowKind = ({ reason, delta }: PointLedgerRow): PointReason | 'reversed' =>
  reason === 'campaign' && delta < 0 ? 'reversed' : reason;

const pointLedger = listOf(pointLedgerRow).extend({ balance: z.int() });

export const listPoints = endpoint({
  method: 'GET',
  path: '/points',
  access: 'donor',
  summary: 'The points balance and its history, newest first',
  query: pageQuery,
  reply: pointLedger,
});

export const lookUpDonorPoints = endpoint({
  method: 'POST',
  // A POST keeps the email address out of URLs.
  path: '/operator/points/lookup',
  access: 'operator',
  summary: "A donor's points balance and history, by email address or receipt number",
  query: pageQuery,
  body: z.object({ donor: donorReference }),
  reply: pointLedger,
});

export const spendDonorPoints = endpoint({
  method: 'POST',
  path: '/operator/points',
  access: 'operator',
  summary: "Record some of a donor's points as used or expired; the same `id` is recorded once",
  body: z.object({
    id: id.optional(),
    donor: donorReference,
    reason: z.enum(pointSpendReasons),
    points: wholeNumber(1, MAX_POINTS),
  }),
  reply: pointLedger,
});
