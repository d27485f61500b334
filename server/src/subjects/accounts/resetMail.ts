import { type Language, MINUTE_MS } from '@hometown-tax/contract';
import { defineJob } from '../../platform/jobs';
import { newToken, tokenHash } from '../../platform/vault';
import { findUser, openUser } from './donors';
import { passwordResets } from './tables';

const LINK_LIFE_MINUTES = 60;

const resetMail: Record<Language, (link: string) => { subject: string; text: string }> = {
  ja: (link) => ({
    subject: 'パスワード再設定のご案内',
    text: `次のリンクから、${LINK_LIFE_MINUTES}分以内に新しいパスワードを設定してください。\n\n${link}\n\nお心当たりがない場合は、このメールを破棄してください。パスワードは変更されません。`,
  }),
  en: (link) => ({
    subject: 'Reset your password',
    text: `Open this link within ${LINK_LIFE_MINUTES} minutes to set a new password.\n\n${link}\n\nIf you did not ask for this, ignore this mail. Your password stays as it is.`,
  }),
};

/** The token is made here, so that it is never stored with the job. */
export const mailResetLink = defineJob<{ userId: string }>(
  'mail reset link',
  async (services, { userId }) => {
    const row = await findUser(services.db, userId);
    if (!row) return;
    const token = newToken();
    const reset = {
      tokenHash: tokenHash(token),
      expiresAt: new Date(Date.now() + LINK_LIFE_MINUTES * MINUTE_MS),
    };
    await services.db
      .insert(passwordResets)
      .values({ userId, ...reset })
      .onConflictDoUpdate({ target: passwordResets.userId, set: reset });
    // A fragment never reaches a server's or a proxy's log.
    const link = `${services.settings.PUBLIC_URL}/app/reset-password#token=${token}`;
    await services.mailer.send({
      donorId: userId,
      to: openUser(services, row).email,
      ...resetMail[row.language](link),
    });
  },
);
