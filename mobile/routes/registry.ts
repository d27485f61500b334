import type { IconName } from '@/components/common';
import type { ScreenRoute, TabRoute } from './area';
import { accountArea } from './areas/account';
import { authArea } from './areas/auth';
import { campaignsArea } from './areas/campaigns';
import { catalogueArea } from './areas/catalogue';
import { deductionArea } from './areas/deduction';
import { donationsArea } from './areas/donations';
import { notificationsArea } from './areas/notifications';
import { privacyArea } from './areas/privacy';
import { reviewsArea } from './areas/reviews';
import { shipmentsArea } from './areas/shipments';
import type { RouteParams, TabParams } from './params';

const areas = [
  accountArea,
  authArea,
  campaignsArea,
  catalogueArea,
  deductionArea,
  donationsArea,
  notificationsArea,
  privacyArea,
  reviewsArea,
  shipmentsArea,
];

export const screens = areas.flatMap((area) => Object.entries(area.screens)) as [
  keyof RouteParams,
  ScreenRoute,
][];

export const backgrounds = areas.flatMap((area) => area.background ?? []);

export interface Tab extends Partial<TabRoute> {
  name: keyof TabParams;
  path: string;
  icon: IconName;
}

export const tabs: Tab[] = [
  { name: 'Home', path: '', icon: 'home-outline', ...deductionArea.tab },
  { name: 'Search', path: 'search', icon: 'search-outline', ...catalogueArea.tab },
  { name: 'Deliveries', path: 'deliveries', icon: 'cube-outline', ...shipmentsArea.tab },
  { name: 'Notifications', path: 'notifications', icon: 'notifications-outline', ...notificationsArea.tab },
  { name: 'Account', path: 'account', icon: 'person-outline', ...accountArea.tab },
];
