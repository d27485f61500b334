import {
  countUnreadNotifications,
  getNotificationSettings,
  listNotifications,
  markNotificationsRead,
  MAX_UNREAD_COUNT,
  updateNotificationSettings,
} from '@hometown-tax/contract';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { onlyRow, rawStatement } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { newestFirst, pageOf } from '../../platform/paging';
import { lockDonor } from '../accounts/donors';
import { openAnnouncement, takeInAnnouncements } from './announcements';
import { changeNotificationSettings, notificationSettingsOf } from './settings';
import { announcements, notifications } from './tables';

const PREVIEW_LENGTH = 120;

const preview = (text: string): string => [...text.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');

const countUnread = rawStatement<{ unreadCount: number }>(sql`
  select count(*) as "unreadCount" from (
    select from notifications where user_id = ${sql.placeholder('userId')}::uuid and read_at is null
    limit ${MAX_UNREAD_COUNT}) as unread`);

export const inboxRoutes: Route[] = [
  handle(listNotifications, async ({ services: { db }, donor, query, language }) => {
    const { where, orderBy, limit } = newestFirst(query.page, notifications.createdAt, notifications.id);
    if (!where) await takeInAnnouncements(db, donor.id);
    const rows = await db
      .select()
      .from(notifications)
      .where(and(eq(notifications.userId, donor.id), where))
      .orderBy(...orderBy)
      .limit(limit);
    const { items, nextPage } = pageOf(rows, (row) => [row.createdAt, row.id]);

    const announcementIds = items.filter(({ type }) => type === 'announcement').map(({ refId }) => refId);
    const announced = await db.select().from(announcements).where(inArray(announcements.id, announcementIds));
    const texts = new Map(announced.map((row) => [row.id, openAnnouncement(row, donor.key)]));
    return {
      nextPage,
      items: items.map((row) => {
        const text = texts.get(row.refId);
        return {
          ...row,
          title: text?.title ?? row.title[language],
          body: text ? preview(text.body) : row.body[language],
        };
      }),
    };
  }),

  handle(countUnreadNotifications, async ({ services: { db }, donor }) => {
    await takeInAnnouncements(db, donor.id);
    return onlyRow(await countUnread(db, { userId: donor.id }));
  }),

  handle(markNotificationsRead, async ({ services: { db, clock }, donor, body: { id, target } }) => {
    await takeInAnnouncements(db, donor.id);
    await db
      .update(notifications)
      .set({ readAt: clock.now() })
      .where(
        and(
          eq(notifications.userId, donor.id),
          isNull(notifications.readAt),
          id === undefined ? undefined : eq(notifications.id, id),
          target && and(eq(notifications.type, target.type), eq(notifications.refId, target.refId)),
        ),
      );
    return onlyRow(await countUnread(db, { userId: donor.id }));
  }),

  handle(getNotificationSettings, ({ services, donor }) => notificationSettingsOf(services.db, donor.id)),

  handle(updateNotificationSettings, ({ services, donor, body }) =>
    services.transaction(async (tx) => {
      await lockDonor(tx, donor.id);
      await changeNotificationSettings(tx, donor.id, body);
      return notificationSettingsOf(tx, donor.id);
    }),
  ),
];
