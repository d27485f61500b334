import { ANDROID_PUSH_CHANNEL, notificationTarget, registerDevice } from '@hometown-tax/contract';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import { callServer } from './pushApi';
import type { PushService } from './PushService';

// An open app shows its own banner, which works the same with or without a gateway.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks for permission the first time. The token is APNs's or FCM's own, so Expo's push service is never called. */
export async function requestPhoneToken(): Promise<string | undefined> {
  // Android asks for permission only once a channel exists.
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(ANDROID_PUSH_CHANNEL, {
      name: i18n.t('notifications:title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  const current = await Notifications.getPermissionsAsync();
  const { granted } =
    current.status === 'undetermined' ? await Notifications.requestPermissionsAsync() : current;
  return granted ? String((await Notifications.getDevicePushTokenAsync()).data) : undefined;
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

  permissionState: async () => (await Notifications.getPermissionsAsync()).status,
};
