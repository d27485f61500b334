import { mkdir } from 'node:fs/promises';
import type { SecureContextOptions } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import type { Database, Db } from './platform/database';
import { openDatabase } from './platform/database/open';
import { buildApp } from './platform/http/app';
import { openInstallation } from './platform/installation';
import { createJobQueue } from './platform/jobs/queue';
import { createWorker } from './platform/jobs/worker';
import { type Log, openLog } from './platform/log';
import { createLimiter, noLimits } from './platform/rateLimits';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';
import { tlsOptionsFor } from './platform/tls';
import type { Wiring } from './platform/wiring';
import { productionWiring } from './productionWiring';
import { authenticateDonor } from './subjects/accounts/sessions';
import { authenticateOperator } from './subjects/operations/operators';

/** A migrated, seeded server that is not yet listening or running jobs. */
export interface Portal {
  services: Services;
  app: FastifyInstance;
  /** What the features want the person who started the server to read. */
  notices: string[];
  /** Finishes the requests and jobs in flight first. */
  close(): Promise<void>;
}

type Progress = (step: string) => void;

async function wiringFor(settings: Settings, db: Db, progress: Progress): Promise<Wiring> {
  if (settings.MODE === 'production') return productionWiring(settings);
  // eslint-disable-next-line import-x/no-restricted-paths -- The one way in, which production never takes.
  const { demoWiring } = await import('./demo/wiring');
  return demoWiring(settings, db, progress);
}

async function openServices(
  settings: Settings,
  database: Database,
  log: Log,
  progress: Progress,
): Promise<Services> {
  const { db, transaction } = database;
  await database.migrate();
  const vault = await openInstallation(db, settings);
  const wiring = await wiringFor(settings, db, progress);
  const worker = createWorker(
    () => services,
    wiring.features.flatMap((feature) => feature.sweeps ?? []),
  );
  const services: Services = {
    settings,
    db,
    transaction,
    vault,
    worker,
    log,
    jobs: createJobQueue(wiring.clock, worker.wake),
    limiter: settings.RATE_LIMITS ? createLimiter(db, vault) : noLimits,
    ...wiring,
  };
  return services;
}

interface PortalOptions {
  progress?: Progress;
  /** False for a portal that will never listen. */
  listening?: boolean;
}

export async function openPortal(
  settings: Settings,
  { progress = () => undefined, listening = true }: PortalOptions = {},
): Promise<Portal> {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const logFile = openLog(settings);
  progress('Opening the database');
  const database = await openDatabase(settings);
  try {
    const notices: string[] = [];
    const [services, tls] = await database.exclusively(
      async (): Promise<[Services, SecureContextOptions | null]> => {
        const opened = await openServices(settings, database, logFile.log, progress);
        const tlsOptions = listening ? await tlsOptionsFor(await opened.certificate()) : null;
        for (const feature of opened.features) notices.push(...((await feature.start?.(opened)) ?? []));
        return [opened, tlsOptions];
      },
    );
    const app = buildApp(services, { donor: authenticateDonor, operator: authenticateOperator }, tls);
    await app.ready();
    const close = async (): Promise<void> => {
      for (const feature of services.features) await feature.stop?.(services);
      // A connection kept alive would otherwise hold the server open after its last reply.
      const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
      await app.close();
      clearInterval(closeIdle);
      await services.worker.stop();
      await database.close();
      logFile.close();
    };
    return { services, app, notices, close };
  } catch (error) {
    await database.close();
    throw error;
  }
}
