import {
  cancelOwnDonation,
  createDonation,
  getDonation,
  getPaymentOptions,
  listDonations,
  payDonation,
} from '@hometown-tax/contract';
import { defineMutation, definePagedQuery, defineQuery, donationTags } from '@/store/api';

export const donationQuery = defineQuery(getDonation, {
  tags: ['Donations', 'Deliveries', 'Reviews'],
  offline: true,
});
/** For deciding what became of a payment, which a cached reply must never do. */
export const freshDonationQuery = defineQuery(getDonation);
export const donationsQuery = definePagedQuery(listDonations, {
  tags: ['Donations', 'Deliveries', 'Reviews'],
  offline: true,
});
export const paymentOptionsQuery = defineQuery(getPaymentOptions);

export const donationCreation = defineMutation(createDonation, { invalidates: ['Donations', 'Dashboard'] });
export const donationPayment = defineMutation(payDonation, { invalidates: donationTags });
export const donationCancellation = defineMutation(cancelOwnDonation, { invalidates: donationTags });
