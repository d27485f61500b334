import {
  cancelOwnDonation,
  createDonation,
  type DonationFilter,
  getDonation,
  listDonations,
  payDonation,
} from '@hometown-tax/contract';
import { eq, isNotNull, type SQL } from 'drizzle-orm';
import { handle } from '../../platform/http';
import { municipalities } from '../../subjects/catalogue/tables';
import { donations } from '../../subjects/donations/tables';
import { isOverdue } from '../../subjects/donations/timeLimit';
import { requestKeyOf } from '../../subjects/payments/idempotency';
import { reviewIsAwaited } from '../../subjects/reviews/awaited';
import { cancelOrRefuse } from './cancelDonation';
import { applyForDonation } from './createDonation';
import { expireDonation } from './deadlines';
import { pageOfDonations } from './donationLists';
import { donationReply, findOwnDonation, presentStored } from './donationReply';
import { payForDonation } from './payDonation';
import { resolveAttempt } from './settleAttempt';

const filters: Record<DonationFilter, SQL> = {
  pay: isNotNull(donations.payBy),
  review: reviewIsAwaited,
};

export const donorRoutes = [
  handle(createDonation, ({ services, donor, language, request, body }) =>
    applyForDonation(services, { donor, language }, body, requestKeyOf(services, request, body)),
  ),

  handle(listDonations, ({ services, donor, query: { page, filter, year, municipalityCode } }) =>
    pageOfDonations(services.db, page, [
      eq(donations.userId, donor.id),
      filter && filters[filter],
      year ? eq(donations.fiscalYear, year) : undefined,
      municipalityCode ? eq(municipalities.code, municipalityCode) : undefined,
    ]),
  ),

  handle(getDonation, async ({ services, donor, language, params: { id } }) => {
    const view = await findOwnDonation(services.db, donor, id);
    const overdue = isOverdue(view.donation, services.clock.now());
    if (!view.openAttempt && !overdue) return presentStored(services, services.db, view, { donor, language });
    if (view.openAttempt) await resolveAttempt(services, view.openAttempt, { close: overdue });
    if (overdue) await expireDonation(services, id);
    return donationReply(services, services.db, { donor, language, donationId: id });
  }),

  handle(payDonation, ({ services, donor, language, request, params, body }) => {
    const key = requestKeyOf(services, request, body);
    return payForDonation(services, { donor, language, donationId: params.id, key }, body);
  }),

  handle(cancelOwnDonation, async ({ services, donor, language, params: { id } }) => {
    await findOwnDonation(services.db, donor, id);
    await cancelOrRefuse(services, id, 'donor');
    return donationReply(services, services.db, { donor, language, donationId: id });
  }),
];
