import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { japanYear, registerDevice, setDemoClock } from '@hometown-tax/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createGift } from '../support/catalogue';
import { scratchStore } from '../support/database';
import { donateAndPay } from '../support/donations';
import { notificationsOf } from '../support/notifications';
import { spawnServer } from '../support/process';
import { addEvent } from '../support/shipments';

/** A push gateway that takes calls and leaves them unanswered until it is opened. */
async function stalledGateway() {
  const gateway = { isOpen: false, delivered: [] };
  const http = createServer(async (request, reply) => {
    if (!gateway.isOpen) return;
    const { notifications } = await json(request);
    gateway.delivered.push(...notifications);
    reply.setHeader('content-type', 'application/json');
    reply.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs: [] }));
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  onTestFinished(() => void http.close().closeAllConnections());
  return Object.assign(gateway, {
    url: `http://127.0.0.1:${http.address().port}`,
    firstCall: once(http, 'request'),
  });
}

test(
  'a server killed between an event and its push gives one notification and at least one push',
  { timeout: 180_000 },
  async () => {
    const store = await scratchStore();
    const gateway = await stalledGateway();
    const env = { ...store.env, PUSH_GATEWAY_URL: gateway.url };
    let server = await spawnServer(env);
    onTestFinished(async () => {
      await server.kill();
      await store.remove();
    });

    const desk = { operator: await server.signInOperator() };
    // In June no deadline's reminder joins the one notification.
    const june = `${japanYear(new Date()) + 1}-06-15`;
    await desk.operator.call(setDemoClock, { body: { now: `${june}T10:00:00+09:00` } });
    const donor = await server.donor();
    await donor.call(registerDevice, { body: { platform: 'android', token: 'a-phone-token' } });
    const donation = await donateAndPay(donor, await createGift(desk));
    await addEvent(desk, donation, 'shipped');
    await gateway.firstCall;
    await server.kill();

    gateway.isOpen = true;
    server = await spawnServer(env);
    const operator = await server.signInOperator();
    // The caller may not know whether its event was taken, and sends it again.
    await addEvent({ operator }, donation, 'shipped');
    await operator.call(setDemoClock, { body: { now: `${june}T12:00:00+09:00` } });

    await expect.poll(() => gateway.delivered.length, { timeout: 60_000 }).toBeGreaterThanOrEqual(1);
    expect(gateway.delivered[0]).toMatchObject({ tokens: ['a-phone-token'], title: 'Your gift has shipped' });
    expect(await notificationsOf(server.withToken(donor.token))).toHaveLength(1);
  },
);
