import { operatorCancelDonation, operatorGetDonation, operatorListDonations } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import { handle } from '../../platform/http';
import { donations } from '../../subjects/donations/tables';
import { cancelOrRefuse } from './cancelDonation';
import { pageOfDonations } from './donationLists';
import { operatorDonationReply } from './donationReply';

export const operatorRoutes = [
  handle(operatorListDonations, ({ services, query: { page, receiptNo, state } }) =>
    pageOfDonations(services.db, page, [
      receiptNo ? eq(donations.receiptNo, receiptNo) : undefined,
      state && eq(donations.state, state),
    ]),
  ),

  handle(operatorGetDonation, ({ services, params }) => operatorDonationReply(services.db, params.id)),

  handle(operatorCancelDonation, async ({ services, params }) => {
    await cancelOrRefuse(services, params.id, 'operator');
    return operatorDonationReply(services.db, params.id);
  }),
];
