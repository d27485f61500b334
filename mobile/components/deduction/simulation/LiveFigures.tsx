import type { Simulation } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useSignedIn } from '@/store/session';

/** Stays above the keyboard, so that the answer is in sight whichever field is being typed in. */
export function LiveFigures({ figures, onSave }: { figures: Simulation; onSave: () => void }): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <View accessible aria-live="polite" className="grow">
        <Text variant="caption" tone="muted">
          {t('simulation.safer')}
        </Text>
        <Text variant="heading" tone="accent">
          {yen(figures.recommendedLimit)}
        </Text>
      </View>
      <Button writes label={t(useSignedIn() ? 'simulation.save' : 'simulation.signInToSave')} onPress={onSave} className="grow" />
    </View>
  );
}
