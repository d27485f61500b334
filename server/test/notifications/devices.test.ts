import { randomUUID } from 'node:crypto';
import { getPushDelivery, logIn, logOut, registerDevice, takeQueuedPushes } from '@hometown-tax/contract';
import { expect, it } from 'vitest';
import { stopPushes } from '../../src/subjects/notifications/pushes';
import { listenForPushes, notificationsOf } from '../support/notifications';
import { onPostgres, startServer, useServer } from '../support/server';
import { noticeFor, send } from './notices';

const server = useServer();
const devicesOf = (donor) => server.query('select * from device_tokens where user_id = $1', [donor.id]);
const anotherSession = async ({ email, password }) =>
  server.withToken((await server.guest.call(logIn, { body: { email, password } })).accessToken);

it('keeps a push until it is confirmed, and only its own device can confirm it', async () => {
  const [donor, other] = [await server.signUp(), await server.signUp()];
  await listenForPushes(donor);
  await listenForPushes(other);
  await send(server, [noticeFor(donor)]);
  const { items } = await donor.call(takeQueuedPushes, { body: {} });
  const received = items.map(({ id }) => id);

  expect(await other.call(takeQueuedPushes, { body: { received } })).toEqual({ items: [] });
  await listenForPushes(donor);
  expect((await donor.call(takeQueuedPushes, { body: {} })).items).toHaveLength(1);
  expect(await donor.call(takeQueuedPushes, { body: { received } })).toEqual({ items: [] });
});

it('pushes to each signed-in device, and drops the one that signs out', async () => {
  const donor = await server.signUp();
  const [phone, tablet] = [await listenForPushes(donor), await listenForPushes(await anotherSession(donor))];
  await send(server, [noticeFor(donor)]);
  expect([await phone.take(), await tablet.take()]).toMatchObject([
    [{ title: 'Shipped' }],
    [{ title: 'Shipped' }],
  ]);

  await donor.call(logOut);
  expect(await devicesOf(donor)).toHaveLength(1);
});

it('moves a token to the account that registers it last', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const token = randomUUID();
  await listenForPushes(first, token);
  await send(server, [noticeFor(first)]);
  const device = await listenForPushes(second, token);
  await send(server, [noticeFor(first)]);

  expect(await device.take()).toEqual([]);
  expect(await first.refusal(takeQueuedPushes, { body: {} })).toMatchObject({
    status: 409,
    code: 'no_local_device',
  });
});

it('gives a token one owner when several claim it at once', async () => {
  const donors = await Promise.all([1, 2, 3, 4].map(() => server.signUp()));
  const token = randomUUID();
  await Promise.all(donors.map((donor) => listenForPushes(donor, token)));
  expect((await Promise.all(donors.map(devicesOf))).flat()).toHaveLength(1);
});

it("stores a phone's token unreadably, and queues nothing for it without a gateway", async () => {
  const donor = await server.signUp();
  expect(await donor.call(getPushDelivery)).toEqual({ gateway: false });
  await donor.call(registerDevice, { body: { platform: 'ios', token: 'marker-device-token' } });
  await send(server, [noticeFor(donor)]);

  const [device] = await devicesOf(donor);
  expect(Buffer.concat([device.token, device.token_hash]).includes('marker-device-token')).toBe(false);
  expect(await server.query('select 1 from queued_pushes where device_id = $1', [device.id])).toEqual([]);
  expect(await notificationsOf(donor)).toHaveLength(1);
});

it('stops waiting and later pushes when asked', async () => {
  const donor = await server.signUp();
  await listenForPushes(donor);
  const [device] = await devicesOf(donor);
  await send(server, [noticeFor(donor)]);
  await stopPushes(server.services.db, donor.id);
  await send(server, [noticeFor(donor)]);
  expect(await server.query('select 1 from queued_pushes where device_id = $1', [device.id])).toEqual([]);
});

async function waitsForPushFrom(sender) {
  const donor = await server.signUp();
  await listenForPushes(donor);
  const waiting = donor.call(takeQueuedPushes, { body: { wait: true } });
  await server.signUp();
  await send(sender, [noticeFor(donor)]);
  return (await waiting).items;
}

it('answers a waiting app when its push comes', async () => {
  expect(await waitsForPushFrom(server)).toMatchObject([{ title: 'Shipped' }]);
});

it.runIf(onPostgres)('answers it when another server queued the push', async () => {
  const other = await startServer({ store: server.store });
  expect(await waitsForPushFrom(other).finally(other.stop)).toMatchObject([{ title: 'Shipped' }]);
});

it('answers a waiting app when the server stops', async () => {
  const stopping = await startServer();
  const donor = await stopping.signUp();
  await listenForPushes(donor);
  const waiting = donor.call(takeQueuedPushes, { body: { wait: true } });
  await stopping.signUp();
  await Promise.all(stopping.services.features.map((feature) => feature.stop?.(stopping.services)));
  expect(await waiting.finally(stopping.close)).toEqual({ items: [] });
});
