import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen, StaleNotice, Text } from '@/components/common';
import { FormSkeleton } from '@/components/skeletons';
import type { ScreenProps } from '@/routes/navigation';
import { useCurrentYear } from '@/store/deduction/dashboard';
import { planQuery } from '@/store/deduction/plans';
import { useEstimate, useSimulationForm } from '@/store/deduction/simulation';
import { useSignedIn } from '@/store/session';
import { Estimates } from './Estimates';
import { InputFields } from './InputFields';
import { LiveFigures } from './LiveFigures';
import { SaveLimitSheet } from './SaveLimitSheet';

function SimulationOf({
  year,
  navigation,
}: { year: number } & Pick<ScreenProps<'Simulation'>, 'navigation'>): ReactElement {
  const { t } = useTranslation('deduction');
  const signedIn = useSignedIn();
  const focused = useIsFocused();
  const form = useSimulationForm(year);
  const plan = planQuery.useQuery({ params: { year } }, { skip: !signedIn });
  const estimate = useEstimate(form.typed, year);
  // A guest who asks to save is brought back to the same question once signed in.
  const [saving, setSaving] = useState(false);

  const save = (): void => {
    setSaving(true);
    if (!signedIn) navigation.navigate('SignIn');
  };

  return (
    <Screen
      title={t('simulation.title')}
      footer={estimate.currentData && <LiveFigures figures={estimate.currentData} onSave={save} />}
    >
      <StaleNotice error={plan.isFetching ? undefined : plan.error} onRetry={plan.refetch} />
      {form.origin === 'lastYear' && (
        <Banner tone="accent" message={t('simulation.fromLastYear', { year, last: year - 1 })} />
      )}
      {form.origin === 'draft' && (
        <Banner
          message={t('simulation.draft')}
          action={{ label: t('simulation.discardDraft'), onPress: form.discardDraft }}
        />
      )}
      {form.ready ? (
        <InputFields year={year} typed={form.typed} errors={estimate.errors} onChange={form.change} />
      ) : (
        <FormSkeleton />
      )}
      <Estimates estimate={estimate} year={year} />
      <Text variant="caption" tone="muted">
        {t('simulation.notFor')}
      </Text>
      {saving && signedIn && focused && estimate.settled && (
        <SaveLimitSheet {...estimate.settled} savedLimit={form.savedLimit} onClose={() => setSaving(false)} />
      )}
    </Screen>
  );
}

export function Simulation({ route, navigation }: ScreenProps<'Simulation'>): ReactElement {
  const currentYear = useCurrentYear();
  const year = route.params?.year ?? currentYear;
  return <SimulationOf key={year} year={year} navigation={navigation} />;
}
