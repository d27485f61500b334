import { bareDigits, email } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import type { Db, Tx } from '../../platform/database';
import { problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { findUserByEmail, lockUser, type UserRow } from '../accounts/donors';
import { donations } from './tables';

const unknownDonor = problem(404, 'unknown_donor', {
  ja: 'このメールアドレスまたは受付番号の寄付者は見つかりません。',
  en: 'No donor has this email address or receipt number.',
});

async function donorOfReceipt(db: Db, typed: string): Promise<string | null | undefined> {
  const receiptNo = bareDigits(typed).toUpperCase();
  const [donation] = await db
    .select({ userId: donations.userId })
    .from(donations)
    .where(eq(donations.receiptNo, receiptNo));
  return donation?.userId;
}

/** The donor whom an operator names by email address or receipt number. */
export async function referredDonorId(services: Services, db: Db, reference: string): Promise<string> {
  const address = email.safeParse(reference);
  const userId = address.success
    ? (await findUserByEmail(services, db, address.data))?.id
    : await donorOfReceipt(db, reference);
  if (!userId) throw unknownDonor({ field: 'donor' });
  return userId;
}

export async function lockReferredDonor(services: Services, tx: Tx, reference: string): Promise<UserRow> {
  const user = await lockUser(tx, await referredDonorId(services, tx, reference));
  if (!user) throw unknownDonor({ field: 'donor' });
  return user;
}
