import { hash, verify } from '@node-rs/argon2';
import { problem } from './problems';
import type { Limiter, RateLimit } from './rateLimits';
import { newToken } from './vault';

/** Argon2id at the library's defaults: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> => hash(password);

// The first limit stops a guesser without locking the owner out from elsewhere; the others stop one who spreads out.
const perAccountAndAddress: RateLimit = { name: 'password', attempts: 10, seconds: 900 };
const perAccount: RateLimit = { name: 'password-account', attempts: 50, seconds: 3600 };
const perAddress: RateLimit = { name: 'password-address', attempts: 300, seconds: 900 };

let decoyHash: Promise<string> | undefined;

interface Attempt {
  account: string;
  ip: string;
  password: string;
  /** Undefined for an unknown account, which takes as long to refuse as a known one. */
  passwordHash: string | undefined;
}

/** Checks a password. Only wrong attempts count toward the rate limits. */
export async function passwordMatches(
  limiter: Limiter,
  { account, ip, password, passwordHash }: Attempt,
): Promise<boolean> {
  const counters: [RateLimit, string][] = [
    [perAccountAndAddress, `${account} ${ip}`],
    [perAddress, ip],
    [perAccount, account],
  ];
  for (const counter of counters) await limiter.consume(...counter);
  const matches = await verify(passwordHash ?? (await (decoyHash ??= hashPassword(newToken()))), password);
  if (matches) for (const counter of counters) await limiter.refund(...counter);
  return matches;
}

/** For an owner who has proved themselves by mail, after guessing at the password they had forgotten. */
export async function forgetWrongPasswords(limiter: Limiter, account: string, ip: string): Promise<void> {
  await limiter.forget(perAccountAndAddress, `${account} ${ip}`);
  await limiter.forget(perAccount, account);
}

export const wrongCredentials = problem(401, 'wrong_credentials', {
  ja: 'メールアドレスまたはパスワードが正しくありません。',
  en: 'The email or password is not right.',
});

/** Not a 401, which would tell a signed-in client that its session has ended. */
export const wrongPassword = problem(403, 'wrong_password', {
  ja: 'パスワードが正しくありません。',
  en: 'That password is not right.',
});
