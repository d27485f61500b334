import { z } from 'zod';
import { endpoint, id, idParams, line, listOf, pageQuery, paragraph, timestamp } from '../core';

/** How an operator names a donor: by their email address, or by the receipt number of one of their donations. */
export const donorReference = line(1, 254);

export const announcement = z.object({
  id,
  title: z.string(),
  body: z.string(),
  audience: z.enum(['everyone', 'donor']),
  publishedAt: timestamp,
});
export type Announcement = z.output<typeof announcement>;

export const getAnnouncement = endpoint({
  method: 'GET',
  path: '/announcements/:id',
  access: 'guestOrDonor',
  summary: 'Read an announcement to everyone, or to this donor',
  params: idParams,
  reply: announcement,
});

const announcementFields = z.object({ title: line(1, 80), body: paragraph(1, 4000) });

export const publishAnnouncement = endpoint({
  method: 'POST',
  path: '/operator/announcements',
  access: 'operator',
  summary: 'Publish an announcement to one `donor` (an email address or a receipt number), or to everyone',
  // Strict, so that a misspelt recipient is refused instead of sending a private note to everyone.
  body: z.strictObject({ ...announcementFields.shape, donor: donorReference.optional() }),
  reply: announcement,
});

export const listAnnouncements = endpoint({
  method: 'GET',
  path: '/operator/announcements',
  access: 'operator',
  summary: 'List announcements, newest first',
  query: pageQuery,
  reply: listOf(announcement),
});
