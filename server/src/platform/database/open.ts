import { join } from 'node:path';
import { packagePath } from '../packageRoot';
import type { Settings } from '../settings';
import type { Database } from './connection';
import { openPostgres } from './postgres';

export async function openDatabase(settings: Settings): Promise<Database> {
  const migrations = packagePath('server', 'migrations');
  if (settings.DATABASE_URL)
    return openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, migrations);
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(join(settings.DATA_DIR, 'database'), migrations);
}
