import type { Dashboard } from '@hometown-tax/contract';
import { colors } from '@theme/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n';

type BalanceBarProps = Pick<Dashboard, 'donatedHere' | 'donatedElsewhere'> & { balance: number };

/** Given here, given elsewhere and left. Past the limit, a red line underlines the share that is over. */
export function BalanceBar({ donatedHere, donatedElsewhere, balance }: BalanceBarProps): ReactElement {
  const { t } = useTranslation('deduction');
  const { yen } = useFormat();
  const parts = [
    { label: t('balance.here'), amount: donatedHere, color: colors.accent },
    { label: t('balance.elsewhere'), amount: donatedElsewhere, color: colors.caution },
    { label: t('balance.left'), amount: Math.max(0, balance), color: colors.line },
  ];
  const over = { label: t('balance.excess'), amount: -balance, color: colors.bad };
  const legend = balance < 0 ? [...parts.slice(0, 2), over] : parts;

  return (
    <View className="gap-2.5">
      <View aria-hidden className="gap-1">
        <View className="h-3.5 flex-row overflow-hidden rounded-full bg-line">
          {parts.map(({ label, amount, color }) => (
            <View
              key={label}
              style={{ flexGrow: amount, minWidth: amount > 0 ? 4 : 0, backgroundColor: color }}
            />
          ))}
        </View>
        {balance < 0 && (
          <View
            className="h-1 min-w-1 self-end rounded-full bg-bad"
            style={{ width: `${(100 * -balance) / (donatedHere + donatedElsewhere)}%` }}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {legend.map(({ label, amount, color }) => (
          <View key={label} accessible>
            <View className="flex-row items-center gap-1.5">
              <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </View>
            <Text variant="small" bold>
              {yen(amount)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
