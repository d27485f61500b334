import { z } from 'zod';
import { municipalityCode } from '../catalogue/municipalities';
import {
  bareDigits,
  day,
  emptyReply,
  endpoint,
  id,
  idParams,
  line,
  listOf,
  pageQuery,
  rule,
  timestamp,
  yenSchema,
} from '../core';
import { donationSummary, operatorDonation } from './donation';
import { donationState } from './states';

/** Takes a receipt number as read over the phone or pasted: any case or width, with spaces or hyphens. */
const typedReceiptNo = line(0, 40).overwrite((typed) => bareDigits(typed).toUpperCase());

export const operatorListDonations = endpoint({
  method: 'GET',
  path: '/operator/donations',
  access: 'operator',
  summary: 'List donations, newest first',
  query: pageQuery.extend({ receiptNo: typedReceiptNo.optional(), state: donationState.optional() }),
  reply: listOf(donationSummary),
});

export const operatorGetDonation = endpoint({
  method: 'GET',
  path: '/operator/donations/:id',
  access: 'operator',
  summary: 'Read a donation, without its addresses',
  params: idParams,
  reply: operatorDonation,
});

export const operatorCancelDonation = endpoint({
  method: 'POST',
  path: '/operator/donations/:id/cancel',
  access: 'operator',
  summary: 'Cancel a donation that has not shipped, with a refund',
  params: idParams,
  reply: operatorDonation,
});

/** Days in Japan, both included. */
const period = z.object({ from: day, to: day });
const inOrder = rule<z.output<typeof period>>(
  ({ from, to }) => from <= to,
  { ja: '終了日は開始日以降の日付を指定してください。', en: 'The period cannot end before it starts.' },
  'to',
);

export const donorReportRequest = period
  .extend({
    municipalityCode,
    encoding: z.enum(['utf-8', 'shift_jis']).default('utf-8'),
  })
  .check(inOrder);

export const exportDonorReport = endpoint({
  method: 'GET',
  path: '/operator/reports/donors',
  access: 'operator',
  summary: 'An audited CSV of who gave what to one municipality in a period',
  query: donorReportRequest,
  reply: 'file',
});

export const chargeCheckRequest = period.check(inOrder);

export const unmatchedCharge = z.object({
  id,
  reference: z.string(),
  receiptNo: z.string(),
  amount: yenSchema,
  chargedAt: timestamp,
  /**
   * `charge_lost`: the processor holds money that the database has no payment for.
   * `refund_lost`: the processor has refunded a donation that the database still counts as paid.
   */
  problem: z.enum(['charge_lost', 'refund_lost']),
  donationId: id.nullable(),
});
export type UnmatchedCharge = z.output<typeof unmatchedCharge>;

export const listUnmatchedCharges = endpoint({
  method: 'GET',
  path: '/operator/charges/unmatched',
  access: 'operator',
  summary: "Compare the processor's charges in a period with the database, as after a restore",
  query: chargeCheckRequest.safeExtend(pageQuery.shape),
  reply: listOf(unmatchedCharge),
});

export const refundLostCharge = endpoint({
  method: 'POST',
  path: '/operator/charges/:id/refund',
  access: 'operator',
  summary: 'Refund a charge that the database has no payment for',
  params: idParams,
  reply: emptyReply,
});
