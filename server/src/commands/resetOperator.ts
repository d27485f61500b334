import { email } from '@hometown-tax/contract';
import { openDatabase } from '../platform/database/open';
import type { Settings } from '../platform/settings';
import { StartupError } from '../platform/startupError';
import { resetOperatorPassword } from '../subjects/operations/operators';
import { operators } from '../subjects/operations/tables';

/** The way back in for an operator who has forgotten their password. */
export async function resetOperator(settings: Settings, typedEmail: string): Promise<void> {
  const address = email.safeParse(typedEmail).data ?? typedEmail;
  const database = await openDatabase(settings);
  try {
    await database.exclusively(() => database.migrate());
    const password = await resetOperatorPassword(database, address);
    if (password === undefined) {
      const known = await database.db.select().from(operators).orderBy(operators.createdAt);
      const emails = known.map((operator) => operator.email).join(', ') || 'none';
      throw new StartupError(`No operator has the email "${address}". This database has: ${emails}.`);
    }
    console.log(`Operator: ${address} / ${password} (shown only this once)`);
  } finally {
    await database.close();
  }
}
