import { campaignsPages } from '@/pages/campaigns';
import { donationsPages } from '@/pages/donations';
import { listingsPages } from '@/pages/listings';
import { notificationsPages } from '@/pages/notifications';
import { operationsPages } from '@/pages/operations';
import { privacyPages } from '@/pages/privacy';
import { reviewsPages } from '@/pages/reviews';
import { shipmentsPages } from '@/pages/shipments';
import type { ConsolePage } from './area';

/** In the menu's order. The first is where the console opens. */
export const pages: ConsolePage[] = [
  ...shipmentsPages,
  ...donationsPages,
  ...listingsPages,
  ...reviewsPages,
  ...notificationsPages,
  ...campaignsPages,
  ...privacyPages,
  ...operationsPages,
];
