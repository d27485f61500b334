import type { Simulation } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Fact, QueryView, Section, Text } from '@/components/common';
import { CardsSkeleton } from '@/components/skeletons';
import { useFormat } from '@/i18n';
import type { Estimate } from '@/store/deduction/simulation';
import { useSignedIn } from '@/store/session';
import { OverLimit } from '../OverLimit';
import { Breakdown } from './Breakdown';

interface FigureProps {
  label: string;
  limit: number;
  balance: number;
  lower: boolean;
}

function Figure({ label, limit, balance, lower }: FigureProps): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${yen(limit)}, ${t('simulation.balance', { amount: yen(balance) })}`}
      className={`min-w-[45%] grow rounded-card border p-3 ${lower ? 'border-accent bg-accent-soft' : 'border-line'}`}
    >
      <Text variant="caption" bold tone="muted">
        {label}
      </Text>
      <Text variant="title" tone={lower ? 'accent' : 'body'}>
        {yen(limit)}
      </Text>
      <Text variant="caption" tone={balance < 0 ? 'bad-text' : 'muted'}>
        {t('simulation.balance', { amount: yen(balance) })}
      </Text>
    </View>
  );
}

function differenceOf({
  limit,
  statutoryLimit,
  breakdown,
}: Simulation): 'noLevy' | 'same' | 'lawLower' | 'lawHigher' {
  if (breakdown.statutory.heldBy === 'no_levy') return 'noLevy';
  if (limit === statutoryLimit) return 'same';
  return statutoryLimit < limit ? 'lawLower' : 'lawHigher';
}

function Figures({ figures }: { figures: Simulation }): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  const signedIn = useSignedIn();
  const { fiscalYear: year, lawYear, limit, statutoryLimit } = figures;
  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        <Figure
          label={t('simulation.standard')}
          limit={limit}
          balance={figures.balance}
          lower={limit < statutoryLimit}
        />
        <Figure
          label={t('simulation.byLaw', { year: lawYear })}
          limit={statutoryLimit}
          balance={figures.statutoryBalance}
          lower={statutoryLimit <= limit}
        />
      </View>
      <OverLimit balance={figures.recommendedBalance} />
      <Text variant="small">{t(`simulation.difference.${differenceOf(figures)}`, { year: lawYear })}</Text>
      {lawYear !== year && <Banner tone="caution" message={t('simulation.noTable', { year, lawYear })} />}
      {signedIn && <Fact bold label={t('balance.donated', { year })} value={yen(figures.donated)} />}
      <Breakdown figures={figures} />
    </>
  );
}

export function Estimates({ estimate, year }: { estimate: Estimate; year: number }): ReactElement {
  const { t } = useTranslation('deduction');
  const hasErrors = Object.keys(estimate.errors).length > 0;
  return (
    <Section title={t('simulation.result', { year })}>
      {estimate.inputs ? (
        <QueryView query={estimate} skeleton={<CardsSkeleton heights={[94]} />}>
          {(figures) => <Figures figures={figures} />}
        </QueryView>
      ) : (
        <Banner
          icon="calculator-outline"
          message={t(hasErrors ? 'simulation.fixFields' : 'simulation.enterSalary')}
        />
      )}
    </Section>
  );
}
