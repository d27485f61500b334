import { type Dashboard, municipalityLabel, type MunicipalityStanding } from '@hometown-tax/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, EmptyState, Icon, Row, Section, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { openTab, useAppNavigation } from '@/routes/navigation';

const SHOWN_AT_FIRST = 10;

export function NoDonations({ pastYear }: { pastYear?: number }): ReactElement {
  const { t } = useTranslation('deduction');
  if (pastYear) return <EmptyState drawing="town" message={t('home.noneIn', { year: pastYear })} />;
  return (
    <EmptyState
      drawing="gift"
      message={t('home.none')}
      action={{ label: t('home.search'), icon: 'search', onPress: () => openTab('Search') }}
    />
  );
}

function MunicipalityCard({
  standing,
  year,
}: {
  standing: MunicipalityStanding;
  year: number;
}): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen, language } = useFormat();
  const navigation = useAppNavigation();
  const { code, amount, amountElsewhere, donationCount, awaitingGift, openTasks } = standing;
  const open = (): void =>
    amountElsewhere === amount
      ? navigation.navigate('OutsideDonations', { year })
      : navigation.navigate('Donations', { year, municipalityCode: code });

  return (
    <Card onPress={open} className="flex-row items-center gap-2">
      <View className="flex-1 gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text bold className="shrink">
            {municipalityLabel(standing, language)}
          </Text>
          <Text bold>{yen(amount)}</Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <Badge label={t('cards.donations', { count: donationCount })} />
          {awaitingGift > 0 && <Badge tone="cold" label={t('cards.awaiting', { count: awaitingGift })} />}
          {openTasks > 0 ? (
            <Badge tone="accent" label={t('cards.steps', { count: openTasks })} />
          ) : (
            <Badge tone="good" icon="checkmark" label={t('cards.stepsDone')} />
          )}
          {amountElsewhere > 0 && (
            <Badge tone="caution" label={t('cards.elsewhere', { amount: yen(amountElsewhere) })} />
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

export function MunicipalityCards({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation('deduction');
  const navigation = useAppNavigation();
  const [showAll, setShowAll] = useState(false);
  const { year, currentYear, municipalities } = dashboard;
  const shown = showAll ? municipalities : municipalities.slice(0, SHOWN_AT_FIRST);
  const count = (
    <Text variant="small" tone="muted">
      {t('cards.count', { count: municipalities.length })}
    </Text>
  );

  return (
    <View className="gap-2">
      {municipalities.length === 0 ? (
        <NoDonations pastYear={year === currentYear ? undefined : year} />
      ) : (
        <Section title={t('cards.title')} action={count}>
          {shown.map((standing) => (
            <MunicipalityCard key={standing.code} standing={standing} year={year} />
          ))}
          {shown.length < municipalities.length && (
            <Button variant="quiet" label={t('cards.showAll')} onPress={() => setShowAll(true)} />
          )}
        </Section>
      )}
      <Row
        icon="add-circle-outline"
        title={t('outside.title')}
        detail={t('outside.short')}
        onPress={() => navigation.navigate('OutsideDonations', { year })}
      />
    </View>
  );
}
