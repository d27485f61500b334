import {
  downloadAccountData,
  listPendingDeletions,
  previewDeletion,
  requestDeletion,
  undoDeletion,
} from '@hometown-tax/contract';
import { handle, type Route } from '../../platform/http';
import type { RateLimit } from '../../platform/rateLimits';
import { confirmPassword } from '../../subjects/accounts/credentials';
import { previewFor } from './preview';
import { startDeletion, withdrawDeletion } from './deletion';
import { pageOfRequests } from './requests';
import { deletionDates, statusOf } from './schedule';

const downloadsPerDonor: RateLimit = { name: 'data-download', attempts: 20, seconds: 3600 };

export const erasureRoutes: Route[] = [
  handle(previewDeletion, ({ services, donor, language }) => previewFor(services, donor.id, language)),

  handle(downloadAccountData, async ({ services, donor }) => {
    await services.limiter.consume(downloadsPerDonor, donor.id);
    const data = { exportedAt: services.clock.now() };
    for (const feature of services.features)
      Object.assign(data, await feature.exportDonorData?.(services, donor));
    return data;
  }),

  handle(requestDeletion, async ({ services, donor, body: { password, gifts }, request }) => {
    await confirmPassword(services, { userId: donor.id, password, ip: request.ip, field: 'password' });
    return deletionDates((await startDeletion(services, donor.id, gifts)).requestedAt);
  }),

  handle(undoDeletion, async ({ services, body }) => {
    await withdrawDeletion(services, body.token);
    return {};
  }),

  handle(listPendingDeletions, async ({ services, query }) => {
    const { items, nextPage } = await pageOfRequests(services.db, query.page);
    const now = services.clock.now();
    return {
      items: items.map((request) => ({
        ...request,
        ...deletionDates(request.requestedAt),
        status: statusOf(request, now),
      })),
      nextPage,
    };
  }),
];
