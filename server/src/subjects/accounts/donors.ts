import type { Language, User } from '@hometown-tax/contract';
import { eq, sql } from 'drizzle-orm';
import { type Db, statement, type Tx } from '../../platform/database';
import { problem, unauthenticated } from '../../platform/problems';
import type { Services } from '../../platform/services';
import type { DonorKey } from '../../platform/vault';
import { hashPassword } from '../../platform/passwords';
import { type Profile, users } from './tables';

export type UserRow = typeof users.$inferSelect;

export const accountLocked = problem(403, 'account_locked', {
  ja: 'このアカウントは削除の手続き中です。取り消すには、お送りしたメールのリンクを開いてください。',
  en: 'This account is being deleted. To undo that, open the link in the mail we sent.',
});

const authSubOf = ({ vault }: Services, email: string): Buffer => vault.lookupHash('email', email);

export async function findUser(db: Db, userId: string): Promise<UserRow | undefined> {
  return (await db.select().from(users).where(eq(users.id, userId)))[0];
}

export async function findUserByEmail(
  services: Services,
  db: Db,
  email: string,
): Promise<UserRow | undefined> {
  return (
    await db
      .select()
      .from(users)
      .where(eq(users.authSub, authSubOf(services, email)))
  )[0];
}

/** Undefined if the email already has an account. */
export async function createUser(
  services: Services,
  profile: Profile,
  password: string,
  language: Language,
): Promise<UserRow | undefined> {
  const wrappedKey = services.vault.newWrappedKey();
  const [created] = await services.db
    .insert(users)
    .values({
      authSub: authSubOf(services, profile.email),
      passwordHash: await hashPassword(password),
      wrappedKey,
      profile: services.vault.donorKey(wrappedKey).seal(profile),
      language,
      createdAt: services.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  return created;
}

export type OpenedUser = Omit<User, 'createdAt'> & { createdAt: Date };

export function openUser({ vault }: Services, row: UserRow): OpenedUser {
  const key = vault.donorKey(row.wrappedKey);
  const { id, language, createdAt } = row;
  return { id, language, createdAt, ...key.open(row.profile), donor: row.identity && key.open(row.identity) };
}

const selectForLock = statement((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

/** The first lock of every workflow: one donor's changes happen one at a time. Undefined once they are erased. */
export async function lockUser(tx: Tx, userId: string): Promise<UserRow | undefined> {
  return (await selectForLock(tx, { userId }))[0];
}

/** As `lockUser`, for the donor's own request, which is refused if their deletion got there first. */
export async function lockDonor(tx: Tx, userId: string): Promise<UserRow> {
  const row = await lockUser(tx, userId);
  if (!row) throw unauthenticated();
  if (row.deletionRequestedAt) throw accountLocked();
  return row;
}

const selectKeys = statement((db) =>
  db
    .select({ id: users.id, wrappedKey: users.wrappedKey })
    .from(users)
    .where(sql`${users.id} = any (${sql.placeholder('userIds')}::uuid[])`),
);

/** Keys for work done on donors' behalf. An erased donor has none. */
export async function donorKeys(
  { vault }: Services,
  db: Db,
  userIds: readonly string[],
): Promise<Map<string, DonorKey>> {
  const rows = userIds.length > 0 ? await selectKeys(db, { userIds: [...new Set(userIds)] }) : [];
  return new Map(rows.map(({ id, wrappedKey }) => [id, vault.donorKey(wrappedKey)]));
}
