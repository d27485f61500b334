import {
  createOutsideDonation,
  deleteOutsideDonation,
  listOutsideDonations,
  updateOutsideDonation,
} from '@hometown-tax/contract';
import { balanceTags, defineMutation, defineQuery, type Tag } from '../api';

const invalidates: readonly Tag[] = [...balanceTags, 'OutsideDonations'];

export const outsideDonationsQuery = defineQuery(listOutsideDonations, {
  tags: ['OutsideDonations'],
  offline: true,
});
export const outsideDonationCreation = defineMutation(createOutsideDonation, { invalidates });
export const outsideDonationUpdate = defineMutation(updateOutsideDonation, { invalidates });
export const outsideDonationRemoval = defineMutation(deleteOutsideDonation, { invalidates });
