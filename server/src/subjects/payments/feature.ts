import { and, eq, isNull } from 'drizzle-orm';
import { anonymised, erasedWithDonor } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import type { Sweep } from '../../platform/jobs/definitions';
import { attemptIsSettled } from './attempts';
import { dropOldKeys } from './idempotency';
import { pageRoutes } from './pageRoutes';
import { refundCharge } from './refunds';
import { idempotencyRecords, paymentAttempts } from './tables';
import { unmatchedChargeRoutes } from './unmatchedCharges';

const dropOwnerlessAttempts: Sweep = {
  name: 'ownerless payment attempts',
  everySeconds: 60,
  async run({ db }) {
    await db.delete(paymentAttempts).where(and(isNull(paymentAttempts.userId), attemptIsSettled));
  },
};

export const paymentsFeature: Feature = {
  name: 'payments',
  routes: [...pageRoutes, ...unmatchedChargeRoutes],
  jobs: [refundCharge],
  sweeps: [dropOldKeys, dropOwnerlessAttempts],
  erasure: [
    anonymised(paymentAttempts, paymentAttempts.userId, {
      id: 'keep',
      status: 'keep',
      createdAt: 'keep',
      checkAt: 'keep',
      userId: 'clear',
      donationId: 'clear',
      challengeUrl: 'clear',
    }),
    erasedWithDonor(idempotencyRecords),
  ],
  async exportDonorData({ db }, donor) {
    const { donationId, status, createdAt, userId } = paymentAttempts;
    return {
      paymentAttempts: await db
        .select({ donationId, status, createdAt })
        .from(paymentAttempts)
        .where(eq(userId, donor.id))
        .orderBy(createdAt),
    };
  },
};
