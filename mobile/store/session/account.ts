import { getAccount, updateAccount } from '@hometown-tax/contract';
import { defineMutation, defineQuery } from '../api';

export const accountQuery = defineQuery(getAccount, { tags: ['Account'], offline: true });
export const accountUpdate = defineMutation(updateAccount, { invalidates: ['Account'] });
