import {
  addDays,
  type DeductionRoute,
  deductionRoutes,
  japanYear,
  type Wording,
} from '@hometown-tax/contract';
import { gt } from 'drizzle-orm';
import { defineJob, type Job, type Sweep } from '../../platform/jobs';
import { users } from '../accounts/tables';
import { type Notice, notify } from '../notifications/notify';
import { deadlineOf, hasPassed, morningOf } from './calendar';
import { readLedgers, standingIn } from './ledger';
import { reminderRounds } from './tables';

const DAYS_BEFORE = [14, 3];
const DONORS_PER_JOB = 500;

/** A round reminds every donor on one route of one year's deadline. */
interface Rounds {
  year: number;
  route: DeductionRoute;
  /** More than one only after downtime, in the order in which they fell due. */
  daysBefore: number[];
}

// They name the date, not the days left, so that one made up after downtime is still true.
const titles: Record<DeductionRoute, Wording> = {
  one_stop: { ja: 'ワンストップ特例の申請は1月10日必着です', en: 'One-stop forms must arrive by 10 January' },
  tax_return: { ja: '確定申告の期限は3月15日です', en: 'Your tax return is due by 15 March' },
};

const roundName = (year: number, route: DeductionRoute, days: number): string =>
  `deadline:${year}:${route}:${days}`;

const noticesFor = (userId: string, { year, route, daysBefore }: Rounds): Notice[] =>
  daysBefore.map((days) => ({
    userId,
    type: 'deadline',
    refId: String(year),
    dedupeKey: roundName(year, route, days),
    tone: 'urgent',
    title: titles[route],
    body: {
      ja: `${year}年の寄付に、未完了の控除手続きがあります。期限までにお手続きください。`,
      en: `Your ${year} donations still have deduction steps open.`,
    },
    // Two pushes with the same words at the same moment would only be noise.
    push: days === daysBefore.at(-1),
  }));

/** Walks the donors a batch at a time, each job queueing the next, so that a restart resumes where it stopped. */
export const remindOfDeadline: Job<Rounds & { after?: string }> = defineJob(
  'deduction.remind',
  (services, payload) =>
    services.transaction(async (tx) => {
      const { year, route, after } = payload;
      if (hasPassed(deadlineOf(year, route), services.clock.now())) return;
      const batch = await tx
        .select({ id: users.id })
        .from(users)
        .where(after ? gt(users.id, after) : undefined)
        .orderBy(users.id)
        .limit(DONORS_PER_JOB);
      const userIds = batch.map(({ id }) => id);
      const behind = (await readLedgers(tx, userIds, year)).filter((ledger) => {
        const standing = standingIn(ledger);
        return standing.route === route && standing.openTasks > 0;
      });
      await notify(
        services,
        tx,
        behind.flatMap(({ userId }) => noticesFor(userId, payload)),
      );
      if (userIds.length === DONORS_PER_JOB) {
        await services.jobs.enqueue(tx, remindOfDeadline, { ...payload, after: userIds.at(-1) });
      }
    }),
);

function roundsDue(now: Date): Rounds[] {
  const thisYear = japanYear(now);
  return [thisYear - 1, thisYear].flatMap((year) =>
    deductionRoutes.flatMap((route) => {
      const deadline = deadlineOf(year, route);
      const daysBefore = DAYS_BEFORE.filter((days) => morningOf(addDays(deadline, -days)) <= now);
      return daysBefore.length === 0 || hasPassed(deadline, now) ? [] : [{ year, route, daysBefore }];
    }),
  );
}

/** A tick reads no donor: it only starts the rounds that are due and have not begun. */
export const startDeadlineReminders: Sweep = {
  name: 'deduction.deadlines',
  everySeconds: 60,
  async run(services, now) {
    for (const { year, route, daysBefore: due } of roundsDue(now)) {
      await services.transaction(async (tx) => {
        const names = due.map((days) => ({ name: roundName(year, route, days) }));
        const begun = await tx.insert(reminderRounds).values(names).onConflictDoNothing().returning();
        const daysBefore = due.filter((days) =>
          begun.some(({ name }) => name === roundName(year, route, days)),
        );
        if (daysBefore.length > 0)
          await services.jobs.enqueue(tx, remindOfDeadline, { year, route, daysBefore });
      });
    }
  },
};
