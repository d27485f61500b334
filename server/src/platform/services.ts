import type { Db, Transaction } from './database';
import type { JobQueue } from './jobs/queue';
import type { Worker } from './jobs/worker';
import type { Log } from './log';
import type { Limiter } from './rateLimits';
import type { Settings } from './settings';
import type { Vault } from './vault';
import type { Wiring } from './wiring';

export interface Services extends Wiring {
  settings: Settings;
  /** Never use this inside `transaction`: on the embedded database it waits for ever. */
  db: Db;
  transaction: Transaction;
  vault: Vault;
  jobs: JobQueue;
  worker: Worker;
  limiter: Limiter;
  log: Log;
}

/** Something a feature makes once per running server, such as its push gateway. */
export function perServer<Resource>(
  create: (services: Services) => Resource,
): (services: Services) => Resource {
  const made = new WeakMap<Services, Resource>();
  return (services) => {
    if (!made.has(services)) made.set(services, create(services));
    return made.get(services) as Resource;
  };
}
