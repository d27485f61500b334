import { type Dashboard, getDashboard, japanYear, unpaidStates } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { onlyRow, rawStatement } from '../../platform/database';
import { handle } from '../../platform/http';
import { carriesLastYear, daysUntil, deadlineOf } from '../../subjects/deduction/calendar';
import { type LedgerRow, ledgersOf, standingIn, stateIn, userIdValue } from '../../subjects/deduction/ledger';
import { reviewIsAwaited } from '../../subjects/reviews/awaited';
import { giftIsAwaited } from '../../subjects/shipments/awaited';
import { municipalityCards } from './municipalityCards';

type Overview = LedgerRow & { todos: Omit<Dashboard['todos'], 'deduction'> };

// The three counts do not depend on the year: a gift ordered last autumn may still be on its way.
const selectOverviews = rawStatement<Overview>(sql`
  select ledger.*, (
    select json_build_object(
      'pay', count(*) filter (where ${stateIn(unpaidStates)}),
      'awaitingGift', count(*) filter (where ${giftIsAwaited}),
      'review', count(*) filter (where ${reviewIsAwaited}))
    from donations where user_id = ${userIdValue}
  ) as todos
  from (values (${sql.placeholder('year')}::smallint), (${sql.placeholder('lastYear')}::smallint)) as asked (year),
    lateral (${ledgersOf(sql`select ${userIdValue}`, sql`asked.year`)}) ledger
  where asked.year is not null
  order by asked.year desc`);

function leftOver(ledger: LedgerRow, year: number, now: Date): Dashboard['lastYear'] {
  const { openTasks, route } = standingIn(ledger);
  const deadline = deadlineOf(year, route);
  return openTasks > 0 ? { openTasks, deadline, daysLeft: daysUntil(deadline, now) } : null;
}

export const dashboardRoute = handle(getDashboard, async ({ services, donor, query }) => {
  const now = services.clock.now();
  const currentYear = japanYear(now);
  const year = query.year ?? currentYear;
  const overviews = await selectOverviews(services.db, {
    userId: donor.id,
    year,
    lastYear: year === currentYear && carriesLastYear(now) ? year - 1 : null,
  });
  const ledger = onlyRow(overviews);
  const lastYear = overviews[1] ? leftOver(overviews[1], year - 1, now) : null;
  const standing = standingIn(ledger, donor.key);
  return {
    year,
    currentYear,
    asOf: now,
    todos: { ...ledger.todos, deduction: standing.openTasks + (lastYear?.openTasks ?? 0) },
    lastYear,
    municipalities: municipalityCards(services, ledger.donations, standing.route),
    ...standing,
  };
});
