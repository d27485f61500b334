import type { Feature } from '../../platform/feature';
import { arrivalRoutes } from './arrivalRoutes';
import { deliveryRoutes } from './deliveryRoutes';
import { deskRoutes } from './deskRoutes';
import { eventRoutes } from './eventRoutes';
import { exportRoutes } from './exportRoutes';
import { importRoutes } from './importRoutes';
import { preferenceRoutes } from './preferenceRoutes';
import { queueRoutes } from './queueRoutes';
import { shippingSweeps } from './sweeps';

export const shippingFeature: Feature = {
  name: 'shipping',
  routes: [
    deliveryRoutes,
    preferenceRoutes,
    arrivalRoutes,
    eventRoutes,
    queueRoutes,
    deskRoutes,
    exportRoutes,
    importRoutes,
  ].flat(),
  sweeps: shippingSweeps,
};
