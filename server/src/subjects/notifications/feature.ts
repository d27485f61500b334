import { eq } from 'drizzle-orm';
import { erasedWithDonor } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { announcementRoutes } from './announcementRoutes';
import { openAnnouncement, pushToEveryone } from './announcements';
import { deviceRoutes } from './deviceRoutes';
import { inboxRoutes } from './inboxRoutes';
import { queueWatchOf } from './localDelivery';
import { sendPushes } from './phoneDelivery';
import { dropStalePushes } from './pushes';
import { notificationSettingsOf } from './settings';
import { announcements, deviceTokens, mutedPushTypes, notifications, queuedPushes } from './tables';

export const notificationsFeature: Feature = {
  name: 'notifications',
  routes: [...inboxRoutes, ...deviceRoutes, ...announcementRoutes],
  jobs: [sendPushes, pushToEveryone],
  sweeps: [dropStalePushes],
  erasure: [notifications, mutedPushTypes, deviceTokens, queuedPushes, announcements].map(erasedWithDonor),
  stop: (services) => queueWatchOf(services).stop(),
  async exportDonorData({ db }, donor) {
    const received = await db
      .select()
      .from(notifications)
      .where(eq(notifications.userId, donor.id))
      .orderBy(notifications.createdAt);
    const messages = await db.select().from(announcements).where(eq(announcements.userId, donor.id));
    const devices = await db.select().from(deviceTokens).where(eq(deviceTokens.userId, donor.id));
    return {
      notifications: received.map(({ type, refId, title, body, about, createdAt, readAt }) => ({
        type,
        refId,
        title,
        body,
        about,
        createdAt,
        readAt,
      })),
      announcements: messages.map((row) => openAnnouncement(row, donor.key)),
      notificationSettings: await notificationSettingsOf(db, donor.id),
      pushDevices: devices.map(({ platform, token }) => ({ platform, token: donor.key.open(token) })),
    };
  },
};
