import {
  type DeductionChecklist,
  type DeductionRoute,
  deductionRoutes,
  ONE_STOP_MAX_MUNICIPALITIES,
} from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, Section, Text } from '@/components/common';
import { showFailure, showToast } from '@/services/toast';
import { planUpdate } from '@/store/deduction/plans';
import { useOffline } from '@/store/offline';
import { ChoiceCard } from '../ChoiceCard';
import { RouteSwitched } from '../RouteSwitched';

interface Props {
  checklist: DeductionChecklist;
}

function useChooseRoute(year: number): [choose: (route: DeductionRoute) => void, busy: boolean] {
  const { t } = useTranslation('deduction');
  const [updatePlan, { isLoading }] = planUpdate.useMutation();
  const choose = (route: DeductionRoute): void =>
    void updatePlan({ params: { year }, body: { route } })
      .unwrap()
      .then(() => showToast(t('route.changed')), showFailure);
  return [choose, isLoading];
}

/** Why one-stop has ended, or why it cannot work, with the way out. */
export function RouteWarnings({ checklist }: Props): ReactElement {
  const { t } = useTranslation('deduction');
  const [choose, busy] = useChooseRoute(checklist.fiscalYear);
  const reasons = checklist.oneStopObstacles.map((obstacle) => t(`route.obstacles.${obstacle}`));
  if (reasons.length === 0) return <RouteSwitched routeReason={checklist.routeReason} />;
  return (
    <Banner tone="caution" title={t('route.needsReturn')} message={reasons.join('\n')}>
      <Button
        writes
        compact
        variant="accent"
        busy={busy}
        label={t('route.switch')}
        onPress={() => choose('tax_return')}
        className="mt-2"
      />
    </Banner>
  );
}

export function RouteChoice({ checklist }: Props): ReactElement {
  const { t } = useTranslation('deduction');
  const offline = useOffline();
  const [choose, busy] = useChooseRoute(checklist.fiscalYear);
  const max = ONE_STOP_MAX_MUNICIPALITIES;
  const count = (
    <Text variant="small" tone="muted">
      {t('cards.count', { count: checklist.municipalityCount })}
    </Text>
  );
  return (
    <Section title={t('route.title')} action={count}>
      <View role="radiogroup" aria-label={t('route.title')} className="gap-2">
        {deductionRoutes.map((route) => (
          <ChoiceCard
            key={route}
            title={t(`route.${route}.name`)}
            detail={t(`route.${route}.rule`, { max, more: max + 1 })}
            chosen={route === checklist.route}
            disabled={offline || busy || checklist.routeReason === 'too_many_municipalities'}
            onChoose={() => route !== checklist.route && choose(route)}
          />
        ))}
      </View>
    </Section>
  );
}
