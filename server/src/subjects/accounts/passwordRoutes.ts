import { changePassword, requestPasswordReset, resetPassword } from '@hometown-tax/contract';
import { and, eq, gt } from 'drizzle-orm';
import { refuseCommonPassword } from '../../platform/commonPasswords';
import type { Tx } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { forgetWrongPasswords, hashPassword } from '../../platform/passwords';
import { found, problem } from '../../platform/problems';
import type { RateLimit } from '../../platform/rateLimits';
import { tokenHash } from '../../platform/vault';
import { confirmPassword } from './credentials';
import { findUser, findUserByEmail, lockDonor, openUser } from './donors';
import { mailResetLink } from './resetMail';
import { endSessionsOf } from './sessions';
import { passwordResets, users } from './tables';

const mailsPerAccount: RateLimit = { name: 'reset-account', attempts: 5, seconds: 3600 };
const resetsPerAddress: RateLimit = { name: 'reset-address', attempts: 100, seconds: 3600 };

const linkSpent = problem(400, 'reset_link_invalid', {
  ja: 'このリンクは有効期限が切れているか、すでに使用されています。もう一度メールを請求してください。',
  en: 'This link has expired or has been used. Please ask for a new one.',
});

async function replacePassword(
  tx: Tx,
  userId: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await tx.delete(passwordResets).where(eq(passwordResets.userId, userId));
  await endSessionsOf(tx, userId, keptSessionId);
}

export const passwordRoutes: Route[] = [
  handle(changePassword, async ({ services, donor, body, request }) => {
    await confirmPassword(services, {
      userId: donor.id,
      password: body.currentPassword,
      ip: request.ip,
      field: 'currentPassword',
    });
    await refuseCommonPassword(body.newPassword, 'newPassword');
    const passwordHash = await hashPassword(body.newPassword);
    await services.transaction((tx) => replacePassword(tx, donor.id, passwordHash, donor.sessionId));
    return {};
  }),

  handle(requestPasswordReset, async ({ services, body, request }) => {
    await services.limiter.consume(resetsPerAddress, request.ip);
    await services.limiter.consume(mailsPerAccount, body.email);
    await services.transaction(async (tx) => {
      const row = await findUserByEmail(services, tx, body.email);
      if (row && !row.deletionRequestedAt)
        await services.jobs.enqueue(tx, mailResetLink, { userId: row.id }, { userId: row.id });
    });
    return {};
  }),

  handle(resetPassword, async ({ services, body, request }) => {
    await services.limiter.consume(resetsPerAddress, request.ip);
    await refuseCommonPassword(body.newPassword, 'newPassword');
    const passwordHash = await hashPassword(body.newPassword);
    const live = and(
      eq(passwordResets.tokenHash, tokenHash(body.token)),
      gt(passwordResets.expiresAt, new Date()),
    );
    const user = await services.transaction(async (tx) => {
      const [reset] = await tx.select().from(passwordResets).where(live);
      if (reset) await lockDonor(tx, reset.userId);
      // Spent under the donor's lock, so that one link sets one password.
      const [spent] = await tx.delete(passwordResets).where(live).returning();
      if (!spent) throw linkSpent({ field: 'token' });
      await replacePassword(tx, spent.userId, passwordHash);
      return found(await findUser(tx, spent.userId));
    });
    await forgetWrongPasswords(services.limiter, openUser(services, user).email, request.ip);
    return {};
  }),
];
