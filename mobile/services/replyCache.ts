import { withDeviceDatabase } from './deviceDatabase';

export const MAX_CACHED_REPLIES = 300;
const MAX_REPLY_LENGTH = 200_000;

export interface CacheKey {
  owner: string;
  request: string;
}

/** `cachedAt` is set on a reply that came from the device instead of the server. */
export type Cached<Reply> = Reply & { cachedAt?: string };

export async function saveReply({ owner, request }: CacheKey, reply: unknown, savedAt: Date): Promise<void> {
  const body = JSON.stringify(reply);
  if (body.length > MAX_REPLY_LENGTH) return;
  await withDeviceDatabase(async (database) => {
    // A replaced row gets a new rowid, so rowids run from the least recently fetched.
    await database.runAsync('INSERT OR REPLACE INTO replies VALUES (?, ?, ?, ?)', [
      owner,
      request,
      body,
      savedAt.toISOString(),
    ]);
    await database.runAsync(
      'DELETE FROM replies WHERE rowid <= (SELECT rowid FROM replies ORDER BY rowid DESC LIMIT 1 OFFSET ?)',
      [MAX_CACHED_REPLIES],
    );
  });
}

export async function savedReply({ owner, request }: CacheKey): Promise<Cached<object> | undefined> {
  const row = await withDeviceDatabase((database) =>
    database.getFirstAsync<{ body: string; saved_at: string }>(
      'SELECT body, saved_at FROM replies WHERE owner = ? AND request = ?',
      [owner, request],
    ),
  );
  return row ? { ...(JSON.parse(row.body) as object), cachedAt: row.saved_at } : undefined;
}
