import {
  countUnreadNotifications,
  DAY_MS,
  getAnnouncement,
  listAnnouncements,
  markNotificationsRead,
  publishAnnouncement,
  updateNotificationSettings,
} from '@hometown-tax/contract';
import { expect, it } from 'vitest';
import { pushToEveryone } from '../../src/subjects/notifications/announcements';
import { createGift } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { listenForPushes, notificationsOf } from '../support/notifications';
import { useServer } from '../support/server';

const server = useServer();
const publish = (body) =>
  server.operator.call(publishAnnouncement, {
    body: { title: 'Year end', body: 'Line one\nLine two', ...body },
  });
const about = async (donor, { id }) => (await notificationsOf(donor)).filter(({ refId }) => refId === id);

it('reaches everyone: listed at once, pushed by a job, and read by each donor apart', async () => {
  const [donor, muted] = [await server.signUp(), await server.signUp()];
  const [device, mutedDevice] = [await listenForPushes(donor), await listenForPushes(muted)];
  await muted.call(updateNotificationSettings, { body: { announcement: false } });
  const announcement = await publish({ title: '<b>Year end</b>' });
  const target = { type: 'announcement', refId: announcement.id };

  expect(await server.query('select 1 from notifications where ref_id = $1', [announcement.id])).toEqual([]);
  expect(await about(donor, announcement)).toMatchObject([
    { ...target, title: '<b>Year end</b>', body: 'Line one Line two', readAt: null },
  ]);
  await server.catchUp();
  expect(await device.take()).toMatchObject([{ title: '<b>Year end</b>', target }]);
  expect(await mutedDevice.take()).toEqual([]);
  expect(await server.guest.call(getAnnouncement, { params: announcement })).toMatchObject({
    body: 'Line one\nLine two',
  });

  await donor.call(markNotificationsRead, { body: { target } });
  expect(await donor.call(countUnreadNotifications)).toEqual({ unreadCount: 0 });
  expect(await muted.call(countUnreadNotifications)).toEqual({ unreadCount: 1 });
});

it('shows a new donor the last 30 days only', async () => {
  const old = await publish();
  await server.advance(31 * DAY_MS);
  const recent = await publish();
  const listed = (await notificationsOf(await server.signUp())).map(({ refId }) => refId);
  expect(listed).toContain(recent.id);
  expect(listed).not.toContain(old.id);
});

it('sends one donor a message that nobody else can read, in the database or in the push', async () => {
  const [donor, other] = [await server.signUp(), await server.signUp()];
  const device = await listenForPushes(donor);
  const message = await publish({
    donor: ` ${donor.email.toUpperCase()}`,
    title: 'marker-title',
    body: 'marker-body',
  });

  expect(await about(donor, message)).toMatchObject([{ title: 'marker-title', body: 'marker-body' }]);
  expect(await donor.call(getAnnouncement, { params: message })).toMatchObject({
    audience: 'donor',
    body: 'marker-body',
  });
  expect((await server.operator.call(listAnnouncements)).items[0]).toMatchObject({ title: 'marker-title' });
  expect(await about(other, message)).toEqual([]);
  for (const caller of [other, server.guest])
    expect(await caller.refusal(getAnnouncement, { params: message })).toMatchObject({ status: 404 });

  const pushes = await device.take();
  const stored = await server.query(
    'select a::text from announcements a union all select n::text from notifications n',
  );
  expect(pushes).toHaveLength(1);
  expect(JSON.stringify([pushes, stored])).not.toContain('marker');
});

it('finds the donor by a receipt number, and never takes a bad recipient for everyone', async () => {
  const donor = await server.donor();
  const { receiptNo } = await donateAndPay(donor, await createGift(server));
  expect(await about(donor, await publish({ donor: receiptNo.toLowerCase() }))).toHaveLength(1);

  const refusalOf = (more) =>
    server.operator.refusal(publishAnnouncement, { body: { title: 'a', body: 'b', ...more } });
  expect(await refusalOf({ donor: 'nobody@example.com' })).toMatchObject({ status: 404, field: 'donor' });
  expect(await refusalOf({ donor: '' })).toMatchObject({ status: 400, field: 'donor' });
  expect(await refusalOf({ userId: donor.id })).toMatchObject({ status: 400 });
});

it('pushes once to each of thousands of donors, even if its job runs twice', async () => {
  await server.query(`
    with donor as (
      insert into users (auth_sub, password_hash, wrapped_key, profile, language, created_at)
      select uuid_send(gen_random_uuid()), '', '', '', 'ja', now() from generate_series(1, 2500) returning id
    ), session as (
      insert into sessions (user_id, access_hash, family_hash, refresh_hash, device_name, created_at, refreshed_at)
      select id, uuid_send(id), uuid_send(id), '', '', now(), now() from donor returning id, user_id
    )
    insert into device_tokens (user_id, session_id, platform, token, token_hash)
    select user_id, id, 'local', '', uuid_send(id) from session`);
  const { id } = await publish();
  await pushToEveryone.run(server.services, { announcementId: id });
  await server.catchUp();

  const pushCounts = await server.query(
    `select (select count(*) from queued_pushes where device_id = device.id and ref_id = $1) as pushes, count(*) as devices
     from device_tokens device where length(token) = 0 group by 1`,
    [id],
  );
  expect(pushCounts).toEqual([{ pushes: 1, devices: 2500 }]);
});
