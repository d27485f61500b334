import {
  type Dashboard,
  getDashboard,
  japanDay,
  japanYear,
  paidStates,
  unpaidStates,
} from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { type Db, onlyRow, rawStatement } from '../../platform/database';
import { handle } from '../../platform/http';
import { daysUntil, deadlineOf } from '../../subjects/deduction/calendar';
import { readLedger, standingIn, stateIn, userIdValue } from '../../subjects/deduction/ledger';
import { municipalityCards } from './municipalityCards';

// These three do not depend on the year shown: a gift ordered last autumn may still be on its way.
const countTodos = rawStatement<Omit<Dashboard['todos'], 'deduction'>>(sql`
  select count(*) filter (where ${stateIn(unpaidStates)}) as pay,
    count(*) filter (where ${stateIn(paidStates.filter((state) => state !== 'delivered'))}) as "awaitingGift",
    count(*) filter (
      where state = 'delivered' and (select id from reviews where donation_id = donations.id) is null
    ) as review
  from donations where user_id = ${userIdValue}`);

/** From January to March, last year's open tasks stay beside the new year's. */
async function leftFromLastYear(
  db: Db,
  userId: string,
  year: number,
  now: Date,
): Promise<Dashboard['lastYear']> {
  if (year !== japanYear(now) || japanDay(now) > `${year}-03-31`) return null;
  const { openTasks, route } = standingIn(await readLedger(db, userId, year - 1));
  const deadline = deadlineOf(year - 1, route);
  return openTasks > 0 ? { openTasks, deadline, daysLeft: daysUntil(deadline, now) } : null;
}

export const dashboardRoute = handle(getDashboard, async ({ services, donor, query }) => {
  const { db, clock } = services;
  const now = clock.now();
  const currentYear = japanYear(now);
  const year = query.year ?? currentYear;
  const [ledger, todos, lastYear] = await Promise.all([
    readLedger(db, donor.id, year),
    countTodos(db, { userId: donor.id }).then(onlyRow),
    leftFromLastYear(db, donor.id, year, now),
  ]);
  const standing = standingIn(ledger, donor.key);
  return {
    ...standing,
    year,
    currentYear,
    asOf: now,
    todos: { ...todos, deduction: standing.openTasks + (lastYear?.openTasks ?? 0) },
    lastYear,
    municipalities: municipalityCards(services, ledger.donations, standing.route),
  };
});
