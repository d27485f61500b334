import type { Services } from '../services';
import type { Sweep } from './definitions';
import { type RunningJobs, startDueJobs } from './runJobs';

const POLL_MS = 500;

export interface Worker {
  start(): void;
  /** Looks for jobs now rather than at the next poll. */
  wake(): void;
  /** Runs every sweep and every job that is due, and returns when none is left. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
}

interface Lane {
  /** Resolves once a run that began after this call has ended. */
  run(): Promise<void>;
  waiting(): boolean;
  idle(): Promise<void>;
}

/** One run at a time; calls made during a run share the next one. */
function lane(work: () => Promise<void>, onError: (error: unknown) => void): Lane {
  let last = Promise.resolve();
  let waiting = false;
  return {
    run() {
      if (!waiting) {
        waiting = true;
        last = last.then(() => ((waiting = false), work())).catch(onError);
      }
      return last;
    },
    waiting: () => waiting,
    idle: () => last,
  };
}

export function createWorker(servicesOf: () => Services, sweeps: readonly Sweep[]): Worker {
  const timers: NodeJS.Timeout[] = [];
  let stopping = false;
  const laneFor = (name: string, work: (services: Services) => Promise<void>): Lane =>
    lane(
      () => work(servicesOf()),
      (err) => servicesOf().log.error({ err, work: name }, 'background work failed'),
    );

  const runningJobs: RunningJobs = new Map();
  const jobLane: Lane = laneFor('jobs', async (services) => {
    if (!stopping) await startDueJobs(services, runningJobs, () => void jobLane.run());
  });
  const drainJobs = async (): Promise<void> => {
    do {
      await Promise.all(runningJobs.values());
      await jobLane.run();
    } while (runningJobs.size > 0 || jobLane.waiting());
  };
  const sweepLanes = sweeps.map((sweep) => ({
    ...laneFor(sweep.name, (services) => sweep.run(services, services.clock.now())),
    everyMs: sweep.everySeconds * 1000,
  }));
  const repeat = (repeated: Lane, everyMs: number): void => {
    void repeated.run();
    timers.push(setInterval(() => void repeated.run(), everyMs));
  };

  return {
    start() {
      repeat(jobLane, POLL_MS);
      for (const sweepLane of sweepLanes) repeat(sweepLane, sweepLane.everyMs);
    },
    wake() {
      if (timers.length > 0) void jobLane.run();
    },
    async catchUp() {
      // Twice, since a job can settle what a sweep was waiting for.
      for (let round = 0; round < 2; round++) {
        for (const sweepLane of sweepLanes) await sweepLane.run();
        await drainJobs();
      }
    },
    async stop() {
      stopping = true;
      for (const timer of timers.splice(0)) clearInterval(timer);
      await Promise.all([jobLane, ...sweepLanes].map((running) => running.idle()));
      await Promise.all(runningJobs.values());
    },
  };
}
