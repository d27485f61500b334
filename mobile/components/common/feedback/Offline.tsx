import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/i18n';
import { useOffline } from '@/store/offline';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

/** The strip under every screen's header. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-highlight px-5 py-1.5">
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="small" bold className="shrink">
        {t('offline.title')}
      </Text>
    </View>
  );
}

/** Says why the write beside it is disabled. Online it shows nothing. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (!useOffline()) return null;
  return (
    <Text variant="caption" tone="muted" className="text-center">
      {t('offline.write')}
    </Text>
  );
}

/** When a reply that came from the device was saved. */
export function CachedAt({ time }: { time: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!time) return null;
  return (
    <Text variant="caption" tone="muted" className="py-1 text-center">
      {t('offline.cachedAt', { time: format.dateTime(time) })}
    </Text>
  );
}
