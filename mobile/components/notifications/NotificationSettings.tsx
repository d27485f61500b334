import type { NotificationType } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OfflineNotice, QueryView, Screen, Switch, Text } from '@/components/common';
import { showFailure } from '@/services/toast';
import { useAppDispatch } from '@/store/hooks';
import { changeNotificationSettings, notificationSettingsQuery } from '@/store/notifications';
import { useOffline } from '@/store/offline';
import { PermissionBanner } from './PermissionBanner';

const mostNeededFirst: NotificationType[] = ['shipment', 'deadline', 'balance', 'announcement'];

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const query = notificationSettingsQuery.useQuery();
  return (
    <Screen title={t('settings.title')}>
      <PermissionBanner />
      <OfflineNotice />
      <QueryView query={query}>
        {(settings) => (
          <View>
            {mostNeededFirst.map((type) => (
              <View key={type} className="border-b border-line py-1">
                <Switch
                  label={t(`settings.${type}.label`)}
                  detail={t(`settings.${type}.detail`)}
                  value={settings[type]}
                  disabled={offline}
                  onChange={(on) =>
                    void dispatch(changeNotificationSettings({ [type]: on })).catch(showFailure)
                  }
                />
              </View>
            ))}
          </View>
        )}
      </QueryView>
      <Text variant="small" tone="muted">
        {t('settings.note')}
      </Text>
    </Screen>
  );
}
