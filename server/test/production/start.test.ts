import { randomBytes } from 'node:crypto';
import { cp, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import {
  cancelOwnDonation,
  getDonation,
  getPaymentOptions,
  getService,
  listCampaigns,
  listGifts,
  logIn,
  payDonation,
  requestPasswordReset,
  setDemoClock,
  showCardPage,
} from '@hometown-tax/contract';
import { createCA, createCert } from 'mkcert';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { packagePath } from '../../src/platform/packageRoot';
import { DEMO_DONOR } from '../../src/demo/donor/account';
import { createGift } from '../support/catalogue';
import { onPostgres, OPERATOR, scratchStore } from '../support/database';
import { CARDS, donate } from '../support/donations';
import { runCommand, spawnServer } from '../support/process';

const PATIENCE = { timeout: 20_000 };

// Production refuses the embedded database.
describe.runIf(onPostgres)('a whole start in production mode, from source with the demo deleted', () => {
  let store, smtp, server, withCommonPassword;
  // Inside the project, where its imports resolve.
  const source = packagePath('.cache', `without-demo-${process.pid}`);
  const mails = [];
  const file = (name) => join(store.env.DATA_DIR, name);

  beforeAll(async () => {
    store = await scratchStore();
    const ca = await createCA({
      organization: 'Test CA',
      countryCode: 'JP',
      state: 'Tokyo',
      locality: 'Chiyoda',
      validity: 1,
    });
    const { cert, key } = await createCert({ ca, domains: ['127.0.0.1'], validity: 1 });
    await Promise.all([
      writeFile(file('ca.pem'), ca.cert),
      writeFile(file('cert.pem'), cert),
      writeFile(file('key.pem'), key),
    ]);
    smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _session, done) => void text(stream).then((mail) => (mails.push(mail), done())),
    });
    await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));

    const env = {
      ...store.env,
      MODE: 'production',
      DEMO_CATALOGUE: 'on',
      PUBLIC_URL: 'https://127.0.0.1:0',
      MASTER_KEYS: randomBytes(32).toString('base64'),
      TLS_CERT_FILE: file('cert.pem'),
      TLS_KEY_FILE: file('key.pem'),
      PAYMENT_ADAPTER: packagePath('server/test/production/tokenAdapter.js'),
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'portal@example.com',
    };
    withCommonPassword = runCommand({ ...env, OPERATOR_PASSWORD: 'q1w2e3r4t5y6' });
    await withCommonPassword.exited;
    await cp(packagePath('server/src'), source, { recursive: true });
    await rm(join(source, 'demo'), { recursive: true });
    server = await spawnServer(env, { caFile: file('ca.pem'), source });
    server.operator = await server.signInOperator();
  });
  afterAll(async () => {
    await server?.stop();
    smtp?.close();
    await Promise.all([store?.remove(), rm(source, { recursive: true, force: true })]);
  });

  test('refuses a first operator whose password is common', async () => {
    expect(await withCommonPassword.exited).toBe(1);
    expect(withCommonPassword.output()).toContain('OPERATOR_PASSWORD is so common');
  });

  test('there is no demo data, demo donor, test card or demo clock', async () => {
    const { guest, operator } = server;
    expect((await guest.call(getService)).mode).toBe('production');
    expect([(await guest.call(listGifts)).items, (await guest.call(listCampaigns)).items]).toEqual([[], []]);
    expect((await guest.refusal(logIn, { body: DEMO_DONOR })).status).toBe(401);
    expect(await guest.call(getPaymentOptions)).toMatchObject({ acceptsCardFields: false, testCards: [] });
    expect((await operator.refusal(setDemoClock, { body: { now: '2199-01-01T00:00:00Z' } })).status).toBe(
      404,
    );
    for (const unsaid of [OPERATOR.password, DEMO_DONOR.email, '4242'])
      expect(server.output().replaceAll(server.port, '')).not.toContain(unsaid);
  });

  test("a donor pays with a token from the adapter's page, never with a card number, and is refunded", async () => {
    const donor = await server.donor();
    const params = { id: (await donate(donor, await createGift(server))).id };
    expect((await donor.refusal(payDonation, { params, body: { card: CARDS.accepted } })).code).toBe(
      'token_required',
    );
    expect((await donor.call(payDonation, { params, body: { token: 'tok.accepted.1' } })).state).toBe(
      'payment_failed',
    );

    const { headers } = await server.guest.send(showCardPage, { params: { name: 'card-entry' } });
    const [, token] = headers.location.split('#token=');
    expect(await donor.call(payDonation, { params, body: { token } })).toMatchObject({
      state: 'paid',
      paymentRef: expect.stringMatching(/^own_/),
    });

    await donor.call(cancelOwnDonation, { params });
    await expect.poll(async () => (await donor.call(getDonation, { params })).refund, PATIENCE).toBe('done');
  });

  test('mail goes by SMTP, and no key, mail or stand-in is written to the data folder', async () => {
    const { email } = await server.signUp();
    await server.guest.call(requestPasswordReset, { body: { email } });
    await expect.poll(() => mails, PATIENCE).toEqual([expect.stringContaining(email)]);
    const demoFolders = ['keys', 'mail', 'tls', 'database', 'stand-in-processor'];
    expect((await readdir(store.env.DATA_DIR)).filter((name) => demoFolders.includes(name))).toEqual([]);
  });
});
