import { municipalityLabel } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Fact,
  OfflineNotice,
  QueryView,
  Row,
  Screen,
  Text,
} from '@/components/common';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/routes/navigation';
import { useCurrentYear, useDashboard } from '@/store/deduction/dashboard';
import { outsideDonationsQuery } from '@/store/deduction/outsideDonations';
import { OverLimit } from '../OverLimit';
import { RouteSwitched } from '../RouteSwitched';
import { YearSwitch } from '../YearSwitch';

export function OutsideDonations({ route, navigation }: ScreenProps<'OutsideDonations'>): ReactElement {
  const { t } = useTranslation('deduction');
  const format = useFormat();
  const currentYear = useCurrentYear();
  const year = route.params?.year ?? currentYear;
  const query = outsideDonationsQuery.useQuery({ query: { year } });
  const dashboard = useDashboard(year === currentYear ? undefined : year).currentData;
  const edit = (donationId?: string): void =>
    navigation.navigate('OutsideDonationEditor', { year, donationId });

  const footer = (
    <>
      <OfflineNotice />
      <Button writes icon="add" label={t('outside.add')} onPress={() => edit()} />
    </>
  );

  return (
    <Screen title={t('outside.title')} onRefresh={query.refetch} footer={footer}>
      <YearSwitch
        year={year}
        latest={currentYear}
        onChange={(chosen) => navigation.setParams({ year: chosen })}
      />
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState drawing="papers" message={t('outside.none', { year })} detail={t('outside.why')} />
          ) : (
            <>
              {dashboard && (
                <>
                  <RouteSwitched routeReason={dashboard.routeReason} />
                  <Card className="py-2">
                    <Fact bold label={t('outside.total')} value={format.yen(dashboard.donatedElsewhere)} />
                    {dashboard.balance !== null && (
                      <Fact
                        bold
                        label={t('balance.title')}
                        value={format.yen(dashboard.balance)}
                        tone={dashboard.balance < 0 ? 'bad-text' : 'accent'}
                      />
                    )}
                    <OverLimit balance={dashboard.balance ?? 0} />
                  </Card>
                </>
              )}
              <View>
                <Text variant="small" bold tone="muted">
                  {t('outside.entered')}
                </Text>
                {items.map(({ id, municipality, donatedOn, note, amount }) => (
                  <Row
                    key={id}
                    title={municipalityLabel(municipality, format.language)}
                    detail={[format.date(donatedOn), note].filter(Boolean).join(' · ')}
                    value={format.yen(amount)}
                    onPress={() => edit(id)}
                  />
                ))}
              </View>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
