import {
  type DeductionPlan,
  getDeductionPlan,
  ONE_STOP_MAX_MUNICIPALITIES,
  type SimulationInputs,
  updateDeductionPlan,
} from '@hometown-tax/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { problem } from '../../platform/problems';
import type { DonorKey, Sealed } from '../../platform/vault';
import { lockDonor } from '../accounts/donors';
import { balanceReminderTime } from './calendar';
import { type KeyedDonor, readStanding } from './ledger';
import { deductionPlans, type PlanRow } from './tables';

const tooManyForOneStop = problem(409, 'too_many_municipalities', {
  ja: `寄付先が${ONE_STOP_MAX_MUNICIPALITIES}自治体を超えているため、ワンストップ特例は利用できません。`,
  en: `One-stop is not available, because you gave to more than ${ONE_STOP_MAX_MUNICIPALITIES} municipalities.`,
});

export async function findPlan(db: Db, userId: string, year: number): Promise<PlanRow | undefined> {
  const own = and(eq(deductionPlans.userId, userId), eq(deductionPlans.fiscalYear, year));
  return (await db.select().from(deductionPlans).where(own))[0];
}

/** Fields left undefined keep their value. */
export async function savePlan(
  db: Db,
  userId: string,
  fiscalYear: number,
  change: Partial<PlanRow>,
): Promise<void> {
  await db
    .insert(deductionPlans)
    .values({ ...change, userId, fiscalYear })
    .onConflictDoUpdate({
      target: [deductionPlans.userId, deductionPlans.fiscalYear],
      set: { ...change, fiscalYear },
    });
}

export const inputsOf = (plan: PlanRow | undefined, key: DonorKey): SimulationInputs | null =>
  plan?.inputs ? key.open(plan.inputs) : null;

async function readPlan(db: Db, donor: KeyedDonor, fiscalYear: number): Promise<DeductionPlan> {
  const plan = await findPlan(db, donor.id, fiscalYear);
  const { route, routeReason, limit } = await readStanding(db, donor, fiscalYear);
  return {
    id: plan?.id ?? null,
    fiscalYear,
    route,
    routeReason,
    simulatedLimit: limit,
    inputs: inputsOf(plan, donor.key),
    lastYearInputs: inputsOf(await findPlan(db, donor.id, fiscalYear - 1), donor.key),
  };
}

const sealGiven = <Value>(
  key: DonorKey,
  value: Value | null | undefined,
): Sealed<Value> | null | undefined =>
  value === undefined ? undefined : value === null ? null : key.seal(value);

export const planRoutes: Route[] = [
  handle(getDeductionPlan, ({ services, donor, params }) => readPlan(services.db, donor, params.year)),

  handle(updateDeductionPlan, ({ services, donor, params: { year }, body }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      const savedLimit = sealGiven(donor.key, body.simulatedLimit);
      await savePlan(tx, donor.id, year, {
        savedLimit,
        balanceReminderAt: savedLimit && balanceReminderTime(year, services.clock.now()),
        inputs: sealGiven(donor.key, body.inputs),
        filesReturn: body.route && body.route === 'tax_return',
      });
      const plan = await readPlan(tx, donor, year);
      if (body.route && plan.route !== body.route) throw tooManyForOneStop({ field: 'route' });
      return plan;
    }),
  ),
];
