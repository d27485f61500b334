import { getGift, getHealth, listGiftReviews } from '@hometown-tax/contract';
import { expect, test, vi } from 'vitest';
import { createGift } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { onPostgres, useServer } from '../support/server';

const server = useServer({ env: { MAX_BROWSING_REQUESTS: '3' } });

test.runIf(onPostgres)(
  'while browsing is backed up, more of it gets a 503 with Retry-After, and a payment goes through',
  async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    const aboutGift = { params: { id: gift.id } };
    const { backedUp } = await server.services.transaction(async (tx) => {
      await tx.driverQuery({ text: 'lock table reviews' });
      const waiting = Promise.all([1, 2, 3].map(() => server.guest.send(listGiftReviews, aboutGift)));
      const stuck =
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
      await vi.waitFor(async () => expect((await server.query(stuck)).length).toBeGreaterThanOrEqual(3), {
        timeout: 20_000,
      });

      const { status, headers } = await server.guest.send(getGift, aboutGift);
      expect([status, headers['retry-after']]).toEqual([503, '1']);
      expect((await donateAndPay(donor, gift)).state).toBe('paid');
      expect((await server.guest.send(getHealth)).status).toBe(200);
      return { backedUp: waiting };
    });
    expect((await backedUp).map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await server.guest.send(getGift, aboutGift)).status).toBe(200);
  },
);
