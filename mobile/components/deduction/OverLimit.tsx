import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common';

/** The sentence that goes with every negative balance. */
export function OverLimit({ balance }: { balance: number }): ReactElement | null {
  const { t } = useTranslation('deduction');
  if (balance >= 0) return null;
  return (
    <Text variant="small" bold tone="bad-text" className="pb-1">
      {t('balance.over')}
    </Text>
  );
}
