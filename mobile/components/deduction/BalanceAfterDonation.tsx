import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Fact, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { useAppNavigation } from '@/routes/navigation';
import { useDashboard } from '@/store/deduction/dashboard';
import { useOffline } from '@/store/offline';
import { useSignedIn } from '@/store/session';
import { OverLimit } from './OverLimit';

/** What this year's balance would be after giving `amount`. Without a saved limit it invites a simulation. */
export function BalanceAfterDonation({ amount }: { amount: number }): ReactElement | null {
  const { t } = useTranslation(['deduction', 'common']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const offline = useOffline();
  const dashboard = useDashboard().currentData;
  if (signedIn && !dashboard) return null;
  if (!dashboard || dashboard.balance === null) {
    const action = { label: t('invite.action'), onPress: () => navigation.navigate('Simulation') };
    return <Banner icon="calculator-outline" message={t('balance.unknownAfter')} action={action} />;
  }

  const after = dashboard.balance - amount;
  return (
    <View
      aria-live="polite"
      className={`rounded-card px-4 py-2 ${after < 0 ? 'bg-bad-soft' : 'bg-accent-soft'}`}
    >
      <Fact label={t('balance.now')} value={format.yen(dashboard.balance)} />
      <Fact
        bold
        label={t('balance.after')}
        value={format.yen(after)}
        tone={after < 0 ? 'bad-text' : 'accent'}
      />
      <OverLimit balance={after} />
      {offline && (
        <Text variant="caption" tone="muted">
          {t('common:offline.cachedAt', { time: format.dateTime(dashboard.asOf) })}
        </Text>
      )}
    </View>
  );
}
