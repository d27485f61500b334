import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

/** Races show only on a real server: the embedded database has one session. */
export const onPostgres = Boolean(serverUrl);

async function administer(command) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export const OPERATOR = { email: 'operator@example.com', password: 'operator-password' };

/** An empty data folder and, under TEST_DATABASE_URL, an empty database, with the settings that select them. */
export async function scratchStore() {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'hometown-tax-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (serverUrl) await administer(`create database ${name}`);
  else await cp(process.env.EMPTY_DATABASE_DIR, join(DATA_DIR, 'database'), { recursive: true });
  return {
    env: {
      MODE: 'demo',
      PORT: '0',
      DATA_DIR,
      DATABASE_URL: serverUrl ? Object.assign(new URL(serverUrl), { pathname: name }).href : '',
      DEMO_CATALOGUE: 'off',
      OPERATOR_EMAIL: OPERATOR.email,
      OPERATOR_PASSWORD: OPERATOR.password,
    },
    async remove() {
      if (serverUrl) await administer(`drop database ${name} with (force)`);
      await rm(DATA_DIR, { recursive: true, force: true });
    },
  };
}
