import { passwordMatches, wrongCredentials, wrongPassword } from '../../platform/passwords';
import { found } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { accountLocked, findUser, findUserByEmail, openUser, type UserRow } from './donors';

/** The unlocked account that this email and password open. */
export async function checkCredentials(
  services: Services,
  email: string,
  password: string,
  ip: string,
): Promise<UserRow> {
  const row = await findUserByEmail(services, services.db, email);
  const matches = await passwordMatches(services.limiter, {
    account: email,
    ip,
    password,
    passwordHash: row?.passwordHash,
  });
  if (!row || !matches) throw wrongCredentials();
  if (row.deletionRequestedAt) throw accountLocked();
  return row;
}

/** Asks a signed-in donor for their password again before a step that cannot be taken back. Call it outside a transaction. */
export async function confirmPassword(
  services: Services,
  { userId, password, ip, field }: { userId: string; password: string; ip: string; field: string },
): Promise<void> {
  const row = found(await findUser(services.db, userId));
  const attempt = { account: openUser(services, row).email, ip, password, passwordHash: row.passwordHash };
  if (!(await passwordMatches(services.limiter, attempt))) throw wrongPassword({ field });
}
