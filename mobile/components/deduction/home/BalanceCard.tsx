import type { Dashboard } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Fact, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { OverLimit } from '../OverLimit';
import { BalanceBar } from './BalanceBar';
import { SimulationInvite } from './SimulationInvite';

export function BalanceCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  const navigation = useAppNavigation();
  const { year, currentYear, donated, limit, balance } = dashboard;
  const total = <Fact bold label={t('balance.donated', { year })} value={yen(donated)} />;
  if (limit === null || balance === null)
    return <SimulationInvite year={year}>{donated > 0 && total}</SimulationInvite>;

  return (
    <Card raised className="gap-3 pb-1">
      <View accessible testID="balance">
        <Text variant="small" bold tone="muted">
          {t(year === currentYear ? 'balance.title' : 'balance.pastTitle', { year })}
        </Text>
        <Text variant="figure" tone={balance < 0 ? 'bad-text' : 'body'}>
          {yen(balance)}
        </Text>
        <OverLimit balance={balance} />
      </View>
      <BalanceBar {...dashboard} balance={balance} />
      <View className="border-t border-line pt-1.5">
        {total}
        <Fact bold label={t('balance.limit')} value={yen(limit)} />
        <Button
          compact
          variant="link"
          icon="calculator-outline"
          label={t('balance.review')}
          onPress={() => navigation.navigate('Simulation', { year })}
        />
      </View>
    </Card>
  );
}
