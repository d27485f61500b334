import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** No process sees half the file, and a power cut keeps it. Atomic-write libraries leave the folder unsynced. */
export async function writeDurably(file: string, content: Uint8Array | string): Promise<void> {
  const folder = dirname(file);
  const draft = join(folder, `${randomUUID()}.draft`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(draft, content, { mode: 0o600, flush: true });
  await rename(draft, file);
  const listing = await open(folder);
  await listing.sync().finally(() => listing.close());
}
