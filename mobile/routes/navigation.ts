import { createNavigationContainerRef, StackActions, useNavigation } from '@react-navigation/native';
import type { AppNavigation, RouteParams, TabParams } from './params';

export type { ScreenProps } from './params';

/** For code outside a screen, such as a tapped push. */
export const appNavigator = createNavigationContainerRef<RouteParams>();

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

/** Closes any stacked screens and shows a tab. */
export function openTab(screen: keyof TabParams): void {
  appNavigator.dispatch(StackActions.popTo('Tabs', { screen }));
}
