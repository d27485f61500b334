import { NavigationContainer, StackActions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Providers } from '@/app/Providers';
import { useStartUp } from '@/app/useStartUp';
import { appNavigator } from '@/routes/navigation';
import { installMarker } from '@/services/reinstall';
import { createStore, type AppStore } from '@/store';
import { api } from '@/store/api/api';
import { keychain } from './phone';
import { donor } from './server';

interface Visit {
  signedIn?: boolean;
  language?: 'ja' | 'en';
  /** The app's files are gone, and the Keychain is as it was. */
  reinstalled?: boolean;
}

const Stack = createStackNavigator();
const stores: AppStore[] = [];

function Started({ children }: { children: ReactElement }) {
  return useStartUp() ? children : null;
}

async function start(navigator: ReactElement, { signedIn, language = 'en', reinstalled }: Visit) {
  installMarker().create({ intermediates: true, overwrite: true });
  if (reinstalled) installMarker().delete();
  keychain.set('language', language);
  if (signedIn)
    keychain.set(
      'session',
      JSON.stringify({ donorId: donor.id, accessToken: 'access-1', refreshToken: 'refresh-1' }),
    );
  const store = createStore();
  stores.push(store);
  render(
    <Providers store={store}>
      <Started>{navigator}</Started>
    </Providers>,
  );
  await waitFor(() => expect(appNavigator.isReady()).toBe(true));
  return { store };
}

/** Starts the whole app, and opens a route or a tab. */
export async function renderApp({
  route,
  params,
  ...visit
}: Visit & { route?: string; params?: object } = {}) {
  const { Routes } = require('@/routes/Routes');
  const { tabs } = require('@/routes/registry');
  const started = await start(<Routes />, visit);
  const isTab = tabs.some(({ name }) => name === route);
  if (route)
    await act(async () =>
      isTab
        ? appNavigator.navigate('Tabs', { screen: route })
        : appNavigator.dispatch(StackActions.push(route, params)),
    );
  return started;
}

/** Shows one part alone, with the store and a navigator around it. */
export const renderPart = (part: ReactElement, visit: Visit = {}) =>
  start(
    <NavigationContainer ref={appNavigator}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Part">{() => part}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    visit,
  );

export const currentRoute = () => appNavigator.getCurrentRoute();

/** Closes the app, and leaves what the phone has stored. */
export async function closeApp() {
  await cleanupAsync();
  for (const store of stores.splice(0)) {
    store.dispatch({ type: 'session/signedOut' });
    store.dispatch({ type: 'connection/serverReached', payload: true });
    store.dispatch(api.util.resetApiState());
  }
}

afterEach(closeApp);
