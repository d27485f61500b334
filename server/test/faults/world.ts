import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { freePort, startCluster } from '../../../bench/harness/cluster';
import { callersOn } from '../support/client';
import { scratchStore } from '../support/database';
import { httpsTransport, spawnServer } from '../support/process';

const UNREACHED = { status: 0, headers: {}, content: '' };

/** Two server processes on a PostgreSQL of their own, any of which can be killed. */
export async function startWorld(seed, random) {
  const [cluster, store] = await Promise.all([startCluster(), scratchStore()]);
  const env = {
    ...store.env,
    DATABASE_URL: cluster.url,
    RATE_LIMITS: 'off',
    PAYMENT_ADAPTER: 'server/test/faults/faultyProcessor.js',
  };
  const ports = [await freePort(), await freePort()];
  let starts = 0;
  const start = (index) =>
    spawnServer({ ...env, PORT: String(ports[index]), FAULT_SEED: String(seed + starts++) });
  const servers = await Promise.all([start(0), start(1)]);
  const transports = ports.map((port) => httpsTransport(port, servers[0].ca));
  const pool = new pg.Pool({ connectionString: cluster.url }).on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  return {
    dataDir: env.DATA_DIR,
    /** Each call goes to either server. One that gets no reply has the status 0. */
    ...callersOn((request) =>
      random
        .pick(transports)(request)
        .catch(() => UNREACHED),
    ),
    eachServer: transports.map((transport) => callersOn(transport).guest),
    query: async (text) => (await pool.query(text)).rows,
    async killServer() {
      const index = random.below(2);
      await servers[index].kill();
      servers[index] = await start(index);
    },
    crashDatabase: cluster.crash,
    calmProcessor: () => writeFile(join(env.DATA_DIR, 'calm'), ''),
    async end() {
      await Promise.all([...servers.map((server) => server.kill()), pool.end()]);
      await Promise.all([cluster.remove(), store.remove()]);
    },
  };
}
