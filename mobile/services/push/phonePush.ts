import { ANDROID_PUSH_CHANNEL, notificationTarget, registerDevice } from '@hometown-tax/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import { secureStorage } from '../secureStorage';
import { callServer } from './pushApi';
import type { PermissionState, PushService } from './PushService';

// An open app shows its own banner, which works the same with or without a gateway.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const ASKED = 'askedForPushes';

async function permissionState(): Promise<PermissionState> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13 and later say `denied` before they have asked, just as after a first refusal.
  return status === 'denied' && canAskAgain && !(await secureStorage.read(ASKED)) ? 'undetermined' : status;
}

/** Asks for permission the first time. The token is APNs's or FCM's own, so Expo's push service is never called. */
export async function requestPhoneToken(): Promise<string | undefined> {
  // Android asks for permission only once a channel exists.
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(ANDROID_PUSH_CHANNEL, {
      name: i18n.t('notifications:title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  if ((await permissionState()) === 'undetermined') {
    // Noted first, since the permission banner looks again as soon as the system's dialog closes.
    await secureStorage.write(ASKED, 'yes');
    await Notifications.requestPermissionsAsync();
  }
  if ((await permissionState()) !== 'granted') return undefined;
  return String((await Notifications.getDevicePushTokenAsync()).data);
}

export const phonePush: PushService = {
  async register(token) {
    await callServer(registerDevice, {
      body: { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
    });
  },

  onReceive(handler) {
    const onTap = (response: Notifications.NotificationResponse | null): void => {
      const target = notificationTarget.safeParse(response?.notification.request.content.data).data;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      handler({ kind: 'opened', target });
    };
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(onTap),
      Notifications.addNotificationReceivedListener(({ request: { content } }) => {
        const target = notificationTarget.safeParse(content.data).data;
        if (target)
          handler({ kind: 'arrived', title: content.title ?? '', body: content.body ?? '', target });
      }),
    ];
    // The tap that started the app came before anything was listening.
    onTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  permissionState,
};
