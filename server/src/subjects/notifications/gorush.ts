import { ANDROID_PUSH_CHANNEL, type Push } from '@hometown-tax/contract';
import { z } from 'zod';

export type PhonePlatform = 'ios' | 'android';

interface AddressedPush extends Push {
  token: string;
}

/** `dead` means that the token will never work again; `failed` is worth another try. */
export type PushOutcome = 'sent' | 'dead' | 'failed';

interface PushGateway {
  /** Gives each push's outcome by its id. Throws when the gateway took none of them. */
  send(platform: PhonePlatform, pushes: AddressedPush[]): Promise<Map<string, PushOutcome>>;
}

/** gorush's default `core.max_notification`. */
export const GATEWAY_BATCH_SIZE = 100;
const TIMEOUT_MS = 20_000;

// APNs gives a reason code and FCM a sentence. Errors that come from the gateway's own credentials
// (DeviceTokenNotForTopic, SenderId mismatch) are left out: they would drop every donor's token.
const deadTokenError =
  /^(BadDeviceToken|Unregistered|ExpiredToken)$|NotRegistered|Requested entity was not found|not a valid FCM registration token/;

const gatewayReply = z.object({
  counts: z.int(),
  logs: z.array(z.object({ notif_id: z.string().optional(), type: z.string(), error: z.string() })),
});

export const gatewayError = (code: string): Error =>
  Object.assign(new Error('The push gateway failed'), { code });

export function gorushGateway(baseUrl: string, iosBundleId: string | undefined): PushGateway {
  const pushUrl = `${baseUrl.replace(/\/+$/, '')}/api/push`;
  const addressing = {
    ios: { platform: 1, topic: iosBundleId, push_type: 'alert', sound: 'default' },
    // A `topic` here would broadcast to everyone subscribed to it.
    android: { platform: 2, android: { notification: { channel_id: ANDROID_PUSH_CHANNEL } } },
  };

  return {
    async send(platform, pushes) {
      const notifications = pushes.map((push) => ({
        ...addressing[platform],
        notif_id: push.id,
        // Replies mask tokens, so a failure can be traced only when each notification has one.
        tokens: [push.token],
        priority: 'high',
        title: push.title,
        message: push.body,
        // expo-notifications reads a tap's data from `body` on both platforms.
        data: { body: push.target },
      }));
      const response = await fetch(pushUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ notifications }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      }).catch(() => {
        throw gatewayError('push_gateway_unreachable');
      });
      const text = await response.text();
      if (!response.ok) throw gatewayError(`push_gateway_status_${response.status}`);

      const { counts, logs } = gatewayReply.parse(JSON.parse(text));
      // gorush answers "ok" for a platform that is switched off, and only leaves it out of the count.
      if (counts === 0) throw gatewayError(`push_gateway_${platform}_disabled`);

      const outcomes = new Map<string, PushOutcome>(pushes.map((push) => [push.id, 'sent']));
      for (const log of logs) {
        if (log.type !== 'failed-push' || log.notif_id === undefined) continue;
        outcomes.set(log.notif_id, deadTokenError.test(log.error) ? 'dead' : 'failed');
      }
      return outcomes;
    },
  };
}
