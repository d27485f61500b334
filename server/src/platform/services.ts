import type { Clock } from './clock';
import type { Db, Transaction } from './database';
import type { Feature } from './feature';
import type { JobQueue } from './jobs/queue';
import type { Worker } from './jobs/worker';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { Limiter } from './rateLimits';
import type { Settings } from './settings';
import type { Vault } from './vault';

export interface Services {
  settings: Settings;
  /** Never use this inside `transaction`: on the embedded database it waits for ever. */
  db: Db;
  transaction: Transaction;
  clock: Clock;
  vault: Vault;
  jobs: JobQueue;
  worker: Worker;
  mailer: Mailer;
  limiter: Limiter;
  log: Log;
  features: readonly Feature[];
}

/** Something a feature makes once per running server, such as its card processor. */
export function perServer<Resource>(
  create: (services: Services) => Resource,
): (services: Services) => Resource {
  const made = new WeakMap<Services, Resource>();
  return (services) => {
    if (!made.has(services)) made.set(services, create(services));
    return made.get(services) as Resource;
  };
}
