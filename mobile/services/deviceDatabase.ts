import { Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

const OPEN_TIMEOUT_MS = 3_000;

// `secure_delete` overwrites what sign-out removes.
const SCHEMA = `
  PRAGMA secure_delete = ON;
  CREATE TABLE IF NOT EXISTS replies (
    owner TEXT NOT NULL, request TEXT NOT NULL, body TEXT NOT NULL, saved_at TEXT NOT NULL,
    PRIMARY KEY (owner, request)
  );
  CREATE TABLE IF NOT EXISTS wanted_values (
    owner TEXT NOT NULL, queue TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL,
    PRIMARY KEY (owner, queue, key)
  );`;

async function open(): Promise<SQLiteDatabase> {
  // The default folder on iOS is copied to iCloud backups; the cache folder never is.
  const folder = Platform.OS === 'ios' ? Paths.cache.uri : undefined;
  const database = await openDatabaseAsync('offline.db', {}, folder);
  await database.execAsync(SCHEMA);
  return database;
}

let opening: Promise<SQLiteDatabase> | undefined;

/**
 * Runs `work` on the device's database. Nothing there is authoritative, so when it cannot be used (a full
 * disk, or a second browser tab) the app carries on and the result is undefined.
 */
export async function withDeviceDatabase<Result>(
  work: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result | undefined> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<undefined>(
    (resolve) => (timer = setTimeout(() => resolve(undefined), OPEN_TIMEOUT_MS)),
  );
  try {
    const database = await Promise.race([(opening ??= open()), tooSlow]);
    return database && (await work(database));
  } catch {
    return undefined;
  } finally {
    clearTimeout(timer);
  }
}

/** The owner of replies that are the same for everyone. */
export const EVERYONE = '';

export async function erasePersonalData(): Promise<void> {
  await withDeviceDatabase((database) =>
    database.execAsync(`DELETE FROM replies WHERE owner <> '${EVERYONE}'; DELETE FROM wanted_values;`),
  );
}
