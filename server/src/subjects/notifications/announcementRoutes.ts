import { getAnnouncement, listAnnouncements, publishAnnouncement } from '@hometown-tax/contract';
import { and, eq, isNull, or } from 'drizzle-orm';
import { onlyRow, type Tx } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { newestFirst, pageOf } from '../../platform/paging';
import { found } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { donorKeys } from '../accounts/donors';
import { lockReferredDonor } from '../donations/donorReference';
import {
  announcementKey,
  type AnnouncementRow,
  announcementWording,
  LOWEST_ID,
  openAnnouncement,
  pushToEveryone,
} from './announcements';
import { notify } from './notify';
import { announcements, type AnnouncementText } from './tables';

async function announceToEveryone(
  services: Services,
  tx: Tx,
  publicText: AnnouncementText,
): Promise<AnnouncementRow> {
  const values = { publicText, publishedAt: services.clock.now(), pushFrom: LOWEST_ID };
  const row = onlyRow(await tx.insert(announcements).values(values).returning());
  await services.jobs.enqueue(tx, pushToEveryone, { announcementId: row.id });
  return row;
}

async function announceToDonor(
  services: Services,
  tx: Tx,
  text: AnnouncementText,
  reference: string,
): Promise<AnnouncementRow> {
  const { id: userId, wrappedKey } = await lockReferredDonor(services, tx, reference);
  const privateText = services.vault.donorKey(wrappedKey).seal(text);
  const values = { userId, privateText, publishedAt: services.clock.now() };
  const row = onlyRow(await tx.insert(announcements).values(values).returning());
  await notify(services, tx, [
    {
      userId,
      type: 'announcement',
      refId: row.id,
      dedupeKey: announcementKey(row.id),
      ...announcementWording,
    },
  ]);
  return row;
}

export const announcementRoutes: Route[] = [
  handle(getAnnouncement, async ({ services, donor, params }) => {
    const readable = or(isNull(announcements.userId), donor && eq(announcements.userId, donor.id));
    const [row] = await services.db
      .select()
      .from(announcements)
      .where(and(eq(announcements.id, params.id), readable));
    return found(row && openAnnouncement(row, donor?.key));
  }),

  handle(publishAnnouncement, async ({ services, body: { donor, ...text } }) => {
    const { id, publishedAt } = await services.transaction((tx) =>
      donor === undefined
        ? announceToEveryone(services, tx, text)
        : announceToDonor(services, tx, text, donor),
    );
    return {
      id,
      publishedAt,
      ...text,
      audience: donor === undefined ? ('everyone' as const) : ('donor' as const),
    };
  }),

  handle(listAnnouncements, async ({ services, query }) => {
    const { where, orderBy, limit } = newestFirst(query.page, announcements.publishedAt, announcements.id);
    const rows = await services.db
      .select()
      .from(announcements)
      .where(where)
      .orderBy(...orderBy)
      .limit(limit);
    const { items, nextPage } = pageOf(rows, (row) => [row.publishedAt, row.id]);
    const keys = await donorKeys(
      services,
      services.db,
      items.flatMap(({ userId }) => userId ?? []),
    );
    return {
      items: items.flatMap((row) => openAnnouncement(row, keys.get(row.userId ?? '')) ?? []),
      nextPage,
    };
  }),
];
