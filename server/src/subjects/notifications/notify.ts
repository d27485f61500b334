import { randomUUID } from 'node:crypto';
import type { NotificationTone } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { rawStatement, type Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { type PushContent, queuePushes } from './pushes';

/** `title` and `body` are stored and pushed as they are, so they hold no name, address or amount. */
export interface Notice extends PushContent {
  /** A notice whose key this donor already has is skipped. */
  dedupeKey: string;
  /** The gift's title. It is shown in the list and never pushed. */
  about?: string;
  tone?: NotificationTone;
  /** False makes the in-app notification alone. */
  push?: boolean;
}

// One donor's notices are a millisecond apart, so that the list keeps the order they were given in.
// The December balance reminder is a nudge rather than a record, so turning it off drops its row too.
const insertNotifications = rawStatement<{ id: string }>(sql`
  with notice as (
    select *, row_number() over (partition by "userId" order by position) - 1 as earlier
    from jsonb_to_recordset(${sql.placeholder('notices')}::text::jsonb) as given (
      position int, id uuid, "userId" uuid, type text, "refId" text, "dedupeKey" text,
      title jsonb, body jsonb, about text, tone text)
  )
  insert into notifications (id, user_id, type, ref_id, dedupe_key, title, body, about, tone, created_at)
  select notice.id, "userId", type, "refId", "dedupeKey", title, body, about, coalesce(tone, 'plain'),
    ${sql.placeholder('now')}::timestamptz + earlier * interval '1 millisecond'
  from notice, lateral (select from users where users.id = "userId" for key share) as donor
  where type <> 'balance'
    or not exists (select from muted_push_types muted where muted.user_id = "userId" and muted.type = 'balance')
  order by position
  on conflict do nothing
  returning id`);

/** Makes one notification for each notice, and queues its push, in the caller's transaction. */
export async function notify(services: Services, tx: Tx, notices: readonly Notice[]): Promise<void> {
  if (notices.length === 0) return;
  const rows = notices.map((notice, position) => ({ ...notice, position, id: randomUUID() }));
  const inserted = await insertNotifications(tx, {
    notices: JSON.stringify(rows),
    now: services.clock.now(),
  });
  const fresh = new Set<string>(inserted.map(({ id }) => id));
  await queuePushes(
    services,
    tx,
    rows.filter((row) => fresh.has(row.id) && row.push !== false),
  );
}
