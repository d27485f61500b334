import type { Feature } from '../../platform/feature';

export const campaignsFeature: Feature = { name: 'campaigns' };
