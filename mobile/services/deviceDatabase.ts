import { Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

const LONGEST_WAIT_MS = 10_000;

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
let queue: Promise<unknown> = Promise.resolve();

/**
 * Runs `work` on the device's database, after all earlier work. Nothing there is authoritative, so when it
 * cannot be used (a full disk, or a second browser tab) the app carries on and the result is undefined.
 * A caller stops waiting for a slow database, but its work still runs: a wipe is never skipped.
 */
export function withDeviceDatabase<Result>(
  work: (database: SQLiteDatabase) => Promise<Result>,
): Promise<Result | undefined> {
  const done = queue.then(async () => work(await (opening ??= open()))).catch(() => undefined);
  queue = done;
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), LONGEST_WAIT_MS);
    void done.then(resolve).finally(() => clearTimeout(timer));
  });
}

/** The owner of replies that are the same for everyone. */
export const EVERYONE = '';

export async function erasePersonalData(): Promise<void> {
  await withDeviceDatabase((database) =>
    database.execAsync(`DELETE FROM replies WHERE owner <> '${EVERYONE}'; DELETE FROM wanted_values;`),
  );
}
