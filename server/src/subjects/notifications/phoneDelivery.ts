import type { DevicePlatform } from '@hometown-tax/contract';
import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { defineJob } from '../../platform/jobs';
import { perServer, type Services } from '../../platform/services';
import { users } from '../accounts/tables';
import {
  GATEWAY_BATCH_SIZE,
  gatewayError,
  gorushGateway,
  type PhonePlatform,
  type PushOutcome,
} from './gorush';
import { pushOf } from './pushOf';
import { deviceTokens, queuedPushes } from './tables';

export const gatewayOf = perServer(({ settings }) =>
  settings.PUSH_GATEWAY_URL === undefined
    ? undefined
    : gorushGateway(settings.PUSH_GATEWAY_URL, settings.IOS_BUNDLE_ID),
);

interface Batch {
  platform: PhonePlatform;
  pushIds: string[];
}

/** A push leaves the queue once it is sent, so a retry sends only those that failed. */
export const sendPushes = defineJob<Batch>('send_pushes', async (services, { platform, pushIds }) => {
  const { db, vault } = services;
  const gateway = gatewayOf(services);
  const waiting = await db
    .select({ push: queuedPushes, token: deviceTokens.token, wrappedKey: users.wrappedKey })
    .from(queuedPushes)
    .innerJoin(deviceTokens, eq(deviceTokens.id, queuedPushes.deviceId))
    .innerJoin(users, eq(users.id, deviceTokens.userId))
    .where(inArray(queuedPushes.id, pushIds))
    .orderBy(queuedPushes.createdAt);
  if (waiting.length === 0) return;
  if (!gateway) throw gatewayError('push_gateway_not_set');

  const outcomes = await gateway.send(
    platform,
    waiting.map(({ push, token, wrappedKey }) => ({
      ...pushOf(push),
      token: vault.donorKey(wrappedKey).open(token),
    })),
  );
  const thatEnded = (outcome: PushOutcome): (typeof queuedPushes.$inferSelect)[] =>
    waiting.map(({ push }) => push).filter(({ id }) => outcomes.get(id) === outcome);

  await db.delete(queuedPushes).where(
    inArray(
      queuedPushes.id,
      thatEnded('sent').map(({ id }) => id),
    ),
  );
  await db.delete(deviceTokens).where(
    inArray(
      deviceTokens.id,
      thatEnded('dead').map(({ deviceId }) => deviceId),
    ),
  );
  if (thatEnded('failed').length > 0) throw gatewayError('push_not_delivered');
});

/** One job for each request to the gateway. Platforms go apart, so that one that is down does not hold up the other. */
export async function handToGateway(
  { jobs }: Services,
  tx: Tx,
  pushes: readonly { id: string; platform: DevicePlatform }[],
): Promise<void> {
  const batches: { payload: Batch }[] = [];
  for (const platform of ['ios', 'android'] as const) {
    const ids = pushes.filter((push) => push.platform === platform).map(({ id }) => id);
    while (ids.length > 0)
      batches.push({ payload: { platform, pushIds: ids.splice(0, GATEWAY_BATCH_SIZE) } });
  }
  await jobs.enqueueMany(tx, sendPushes, batches);
}
