import { Announcement } from '@/components/notifications/Announcement';
import { Notifications } from '@/components/notifications/Notifications';
import { NotificationSettings } from '@/components/notifications/NotificationSettings';
import { PushListener } from '@/components/notifications/PushListener';
import { useUnreadCount } from '@/store/notifications';
import type { Area } from '../area';

export type NotificationsParams = {
  Announcement: { announcementId: string };
  NotificationSettings: undefined;
};

export const notificationsArea: Area<NotificationsParams> = {
  screens: {
    Announcement: { component: Announcement, path: 'announcements/:announcementId' },
    NotificationSettings: { component: NotificationSettings, path: 'notification-settings', donorOnly: true },
  },
  tab: { component: Notifications, useBadge: useUnreadCount },
  background: PushListener,
};
