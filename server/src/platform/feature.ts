import type { ErasureRule } from './erasure';
import type { Route } from './http/route';
import type { Job, Sweep } from './jobs/definitions';
import type { Services } from './services';
import type { DonorKey } from './vault';

/** What one subject or workflow adds to the server. */
export interface Feature {
  name: string;
  routes?: readonly Route[];
  jobs?: readonly Job[];
  sweeps?: readonly Sweep[];
  /** One rule for each of its tables. */
  erasure?: readonly ErasureRule[];
  /** Everything it holds about a donor, decrypted, by section name. */
  exportDonorData?(
    services: Services,
    donor: { id: string; key: DonorKey },
  ): Promise<Record<string, unknown>>;
  /** Runs at every start, in one process at a time, before any request or job. It may return lines to print. */
  start?(services: Services): Promise<string[] | void>;
  /** Runs when shutdown begins, to end replies that are being held open. */
  stop?(services: Services): Promise<void> | void;
}
