import type { Announcement, Wording } from '@hometown-tax/contract';
import { eq, gte, sql } from 'drizzle-orm';
import { type Db, rawStatement } from '../../platform/database';
import { defineJob, type Job } from '../../platform/jobs';
import type { DonorKey } from '../../platform/vault';
import { queuePushes } from './pushes';
import { announcements, deviceTokens } from './tables';

export type AnnouncementRow = typeof announcements.$inferSelect;

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';
const DONORS_PER_JOB = 1000;

export const announcementKey = (id: string): string => `announcement:${id}`;

/** Stands in for an announcement's own words, which may be personal, in its notification row and its push. */
export const announcementWording: Record<'title' | 'body', Wording> = {
  title: { ja: '新しいお知らせがあります', en: 'You have a new message' },
  body: { ja: 'アプリで内容をご確認ください。', en: 'Open the app to read it.' },
};

/** Undefined for a private announcement without its donor's key. */
export function openAnnouncement(
  { id, userId, publicText, privateText, publishedAt }: AnnouncementRow,
  key: DonorKey | undefined,
): (Omit<Announcement, 'publishedAt'> & { publishedAt: Date }) | undefined {
  const text = privateText ? key?.open(privateText) : publicText;
  return text ? { id, ...text, audience: userId ? 'donor' : 'everyone', publishedAt } : undefined;
}

const insertMissingAnnouncements = rawStatement(sql`
  insert into notifications (user_id, type, ref_id, dedupe_key, title, body, tone, created_at)
  select users.id, 'announcement', latest.id, ${announcementKey('')}::text || latest.id,
    ${JSON.stringify(announcementWording.title)}::text::jsonb,
    ${JSON.stringify(announcementWording.body)}::text::jsonb, 'plain', latest.published_at
  from users, lateral (
    select id, published_at from announcements
    where user_id is null and published_at > users.created_at - interval '30 days'
    order by published_at desc limit 50) as latest
  where users.id = ${sql.placeholder('userId')}::uuid
  on conflict do nothing`);

/** An announcement to everyone joins a donor's list when they next look, so dormant accounts cost nothing. */
export async function takeInAnnouncements(db: Db, userId: string): Promise<void> {
  await insertMissingAnnouncements(db, { userId });
}

/** The id after this one, so that no donor's own id is stored as the bound. */
const nextId = (id: string): string =>
  (BigInt(`0x${id.replaceAll('-', '')}`) + 1n).toString(16).padStart(32, '0');

/** Each run takes the next donors with a device and moves the bound on, so a repeat pushes to nobody twice. */
export const pushToEveryone: Job<{ announcementId: string }> = defineJob(
  'push_announcement',
  (services, payload) =>
    services.transaction(async (tx) => {
      const thisOne = eq(announcements.id, payload.announcementId);
      const [announcement] = await tx.select().from(announcements).where(thisOne).for('update');
      if (!announcement?.pushFrom || !announcement.publicText) return;

      const donors = await tx
        .selectDistinct({ userId: deviceTokens.userId })
        .from(deviceTokens)
        .where(gte(deviceTokens.userId, announcement.pushFrom))
        .orderBy(deviceTokens.userId)
        .limit(DONORS_PER_JOB);
      const { title } = announcement.publicText;
      const content = {
        type: 'announcement',
        refId: announcement.id,
        title: { ja: title, en: title },
        body: announcementWording.body,
      } as const;
      await queuePushes(
        services,
        tx,
        donors.map(({ userId }) => ({ ...content, userId })),
      );

      const last = donors[DONORS_PER_JOB - 1];
      await tx
        .update(announcements)
        .set({ pushFrom: last ? nextId(last.userId) : null })
        .where(thisOne);
      if (last) await services.jobs.enqueue(tx, pushToEveryone, payload);
    }),
);
