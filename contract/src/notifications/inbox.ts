import { z } from 'zod';
import { endpoint, id, listOf, pageQuery, timestamp } from '../core';

export const notificationTypes = ['shipment', 'announcement', 'deadline', 'balance'] as const;
const notificationType = z.enum(notificationTypes);
export type NotificationType = z.output<typeof notificationType>;

/** How news is marked in the list: `urgent` asks the donor to act. */
export const notificationTones = ['plain', 'good', 'urgent'] as const;
export type NotificationTone = (typeof notificationTones)[number];

/** What a tap opens. `refId` is a donation's id, an announcement's id, or for reminders the fiscal year. */
export const notificationTarget = z.object({
  type: notificationType,
  refId: z.string().regex(/^[\w-]{1,36}$/),
});
export type NotificationTarget = z.output<typeof notificationTarget>;

export const notification = notificationTarget.extend({
  id,
  title: z.string(),
  body: z.string(),
  /** The gift that the news is about. */
  about: z.string().nullable(),
  tone: z.enum(notificationTones),
  createdAt: timestamp,
  readAt: timestamp.nullable(),
});
export type DonorNotification = z.output<typeof notification>;

/** Counting stops here; a badge shows "99+". */
export const MAX_UNREAD_COUNT = 100;
const unreadReply = z.object({ unreadCount: z.int() });

export const listNotifications = endpoint({
  method: 'GET',
  path: '/notifications',
  access: 'donor',
  summary: 'List announcements, shipment events and reminders, newest first',
  query: pageQuery,
  reply: listOf(notification),
});

export const countUnreadNotifications = endpoint({
  method: 'GET',
  path: '/notifications/unread',
  access: 'donor',
  summary: `Count unread notifications, up to ${MAX_UNREAD_COUNT}`,
  reply: unreadReply,
});

export const markNotificationsRead = endpoint({
  method: 'POST',
  path: '/notifications/read',
  access: 'donor',
  summary: "Mark as read one notification (`id`), those about a push's `target`, or with neither, all",
  body: z.object({ id: id.optional(), target: notificationTarget.optional() }),
  reply: unreadReply,
});

/** Which kinds of news are pushed. The in-app list always has them all. */
export const notificationSettings = z.object({
  shipment: z.boolean(),
  announcement: z.boolean(),
  deadline: z.boolean(),
  balance: z.boolean(),
} satisfies Record<NotificationType, z.ZodBoolean>);
export type NotificationSettings = z.output<typeof notificationSettings>;

export const getNotificationSettings = endpoint({
  method: 'GET',
  path: '/notification-settings',
  access: 'donor',
  summary: 'Read which kinds of news are pushed',
  reply: notificationSettings,
});

export const updateNotificationSettings = endpoint({
  method: 'PATCH',
  path: '/notification-settings',
  access: 'donor',
  summary: 'Turn pushes of each kind on or off',
  body: notificationSettings.partial(),
  reply: notificationSettings,
});
