import {
  endAllSessions,
  endSession,
  listSessions,
  logIn,
  logOut,
  refreshSession,
  register,
} from '@hometown-tax/contract';
import { and, desc, eq } from 'drizzle-orm';
import { refuseCommonPassword } from '../../platform/commonPasswords';
import { handle, type Route } from '../../platform/http';
import { wholeList } from '../../platform/paging';
import { found, problem, unauthenticated } from '../../platform/problems';
import type { RateLimit } from '../../platform/rateLimits';
import { checkCredentials } from './credentials';
import { createUser, openUser } from './donors';
import { endSessionsOf, rotateSession, startSession } from './sessions';
import { sessions } from './tables';

// Generous, because a mobile carrier puts many donors behind one address.
const signUpsPerAddress: RateLimit = { name: 'sign-up', attempts: 600, seconds: 3600 };

const emailTaken = problem(409, 'email_taken', {
  ja: 'このメールアドレスはすでに登録されています。ログインしてください。',
  en: 'This email already has an account. Please sign in.',
});

export const sessionRoutes: Route[] = [
  handle(
    register,
    async ({ services, body: { email, displayName, password, deviceName }, language, request }) => {
      await refuseCommonPassword(password, 'password');
      await services.limiter.consume(signUpsPerAddress, request.ip);
      const user = await createUser(services, { email, displayName }, password, language);
      if (!user) throw emailTaken({ field: 'email' });
      return startSession(services, user, deviceName);
    },
  ),

  handle(logIn, async ({ services, body, request }) => {
    const user = await checkCredentials(services, body.email, body.password, request.ip);
    return startSession(services, user, body.deviceName);
  }),

  handle(refreshSession, async ({ services, body }) => {
    const rotated = await rotateSession(services, body.refreshToken);
    if (!rotated) throw unauthenticated();
    return { ...rotated, user: openUser(services, rotated.user) };
  }),

  handle(logOut, async ({ services, donor }) => {
    await services.db.delete(sessions).where(eq(sessions.id, donor.sessionId));
    return {};
  }),

  handle(listSessions, async ({ services, donor }) => {
    const rows = await services.db
      .select()
      .from(sessions)
      .where(eq(sessions.userId, donor.id))
      .orderBy(desc(sessions.refreshedAt));
    return wholeList(
      rows.map(({ id, deviceName, createdAt, refreshedAt }) => ({
        id,
        deviceName: donor.key.open(deviceName),
        current: id === donor.sessionId,
        createdAt,
        lastSeenAt: refreshedAt,
      })),
    );
  }),

  handle(endSession, async ({ services, donor, params }) => {
    const own = and(eq(sessions.id, params.id), eq(sessions.userId, donor.id));
    found((await services.db.delete(sessions).where(own).returning({ id: sessions.id }))[0]);
    return {};
  }),

  handle(endAllSessions, async ({ services, donor }) => {
    await endSessionsOf(services.db, donor.id);
    return {};
  }),
];
