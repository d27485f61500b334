import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Screen } from '@/components/common';
import type { ScreenProps } from '@/routes/navigation';
import { useSignedIn } from '@/store/session';
import { DownloadButton } from './DownloadButton';
import { Statement } from './Statement';

const topics = [
  ['held', 'lock-closed-outline'],
  ['seen', 'eye-outline'],
  ['card', 'card-outline'],
  ['tracking', 'eye-off-outline'],
  ['kept', 'time-outline'],
] as const;

export function YourData({ navigation }: ScreenProps<'YourData'>): ReactElement {
  const { t } = useTranslation(['privacy', 'account']);
  const signedIn = useSignedIn();
  return (
    <Screen title={t('account:links.YourData')}>
      {topics.map(([topic, icon]) => (
        <Statement
          key={topic}
          icon={icon}
          tone="accent"
          title={t(`data.${topic}.title`)}
          detail={t(`data.${topic}.detail`)}
        />
      ))}
      <View className="gap-2">
        {signedIn && <DownloadButton />}
        <Button
          variant="dangerLink"
          label={t('account:links.DeleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}
