import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';

/** Stands in the balance's place until there is a limit to subtract from. */
export function SimulationInvite({ year, children }: { year?: number; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('deduction');
  const navigation = useAppNavigation();
  return (
    <Card raised className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-highlight">
          <Icon name="calculator-outline" size={24} />
        </View>
        <Text variant="heading" className="flex-1">
          {t('invite.title')}
        </Text>
      </View>
      <Text variant="small" tone="muted">
        {t('invite.text')}
      </Text>
      <Button
        variant="accent"
        label={t('invite.action')}
        onPress={() => navigation.navigate('Simulation', { year })}
      />
      {children}
    </Card>
  );
}
