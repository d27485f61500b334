import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { shadows } from '@theme/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { badgeCount, CountBadge, Icon, Text } from '@/components/common';
import { tabs, type Tab } from './registry';

const useNoBadge = (): number => 0;

function TabButton({
  tab,
  selected,
  onPress,
}: {
  tab: Tab;
  selected: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { name, icon, useBadge = useNoBadge } = tab;
  const count = useBadge();
  const label = t(`tabs.${name}`);
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${label}, ${t('unread', { shown: badgeCount(count) })}` : label}
      onPress={onPress}
      className="min-w-14 grow items-center pb-1.5 pt-2 active:opacity-60"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${selected ? 'bg-highlight' : 'bg-transparent'}`}
      >
        <Icon name={icon} size={21} tone={selected ? 'ink' : 'muted'} />
      </View>
      {/* Five labels cannot grow far side by side; like the system's tab bars, these keep their size. */}
      <Text
        variant="tab"
        bold={selected}
        tone={selected ? 'ink' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
      {/* After the label, so that what is shown reads in the order of the tab's name. */}
      {count > 0 && <CountBadge count={count} className="absolute left-1/2 top-1 ml-0.5" />}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const press = (index: number): void => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  };
  return (
    <View
      role="tablist"
      className="flex-row rounded-t-sheet border border-b-0 border-line bg-page px-1"
      style={{ paddingBottom: insets.bottom, boxShadow: shadows.bar }}
    >
      {tabs.map((tab, index) => (
        <TabButton key={tab.name} tab={tab} selected={state.index === index} onPress={() => press(index)} />
      ))}
    </View>
  );
}
