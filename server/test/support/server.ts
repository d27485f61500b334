import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setDemoClock } from '@hometown-tax/contract';
import { afterAll, beforeAll } from 'vitest';
import { mailFolderOf } from '../../src/demo/mailFolder';
import { readSettings } from '../../src/platform/settings';
import { openPortal } from '../../src/portal';
import { callersOn } from './client';
import { scratchStore } from './database';

export { onPostgres } from './database';

/**
 * The real server on a database of its own, called without a socket. Its clock starts at `now` and keeps running.
 * Jobs and sweeps run only at `catchUp`, `setClock` and `advance`. Pass another server's `store` to open the same data.
 */
export async function startServer({ env = {}, now = '2027-06-15T12:00:00+09:00', store = undefined } = {}) {
  const ownStore = store ?? (await scratchStore());
  const portal = await openPortal(readSettings({ ...ownStore.env, ...env }), { listening: false });
  const { services, app } = portal;
  if (!store) await services.clock.moveTo(new Date(now));

  // The log leaves out an error's message, which a failing test needs.
  const logError = services.log.error.bind(services.log);
  services.log.error = (entry, message) => {
    console.error(message, entry);
    logError(entry, message);
  };

  const callers = callersOn(async (request) => {
    const reply = await app.inject(request);
    return { status: reply.statusCode, headers: reply.headers, content: reply.rawPayload };
  });
  const operator = await callers.signInOperator();
  const setClock = (time) => operator.call(setDemoClock, { body: { now: new Date(time).toISOString() } });
  return {
    ...callers,
    services,
    app,
    store: ownStore,
    operator,
    setClock,
    advance: (milliseconds) => setClock(services.clock.now().getTime() + milliseconds),
    catchUp: () => services.worker.catchUp(),
    query: async (text, values?) => (await services.db.driverQuery({ text, values })).rows,
    /** The text of each mail sent to a donor, oldest first. */
    async mailsTo(donorId) {
      const folder = join(mailFolderOf(services.settings), donorId);
      const names = await readdir(folder).catch(() => []);
      return Promise.all(names.sort().map((name) => readFile(join(folder, name), 'utf8')));
    },
    /** Stops the server and keeps its data. */
    stop: () => portal.close(),
    async close() {
      await portal.close();
      await ownStore.remove();
    },
  };
}

/** One server for a test file: `const server = useServer();`. Its members are there once the tests start. */
export function useServer(options?) {
  const server = {};
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.close?.());
  return server;
}
