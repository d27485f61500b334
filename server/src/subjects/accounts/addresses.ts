import type { Address } from '@hometown-tax/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { type Db, statement } from '../../platform/database';
import type { Donor } from '../../platform/http';
import { addresses } from './tables';

type Owner = Pick<Donor, 'id' | 'key'>;

/** Newest first. */
export async function addressesOf(db: Db, donor: Owner): Promise<Address[]> {
  const rows = await db
    .select()
    .from(addresses)
    .where(eq(addresses.userId, donor.id))
    .orderBy(desc(addresses.createdAt));
  return rows.map(({ id, fields }) => ({ id, ...donor.key.open(fields) }));
}

const selectAddress = statement((db) =>
  db
    .select({ fields: addresses.fields })
    .from(addresses)
    .where(and(eq(addresses.id, sql.placeholder('id')), eq(addresses.userId, sql.placeholder('userId')))),
);

/** Undefined unless the address is this donor's own. */
export async function findAddress(db: Db, donor: Owner, id: string): Promise<Address | undefined> {
  const [row] = await selectAddress(db, { id, userId: donor.id });
  return row && { id, ...donor.key.open(row.fields) };
}
