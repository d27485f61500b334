import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';

/** Creating an embedded database takes seconds, so each test copies one that is empty and unmigrated. */
export default async function globalSetup() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = await mkdtemp(join(tmpdir(), 'hometown-tax-empty-'));
  await (await PGlite.create(folder)).close();
  process.env.EMPTY_DATABASE_DIR = folder;
  return () => rm(folder, { recursive: true });
}
