import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { found } from '../../platform/problems';
import { gifts } from '../catalogue/tables';

/** The gift's id as it is stored, or a 404. */
export async function requireGift(db: Db, giftId: string): Promise<string> {
  return found((await db.select({ id: gifts.id }).from(gifts).where(eq(gifts.id, giftId)))[0]).id;
}
