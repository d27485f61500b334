import type { Dashboard } from '@hometown-tax/contract';
import { type ColorName, colors } from '@theme/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Banner, Icon, type IconName, Section, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { openTab, useAppNavigation } from '@/routes/navigation';
import { RouteSwitched } from '../RouteSwitched';
import { useDaysLeft } from '../useDaysLeft';

interface TileProps {
  label: string;
  count: number;
  icon: IconName;
  tone: ColorName;
  onPress: () => void;
}

function Tile({ label, count, icon, tone, onPress }: TileProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[92px] grow basis-[45%] flex-col-reverse justify-between rounded-tile border p-3 active:opacity-60"
      style={{ borderColor: colors[tone] }}
    >
      {/* First in the markup and last on screen, so that it is read out before its count. */}
      <Text variant="small" bold>
        {label}
      </Text>
      <View className="flex-row justify-between">
        <Text variant="figure" tone={count > 0 ? 'body' : 'muted'} bold={count > 0}>
          {count}
        </Text>
        <Icon name={icon} size={26} tone={tone} />
      </View>
    </Pressable>
  );
}

export function Todos({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation('deduction');
  const format = useFormat();
  const daysLeft = useDaysLeft();
  const navigation = useAppNavigation();
  const { year, todos, lastYear, routeReason } = dashboard;
  const openSteps = (ofYear: number): void => navigation.navigate('Deduction', { year: ofYear });

  return (
    <Section title={t('todos.title')}>
      {lastYear && (
        <Banner
          tone="caution"
          icon="alarm"
          title={t('home.lastYearOpen', { year: year - 1, count: lastYear.openTasks })}
          message={t('home.lastYearDue', {
            date: format.date(lastYear.deadline),
            left: daysLeft(lastYear.daysLeft),
          })}
          action={{ label: t('home.openSteps'), onPress: () => openSteps(year - 1) }}
        />
      )}
      <RouteSwitched routeReason={routeReason} onOpenSteps={() => openSteps(year)} />
      <View className="flex-row flex-wrap gap-3">
        <Tile
          label={t('todos.pay')}
          count={todos.pay}
          icon="card-outline"
          tone="caution"
          onPress={() => navigation.navigate('Donations', { filter: 'pay' })}
        />
        <Tile
          label={t('todos.awaitingGift')}
          count={todos.awaitingGift}
          icon="cube-outline"
          tone="cold"
          onPress={() => openTab('Deliveries')}
        />
        <Tile
          label={t('todos.review')}
          count={todos.review}
          icon="star-outline"
          tone="good"
          onPress={() => navigation.navigate('Donations', { filter: 'review' })}
        />
        <Tile
          label={t('todos.deduction')}
          count={todos.deduction}
          icon="document-text-outline"
          tone="accent"
          onPress={() => openSteps(lastYear ? year - 1 : year)}
        />
      </View>
    </Section>
  );
}
