import { getPushDelivery, registerDevice, takeQueuedPushes } from '@hometown-tax/contract';
import { and, eq, ne, or, sql } from 'drizzle-orm';
import { statement } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { problem, unauthenticated } from '../../platform/problems';
import { lockDonor } from '../accounts/donors';
import { sessions } from '../accounts/tables';
import { dropReceivedPushes, pushesQueuedFor, queueWatchOf } from './localDelivery';
import { gatewayOf } from './phoneDelivery';
import { deviceTokens } from './tables';

const noLocalDevice = problem(409, 'no_local_device', {
  ja: 'この端末はアプリ内の通知を受け取るように登録されていません。',
  en: 'This session has no local device. Register one first.',
});

const selectLocalDevice = statement((db) =>
  db
    .select({ id: deviceTokens.id })
    .from(deviceTokens)
    .where(and(eq(deviceTokens.sessionId, sql.placeholder('sessionId')), eq(deviceTokens.platform, 'local'))),
);

export const deviceRoutes: Route[] = [
  handle(getPushDelivery, ({ services }) => ({ gateway: gatewayOf(services) !== undefined })),

  handle(registerDevice, ({ services, donor, body: { platform, token } }) =>
    services.transaction(async (tx) => {
      const { sessionId } = donor;
      const tokenHash = services.vault.lookupHash('device token', token);
      await lockDonor(tx, donor.id);
      const [session] = await tx
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.id, sessionId))
        .for('key share');
      if (!session) throw unauthenticated();
      // Two accounts may claim one token at once, and neither can lock a row that is not there yet.
      await tx.execute(sql`select pg_advisory_xact_lock(${tokenHash.readInt32BE()})`);

      // Deleted rather than moved, so that the last owner's waiting pushes go too.
      await tx
        .delete(deviceTokens)
        .where(
          or(
            and(eq(deviceTokens.tokenHash, tokenHash), ne(deviceTokens.sessionId, sessionId)),
            and(eq(deviceTokens.sessionId, sessionId), ne(deviceTokens.platform, platform)),
          ),
        );
      const set = { token: donor.key.seal(token), tokenHash };
      await tx
        .insert(deviceTokens)
        .values({ userId: donor.id, sessionId, platform, ...set })
        .onConflictDoUpdate({ target: deviceTokens.sessionId, set });
      return {};
    }),
  ),

  handle(takeQueuedPushes, async ({ services, donor, body }) => {
    const { db } = services;
    const [device] = await selectLocalDevice(db, { sessionId: donor.sessionId });
    if (!device) throw noLocalDevice();
    await dropReceivedPushes(db, device.id, body.received);
    if (body.wait) await queueWatchOf(services).waitForPush(device.id);
    return { items: await pushesQueuedFor(db, device.id) };
  }),
];
