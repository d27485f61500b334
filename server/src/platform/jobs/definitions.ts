import type { Services } from '../services';

/** Work that must follow a change. It runs at least once, so it must be safe to repeat. Its payload holds ids only. */
export interface Job<Payload = never> {
  kind: string;
  run(services: Services, payload: Payload): Promise<void>;
}

export const defineJob = <Payload>(kind: string, run: Job<Payload>['run']): Job<Payload> => ({ kind, run });

/** Handles every deadline that has passed by `now`. It is safe to repeat, and to run in two processes at once. */
export interface Sweep {
  name: string;
  everySeconds: number;
  run(services: Services, now: Date): Promise<void>;
}
