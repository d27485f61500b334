import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { TabParams } from './params';
import { tabs } from './registry';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

/** In a browser a tab that is not in front could still be reached by keyboard. */
function TabScene({ children }: { children: ReactElement }): ReactElement {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function Tabs(): ReactElement {
  return (
    <Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {tabs.map(({ name, component = View }) => (
        <Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Navigator>
  );
}
