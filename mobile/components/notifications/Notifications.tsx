import type { DonorNotification } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  badgeCount,
  Button,
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SignInPrompt,
  Text,
  useRefetchOnFocus,
} from '@/components/common';
import { useAppNavigation } from '@/routes/navigation';
import { showFailure } from '@/services/toast';
import { markRead, notificationPages, unreadQuery } from '@/store/notifications';
import { useSignedIn } from '@/store/session';
import { NotificationRow } from './NotificationRow';
import { openTarget } from './openTarget';
import { PermissionBanner } from './PermissionBanner';

function UnreadLine(): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common']);
  const unread = unreadQuery.useQuery();
  const [mark, { isLoading }] = markRead.useMutation();
  useRefetchOnFocus(unread);
  const count = unread.currentData?.unreadCount ?? 0;
  if (count === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-b border-line">
      <Text variant="small" tone="muted">
        {t('common:unread', { shown: badgeCount(count) })}
      </Text>
      <Button
        compact
        writes
        variant="link"
        label={t('markAllRead')}
        disabled={isLoading}
        onPress={() => mark({ body: {} }).unwrap().catch(showFailure)}
      />
    </View>
  );
}

function Inbox(): ReactElement {
  const { t } = useTranslation('notifications');
  const pages = notificationPages.usePages({ query: {} });
  const [mark] = markRead.useMutation();
  useRefetchOnFocus(pages);

  const open = (notification: DonorNotification): void => {
    if (!notification.readAt) void mark({ body: { id: notification.id } });
    openTarget(notification);
  };

  return (
    <PagedList
      pages={pages}
      header={
        <View className="gap-1">
          <PermissionBanner />
          <UnreadLine />
        </View>
      }
      renderItem={(notification) => (
        <NotificationRow notification={notification} onPress={() => open(notification)} />
      )}
      empty={<EmptyState drawing="bell" message={t('empty')} detail={t('emptyDetail')} />}
    />
  );
}

export function Notifications(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useAppNavigation();
  if (!useSignedIn())
    return (
      <Screen title={t('title')}>
        <SignInPrompt drawing="bell" message={t('signInPrompt')} />
      </Screen>
    );
  const settings = (
    <IconButton
      icon="settings-outline"
      label={t('settings.title')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen title={t('title')} scroll={false} headerAction={settings}>
      <Inbox />
    </Screen>
  );
}
