import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { listAddresses, logIn } from '@hometown-tax/contract';
import { expect, onTestFinished, test } from 'vitest';
import { newMasterKey } from '../../src/platform/vault/keyring';
import { HOME_ADDRESS } from '../support/client';
import { runCommand } from '../support/process';
import { onPostgres, startServer } from '../support/server';

async function storeWithDonor(env = {}) {
  const server = await startServer({ env });
  onTestFinished(() => server.store.remove());
  const donor = await server.donor();
  await server.stop();
  return { store: server.store, donor };
}

async function expectReadable(store, donor, env = {}) {
  const server = await startServer({ store, env });
  const { accessToken } = await server.guest.call(logIn, { body: donor });
  const { items } = await server.withToken(accessToken).call(listAddresses);
  await server.stop();
  expect(items).toMatchObject([HOME_ADDRESS]);
}

test('after rotation the new master key alone opens everything, and the old one nothing', async () => {
  const [oldKey, newKey] = [newMasterKey(), newMasterKey()];
  const { store, donor } = await storeWithDonor({ MASTER_KEYS: oldKey });
  const rotation = runCommand({ ...store.env, MASTER_KEYS: `${newKey},${oldKey}` }, ['rotate-key']);
  expect([await rotation.exited, rotation.output()]).toEqual([
    0,
    expect.stringContaining('1 donors changed'),
  ]);
  await expectReadable(store, donor, { MASTER_KEYS: newKey });
  await expect(startServer({ store, env: { MASTER_KEYS: oldKey } })).rejects.toThrow(
    /master key .* not in MASTER_KEYS/,
  );
});

test('until rotation has run, both keys are needed', async () => {
  const [oldKey, newKey] = [newMasterKey(), newMasterKey()];
  const { store, donor } = await storeWithDonor({ MASTER_KEYS: oldKey });
  await expectReadable(store, donor, { MASTER_KEYS: `${newKey},${oldKey}` });
  for (const MASTER_KEYS of [oldKey, newKey])
    await expect(startServer({ store, env: { MASTER_KEYS } })).rejects.toThrow(/master key/);
});

test.skipIf(onPostgres)("the embedded demo's generated key rotates too", async () => {
  const { store, donor } = await storeWithDonor();
  const rotation = runCommand(store.env, ['rotate-key']);
  expect([await rotation.exited, rotation.output()]).toEqual([
    0,
    expect.stringContaining('1 donors changed'),
  ]);
  await expectReadable(store, donor);
});

test('a lost key file stops start-up, and is not replaced by a new one', async () => {
  const { store } = await storeWithDonor();
  await rm(join(store.env.DATA_DIR, 'keys'), { recursive: true });
  const start = runCommand(store.env);
  expect(await start.exited).toBe(1);
  expect(start.output()).toMatch(/master\.keys\. Put that key back/);
  expect(start.output()).not.toMatch(/\n\s+at /);
});
