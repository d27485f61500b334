import { registerDevice, takeQueuedPushes } from '@hometown-tax/contract';
import { callServer, keepTrying } from './pushApi';
import type { PushHandler, PushService } from './PushService';

const handlers = new Set<PushHandler>();
let reading: AbortController | undefined;

/** Each read confirms the pushes of the one before, so a lost reply loses none. */
async function readQueue(signal: AbortSignal): Promise<void> {
  let received: string[] = [];
  for (;;) {
    const body = { received, wait: true };
    const reply = await keepTrying(() => callServer(takeQueuedPushes, { body }), signal);
    if (!reply) return;
    for (const { title, body: text, target } of reply.items)
      handlers.forEach((handler) => handler({ kind: 'arrived', title, body: text, target }));
    received = reply.items.map(({ id }) => id);
  }
}

/** Takes pushes from the server's own queue while the app is open. It needs no permission and no gateway. */
export const localPush: PushService = {
  async register(token) {
    await callServer(registerDevice, { body: { platform: 'local', token } });
    reading?.abort();
    reading = new AbortController();
    if (handlers.size > 0) void readQueue(reading.signal);
  },
  onReceive(handler) {
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
      if (handlers.size === 0) reading?.abort();
    };
  },
  permissionState: async () => 'granted',
};
