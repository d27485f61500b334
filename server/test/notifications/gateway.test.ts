import { randomUUID } from 'node:crypto';
import { getPushDelivery, listFailingJobs, MINUTE_MS, registerDevice, DAY_MS } from '@hometown-tax/contract';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { createGift } from '../support/catalogue';
import { HOME_ADDRESS } from '../support/client';
import { donateAndPay } from '../support/donations';
import { notificationsOf } from '../support/notifications';
import { startServer } from '../support/server';
import { addEvent, trackingNo } from '../support/shipments';
import { startGorushMock } from './gorushMock';
import { noticeFor, send } from './notices';

let gorush;
let server;

beforeAll(async () => {
  gorush = await startGorushMock();
  server = await startServer({ env: { PUSH_GATEWAY_URL: gorush.url, IOS_BUNDLE_ID: 'jp.example.furusato' } });
  // These tests make jobs fail on purpose.
  vi.spyOn(server.services.log, 'error').mockImplementation(() => undefined);
});
afterEach(() => {
  gorush.down = false;
  gorush.disabledPlatforms.clear();
});
afterAll(async () => {
  await server.close();
  gorush.close();
});

async function donorWithPhone(platform, token = randomUUID()) {
  const donor = await server.donor();
  await donor.call(registerDevice, { body: { platform, token } });
  return { ...donor, phoneToken: token };
}

async function push(...donors) {
  await send(
    server,
    donors.map((donor) => noticeFor(donor)),
  );
  await server.catchUp();
}

const failingCodes = async () =>
  (await server.operator.call(listFailingJobs)).items.map(({ errorCode }) => errorCode);

it('addresses each platform as gorush expects', async () => {
  const [iphone, android] = [await donorWithPhone('ios'), await donorWithPhone('android')];
  expect(await iphone.call(getPushDelivery)).toEqual({ gateway: true });
  await push(iphone, android);

  const shared = {
    notif_id: expect.any(String),
    title: 'Shipped',
    message: 'On its way',
    data: { body: { type: 'shipment', refId: expect.any(String) } },
  };
  expect(gorush.sentTo(iphone.phoneToken)).toMatchObject([
    { ...shared, platform: 1, tokens: [iphone.phoneToken], topic: 'jp.example.furusato' },
  ]);
  expect(gorush.sentTo(android.phoneToken)).toMatchObject([{ ...shared, platform: 2 }]);
  expect(gorush.sentTo(android.phoneToken)[0]).not.toHaveProperty('topic');
});

it("pushes a shipment's event with no name, address, amount, gift or tracking number", async () => {
  const donor = await donorWithPhone('ios');
  const gift = await createGift(server, { donationAmount: 123_000 });
  const donation = await donateAndPay(donor, gift);
  await addEvent(server, donation, 'shipped', { carrier: 'yamato', carrierTrackingNo: trackingNo() });
  await server.catchUp();

  const sent = gorush.sentTo(donor.phoneToken);
  expect(sent).toMatchObject([{ data: { body: { type: 'shipment', refId: donation.id } } }]);
  for (const personal of [
    ...Object.values(HOME_ADDRESS),
    donor.email,
    donor.id,
    '123000',
    '123,000',
    gift.title,
    trackingNo(),
  ])
    expect(JSON.stringify(sent)).not.toContain(personal);
});

it('sends at most 100 in a request', async () => {
  const donor = await donorWithPhone('android');
  await push(...Array.from({ length: 250 }, () => donor));
  expect(new Set(gorush.sentTo(donor.phoneToken).map(({ notif_id }) => notif_id)).size).toBe(250);
  expect(await failingCodes()).toEqual([]);
});

it.each([
  ['ios', 'Unregistered'],
  ['ios', 'BadDeviceToken'],
  ['android', 'Requested entity was not found.'],
  ['android', 'The registration token is not a valid FCM registration token'],
])('drops a dead %s token: %s', async (platform, error) => {
  const [dead, alive] = [await donorWithPhone(platform), await donorWithPhone(platform)];
  gorush.errors.set(dead.phoneToken, error);
  await push(dead, alive);
  await push(dead, alive);

  expect(gorush.sentTo(dead.phoneToken)).toHaveLength(1);
  expect(gorush.sentTo(alive.phoneToken)).toHaveLength(2);
  expect(await notificationsOf(dead)).toHaveLength(2);
  expect(await failingCodes()).toEqual([]);
});

it("retries only the push that failed, and keeps a token that the gateway's credentials failed", async () => {
  const [unlucky, other] = [await donorWithPhone('ios'), await donorWithPhone('ios')];
  gorush.errors.set(unlucky.phoneToken, 'DeviceTokenNotForTopic');
  await push(unlucky, other);
  gorush.errors.clear();
  await server.advance(MINUTE_MS);
  await server.advance(MINUTE_MS);

  expect(gorush.sentTo(unlucky.phoneToken)).toHaveLength(2);
  expect(gorush.sentTo(other.phoneToken)).toHaveLength(1);
});

it('shows a disabled platform as a failing job, without holding up the other', async () => {
  const [iphone, android] = [await donorWithPhone('ios'), await donorWithPhone('android')];
  gorush.disabledPlatforms.add(2);
  await push(iphone, android);
  for (let tries = 0; tries < 3; tries++) await server.advance(MINUTE_MS);
  expect(gorush.sentTo(iphone.phoneToken)).toHaveLength(1);
  expect(await failingCodes()).toEqual(['push_gateway_android_disabled']);

  gorush.disabledPlatforms.clear();
  await server.advance(10 * MINUTE_MS);
  expect(gorush.sentTo(android.phoneToken)).toHaveLength(1);
});

it("does not send the last owner's waiting push to a phone that changed hands", async () => {
  const first = await donorWithPhone('ios');
  gorush.down = true;
  await push(first);
  const second = await donorWithPhone('ios', first.phoneToken);
  gorush.down = false;
  await push(first);
  await server.advance(MINUTE_MS);
  expect(gorush.sentTo(first.phoneToken)).toEqual([]);

  await push(second);
  expect(gorush.sentTo(first.phoneToken)).toHaveLength(1);
});

it('sends after an outage, but gives up on a push that is days old', async () => {
  const [early, late] = [await donorWithPhone('ios'), await donorWithPhone('ios')];
  gorush.down = true;
  await push(early);
  await server.advance(2 * DAY_MS);
  await push(late);
  gorush.down = false;
  await server.advance(2 * DAY_MS);

  expect(gorush.sentTo(early.phoneToken)).toEqual([]);
  expect(gorush.sentTo(late.phoneToken)).toHaveLength(1);
  expect(await failingCodes()).toEqual([]);
});
