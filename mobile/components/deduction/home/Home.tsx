import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CampaignBanners } from '@/components/campaigns/CampaignBanners';
import { CachedAt, QueryView, Screen, SignInPrompt, useRefetchOnFocus } from '@/components/common';
import { invalidateTags } from '@/store/api';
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
      <CampaignBanners />
      <NoDonations />
      <SignInPrompt />
    </Screen>
  );
}

function DonorHome(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offline = useOffline();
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
        {(dashboard) => (
          <View className="gap-6">
            {offline && !dashboard.cachedAt && <CachedAt time={dashboard.asOf} />}
            <BalanceCard dashboard={dashboard} />
            <Todos dashboard={dashboard} />
            <CampaignBanners />
            <MunicipalityCards dashboard={dashboard} />
          </View>
        )}
      </QueryView>
    </Screen>
  );
}

export const Home = (): ReactElement => (useSignedIn() ? <DonorHome /> : <GuestHome />);
