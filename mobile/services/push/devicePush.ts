import { getPushDelivery } from '@hometown-tax/contract';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { localPush } from './localPush';
import { phonePush, requestPhoneToken } from './phonePush';
import { callServer, keepTrying } from './pushApi';
import type { PushHandler } from './PushService';

export const { permissionState } = phonePush;

async function registerThisPhone(): Promise<void> {
  const { gateway } = await callServer(getPushDelivery, {});
  // A build without the push networks' credentials gets no token.
  const token = gateway ? await requestPhoneToken().catch(() => undefined) : undefined;
  await (token === undefined ? localPush.register(randomUUID()) : phonePush.register(token));
}

/** Receives the signed-in donor's pushes, by whichever version can deliver them, until `signal` is aborted. */
export function receivePushes(handler: PushHandler, signal: AbortSignal): void {
  let registering: Promise<unknown> | undefined;
  const register = (): void => {
    registering ??= keepTrying(registerThisPhone, signal).finally(() => (registering = undefined));
  };
  // The permission or the token may have changed while the app was away.
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && register());
  const stops = [phonePush.onReceive(handler), localPush.onReceive(handler), () => foreground.remove()];
  signal.addEventListener('abort', () => stops.forEach((stop) => stop()));
  register();
}
