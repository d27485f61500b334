import { eq } from 'drizzle-orm';
import { erasedWithDonor, impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { remindOfBalances } from './balanceReminders';
import { remindOfDeadline, startDeadlineReminders } from './deadlineReminders';
import { outsideDonationRoutes, outsideDonationsOf } from './outsideDonations';
import { inputsOf, planRoutes } from './plans';
import { simulationRoute } from './simulation';
import { summaryRoute } from './summary';
import { deductionPlans, deductionTicks, outsideDonations, reminderRounds } from './tables';
import { taskRoutes } from './tasks';
import { previewWarningsRoute } from './warnings';

export const deductionFeature: Feature = {
  name: 'deduction',
  routes: [
    simulationRoute,
    ...planRoutes,
    ...outsideDonationRoutes,
    ...taskRoutes,
    previewWarningsRoute,
    summaryRoute,
  ],
  jobs: [remindOfDeadline],
  sweeps: [startDeadlineReminders, remindOfBalances],
  erasure: [
    ...[deductionPlans, outsideDonations, deductionTicks].map(erasedWithDonor),
    impersonal(reminderRounds, ['name']),
  ],
  async exportDonorData({ db }, donor) {
    const plans = await db.select().from(deductionPlans).where(eq(deductionPlans.userId, donor.id));
    return {
      deductionPlans: plans.map((plan) => ({
        fiscalYear: plan.fiscalYear,
        simulatedLimit: plan.savedLimit && donor.key.open(plan.savedLimit),
        inputs: inputsOf(plan, donor.key),
        filesReturn: plan.filesReturn,
        returnFiledAt: plan.returnFiledAt,
      })),
      deductionTasks: await db
        .select({ donationId: deductionTicks.donationId, doneAt: deductionTicks.ticks })
        .from(deductionTicks)
        .where(eq(deductionTicks.userId, donor.id)),
      outsideDonations: await outsideDonationsOf(db, donor),
    };
  },
};
