import type { Simulation } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useLargeText } from '@/services/useLargeText';

/** Stays above the keyboard, so that the answer is in sight whichever field is being typed in. */
export function LiveFigures({ figures, onSave }: { figures: Simulation; onSave: () => void }): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  const both = [
    { label: t('simulation.standard'), limit: figures.limit },
    { label: t('simulation.byLaw', { year: figures.lawYear }), limit: figures.statutoryLimit },
  ];
  // With large text, both figures would leave no room for the fields.
  const shown = useLargeText()
    ? both.filter(({ limit }) => limit === figures.recommendedLimit).slice(-1)
    : both;
  return (
    <View aria-live="polite" className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {shown.map(({ label, limit }) => (
        <View key={label} accessible className="grow">
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="heading" tone={limit === figures.recommendedLimit ? 'accent' : 'body'}>
            {yen(limit)}
          </Text>
        </View>
      ))}
      <Button writes label={t('simulation.save')} onPress={onSave} className="grow" />
    </View>
  );
}
