import { randomUUID } from 'node:crypto';
import { listNotifications, registerDevice, takeQueuedPushes } from '@hometown-tax/contract';

/** Gives the donor's session a local device. `take` returns the pushes that came since it was last called. */
export async function listenForPushes(donor, token = randomUUID()) {
  await donor.call(registerDevice, { body: { platform: 'local', token } });
  return {
    async take(caller = donor) {
      const { items } = await caller.call(takeQueuedPushes, { body: {} });
      await caller.call(takeQueuedPushes, { body: { received: items.map(({ id }) => id) } });
      return items;
    },
  };
}

/** Every notification of the donor, newest first. */
export async function notificationsOf(donor) {
  const all = [];
  let page;
  do {
    const { items, nextPage } = await donor.call(listNotifications, { query: { page } });
    all.push(...items);
    page = nextPage;
  } while (page);
  return all;
}
