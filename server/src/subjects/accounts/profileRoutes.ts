import { getAccount, setDonorIdentity, updateAccount } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/database';
import { handle, type Route } from '../../platform/http';
import { found } from '../../platform/problems';
import { findUser, lockDonor, openUser } from './donors';
import { users } from './tables';

export const profileRoutes: Route[] = [
  handle(getAccount, async ({ services, donor }) =>
    openUser(services, found(await findUser(services.db, donor.id))),
  ),

  handle(updateAccount, ({ services, donor, body }) =>
    services.transaction(async (tx) => {
      const before = donor.key.open((await lockDonor(tx, donor.id)).profile);
      const profile = donor.key.seal({ ...before, displayName: body.displayName ?? before.displayName });
      const rows = await tx
        .update(users)
        .set({ profile, language: body.language })
        .where(eq(users.id, donor.id))
        .returning();
      return openUser(services, onlyRow(rows));
    }),
  ),

  handle(setDonorIdentity, async ({ services, donor, body }) => {
    await services.db
      .update(users)
      .set({ identity: donor.key.seal(body) })
      .where(eq(users.id, donor.id));
    return body;
  }),
];
