import { and, eq, lte, sql } from 'drizzle-orm';
import type { Sweep } from '../../platform/jobs/definitions';
import type { Services } from '../../platform/services';
import { lockDonation } from '../../subjects/donations/records';
import { donations } from '../../subjects/donations/tables';
import { isOverdue } from '../../subjects/donations/timeLimit';
import { openAttemptOf, toOpenAttempt } from '../../subjects/payments/attempts';
import { nextCheck } from '../../subjects/payments/attemptStates';
import { paymentAttempts } from '../../subjects/payments/tables';
import { cancelDonation } from './cancelDonation';
import { resolveAttempt } from './settleAttempt';

/** Few enough to leave database connections for requests. */
const AT_ONCE = 8;

/** Cancels it if it is still overdue and no charge could yet turn out to have been in time. */
export const expireDonation = (services: Services, id: string): Promise<void> =>
  services.transaction(async (tx) => {
    const locked = await lockDonation(tx, id);
    if (!locked || !isOverdue(locked.donation, services.clock.now()) || (await openAttemptOf(tx, id))) return;
    await cancelDonation(services, tx, id, { reason: 'expired' });
  });

/** One row that keeps failing must not hold up the others. */
async function eachOf<Row>({ log }: Services, rows: Row[], work: (row: Row) => Promise<void>): Promise<void> {
  await Promise.all(
    rows.map((row) =>
      work(row).catch((err: unknown) => log.error({ err }, 'a payment could not be settled')),
    ),
  );
}

export const expireUnpaidDonations: Sweep = {
  name: 'unpaid donations',
  everySeconds: 5,
  async run(services, now) {
    let after: { payBy: Date | null; id: string } | undefined;
    do {
      const overdue = await services.db
        .select({ id: donations.id, payBy: donations.payBy, openAttempt: paymentAttempts })
        .from(donations)
        .leftJoin(paymentAttempts, toOpenAttempt)
        .where(
          and(
            lte(donations.payBy, now),
            after &&
              sql`(pay_by, donations.id) > (${after.payBy?.toISOString()}::timestamptz, ${after.id}::uuid)`,
          ),
        )
        .orderBy(donations.payBy, donations.id)
        .limit(AT_ONCE);
      await eachOf(services, overdue, async ({ id, openAttempt }) => {
        if (openAttempt) await resolveAttempt(services, openAttempt, { close: true });
        await expireDonation(services, id);
      });
      after = overdue[AT_ONCE - 1];
    } while (after);
  },
};

/** Finds the outcomes that were lost with a reply or a killed server. */
export const checkUnresolvedAttempts: Sweep = {
  name: 'unresolved payments',
  everySeconds: 5,
  async run(services, now) {
    for (let more = true; more;) {
      const due = await services.db
        .select({ attempt: paymentAttempts, state: donations.state })
        .from(paymentAttempts)
        .leftJoin(donations, eq(donations.id, paymentAttempts.donationId))
        .where(lte(paymentAttempts.checkAt, now))
        .orderBy(paymentAttempts.checkAt)
        .limit(AT_ONCE);
      for (const { attempt } of due) {
        await services.db
          .update(paymentAttempts)
          .set({ checkAt: nextCheck(attempt.status, attempt.createdAt, now) })
          .where(and(eq(paymentAttempts.id, attempt.id), eq(paymentAttempts.status, attempt.status)));
      }
      await eachOf(services, due, ({ attempt, state }) =>
        resolveAttempt(services, attempt, {
          close: attempt.status === 'voided' || state !== 'pending_payment',
        }),
      );
      more = due.length === AT_ONCE;
    }
  },
};
