import { MINUTE_MS } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { tooManyAttempts } from '../../platform/rateLimits';
import type { Services } from '../../platform/services';
import { paymentAttempts } from './tables';

// Against trying out stolen cards. The attempts are their own count, so paying writes nothing more for it.
const MAX_ATTEMPTS = 20;
const WINDOW_MS = 10 * MINUTE_MS;

/** When the oldest of the donor's last few attempts that did not pay began. Null if they are fewer than the limit. */
export const limitReachedSince = sql`(
  select created_at from payment_attempts
  where user_id = ${sql.placeholder('userId')} and created_at > ${sql.placeholder('windowStart')}::timestamptz
    and status not in ('paid', 'refund_due', 'refunded')
  order by created_at desc offset ${sql.raw(String(MAX_ATTEMPTS - 1))} limit 1)`.mapWith(
  paymentAttempts.createdAt,
);

/** Null with the limits off, so that no attempt counts. */
export const windowStartOf = ({ settings, clock }: Services): string | null =>
  settings.RATE_LIMITS ? new Date(clock.now().getTime() - WINDOW_MS).toISOString() : null;

export function refusePastLimit({ clock }: Services, reachedSince: Date | null): void {
  if (!reachedSince) return;
  const waitMs = reachedSince.getTime() + WINDOW_MS - clock.now().getTime();
  throw tooManyAttempts({ retryAfterSeconds: Math.max(1, Math.ceil(waitMs / 1000)) });
}
