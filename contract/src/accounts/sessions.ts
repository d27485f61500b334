import { z } from 'zod';
import { emptyReply, endpoint, id, idParams, line, listOf, rule, timestamp } from '../core';
import { displayName, user } from './profile';

export const email = z
  .string()
  .max(254)
  .overwrite((typed) => typed.normalize('NFKC').trim().toLowerCase())
  .check(
    rule((value) => z.regexes.html5Email.test(value), {
      ja: 'メールアドレスを name@example.com の形式で入力してください。',
      en: 'Enter an email address such as name@example.com.',
    }),
  );

const newPassword = z.string().min(8).max(128);
export const currentPassword = z.string().min(1).max(128);
const secretToken = z.string().min(1).max(200);
const deviceName = line(0, 60).optional();

export const signedIn = z.object({ accessToken: z.string(), refreshToken: z.string(), user });
export type SignedIn = z.output<typeof signedIn>;

export const register = endpoint({
  method: 'POST',
  path: '/auth/register',
  access: 'anyone',
  summary: 'Create an account and sign in',
  body: z.object({ email, password: newPassword, displayName, deviceName }),
  reply: signedIn,
});

export const logIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  access: 'anyone',
  summary: 'Sign in',
  body: z.object({ email, password: currentPassword, deviceName }),
  reply: signedIn,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  access: 'anyone',
  summary: 'Trade a refresh token for new tokens',
  body: z.object({ refreshToken: secretToken }),
  reply: signedIn,
});

export const logOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  access: 'donor',
  summary: 'End this session',
  reply: emptyReply,
});

export const listSessions = endpoint({
  method: 'GET',
  path: '/account/sessions',
  access: 'donor',
  summary: 'List signed-in devices',
  reply: listOf(
    z.object({
      id,
      deviceName: z.string().nullable(),
      current: z.boolean(),
      createdAt: timestamp,
      lastSeenAt: timestamp,
    }),
  ),
});

export const endSession = endpoint({
  method: 'DELETE',
  path: '/account/sessions/:id',
  access: 'donor',
  summary: 'Sign one device out',
  params: idParams,
  reply: emptyReply,
});

export const endAllSessions = endpoint({
  method: 'DELETE',
  path: '/account/sessions',
  access: 'donor',
  summary: 'Sign out everywhere',
  reply: emptyReply,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/account/password',
  access: 'donor',
  summary: 'Change the password and sign other devices out',
  body: z.object({ currentPassword, newPassword }),
  reply: emptyReply,
});

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/password-reset',
  access: 'anyone',
  summary: 'Mail a reset link; the reply is the same whether or not the account exists',
  body: z.object({ email }),
  reply: emptyReply,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/password-reset/confirm',
  access: 'anyone',
  summary: "Set a new password with the mailed link's token, and sign out everywhere",
  body: z.object({ token: secretToken, newPassword }),
  reply: emptyReply,
});
