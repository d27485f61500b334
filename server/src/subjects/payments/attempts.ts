import { and, eq, sql } from 'drizzle-orm';
import { type Db, rawStatement } from '../../platform/database';
import { donations } from '../donations/tables';
import { type AttemptStatus, nextCheck, statusesLeadingTo } from './attemptStates';
import { attemptIsOpen, type AttemptRow, paymentAttempts } from './tables';

const value = sql.placeholder;

export type Attempt = Pick<AttemptRow, 'id' | 'userId' | 'donationId' | 'status' | 'createdAt'>;

const writeMove = rawStatement(sql`
  update payment_attempts
  set status = ${value('status')}, challenge_url = ${value('challengeUrl')}, check_at = ${value('checkAt')}
  where id = ${value('id')} and status = any (${value('from')}::text[])
  returning id`);

/** False if the attempt has moved on since, so that this news is old and must change nothing else. */
export async function moveAttempt(
  db: Db,
  attempt: Pick<Attempt, 'id' | 'createdAt'>,
  status: AttemptStatus,
  now: Date,
  challengeUrl: string | null = null,
): Promise<boolean> {
  const checkAt = nextCheck(status, attempt.createdAt, now);
  const moved = await writeMove(db, {
    id: attempt.id,
    status,
    challengeUrl,
    checkAt,
    from: statusesLeadingTo(status),
  });
  return moved.length > 0;
}

export async function openAttemptOf(db: Db, donationId: string): Promise<AttemptRow | undefined> {
  return (
    await db
      .select()
      .from(paymentAttempts)
      .where(and(eq(paymentAttempts.donationId, donationId), attemptIsOpen))
  )[0];
}

/** Nothing is owed on it, and nothing more can be learned of it. */
export const attemptIsSettled = sql`status <> 'refund_due' and check_at is null`;

/** Joins a donation's unresolved attempt, of which it has one at most. */
export const toOpenAttempt = and(eq(paymentAttempts.donationId, donations.id), attemptIsOpen);
