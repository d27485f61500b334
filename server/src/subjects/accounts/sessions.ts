import { DAY_MS, MINUTE_MS } from '@hometown-tax/contract';
import { and, eq, gt, isNull, lt, ne, sql } from 'drizzle-orm';
import { type Db, statement } from '../../platform/database';
import type { Donor } from '../../platform/http';
import type { Sweep } from '../../platform/jobs';
import { wrongCredentials } from '../../platform/passwords';
import type { Services } from '../../platform/services';
import { newToken, tokenHash } from '../../platform/vault';
import { lockDonor, type OpenedUser, openUser, type UserRow } from './donors';
import { sessions, users } from './tables';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const IDLE_LIFE_MS = 90 * DAY_MS;
/** For this long a spent refresh token gets its reply again, in case the first was lost. */
const LOST_REPLY_GRACE_MS = MINUTE_MS;

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

const familyOf = (refreshToken: string): string => refreshToken.split('.')[0] ?? '';
const hashesOf = ({ accessToken, refreshToken }: Tokens): { accessHash: Buffer; refreshHash: Buffer } => ({
  accessHash: tokenHash(accessToken),
  refreshHash: tokenHash(refreshToken),
});
const ago = (milliseconds: number): Date => new Date(Date.now() - milliseconds);

/** Derived with the server's key, so a repeated refresh gets the same tokens and none has to be stored. */
function tokensAfter({ vault }: Services, refreshToken: string): Tokens {
  const derive = (purpose: string): string => vault.lookupHash(purpose, refreshToken).toString('base64url');
  return {
    accessToken: derive('access token'),
    refreshToken: `${familyOf(refreshToken)}.${derive('refresh token')}`,
  };
}

export function startSession(
  services: Services,
  user: UserRow,
  deviceName: string | undefined,
): Promise<Tokens & { user: OpenedUser }> {
  const tokens = { accessToken: newToken(), refreshToken: `${newToken()}.${newToken()}` };
  return services.transaction(async (tx) => {
    // A password change or a deletion may have ended every session while this password was being checked.
    if ((await lockDonor(tx, user.id)).passwordHash !== user.passwordHash) throw wrongCredentials();
    await tx.insert(sessions).values({
      userId: user.id,
      ...hashesOf(tokens),
      familyHash: tokenHash(familyOf(tokens.refreshToken)),
      deviceName: services.vault.donorKey(user.wrappedKey).seal(deviceName || null),
      createdAt: new Date(),
      refreshedAt: new Date(),
    });
    return { ...tokens, user: openUser(services, user) };
  });
}

/** Undefined if the token is unknown or spent. A spent one has been copied, so its session is ended. */
export function rotateSession(
  services: Services,
  refreshToken: string,
): Promise<(Tokens & { user: UserRow }) | undefined> {
  return services.transaction(async (tx) => {
    const [row] = await tx
      .select({ session: sessions, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(sessions.familyHash, tokenHash(familyOf(refreshToken))),
          gt(sessions.refreshedAt, ago(IDLE_LIFE_MS)),
        ),
      )
      .for('no key update', { of: sessions });
    if (!row || row.user.deletionRequestedAt) return undefined;
    const { session, user } = row;
    const next = tokensAfter(services, refreshToken);
    if (tokenHash(refreshToken).equals(session.refreshHash)) {
      await tx
        .update(sessions)
        .set({ ...hashesOf(next), refreshedAt: new Date() })
        .where(eq(sessions.id, session.id));
      return { ...next, user };
    }
    const repeated = tokenHash(next.refreshToken).equals(session.refreshHash);
    if (repeated && session.refreshedAt > ago(LOST_REPLY_GRACE_MS)) return { ...next, user };
    await tx.delete(sessions).where(eq(sessions.id, session.id));
    return undefined;
  });
}

export async function endSessionsOf(db: Db, userId: string, exceptSessionId?: string): Promise<void> {
  const others = exceptSessionId === undefined ? undefined : ne(sessions.id, exceptSessionId);
  await db.delete(sessions).where(and(eq(sessions.userId, userId), others));
}

const selectHolder = statement((db) =>
  db
    .select({ id: users.id, sessionId: sessions.id, wrappedKey: users.wrappedKey })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.accessHash, sql.placeholder('accessHash')),
        // Written so that the planner cannot choose the index on this column over the token's.
        sql`(${sessions.refreshedAt} > ${sql.placeholder('since')}) is true`,
        isNull(users.deletionRequestedAt),
      ),
    ),
);

export async function authenticateDonor(
  { db, vault }: Services,
  accessToken: string,
): Promise<Donor | undefined> {
  const [holder] = await selectHolder(db, {
    accessHash: tokenHash(accessToken),
    since: ago(ACCESS_LIFE_MS).toISOString(),
  });
  return holder && { id: holder.id, sessionId: holder.sessionId, key: vault.donorKey(holder.wrappedKey) };
}

export const dropIdleSessions: Sweep = {
  name: 'idle sessions',
  everySeconds: 3600,
  async run({ db }) {
    await db.delete(sessions).where(lt(sessions.refreshedAt, ago(IDLE_LIFE_MS)));
  },
};
