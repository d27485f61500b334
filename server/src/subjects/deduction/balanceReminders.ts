import { japanYear } from '@hometown-tax/contract';
import { inArray, lte } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import type { Sweep } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { donorKeys } from '../accounts/donors';
import { type Notice, notify } from '../notifications/notify';
import { readLedgers, standingIn } from './ledger';
import { deductionPlans } from './tables';

const PLANS_PER_BATCH = 500;

const noticeFor = (userId: string, year: number): Notice => ({
  userId,
  type: 'balance',
  refId: String(year),
  dedupeKey: `balance:${year}`,
  title: { ja: '今年の寄付可能額が残っています', en: 'You have balance left this year' },
  body: {
    ja: `${year}年分の控除の対象になるのは、12月31日までにお支払いが完了した寄付です。`,
    en: `A donation counts for ${year} if its payment completes by 31 December.`,
  },
});

/** Returns how many plans it settled. */
async function remindBatch(services: Services, tx: Tx, now: Date): Promise<number> {
  const year = japanYear(now);
  const due = await tx
    .select({ id: deductionPlans.id, userId: deductionPlans.userId, fiscalYear: deductionPlans.fiscalYear })
    .from(deductionPlans)
    .where(lte(deductionPlans.balanceReminderAt, now))
    .orderBy(deductionPlans.balanceReminderAt)
    .limit(PLANS_PER_BATCH)
    .for('no key update', { skipLocked: true });
  if (due.length === 0) return 0;

  const userIds = due.filter(({ fiscalYear }) => fiscalYear === year).map(({ userId }) => userId);
  const keys = await donorKeys(services, tx, userIds);
  const withBalance = (await readLedgers(tx, userIds, year)).filter(
    (ledger) => (standingIn(ledger, keys.get(ledger.userId)).balance ?? 0) > 0,
  );
  await notify(
    services,
    tx,
    withBalance.map(({ userId }) => noticeFor(userId, year)),
  );
  const settled = inArray(
    deductionPlans.id,
    due.map(({ id }) => id),
  );
  await tx.update(deductionPlans).set({ balanceReminderAt: null }).where(settled);
  return due.length;
}

export const remindOfBalances: Sweep = {
  name: 'deduction.balances',
  everySeconds: 60,
  async run(services, now) {
    while ((await services.transaction((tx) => remindBatch(services, tx, now))) === PLANS_PER_BATCH);
  },
};
