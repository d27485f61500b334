import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { colors } from '@theme/tokens';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DonorOnly } from '@/components/auth/DonorOnly';
import { linking } from './linking';
import { appNavigator } from './navigation';
import type { RouteParams } from './params';
import { backgrounds, screens } from './registry';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createStackNavigator<RouteParams>();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};

export function Routes(): ReactElement {
  const { t } = useTranslation();
  const [ready, setReady] = useState(false);
  return (
    <NavigationContainer
      ref={appNavigator}
      theme={theme}
      linking={linking}
      onReady={() => setReady(true)}
      documentTitle={{ formatter: (options) => [options?.title, t('appName')].filter(Boolean).join(' | ') }}
    >
      {/* Without `flex: 1` a card grows with its content in a browser, and nothing scrolls. */}
      <Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Screen name="Tabs" component={Tabs} />
        {screens.map(([name, { component, donorOnly }]) => (
          <Screen
            key={name}
            name={name}
            component={component as ComponentType}
            layout={donorOnly ? ({ children }) => <DonorOnly>{children}</DonorOnly> : undefined}
          />
        ))}
      </Navigator>
      {ready && backgrounds.map((Background, index) => <Background key={index} />)}
    </NavigationContainer>
  );
}
