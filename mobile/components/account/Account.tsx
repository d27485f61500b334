import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  LanguageSwitch,
  Row,
  Screen,
  SignInPrompt,
  Text,
  useConfirm,
  type IconName,
} from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { useAppDispatch } from '@/store/hooks';
import { signOut, useSignedIn } from '@/store/session';
import { DonorHeading } from './DonorHeading';

const links = {
  Donations: 'receipt-outline',
  Deduction: 'checkbox-outline',
  Simulation: 'calculator-outline',
  Points: 'sparkles-outline',
  Favourites: 'heart-outline',
  Profile: 'person-outline',
  Addresses: 'location-outline',
  NotificationSettings: 'notifications-outline',
  Security: 'lock-closed-outline',
  YourData: 'shield-checkmark-outline',
  DeleteAccount: 'trash-outline',
} as const satisfies Record<string, IconName>;

type Link = keyof typeof links;

function Group({ title, routes }: { title?: string; routes: Link[] }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <View>
      {title ? (
        <Text variant="small" bold tone="muted" role="heading" aria-level={2}>
          {title}
        </Text>
      ) : null}
      {routes.map((route) => (
        <Row
          key={route}
          icon={links[route]}
          title={t(`links.${route}`)}
          onPress={() => navigation.navigate(route as never)}
        />
      ))}
    </View>
  );
}

export function Account(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const signedIn = useSignedIn();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function askAndSignOut(): Promise<void> {
    const question = { message: t('signOutQuestion'), confirmLabel: t('signOut'), danger: true };
    if (await confirm(question)) await dispatch(signOut());
  }

  return (
    <Screen title={t('common:tabs.Account')}>
      {signedIn ? (
        <>
          <DonorHeading />
          <Group title={t('groups.giving')} routes={['Donations', 'Deduction', 'Points', 'Favourites']} />
          <Group
            title={t('groups.settings')}
            routes={['Profile', 'Addresses', 'NotificationSettings', 'Security']}
          />
          <Group title={t('groups.privacy')} routes={['YourData', 'DeleteAccount']} />
        </>
      ) : (
        <>
          <SignInPrompt />
          <Group routes={['Simulation', 'YourData']} />
        </>
      )}
      <View className="-mt-5">
        <Row icon="language-outline" title={t('common:language')} trailing={<LanguageSwitch />} />
        {signedIn && (
          <Row
            icon="log-out-outline"
            tone="bad-text"
            title={t('signOut')}
            trailing={null}
            onPress={() => void askAndSignOut()}
          />
        )}
      </View>
    </Screen>
  );
}
