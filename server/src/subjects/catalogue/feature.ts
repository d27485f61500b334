import type { Feature } from '../../platform/feature';

export const catalogueFeature: Feature = { name: 'catalogue' };
