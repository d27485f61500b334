import { randomUUID } from 'expo-crypto';
import { localPush } from './localPush';
import { keepTrying } from './pushApi';
import type { PermissionState, PushEvent, PushHandler } from './PushService';

// Safari on a phone has no Notification.
const browserPermission = (): NotificationPermission =>
  typeof Notification === 'undefined' ? 'default' : Notification.permission;

export async function permissionState(): Promise<PermissionState> {
  const permission = browserPermission();
  return permission === 'default' ? 'undetermined' : permission;
}

function showOutsideTab(event: PushEvent, handler: PushHandler): void {
  if (event.kind !== 'arrived' || !document.hidden || browserPermission() !== 'granted') return;
  try {
    new Notification(event.title, { body: event.body, tag: event.target.refId }).onclick = () => {
      window.focus();
      handler({ kind: 'opened', target: event.target });
    };
  } catch {
    // Chrome on Android allows this only in a service worker. The app's own banner still shows.
  }
}

/** A browser has the local version alone. */
export function receivePushes(handler: PushHandler, signal: AbortSignal): void {
  const stop = localPush.onReceive((event) => {
    handler(event);
    showOutsideTab(event, handler);
  });
  signal.addEventListener('abort', stop);
  void keepTrying(() => localPush.register(randomUUID()), signal);
}
