import {
  countUnreadNotifications,
  getAnnouncement,
  getNotificationSettings,
  listNotifications,
  markNotificationsRead,
  updateNotificationSettings,
  type NotificationSettings,
} from '@hometown-tax/contract';
import type { AppThunk } from '..';
import { defineMutation, definePagedQuery, defineQuery } from '../api';
import { writeAhead } from '../api/writeAhead';
import { useSignedIn } from '../session';

/** News whose pushes are turned off still reaches the badge within this time. */
const UNREAD_POLL_MS = 60_000;

export const notificationPages = definePagedQuery(listNotifications, {
  tags: ['Notifications'],
  offline: true,
});
export const unreadQuery = defineQuery(countUnreadNotifications, { tags: ['Notifications'] });
export const markRead = defineMutation(markNotificationsRead, { invalidates: ['Notifications'] });
export const announcementQuery = defineQuery(getAnnouncement, { offline: true });
export const notificationSettingsQuery = defineQuery(getNotificationSettings, {
  tags: ['NotificationSettings'],
  offline: true,
});
const settingsUpdate = defineMutation(updateNotificationSettings, { invalidates: ['NotificationSettings'] });

export function useUnreadCount(): number {
  const signedIn = useSignedIn();
  const { currentData } = unreadQuery.useQuery(undefined, {
    skip: !signedIn,
    pollingInterval: UNREAD_POLL_MS,
    skipPollingIfUnfocused: true,
    refetchOnFocus: true,
  });
  return (signedIn && currentData?.unreadCount) || 0;
}

export const changeNotificationSettings = (changes: Partial<NotificationSettings>): AppThunk<Promise<void>> =>
  writeAhead(
    notificationSettingsQuery.patch(undefined, (settings) => ({ ...settings, ...changes })),
    settingsUpdate.send({ body: changes }),
  );
