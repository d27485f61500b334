import { setDonorIdentity } from '@hometown-tax/contract';
import { defineMutation } from '../api';

// A move changes which municipalities the Deduction screen says to tell.
export const donorIdentityUpdate = defineMutation(setDonorIdentity, {
  invalidates: ['Account', 'Deduction'],
});
