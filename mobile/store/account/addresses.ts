import {
  createAddress,
  deleteAddress,
  listAddresses,
  lookUpPostalCode,
  updateAddress,
} from '@hometown-tax/contract';
import { defineMutation, defineQuery } from '../api';

export const addressesQuery = defineQuery(listAddresses, { tags: ['Addresses'], offline: true });

export const addressCreation = defineMutation(createAddress, { invalidates: ['Addresses'] });
export const addressUpdate = defineMutation(updateAddress, { invalidates: ['Addresses'] });
export const addressRemoval = defineMutation(deleteAddress, { invalidates: ['Addresses'] });
export const postalCodeQuery = defineQuery(lookUpPostalCode);
