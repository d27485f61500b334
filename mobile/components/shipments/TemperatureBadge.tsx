import { temperatureNames, type Temperature } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { Badge } from '@/components/common';
import { useFormat } from '@/i18n';

/** Marks a frozen or chilled gift. Others need no mark. */
export function TemperatureBadge({ temperature }: { temperature: Temperature }): ReactElement | null {
  const { language } = useFormat();
  if (temperature === 'ambient') return null;
  const icon = temperature === 'frozen' ? 'snow' : 'thermometer-outline';
  return <Badge tone="cold" icon={icon} label={temperatureNames[temperature][language]} />;
}
