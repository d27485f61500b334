import { email } from '@hometown-tax/contract';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { isCommonPassword } from '../../platform/commonPasswords';
import { type Database, statement } from '../../platform/database';
import type { Operator } from '../../platform/http';
import { hashPassword } from '../../platform/passwords';
import type { Services } from '../../platform/services';
import { StartupError } from '../../platform/startupError';
import { newToken, tokenHash } from '../../platform/vault';
import { operators, operatorSessions } from './tables';

/** One working day, on real time. */
const SESSION_LIFE_MS = 8 * 3_600_000;

const generatedPassword = (): string => newToken().slice(0, 16);

/** Undefined if the email is taken. */
export async function createOperator(
  services: Services,
  address: string,
  password: string,
): Promise<typeof operators.$inferSelect | undefined> {
  const values = {
    email: address,
    passwordHash: await hashPassword(password),
    createdAt: services.clock.now(),
  };
  return (await services.db.insert(operators).values(values).onConflictDoNothing().returning())[0];
}

/** Returns the lines that tell how to sign in. */
export async function ensureFirstOperator(services: Services): Promise<string[]> {
  const { OPERATOR_EMAIL, OPERATOR_PASSWORD, MODE } = services.settings;
  const [first] = await services.db.select().from(operators).orderBy(operators.createdAt).limit(1);
  if (first)
    return MODE === 'demo'
      ? [`Operator: ${first.email} (with the password given or shown at the first start)`]
      : [];
  if (MODE === 'production' && !(OPERATOR_EMAIL && OPERATOR_PASSWORD)) {
    throw new StartupError('The first start in production needs OPERATOR_EMAIL and OPERATOR_PASSWORD.');
  }
  const address = email.parse(OPERATOR_EMAIL ?? 'operator@example.com');
  const password = OPERATOR_PASSWORD ?? generatedPassword();
  if (MODE === 'production' && (await isCommonPassword(password))) {
    throw new StartupError('OPERATOR_PASSWORD is so common that it is easy to guess. Choose another.');
  }
  await createOperator(services, address, password);
  return [
    `Operator: ${address} / ${OPERATOR_PASSWORD ? '(OPERATOR_PASSWORD)' : `${password} (shown only this once)`}`,
  ];
}

/** Ends the operator's sessions and returns their new password. Undefined if the email is nobody's. */
export async function resetOperatorPassword(
  { transaction }: Database,
  address: string,
): Promise<string | undefined> {
  const password = generatedPassword();
  const passwordHash = await hashPassword(password);
  return transaction(async (tx) => {
    const [reset] = await tx
      .update(operators)
      .set({ passwordHash })
      .where(eq(operators.email, address))
      .returning();
    if (!reset) return undefined;
    await tx.delete(operatorSessions).where(eq(operatorSessions.operatorId, reset.id));
    return password;
  });
}

export async function startOperatorSession({ db }: Services, operatorId: string): Promise<string> {
  const token = newToken();
  await db.delete(operatorSessions).where(lt(operatorSessions.expiresAt, new Date()));
  await db
    .insert(operatorSessions)
    .values({ operatorId, tokenHash: tokenHash(token), expiresAt: new Date(Date.now() + SESSION_LIFE_MS) });
  return token;
}

const selectHolder = statement((db) =>
  db
    .select({ id: operators.id, email: operators.email, sessionId: operatorSessions.id })
    .from(operatorSessions)
    .innerJoin(operators, eq(operators.id, operatorSessions.operatorId))
    .where(
      and(
        eq(operatorSessions.tokenHash, sql.placeholder('hash')),
        gt(operatorSessions.expiresAt, sql.placeholder('now')),
      ),
    ),
);

export async function authenticateOperator({ db }: Services, token: string): Promise<Operator | undefined> {
  return (await selectHolder(db, { hash: tokenHash(token), now: new Date() }))[0];
}
