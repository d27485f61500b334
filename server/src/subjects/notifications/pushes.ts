import { DAY_MS, type DevicePlatform, type NotificationTarget, type Wording } from '@hometown-tax/contract';
import { eq, lt, sql } from 'drizzle-orm';
import { type Db, rawStatement, type Tx } from '../../platform/database';
import type { Sweep } from '../../platform/jobs';
import type { Services } from '../../platform/services';
import { gatewayOf, handToGateway } from './phoneDelivery';
import { deviceTokens, queuedPushes } from './tables';

/** By then a push is more likely to mislead than to help, and the list has the news. */
const PUSH_LIFE_MS = 3 * DAY_MS;

export interface PushContent extends NotificationTarget {
  userId: string;
  title: Wording;
  body: Wording;
}

// The lock makes a sign-out wait, where it would otherwise fail the caller's transaction on the foreign key.
const insertPushes = rawStatement<{ id: string; platform: DevicePlatform }>(sql`
  with push as materialized (
    select gen_random_uuid() as id, device.id as device_id, device.platform, given.type, given."refId",
      given.title ->> device.language as title, given.body ->> device.language as body,
      row_number() over (partition by device.id order by given.position) - 1 as earlier
    from jsonb_to_recordset(${sql.placeholder('contents')}::text::jsonb)
      as given (position int, "userId" uuid, type text, "refId" text, title jsonb, body jsonb),
    lateral (
      select device_tokens.id, platform, language
      from device_tokens join users on users.id = device_tokens.user_id
      where device_tokens.user_id = given."userId" and users.deletion_requested_at is null
        and (platform = 'local' or ${sql.placeholder('gateway')}::boolean)
        and not exists (
          select from muted_push_types muted where muted.user_id = given."userId" and muted.type = given.type)
      for key share of device_tokens) as device
  ), inserted as (
    insert into queued_pushes (id, device_id, type, ref_id, title, body, created_at)
    select id, device_id, type, "refId", title, body,
      ${sql.placeholder('now')}::timestamptz + earlier * interval '1 millisecond'
    from push
  )
  select id, platform from push where platform <> 'local' order by earlier`);

/** Queues a push for each device of each donor who wants it. A local device fetches its own; a job sends the rest. */
export async function queuePushes(
  services: Services,
  tx: Tx,
  contents: readonly PushContent[],
): Promise<void> {
  if (contents.length === 0) return;
  const forPhones = await insertPushes(tx, {
    contents: JSON.stringify(contents.map((content, position) => ({ ...content, position }))),
    gateway: gatewayOf(services) !== undefined,
    now: services.clock.now(),
  });
  await handToGateway(services, tx, forPhones);
}

/** Drops every device of the donor, with the pushes that were waiting for them. */
export async function stopPushes(db: Db, userId: string): Promise<void> {
  await db.delete(deviceTokens).where(eq(deviceTokens.userId, userId));
}

export const dropStalePushes: Sweep = {
  name: 'stale pushes',
  everySeconds: 3600,
  async run({ db }, now) {
    await db.delete(queuedPushes).where(lt(queuedPushes.createdAt, new Date(now.getTime() - PUSH_LIFE_MS)));
  },
};
