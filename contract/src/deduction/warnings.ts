import { z } from 'zod';
import { municipalityCode } from '../catalogue/municipalities';
import { endpoint, id, wholeNumber } from '../core';

const fiscalYear = z.int();

/** What a donor must confirm before a payment goes ahead. `fiscalYear` is the year it would count for now. */
const paymentWarning = z.discriminatedUnion('kind', [
  /** `excess` counts `inProgress`: the donor's other payments that have not settled yet. */
  z.object({
    kind: z.literal('over_limit'),
    fiscalYear,
    limit: z.int(),
    excess: z.int(),
    inProgress: z.int(),
  }),
  z.object({ kind: z.literal('sixth_municipality'), fiscalYear }),
  z.object({ kind: z.literal('year_ending'), fiscalYear }),
  z.object({ kind: z.literal('year_changed'), fiscalYear }),
]);
export type PaymentWarning = z.output<typeof paymentWarning>;

/** The warnings that the donor has confirmed, sent back as they were received. `[]` is "none yet". */
export const acknowledgedWarnings = z.array(paymentWarning).max(4);

/** The 409 that a payment gets while a warning is unconfirmed. Its `details` are `paymentWarningList`. */
export const CONFIRMATION_NEEDED = 'confirmation_needed';

export const paymentWarningList = z.object({ warnings: z.array(paymentWarning) });

export const previewPaymentWarnings = endpoint({
  method: 'GET',
  path: '/deduction/payment-warnings',
  access: 'donor',
  summary: 'What the donor would have to confirm in order to pay this amount now',
  query: z.object({
    municipalityCode,
    amount: wholeNumber(1, 10_000_000_000),
    /** The donation about to be paid, once it exists, so that it is not counted twice. */
    donationId: id.optional(),
  }),
  reply: paymentWarningList,
});
