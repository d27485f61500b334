import type { Dashboard } from '@hometown-tax/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CampaignBanners } from '@/components/campaigns/CampaignBanners';
import { CachedAt, QueryView, Screen, SignInPrompt, useRefetchOnFocus } from '@/components/common';
import { MissedDeliveries } from '@/components/shipments/MissedDeliveries';
import { type Cached, invalidateTags } from '@/store/api';
import { useCurrentYear, useDashboard } from '@/store/deduction/dashboard';
import { useAppDispatch } from '@/store/hooks';
import { useOffline } from '@/store/offline';
import { useSignedIn } from '@/store/session';
import { YearSwitch } from '../YearSwitch';
import { BalanceCard } from './BalanceCard';
import { Greeting } from './Greeting';
import { HomeSkeleton } from './HomeSkeleton';
import { MunicipalityCards, NoDonations } from './MunicipalityCards';
import { SimulationInvite } from './SimulationInvite';
import { Todos } from './Todos';

function GuestHome(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hideHeader title={t('tabs.Home')}>
      <Greeting />
      <SimulationInvite />
      <NoDonations />
      <SignInPrompt />
      <CampaignBanners />
    </Screen>
  );
}

function YearOverview({ dashboard }: { dashboard: Cached<Dashboard> }): ReactElement {
  const offline = useOffline();
  // With nothing given and nothing to do, the way to a first gift comes before four zeros.
  const isNew = dashboard.donated === 0 && Object.values(dashboard.todos).every((count) => count === 0);
  const municipalities = <MunicipalityCards dashboard={dashboard} />;
  return (
    <View className="gap-6">
      {offline && !dashboard.cachedAt && <CachedAt time={dashboard.asOf} />}
      {dashboard.todos.awaitingGift > 0 && <MissedDeliveries />}
      <BalanceCard dashboard={dashboard} />
      {isNew && municipalities}
      <Todos dashboard={dashboard} />
      <CampaignBanners />
      {!isNew && municipalities}
    </View>
  );
}

function DonorHome(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [pastYear, setPastYear] = useState<number>();
  const query = useDashboard(pastYear);
  const clockYear = useCurrentYear();
  const currentYear = query.currentData?.currentYear ?? clockYear;
  useRefetchOnFocus(query);

  const refresh = (): unknown => {
    dispatch(invalidateTags(['Campaigns']));
    return query.refetch();
  };

  return (
    <Screen hideHeader title={t('tabs.Home')} onRefresh={refresh}>
      <Greeting>
        <YearSwitch
          year={pastYear ?? currentYear}
          latest={currentYear}
          onChange={(year) => setPastYear(year < currentYear ? year : undefined)}
        />
      </Greeting>
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(dashboard) => <YearOverview dashboard={dashboard} />}
      </QueryView>
    </Screen>
  );
}

export const Home = (): ReactElement => (useSignedIn() ? <DonorHome /> : <GuestHome />);
