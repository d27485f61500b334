import { getDeductionPlan, updateDeductionPlan } from '@hometown-tax/contract';
import { balanceTags, defineMutation, defineQuery } from '../api';

// Never kept for offline use, so that a salary stays out of the unencrypted cache.
export const planQuery = defineQuery(getDeductionPlan, { tags: ['Deduction'] });

export const planUpdate = defineMutation(updateDeductionPlan, { invalidates: balanceTags });
