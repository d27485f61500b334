import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { AccountParams } from './areas/account';
import type { AuthParams } from './areas/auth';
import type { CampaignsParams } from './areas/campaigns';
import type { CatalogueParams } from './areas/catalogue';
import type { DeductionParams } from './areas/deduction';
import type { DonationsParams } from './areas/donations';
import type { NotificationsParams } from './areas/notifications';
import type { PrivacyParams } from './areas/privacy';
import type { ReviewsParams } from './areas/reviews';
import type { ShipmentsParams } from './areas/shipments';

export type TabParams = {
  Home: undefined;
  Search: undefined;
  Deliveries: undefined;
  Notifications: undefined;
  Account: undefined;
};

/** Every route of the root stack, with its params. */
export type RouteParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AuthParams &
  CampaignsParams &
  CatalogueParams &
  DeductionParams &
  DonationsParams &
  NotificationsParams &
  PrivacyParams &
  ReviewsParams &
  ShipmentsParams;

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;
export type AppNavigation = StackNavigationProp<RouteParams>;
