import { randomBytes } from 'node:crypto';
import type { Db } from './database';
import type { Settings } from './settings';
import { StartupError } from './startupError';
import { installation } from './tables';
import { createVault, type Vault } from './vault';
import { KEY_BYTES } from './vault/cipher';
import { addGeneratedMasterKey, keyFileOf, readMasterKeys } from './vault/keyFile';
import { keyringOf } from './vault/keyring';

async function install(db: Db, settings: Settings, masterKeys: string[]): Promise<Vault> {
  const keyring = keyringOf(masterKeys.length > 0 ? masterKeys : await addGeneratedMasterKey(settings));
  const lookupKey = randomBytes(KEY_BYTES);
  await db.insert(installation).values({
    mode: settings.MODE,
    wrappedLookupKey: keyring.wrap(lookupKey),
    masterKeyIds: [keyring.currentId],
  });
  return createVault(keyring, lookupKey);
}

/** Checks that the mode and keys are this database's own, and opens its vault. */
export async function openInstallation(db: Db, settings: Settings): Promise<Vault> {
  const masterKeys = await readMasterKeys(settings);
  const [stored] = await db.select().from(installation);
  if (!stored) return install(db, settings, masterKeys);
  if (stored.mode !== settings.MODE) {
    throw new StartupError(
      `This database was made in ${stored.mode} mode, and cannot be used in ${settings.MODE} mode.`,
    );
  }
  const keyring = keyringOf(masterKeys);
  const missing = stored.masterKeyIds.filter((id) => !keyring.has(id));
  if (missing.length > 0) {
    const place = settings.MASTER_KEYS.length > 0 ? 'MASTER_KEYS' : keyFileOf(settings);
    throw new StartupError(
      `This database is encrypted with a master key (id ${missing.join(', ')}) that is not in ${place}. Put that key back: the data cannot be read without it.`,
    );
  }
  if (!stored.masterKeyIds.includes(keyring.currentId)) {
    await db.update(installation).set({ masterKeyIds: [keyring.currentId, ...stored.masterKeyIds] });
  }
  return createVault(keyring, keyring.unwrap(stored.wrappedLookupKey));
}
