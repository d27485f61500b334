import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { useDonor } from '@/store/session';

export function Greeting({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation(['deduction', 'common']);
  const donor = useDonor();
  return (
    <View className="flex-row flex-wrap items-center gap-x-1 gap-y-3 pt-2">
      <View className="min-w-[7rem] flex-1">
        <Text variant="small" tone="muted">
          {t(donor ? 'home.hello' : 'home.welcome')}
        </Text>
        <Text variant="title" role="heading" aria-level={1} numberOfLines={2}>
          {donor ? t('home.name', { name: donor.displayName }) : t('common:appName')}
        </Text>
      </View>
      {children}
    </View>
  );
}
