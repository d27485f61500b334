import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from '../settings';
import { writeDurably } from '../writeDurably';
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
  await writeDurably(keyFileOf(settings), `${keys.join('\n')}\n`);
  return keys;
}
