import { devicePlatforms, notificationTones, notificationTypes, type Wording } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytes, instantColumn, primaryId, sealed } from '../../platform/database/columns';
import { donorId, sessions, users } from '../accounts/tables';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: donorId(),
    type: text('type', { enum: notificationTypes }).notNull(),
    refId: text('ref_id').notNull(),
    dedupeKey: text('dedupe_key').notNull(),
    title: jsonb('title').$type<Wording>().notNull(),
    body: jsonb('body').$type<Wording>().notNull(),
    about: text('about'),
    tone: text('tone', { enum: notificationTones }).notNull(),
    createdAt: instantColumn('created_at').notNull(),
    readAt: instantColumn('read_at'),
  },
  (notification) => [
    uniqueIndex('notifications_once').on(notification.userId, notification.dedupeKey),
    index('notifications_newest').on(notification.userId, notification.createdAt, notification.id),
    index('notifications_unread')
      .on(notification.userId)
      .where(sql`${notification.readAt} is null`),
  ],
);

/** A row for each type of push that a donor has turned off. */
export const mutedPushTypes = pgTable(
  'muted_push_types',
  { userId: donorId(), type: text('type', { enum: notificationTypes }).notNull() },
  (muted) => [uniqueIndex('muted_push_types_once').on(muted.userId, muted.type)],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    id: primaryId(),
    userId: donorId(),
    sessionId: uuid('session_id')
      .notNull()
      .unique()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text('platform', { enum: devicePlatforms }).notNull(),
    token: sealed<string>('token').notNull(),
    tokenHash: bytes('token_hash').notNull().unique(),
  },
  (device) => [index('device_tokens_user').on(device.userId)],
);

/** Pushes not yet delivered. They hang on their device, so they go when it does. */
export const queuedPushes = pgTable(
  'queued_pushes',
  {
    id: primaryId(),
    deviceId: uuid('device_id')
      .notNull()
      .references(() => deviceTokens.id, { onDelete: 'cascade' }),
    type: text('type', { enum: notificationTypes }).notNull(),
    refId: text('ref_id').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    createdAt: instantColumn('created_at').notNull(),
  },
  (push) => [
    index('queued_pushes_device').on(push.deviceId, push.createdAt),
    index('queued_pushes_age').on(push.createdAt),
  ],
);

export interface AnnouncementText {
  title: string;
  body: string;
}

export const announcements = pgTable(
  'announcements',
  {
    id: primaryId(),
    /** Null means everyone. */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
    publicText: jsonb('public_text').$type<AnnouncementText>(),
    privateText: sealed<AnnouncementText>('private_text'),
    publishedAt: instantColumn('published_at').notNull(),
    /** How far the push to everyone has got, in the order of donors' ids. It is a bound, not anyone's id. */
    pushFrom: uuid('push_from'),
  },
  (announcement) => [
    index('announcements_newest').on(announcement.publishedAt, announcement.id),
    index('announcements_audience').on(announcement.userId),
    index('announcements_public')
      .on(announcement.publishedAt)
      .where(sql`${announcement.userId} is null`),
    check(
      'announcements_private_is_sealed',
      sql`(${announcement.userId} is null) = (${announcement.publicText} is not null)`,
    ),
  ],
);
