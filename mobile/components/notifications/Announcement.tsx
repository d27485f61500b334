import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, QueryView, Screen, Text } from '@/components/common';
import { useFormat } from '@/i18n';
import type { ScreenProps } from '@/routes/navigation';
import { announcementQuery } from '@/store/notifications';

export function Announcement({ route }: ScreenProps<'Announcement'>): ReactElement {
  const { t } = useTranslation('notifications');
  const format = useFormat();
  const query = announcementQuery.useQuery({ params: { id: route.params.announcementId } });
  return (
    <Screen title={t('announcement')}>
      <QueryView query={query}>
        {({ title, body, audience, publishedAt }) => (
          <>
            <View className="gap-2 border-b border-line pb-4">
              {audience === 'donor' && <Badge tone="accent" label={t('forYou')} />}
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text variant="small" tone="muted">
                {format.dateTime(publishedAt)}
              </Text>
            </View>
            <Text selectable>{body}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
