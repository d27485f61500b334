import { type NotificationSettings, notificationTypes } from '@hometown-tax/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db, Tx } from '../../platform/database';
import { mutedPushTypes } from './tables';

export async function notificationSettingsOf(db: Db, userId: string): Promise<NotificationSettings> {
  const settings = { shipment: true, announcement: true, deadline: true, balance: true };
  const muted = await db.select().from(mutedPushTypes).where(eq(mutedPushTypes.userId, userId));
  for (const { type } of muted) settings[type] = false;
  return settings;
}

export async function changeNotificationSettings(
  tx: Tx,
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  const turnedOn = notificationTypes.filter((type) => changes[type] === true);
  const turnedOff = notificationTypes
    .filter((type) => changes[type] === false)
    .map((type) => ({ userId, type }));
  await tx
    .delete(mutedPushTypes)
    .where(and(eq(mutedPushTypes.userId, userId), inArray(mutedPushTypes.type, turnedOn)));
  if (turnedOff.length > 0) await tx.insert(mutedPushTypes).values(turnedOff).onConflictDoNothing();
}
