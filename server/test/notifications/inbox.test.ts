import { randomUUID } from 'node:crypto';
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
  updateAccount,
  updateNotificationSettings,
} from '@hometown-tax/contract';
import { describe, expect, it } from 'vitest';
import { notify } from '../../src/subjects/notifications/notify';
import { listenForPushes, notificationsOf } from '../support/notifications';
import { useServer } from '../support/server';
import { noticeFor, send } from './notices';

const server = useServer();

describe('notify', () => {
  it('makes one notification and one push, however often it is told', async () => {
    const donor = await server.signUp();
    const device = await listenForPushes(donor);
    const notice = noticeFor(donor, { about: 'ホタテ 1kg' });
    await send(server, [notice, notice]);
    await send(server, [notice]);

    expect(await notificationsOf(donor)).toMatchObject([
      { type: 'shipment', refId: notice.refId, title: 'Shipped', about: 'ホタテ 1kg', readAt: null },
    ]);
    expect(await device.take()).toEqual([
      {
        id: expect.any(String),
        title: 'Shipped',
        body: 'On its way',
        target: { type: 'shipment', refId: notice.refId },
      },
    ]);
    expect(await device.take()).toEqual([]);
  });

  it('leaves nothing when the transaction fails', async () => {
    const donor = await server.signUp();
    const device = await listenForPushes(donor);
    const failing = server.services.transaction(async (tx) => {
      await notify(server.services, tx, [noticeFor(donor)]);
      throw new Error('rolled back');
    });
    await expect(failing).rejects.toThrow('rolled back');
    expect(await notificationsOf(donor)).toEqual([]);
    expect(await device.take()).toEqual([]);
  });

  it('takes thousands at once, lists them newest first, and passes over an erased donor', async () => {
    const [donor, other] = [await server.signUp(), await server.signUp()];
    const own = Array.from({ length: 45 }, () => noticeFor(donor));
    await listenForPushes(other);
    await send(server, [
      ...own,
      noticeFor({ id: randomUUID() }),
      ...Array.from({ length: 3000 }, () => noticeFor(other)),
    ]);

    expect((await notificationsOf(donor)).map(({ refId }) => refId)).toEqual(
      own.map(({ refId }) => refId).reverse(),
    );
    expect(await server.query('select count(*) from notifications where user_id = $1', [other.id])).toEqual([
      { count: 3000 },
    ]);
    expect(await other.call(countUnreadNotifications)).toEqual({ unreadCount: 100 });
  });

  it("words the push in the donor's language and the list in the caller's", async () => {
    const donor = await server.signUp();
    await donor.call(updateAccount, { body: { language: 'ja' } });
    const device = await listenForPushes(donor);
    await send(server, [noticeFor(donor)]);

    expect(await device.take()).toMatchObject([{ title: '発送しました' }]);
    expect(await notificationsOf(donor)).toMatchObject([{ title: 'Shipped' }]);
    const { items } = await donor.call(listNotifications, { headers: { 'accept-language': 'ja' } });
    expect(items).toMatchObject([{ title: '発送しました' }]);
  });

  it('can make the notification without a push', async () => {
    const donor = await server.signUp();
    const device = await listenForPushes(donor);
    await send(server, [noticeFor(donor, { push: false })]);
    expect(await notificationsOf(donor)).toHaveLength(1);
    expect(await device.take()).toEqual([]);
  });
});

describe('notification settings', () => {
  it('stop the pushes of one type and keep its rows, except for the balance reminder', async () => {
    const donor = await server.signUp();
    const device = await listenForPushes(donor);
    const ofEachType = () => ['shipment', 'deadline', 'balance'].map((type) => noticeFor(donor, { type }));
    expect(
      await donor.call(updateNotificationSettings, { body: { shipment: false, balance: false } }),
    ).toEqual({
      shipment: false,
      announcement: true,
      deadline: true,
      balance: false,
    });
    await send(server, ofEachType());
    expect((await device.take()).map(({ target }) => target.type)).toEqual(['deadline']);
    expect((await notificationsOf(donor)).map(({ type }) => type)).toEqual(['deadline', 'shipment']);

    await donor.call(updateNotificationSettings, { body: { shipment: true } });
    await send(server, ofEachType());
    expect((await device.take()).map(({ target }) => target.type)).toEqual(['shipment', 'deadline']);
  });
});

describe('reading', () => {
  it("marks one, those about a donation, or all, and never another donor's", async () => {
    const [donor, other] = [await server.signUp(), await server.signUp()];
    const refId = randomUUID();
    await send(server, [
      noticeFor(donor, { refId }),
      noticeFor(donor, { refId }),
      noticeFor(donor),
      noticeFor(donor),
    ]);
    const [newest] = await notificationsOf(donor);
    const mark = async (caller, body) => (await caller.call(markNotificationsRead, { body })).unreadCount;

    await mark(other, { id: newest.id });
    await mark(other, {});
    expect(await donor.call(countUnreadNotifications)).toEqual({ unreadCount: 4 });
    expect(await mark(donor, { id: newest.id })).toBe(3);
    expect(await mark(donor, { target: { type: 'shipment', refId } })).toBe(1);
    expect(await mark(donor, {})).toBe(0);
    expect(await notificationsOf(other)).toEqual([]);
  });
});
