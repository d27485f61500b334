import type { Feature } from '../../platform/feature';

export const shippingFeature: Feature = { name: 'shipping' };
