import {
  type DeductionChecklist,
  type DeductionTask,
  japanYear,
  listDeductionTasks,
  listMoveNotices,
  paidStates,
  setDeductionTask,
} from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { type Db, rawStatement, type Tx } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { wholeList } from '../../platform/paging';
import { found } from '../../platform/problems';
import { lockDonor } from '../accounts/donors';
import { carriesLastYear, daysUntil, deadlineOf, hasPassed } from './calendar';
import { readClaims, recipientsOf } from './claims';
import { donationIdValue, type KeyedDonor, readLedger, standingIn, stateIn, userIdValue } from './ledger';
import { findPlan, inputsOf, savePlan } from './plans';
import { standingOf, type Ticks } from './standing';
import { obstaclesToOneStop, targetOf, taskOf, tasksOf, type TaskTarget } from './taskRules';

/** This year, and last year until its returns are due. */
function yearsStillClaimable(now: Date): number[] {
  const year = japanYear(now);
  return hasPassed(deadlineOf(year - 1, 'tax_return'), now) ? [year] : [year - 1, year];
}

async function openTasksIn(
  db: Db,
  userId: string,
  years: number[],
): Promise<{ year: number; open: number }[]> {
  const counts = [];
  for (const year of years)
    counts.push({ year, open: standingIn(await readLedger(db, userId, year)).openTasks });
  return counts;
}

/** As Home counts them. */
export async function openTaskCount(db: Db, userId: string, now: Date): Promise<number> {
  const year = japanYear(now);
  const counts = await openTasksIn(db, userId, carriesLastYear(now) ? [year - 1, year] : [year]);
  return counts.reduce((sum, { open }) => sum + open, 0);
}

async function readChecklist(
  db: Db,
  donor: KeyedDonor,
  fiscalYear: number,
  now: Date,
): Promise<DeductionChecklist> {
  const plan = await findPlan(db, donor.id, fiscalYear);
  const donations = await readClaims(db, donor, fiscalYear);
  const choices = { limit: null, filesReturn: !!plan?.filesReturn, returnFiled: !!plan?.returnFiledAt };
  const { route, routeReason, municipalityCount } = standingOf(donations, choices);
  const deadline = deadlineOf(fiscalYear, route);
  return {
    ...wholeList(tasksOf(fiscalYear, route, donations, plan?.returnFiledAt)),
    fiscalYear,
    currentYear: japanYear(now),
    route,
    routeReason,
    municipalityCount,
    deadline,
    daysLeft: daysUntil(deadline, now),
    oneStopObstacles:
      route === 'one_stop' ? obstaclesToOneStop(fiscalYear, inputsOf(plan, donor.key), donations, now) : [],
    donations,
  };
}

// Ticking again keeps the first time, since the right side of || wins.
const writeTick = rawStatement<{ ticks: Ticks }>(sql`
  insert into deduction_ticks as saved (user_id, donation_id, ticks)
  select ${userIdValue}, ${donationIdValue}, ${sql.placeholder('ticked')}::text::jsonb
  where exists (select from donations where id = ${donationIdValue} and user_id = ${userIdValue} and ${stateIn(paidStates)})
    or exists (select from outside_donations where id = ${donationIdValue} and user_id = ${userIdValue})
  on conflict (user_id, donation_id) do update set ticks = (excluded.ticks || saved.ticks) - ${sql.placeholder('cleared')}::text
  returning ticks`);

async function setTask(
  tx: Tx,
  userId: string,
  target: TaskTarget,
  done: boolean,
  now: Date,
): Promise<DeductionTask> {
  if ('year' in target) {
    const returnFiledAt = done ? ((await findPlan(tx, userId, target.year))?.returnFiledAt ?? now) : null;
    await savePlan(tx, userId, target.year, { returnFiledAt });
    return taskOf(target, returnFiledAt?.toISOString());
  }
  const [saved] = await writeTick(tx, {
    userId,
    donationId: target.donationId,
    ticked: JSON.stringify(done ? { [target.kind]: now } : {}),
    cleared: done ? '' : target.kind,
  });
  return taskOf(target, found(saved, 'id').ticks[target.kind]);
}

export const taskRoutes: Route[] = [
  handle(listDeductionTasks, async ({ services: { db, clock }, donor, query }) => {
    const now = clock.now();
    const year =
      query.year ??
      (await openTasksIn(db, donor.id, yearsStillClaimable(now))).find(({ open }) => open > 0)?.year;
    return readChecklist(db, donor, year ?? japanYear(now), now);
  }),

  // A tick is accepted on either route, since the route may have switched while it waited offline.
  handle(setDeductionTask, ({ services, donor, body }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      return setTask(tx, donor.id, found(targetOf(body.id), 'id'), body.done, services.clock.now());
    }),
  ),

  handle(listMoveNotices, async ({ services: { db, clock }, donor }) => {
    const now = clock.now();
    const notices = [];
    for (const fiscalYear of yearsStillClaimable(now)) {
      const deadline = deadlineOf(fiscalYear, 'one_stop');
      if (hasPassed(deadline, now)) continue;
      if (standingIn(await readLedger(db, donor.id, fiscalYear)).route !== 'one_stop') continue;
      const sent = (await readClaims(db, donor, fiscalYear)).filter(({ ticks }) => ticks.form_sent);
      if (sent.length > 0) notices.push({ fiscalYear, deadline, municipalities: recipientsOf(sent) });
    }
    return wholeList(notices);
  }),
];
