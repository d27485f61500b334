import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '../settings';
import { newMasterKey } from './keyring';

/** Where demo mode keeps its master keys when MASTER_KEYS is not set: one a line, newest first. */
export const keyFileOf = (settings: Settings): string => join(settings.DATA_DIR, 'keys', 'master.keys');

export async function readMasterKeys(settings: Settings): Promise<string[]> {
  if (settings.MASTER_KEYS.length > 0) return settings.MASTER_KEYS;
  const file = keyFileOf(settings);
  return existsSync(file) ? (await readFile(file, 'utf8')).split(/\s+/).filter(Boolean) : [];
}

export async function addGeneratedMasterKey(settings: Settings): Promise<string[]> {
  const keys = [newMasterKey(), ...(await readMasterKeys(settings))];
  const file = keyFileOf(settings);
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(`${file}.new`, `${keys.join('\n')}\n`, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
  return keys;
}
