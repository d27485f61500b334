import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { isLoopback } from '../loopback';
import { StartupError } from '../startupError';
import { type Database, type Db, type DriverQuery, errorCodeOf } from './connection';
import { openScope } from './transactionScope';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.DATE, String);

const STARTUP_LOCK = 1;

/** Beyond loopback, TLS is verified whatever the URL asks for. */
export function securedDatabaseUrl(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const host = url.searchParams.get('host') ?? url.hostname;
  if (!isLoopback(host) && !host.startsWith('/')) url.searchParams.set('sslmode', 'verify-full');
  return url.href;
}

const handleOn = (client: Pick<pg.Pool, 'query'>): Db =>
  Object.assign(drizzle({ client: client as pg.Pool }), {
    driverQuery: (query: DriverQuery) => client.query(query),
  }) as unknown as Db;

/** Statements started in one turn of the event loop leave in one packet, and so share a round trip. */
function sendingTogether(client: pg.PoolClient): Pick<pg.Pool, 'query'> {
  const socket = (client as unknown as pg.Client).connection.stream;
  const query = (config: pg.QueryConfig, values?: unknown[]): Promise<unknown> => {
    if (!socket.writableCorked) {
      socket.cork();
      process.nextTick(() => socket.uncork());
    }
    return client.query(config, values);
  };
  return { query: query as pg.Pool['query'] };
}

export async function openPostgres(
  databaseUrl: string,
  poolSize: number,
  migrationsFolder: string,
): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: securedDatabaseUrl(databaseUrl),
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    // Prepared statements live as long as their connection.
    idleTimeoutMillis: 600_000,
    keepAlive: true,
    pipeline: true,
    // Compiling a plan takes longer than any of our queries runs.
    options: '-c jit=off',
  });
  // A lost connection fails the query that is using it; unheard, the event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new StartupError(
      `Cannot use the database at DATABASE_URL: ${(error as Error).message || errorCodeOf(error)}.`,
    );
  }

  const handles = new WeakMap<pg.PoolClient, Db>();
  return {
    db: handleOn(pool),
    async transaction(work) {
      const client = await pool.connect();
      const handle = handles.get(client) ?? handleOn(sendingTogether(client));
      handles.set(client, handle);
      const { tx, queueDone, committed } = openScope(handle);
      let broken = false;
      try {
        void tx.queue({ text: 'begin' });
        const result = await work(tx);
        const commit = tx.queue({ text: 'commit' }) as Promise<pg.QueryResult>;
        await queueDone();
        // PostgreSQL answers a commit with a rollback if a statement failed and its error was caught.
        if ((await commit).command !== 'COMMIT') throw new Error('The transaction had already failed');
        committed();
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        // A queued statement that failed is the cause of whatever failed after it.
        await queueDone();
        throw error;
      } finally {
        client.release(broken);
      }
    },
    async exclusively(work) {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [STARTUP_LOCK]);
        return await work();
      } finally {
        client.release(true);
      }
    },
    migrate: () => migrate(drizzle({ client: pool }), { migrationsFolder }),
    close: () => pool.end(),
  };
}
