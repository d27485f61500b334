import type { ComponentType } from 'react';

export interface ScreenRoute {
  /** It gets `ScreenProps<'Name'>`. */
  component: ComponentType<never>;
  /** The deep link, such as `gifts/:giftId`. Other params become its query. */
  path: string;
  /** Params that are not strings, such as `{ year: Number }`. */
  parse?: Record<string, (text: string) => unknown>;
  /** A guest sees the sign-in form here, and this screen once signed in. */
  donorOnly?: boolean;
}

export interface TabRoute {
  component: ComponentType<never>;
  /** A count to show on the tab's icon. */
  useBadge?: () => number;
}

/** What one area of the app adds to the navigator. */
export interface Area<Params> {
  screens: { [Name in keyof Params]?: ScreenRoute };
  tab?: TabRoute;
  /** Mounted once beside the navigator, for as long as the app runs. */
  background?: ComponentType;
}
