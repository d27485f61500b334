import type { Feature } from '../../platform/feature';

export const donationsFeature: Feature = { name: 'donations' };
