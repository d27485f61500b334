import type { DeductionPlan } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common';

interface RouteSwitchedProps extends Pick<DeductionPlan, 'routeReason'> {
  onOpenSteps?: () => void;
}

/** The warning that a sixth municipality has ended one-stop for the year. */
export function RouteSwitched({ routeReason, onOpenSteps }: RouteSwitchedProps): ReactElement | null {
  const { t } = useTranslation('deduction');
  if (routeReason !== 'too_many_municipalities') return null;
  return (
    <Banner
      tone="caution"
      title={t('route.switched')}
      message={t('route.switchedWhy')}
      action={onOpenSteps && { label: t('home.openSteps'), onPress: onOpenSteps }}
    />
  );
}
