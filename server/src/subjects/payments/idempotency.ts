import { DAY_MS } from '@hometown-tax/contract';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { isUniqueViolation, rawStatement, type Tx } from '../../platform/database';
import type { Donor } from '../../platform/http';
import type { Sweep } from '../../platform/jobs/definitions';
import { invalidInput, problem, unavailable } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { idempotencyRecords } from './tables';

const value = sql.placeholder;

const MAX_KEY_LENGTH = 255;
const KEPT_MS = 7 * DAY_MS;
const MAX_ROUNDS = 30;

type IdempotencyRecord = typeof idempotencyRecords.$inferSelect;

/** Both are null for a request that has no key. */
export interface RequestKey {
  keyHash: Uint8Array | null;
  fingerprint: number | null;
}

const keyReused = problem(422, 'idempotency_key_reused', {
  ja: 'この Idempotency-Key は別の内容で使用済みです。',
  en: 'This Idempotency-Key was already used with a different request.',
});

export function requestKeyOf({ vault }: Services, request: FastifyRequest, body: object): RequestKey {
  const key = String(request.headers['idempotency-key'] ?? '');
  if (key === '') return { keyHash: null, fingerprint: null };
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidInput({
      field: 'Idempotency-Key',
      wording: {
        ja: `Idempotency-Key は${MAX_KEY_LENGTH}文字以内で指定してください。`,
        en: `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`,
      },
    });
  }
  const scoped = JSON.stringify([request.routeOptions.url, request.params, key]);
  return {
    keyHash: vault.lookupHash('idempotency key', scoped),
    // 32 bits tell two bodies apart, and are too few to give a card away even to someone with the hash's key.
    fingerprint: vault.lookupHash('request', scoped + JSON.stringify(body)).readInt32BE(),
  };
}

/** Joins the record of the placeholders `userId` and `keyHash`. */
export const toRecordOfKey = and(
  eq(idempotencyRecords.userId, value('userId')),
  eq(idempotencyRecords.keyHash, value('keyHash')),
);

/** An insert for the `with` of the statement that does the work, so that both happen or neither does. */
export const recordKeyAfter = (work: string): SQL => sql`
  insert into idempotency_records (user_id, key_hash, fingerprint, attempt_id, reply, created_at)
  select ${value('userId')}::uuid, ${value('keyHash')}::bytea, ${value('fingerprint')}::int,
    ${value('attemptId')}::uuid, ${value('reply')}::bytea, ${value('now')}::timestamptz
  from ${sql.identifier(work)} where ${value('keyHash')}::bytea is not null`;

/** The stored reply, if the key has one yet. */
export function replayOf<Reply>(
  donor: Donor,
  key: RequestKey,
  record: IdempotencyRecord | null,
): Reply | undefined {
  if (record && record.fingerprint !== key.fingerprint) throw keyReused({ field: 'Idempotency-Key' });
  return record?.reply ? (donor.key.open(record.reply) as Reply) : undefined;
}

const writeReply = rawStatement(sql`
  update idempotency_records set reply = ${value('reply')}
  where user_id = ${value('userId')} and key_hash = ${value('keyHash')} and reply is null`);

export function storeReply(tx: Tx, donor: Donor, { keyHash }: RequestKey, reply: unknown): void {
  if (keyHash) void writeReply.queue(tx, { userId: donor.id, keyHash, reply: donor.key.seal(reply) });
}

/** Frees the key of an attempt that never reached the card. */
export async function releaseKey({ db }: Services, { userId, attemptId }: IdempotencyRecord): Promise<void> {
  await db
    .delete(idempotencyRecords)
    .where(and(eq(idempotencyRecords.userId, userId), sql`${idempotencyRecords.attemptId} = ${attemptId}`));
}

/**
 * Runs a round of "read, decide, write if nothing has changed" until it has an answer. A round that
 * lost a race gives undefined or breaks a unique index, and the next one reads what the winner did.
 */
export async function untilDecided<Answer>(round: () => Promise<Answer | undefined>): Promise<Answer> {
  for (let count = 0; count < MAX_ROUNDS; count++) {
    try {
      const answer = await round();
      if (answer !== undefined) return answer;
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
    }
  }
  throw unavailable({ retryAfterSeconds: 1 });
}

export const dropOldKeys: Sweep = {
  name: 'idempotency keys',
  everySeconds: 60,
  async run({ db }, now) {
    await db
      .delete(idempotencyRecords)
      .where(lt(idempotencyRecords.createdAt, new Date(now.getTime() - KEPT_MS)));
  },
};
