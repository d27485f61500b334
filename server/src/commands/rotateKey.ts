import { asc, eq, gt } from 'drizzle-orm';
import { type Database, onlyRow } from '../platform/database';
import { openDatabase } from '../platform/database/open';
import { openInstallation } from '../platform/installation';
import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startupError';
import { installation } from '../platform/tables';
import { addGeneratedMasterKey } from '../platform/vault/keyFile';
import { type Keyring, masterKeyIdOf } from '../platform/vault/keyring';
import { users } from '../subjects/accounts/tables';

const BATCH = 1000;

async function rewrapDonorKeys({ db, transaction }: Database, keyring: Keyring): Promise<number> {
  let rewrapped = 0;
  for (let after: string | undefined; ;) {
    const batch = await db
      .select({ id: users.id, wrappedKey: users.wrappedKey })
      .from(users)
      .where(after === undefined ? undefined : gt(users.id, after))
      .orderBy(asc(users.id))
      .limit(BATCH);
    if (batch.length === 0) return rewrapped;
    const stale = batch.filter(({ wrappedKey }) => masterKeyIdOf(wrappedKey) !== keyring.currentId);
    await transaction(async (tx) => {
      for (const { id, wrappedKey } of stale) {
        await tx
          .update(users)
          .set({ wrappedKey: keyring.wrap(keyring.unwrap(wrappedKey)) })
          .where(eq(users.id, id));
      }
    });
    rewrapped += stale.length;
    after = batch.at(-1)?.id;
  }
}

/** Wraps every key with the first master key. It can be stopped and run again. */
export async function rotateKey(settings: Settings): Promise<void> {
  const generated = settings.MASTER_KEYS.length === 0;
  if (generated && settings.DATABASE_URL) {
    throw new StartupError(
      'With DATABASE_URL, rotate through MASTER_KEYS, so that running servers have the new key first.',
    );
  }
  const database = await openDatabase(settings);
  try {
    await database.exclusively(async () => {
      await database.migrate();
      await openInstallation(database.db, settings);
      if (generated) await addGeneratedMasterKey(settings);
    });
    const { keyring } = await openInstallation(database.db, settings);
    const rewrapped = await rewrapDonorKeys(database, keyring);
    const { wrappedLookupKey } = onlyRow(await database.db.select().from(installation));
    await database.db.update(installation).set({
      wrappedLookupKey: keyring.wrap(keyring.unwrap(wrappedLookupKey)),
      masterKeyIds: [keyring.currentId],
    });
    console.log(`Master key ${keyring.currentId} now wraps every key (${rewrapped} donors changed).`);
    console.log('Keep the older keys until the backups made with them have expired.');
  } finally {
    await database.close();
  }
}
