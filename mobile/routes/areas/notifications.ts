import type { Area } from '../area';

export type NotificationsParams = {
  Announcement: { announcementId: string };
  NotificationSettings: undefined;
};

export const notificationsArea: Area<NotificationsParams> = { screens: {} };
