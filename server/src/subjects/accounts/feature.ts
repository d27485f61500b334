import { eq } from 'drizzle-orm';
import { deletedByOwner, erasedWithDonor } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { found } from '../../platform/problems';
import { addressesOf } from './addresses';
import { addressRoutes } from './addressRoutes';
import { findUser, openUser } from './donors';
import { passwordRoutes } from './passwordRoutes';
import { mailResetLink } from './resetMail';
import { profileRoutes } from './profileRoutes';
import { sessionRoutes } from './sessionRoutes';
import { dropIdleSessions } from './sessions';
import { addresses, passwordResets, sessions, users } from './tables';

export const accountsFeature: Feature = {
  name: 'accounts',
  routes: [...sessionRoutes, ...passwordRoutes, ...profileRoutes, ...addressRoutes],
  jobs: [mailResetLink],
  sweeps: [dropIdleSessions],
  erasure: [deletedByOwner(users, users.id), ...[sessions, passwordResets, addresses].map(erasedWithDonor)],
  async exportDonorData(services, donor) {
    const devices = await services.db.select().from(sessions).where(eq(sessions.userId, donor.id));
    return {
      profile: openUser(services, found(await findUser(services.db, donor.id))),
      addresses: await addressesOf(services.db, donor),
      devices: devices.map(({ deviceName, createdAt }) => ({
        name: donor.key.open(deviceName),
        signedInAt: createdAt,
      })),
    };
  },
};
