import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, QueryView, Screen } from '@/components/common';
import { CardsSkeleton } from '@/components/skeletons';
import type { ScreenProps } from '@/routes/navigation';
import { useChecklist } from '@/store/deduction/checklist';
import { useCurrentYear } from '@/store/deduction/dashboard';
import { useOffline } from '@/store/offline';
import { NoDonations } from '../home/MunicipalityCards';
import { YearSwitch } from '../YearSwitch';
import { PrintSummary } from './PrintSummary';
import { Progress } from './Progress';
import { RouteChoice, RouteWarnings } from './RouteChoice';
import { Tasks } from './Tasks';

export function Deduction({ route, navigation }: ScreenProps<'Deduction'>): ReactElement {
  const { t } = useTranslation('deduction');
  const offline = useOffline();
  const clockYear = useCurrentYear();
  const asked = route.params?.year;
  const query = useChecklist(asked);
  const { fiscalYear, currentYear = clockYear } = query.currentData ?? {};

  // The server picks the first year. Pinning it keeps the screen from jumping when its last task is ticked.
  useEffect(() => {
    if (asked === undefined && fiscalYear) navigation.setParams({ year: fiscalYear });
  }, [asked, fiscalYear, navigation]);

  return (
    <Screen title={t('checklist.title')} onRefresh={query.refetch}>
      <YearSwitch
        year={asked ?? fiscalYear ?? currentYear}
        latest={currentYear}
        onChange={(year) => navigation.setParams({ year })}
      />
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(checklist) => (
          <>
            <RouteWarnings checklist={checklist} />
            {checklist.donations.length > 0 && <Progress checklist={checklist} />}
            <RouteChoice checklist={checklist} />
            {offline && (
              <Banner
                icon="cloud-offline-outline"
                message={
                  query.unsent > 0 ? t('checklist.unsent', { count: query.unsent }) : t('checklist.offline')
                }
              />
            )}
            {checklist.donations.length > 0 ? (
              <>
                <Tasks checklist={checklist} />
                <PrintSummary year={checklist.fiscalYear} />
              </>
            ) : (
              <NoDonations pastYear={checklist.fiscalYear < currentYear ? checklist.fiscalYear : undefined} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
