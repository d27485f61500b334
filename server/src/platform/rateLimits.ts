import { lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Db } from './database';
import type { Sweep } from './jobs/definitions';
import { problem } from './problems';
import { rateLimits } from './tables';
import type { Vault } from './vault';

export interface RateLimit {
  name: string;
  attempts: number;
  seconds: number;
}

/** Counts in the database, on real time, so limits hold across processes. Call it outside a transaction. */
export interface Limiter {
  /** Counts one attempt, and throws a 429 past the limit. */
  consume(limit: RateLimit, key: string): Promise<void>;
  /** Takes back an attempt that turned out to be honest. */
  refund(limit: RateLimit, key: string): Promise<void>;
  forget(limit: RateLimit, key: string): Promise<void>;
}

export const tooManyAttempts = problem(429, 'rate_limited', {
  ja: '試行回数が上限に達しました。しばらく待ってからもう一度お試しください。',
  en: 'Too many attempts. Please wait a while and try again.',
});

const nothing = (): Promise<void> => Promise.resolve();
export const noLimits: Limiter = { consume: nothing, refund: nothing, forget: nothing };

export function createLimiter(db: Db, vault: Vault): Limiter {
  const counters = new Map<RateLimit, RateLimiterPostgres>();
  const counterOf = (limit: RateLimit): RateLimiterPostgres => {
    const counter =
      counters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: { query: db.driverQuery },
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.attempts,
        duration: limit.seconds,
      });
    counters.set(limit, counter);
    return counter;
  };
  const hashed = (key: string): string => vault.lookupHash('rate limit', key).toString('base64url');
  return {
    async consume(limit, key) {
      try {
        await counterOf(limit).consume(hashed(key));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw tooManyAttempts({ retryAfterSeconds: Math.ceil(outcome.msBeforeNext / 1000) });
      }
    },
    async refund(limit, key) {
      await counterOf(limit).reward(hashed(key));
    },
    async forget(limit, key) {
      await counterOf(limit).delete(hashed(key));
    },
  };
}

export const dropSpentRateLimits: Sweep = {
  name: 'rate limits',
  everySeconds: 600,
  async run({ db }) {
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
