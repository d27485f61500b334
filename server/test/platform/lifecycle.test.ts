import { once } from 'node:events';
import { request } from 'node:https';
import { createServer } from 'node:net';
import { getAccount, getHealth, listOperators, logIn, operatorLogIn } from '@hometown-tax/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { onPostgres, OPERATOR, scratchStore } from '../support/database';
import { runCommand, spawnServer } from '../support/process';
import { databaseRelay } from '../support/relay';

async function scratchEnv() {
  const store = await scratchStore();
  onTestFinished(() => store.remove());
  return store.env;
}

async function running(env) {
  const server = await spawnServer(env);
  onTestFinished(() => server.stop());
  return server;
}

async function expectSentence(command, sentence) {
  expect(await command.exited).toBe(1);
  expect(command.output()).toMatch(sentence);
  expect(command.output()).not.toMatch(/\n\s+at /);
}

test('--help and --version answer, and an unknown command gets a sentence', async () => {
  const [help, version] = [runCommand({}, ['--help']), runCommand({}, ['--version'])];
  expect([await help.exited, await version.exited]).toEqual([0, 0]);
  expect(help.output()).toContain('Usage: hometown-tax');
  expect(version.output()).toMatch(/^\d+\.\d+\.\d+\n$/);
  await expectSentence(runCommand({}, ['srve']), /Unknown command "srve"/);
});

test('a taken port gets a sentence', async () => {
  const holder = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  await expectSentence(
    runCommand({ ...(await scratchEnv()), PORT: String(holder.address().port) }),
    /Port \d+ is in use/,
  );
});

test('the first start prints an operator password that works', async () => {
  const server = await running({ ...(await scratchEnv()), OPERATOR_EMAIL: '', OPERATOR_PASSWORD: '' });
  const [, email, password] = /Operator: (\S+) \/ (\S+)/.exec(server.output());
  const { status } = await server.guest.send(operatorLogIn, { body: { email, password } });
  expect(status).toBe(200);
});

test('reset-operator replaces a forgotten password and ends its sessions', async () => {
  const env = await scratchEnv();
  const before = await spawnServer(env);
  const { accessToken } = await before.guest.call(operatorLogIn, { body: OPERATOR });
  await before.stop();
  await expectSentence(runCommand(env, ['reset-operator']), /takes one argument/);
  await expectSentence(runCommand(env, ['reset-operator', 'who@example.com']), `has: ${OPERATOR.email}.`);

  const reset = runCommand(env, ['reset-operator', OPERATOR.email.toUpperCase()]);
  expect(await reset.exited).toBe(0);
  const [, email, password] = /Operator: (\S+) \/ (\S+)/.exec(reset.output());
  const server = await running(env);
  expect((await server.withToken(accessToken).send(listOperators)).status).toBe(401);
  expect((await server.guest.send(operatorLogIn, { body: OPERATOR })).status).toBe(401);
  expect((await server.guest.send(operatorLogIn, { body: { email, password } })).status).toBe(200);
});

test('shutdown finishes a request that is in flight', async () => {
  const server = await running(await scratchEnv());
  const body = JSON.stringify(OPERATOR);
  const headers = {
    'content-type': 'application/json',
    'content-length': body.length,
    expect: '100-continue',
  };
  const slow = request({
    host: '127.0.0.1',
    port: server.port,
    ca: server.ca,
    method: 'POST',
    path: '/operator/auth/login',
    headers,
  });
  await once(slow, 'continue');
  const exited = server.stop();
  await vi.waitFor(() => expect(server.guest.send(getHealth)).rejects.toThrow(), { timeout: 20_000 });
  const [reply] = await once(slow.end(body), 'response');
  expect([reply.resume().statusCode, await exited]).toEqual([200, 0]);
});

test.skipIf(onPostgres)(
  'a second process is kept out of the embedded database, and a killed one is not',
  async () => {
    const env = await scratchEnv();
    const first = await running(env);
    const donor = await first.signUp();
    await expectSentence(runCommand(env), /Another server is using the database/);
    await first.kill();
    expect((await (await running(env)).withToken(donor.token).call(getAccount)).id).toBe(donor.id);
  },
);

test.runIf(onPostgres)(
  'two processes that start together migrate once, and share sessions and rate limits',
  async () => {
    const env = await scratchEnv();
    const servers = await Promise.all([running(env), running(env)]);
    expect((await (await servers[0].signInOperator()).call(listOperators)).items).toHaveLength(1);
    const donor = await servers[0].signUp();
    expect((await servers[1].withToken(donor.token).call(getAccount)).id).toBe(donor.id);
    const statuses = [];
    for (let count = 0; count < 11; count++) {
      statuses.push(
        (await servers[count % 2].guest.send(logIn, { body: { email: donor.email, password: 'a-guess' } }))
          .status,
      );
    }
    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  },
);

test.runIf(onPostgres)('a demo database refuses to be used in production', async () => {
  const env = await scratchEnv();
  await (await running(env)).stop();
  const production = {
    MODE: 'production',
    PUBLIC_URL: 'https://portal.example',
    MASTER_KEYS: Buffer.alloc(32).toString('base64'),
    PAYMENT_ADAPTER: './adapter.js',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'portal@portal.example',
    TRUSTED_PROXIES: '127.0.0.1',
  };
  await expectSentence(runCommand({ ...env, ...production }), /made in demo mode/);
});

test.runIf(onPostgres)(
  '/health tells the truth while the database is away, and the server recovers by itself',
  async () => {
    const env = await scratchEnv();
    const relay = await databaseRelay(env.DATABASE_URL);
    onTestFinished(() => void relay.close());
    const server = await running({ ...env, DATABASE_URL: relay.url });
    const donor = await server.signUp();
    const statuses = async () => [
      (await server.guest.send(getHealth)).status,
      (await donor.send(getAccount)).status,
    ];
    relay.cut();
    expect(await statuses()).toEqual([503, 503]);
    relay.mend();
    await vi.waitFor(async () => expect(await statuses()).toEqual([200, 200]), { timeout: 20_000 });
  },
);
