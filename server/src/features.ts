import type { Feature } from './platform/feature';
import { accountsFeature } from './subjects/accounts/feature';
import { campaignsFeature } from './subjects/campaigns/feature';
import { catalogueFeature } from './subjects/catalogue/feature';
import { deductionFeature } from './subjects/deduction/feature';
import { donationsFeature } from './subjects/donations/feature';
import { notificationsFeature } from './subjects/notifications/feature';
import { operationsFeature } from './subjects/operations/feature';
import { paymentsFeature } from './subjects/payments/feature';
import { reviewsFeature } from './subjects/reviews/feature';
import { shipmentsFeature } from './subjects/shipments/feature';
import { dashboardFeature } from './workflows/dashboard/feature';
import { donatingFeature } from './workflows/donating/feature';
import { erasureFeature } from './workflows/erasure/feature';
import { listingsFeature } from './workflows/listings/feature';
import { shippingFeature } from './workflows/shipping/feature';

/** In the order in which they start. */
export const features: readonly Feature[] = [
  accountsFeature,
  operationsFeature,
  catalogueFeature,
  donationsFeature,
  paymentsFeature,
  notificationsFeature,
  shipmentsFeature,
  deductionFeature,
  campaignsFeature,
  reviewsFeature,
  listingsFeature,
  donatingFeature,
  shippingFeature,
  dashboardFeature,
  erasureFeature,
];
