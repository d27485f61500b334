import { formatPointChange, formatNumber, ledgerRowKind, type PointLedgerRow } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, EmptyState, PagedList, Row, Screen, Section, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { pointPages } from '@/store/campaigns';

function Balance({ balance }: { balance: number }): ReactElement {
  const { t } = useTranslation('campaigns');
  return (
    <Card raised className="items-center gap-0.5 py-5">
      <Text variant="small" tone="muted">
        {t('points.balance')}
      </Text>
      <Text variant="figure" tone={balance < 0 ? 'bad-text' : 'body'}>
        {formatNumber(balance)}
        <Text bold tone="muted">
          {' '}
          pt
        </Text>
      </Text>
      {balance < 0 && (
        <Text variant="small" tone="muted" className="text-center">
          {t('points.negative')}
        </Text>
      )}
    </Card>
  );
}

function LedgerRow({ row }: { row: PointLedgerRow }): ReactElement {
  const { t } = useTranslation('campaigns');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { delta, donationId, campaignTitle, createdAt } = row;
  return (
    <Row
      title={t(`points.reasons.${ledgerRowKind(row)}`)}
      detail={[campaignTitle, format.date(createdAt)].filter(Boolean).join('\n')}
      trailing={
        <Text variant="heading" tone={delta > 0 ? 'good-text' : 'body'}>
          {formatPointChange(delta)}
        </Text>
      }
      onPress={donationId ? () => navigation.navigate('DonationDetail', { donationId }) : undefined}
    />
  );
}

export function Points(): ReactElement {
  const { t } = useTranslation('campaigns');
  const pages = pointPages.usePages({ query: {} });
  return (
    <Screen title={t('points.title')} scroll={false}>
      <PagedList
        pages={pages}
        header={
          pages.firstPage && (
            <View className="gap-6 pt-3">
              <Balance balance={pages.firstPage.balance} />
              <Section title={t('points.history')} />
            </View>
          )
        }
        renderItem={(row) => <LedgerRow row={row} />}
        empty={<EmptyState drawing="papers" message={t('points.empty')} detail={t('points.emptyDetail')} />}
      />
    </Screen>
  );
}
