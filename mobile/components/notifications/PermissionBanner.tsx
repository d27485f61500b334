import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Banner } from '@/components/common';
import { openAppSettings } from '@/services/links';
import { permissionState } from '@/services/push/devicePush';

/** Looks again whenever the app comes back, as it does from the settings. */
function usePermissionDenied(): boolean {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    const look = (): void => void permissionState().then((state) => setDenied(state === 'denied'));
    const foreground = AppState.addEventListener('change', look);
    look();
    return () => foreground.remove();
  }, []);
  return denied;
}

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('notifications');
  if (!usePermissionDenied()) return null;
  return (
    <Banner
      tone="caution"
      icon="notifications-off-outline"
      title={t('denied.title')}
      message={t('denied.message')}
      action={{ label: t('denied.action'), onPress: openAppSettings }}
    />
  );
}
