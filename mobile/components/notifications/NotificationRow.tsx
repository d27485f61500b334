import type { DonorNotification } from '@hometown-tax/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/common';
import { useFormat } from '@/i18n';
import { NewsIcon } from './NewsIcon';

interface NotificationRowProps {
  notification: DonorNotification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const { type, tone, title, about, body, createdAt, readAt } = notification;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row gap-3 border-b border-line py-4 active:opacity-60"
    >
      <NewsIcon type={type} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text bold={!readAt}>{title}</Text>
        {about ? (
          <Text variant="small" numberOfLines={1}>
            {about}
          </Text>
        ) : null}
        <Text variant="small" tone="muted" numberOfLines={type === 'announcement' ? 2 : undefined}>
          {body}
        </Text>
        <Text variant="caption" tone="muted" className="mt-0.5">
          {format.dateTime(createdAt)}
        </Text>
      </View>
      <View className="w-2.5 pt-2">
        {!readAt && (
          <View
            accessible
            role="img"
            aria-label={t('unread')}
            className="h-2.5 w-2.5 rounded-full bg-accent"
          />
        )}
      </View>
    </Pressable>
  );
}
