import { mkdir } from 'node:fs/promises';
import type { SecureContextOptions } from 'node:tls';
import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { features } from './features';
import { openClock } from './platform/clock';
import { type Database, onlyRow } from './platform/database';
import { openDatabase } from './platform/database/open';
import { buildApp } from './platform/http/app';
import { openInstallation } from './platform/installation';
import { createJobQueue } from './platform/jobs/queue';
import { createWorker } from './platform/jobs/worker';
import { type Log, openLog } from './platform/log';
import { openMailer } from './platform/mail';
import { createLimiter, noLimits } from './platform/rateLimits';
import type { Services } from './platform/services';
import type { Settings } from './platform/settings';
import { installation } from './platform/tables';
import { tlsOptionsFor } from './platform/tls';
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

async function openServices(settings: Settings, database: Database, log: Log): Promise<Services> {
  const { db, transaction } = database;
  await database.migrate();
  const vault = await openInstallation(db, settings);
  const clock = await openClock(db);
  const worker = createWorker(
    () => services,
    features.flatMap((feature) => feature.sweeps ?? []),
  );
  const services: Services = {
    settings,
    db,
    transaction,
    clock,
    vault,
    worker,
    log,
    features,
    jobs: createJobQueue(clock, worker.wake),
    mailer: await openMailer(settings),
    limiter: settings.RATE_LIMITS ? createLimiter(db, vault) : noLimits,
  };
  return services;
}

async function seedDemo(services: Services, progress: (step: string) => void): Promise<void> {
  const { seededFeatures } = onlyRow(await services.db.select().from(installation));
  const unseeded = features.filter((feature) => feature.seedDemo && !seededFeatures.includes(feature.name));
  for (const feature of unseeded) {
    progress(`Adding demo data: ${feature.name}`);
    await feature.seedDemo?.(services);
    seededFeatures.push(feature.name);
    await services.db.update(installation).set({ seededFeatures });
  }
  if (unseeded.length > 0) await services.db.execute(sql`analyze`);
}

interface PortalOptions {
  progress?: (step: string) => void;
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
        const tlsOptions = listening ? await tlsOptionsFor(settings) : null;
        const opened = await openServices(settings, database, logFile.log);
        for (const feature of features) notices.push(...((await feature.start?.(opened)) ?? []));
        if (settings.DEMO_CATALOGUE) await seedDemo(opened, progress);
        return [opened, tlsOptions];
      },
    );
    const app = buildApp(services, { donor: authenticateDonor, operator: authenticateOperator }, tls);
    await app.ready();
    const close = async (): Promise<void> => {
      for (const feature of features) await feature.stop?.(services);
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
