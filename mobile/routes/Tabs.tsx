import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { TabParams } from './params';
import { tabs } from './registry';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, component = View }) => (
        <Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </Navigator>
  );
}
