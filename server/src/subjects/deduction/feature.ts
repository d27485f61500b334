import type { Feature } from '../../platform/feature';

export const deductionFeature: Feature = { name: 'deduction' };
