import type { Feature } from '../../platform/feature';

export const shipmentsFeature: Feature = { name: 'shipments' };
