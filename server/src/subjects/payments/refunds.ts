import { and, eq, type SQL } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { defineJob } from '../../platform/jobs/definitions';
import type { Services } from '../../platform/services';
import { moveAttempt } from './attempts';
import { callProcessor } from './processor';
import { attemptIsOpen, paymentAttempts } from './tables';

const REFUND_TIMEOUT_MS = 20_000;

export const refundCharge = defineJob<{ attemptId: string }>('refund', async (services, { attemptId }) => {
  const { db, clock } = services;
  const [attempt] = await db.select().from(paymentAttempts).where(eq(paymentAttempts.id, attemptId));
  if (attempt?.status !== 'refund_due') return;
  await callProcessor(services, REFUND_TIMEOUT_MS, (processor) => processor.refund(attemptId));
  await moveAttempt(db, attempt, 'refunded', clock.now());
});

/** For an attempt that has just become `refund_due`. The job names no donor, so their erasure leaves it. */
export const queueRefund = ({ jobs }: Services, tx: Tx, attemptId: string): Promise<void> =>
  jobs.enqueue(tx, refundCharge, { attemptId });

async function refundIfPaid(services: Services, tx: Tx, whichAttempt: SQL): Promise<void> {
  const [charged] = await tx
    .update(paymentAttempts)
    .set({ status: 'refund_due' })
    .where(and(whichAttempt, eq(paymentAttempts.status, 'paid')))
    .returning({ id: paymentAttempts.id });
  if (charged) await queueRefund(services, tx, charged.id);
}

export const refundAttempt = (services: Services, tx: Tx, attemptId: string): Promise<void> =>
  refundIfPaid(services, tx, eq(paymentAttempts.id, attemptId));

/** Refunds a cancelled donation's charge, and has an unresolved one voided at the next sweep. */
export async function undoPayment(services: Services, tx: Tx, donationId: string): Promise<void> {
  const ofDonation = eq(paymentAttempts.donationId, donationId);
  await tx
    .update(paymentAttempts)
    .set({ checkAt: services.clock.now() })
    .where(and(ofDonation, attemptIsOpen));
  await refundIfPaid(services, tx, ofDonation);
}
