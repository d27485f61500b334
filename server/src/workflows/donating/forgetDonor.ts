import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Tx } from '../../platform/database';
import { donations } from '../../subjects/donations/tables';
import { attemptIsSettled } from '../../subjects/payments/attempts';
import { paymentAttempts } from '../../subjects/payments/tables';

const startOfItsJapanDay = (time: PgColumn): SQL =>
  sql`date_bin('1 day', ${time}, '2000-01-01T00:00:00+09:00')`;

/** Runs before the erasure rules. Exact times would tie an erased donor's donations to each other. */
export async function forgetDonor(tx: Tx, userId: string): Promise<void> {
  await tx
    .update(donations)
    .set({ createdAt: startOfItsJapanDay(donations.createdAt), paidAt: startOfItsJapanDay(donations.paidAt) })
    .where(eq(donations.userId, userId));
  await tx.delete(paymentAttempts).where(and(eq(paymentAttempts.userId, userId), attemptIsSettled));
}
