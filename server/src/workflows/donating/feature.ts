import type { Feature } from '../../platform/feature';

export const donatingFeature: Feature = { name: 'donating' };
