import * as api from '@hometown-tax/contract';
import pg from 'pg';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { attentionFor, settle } from '../shipments/helpers';
import { createGift } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { spawnServer } from '../support/process';
import { onPostgres, startServer } from '../support/server';
import { addEvent, deliver } from '../support/shipments';
import { dumpOf, schemaOf, sightings } from './inspection';
import { askToLeave, days, MINUTE, standingOf, undo, undoTokenOf } from './leaving';

let server;
beforeEach(async () => {
  server = await startServer();
  // These tests cause failures, which the test server prints.
  vi.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(async () => {
  vi.restoreAllMocks();
  await server.close();
});

async function restart() {
  await server.stop();
  server = await startServer({ store: server.store });
}

async function donorWithGift() {
  const donor = await server.donor();
  const donation = await donateAndPay(donor, await createGift(server));
  await deliver(server, donation);
  return { ...donor, donation };
}

const tracesOf = async (donor) => sightings({ id: donor.id }, await dumpOf(server));

describe('an erasure that is cut short', () => {
  it('changes nothing, is flagged late, holds up nobody else, and runs again', async () => {
    const [stuck, other] = [await donorWithGift(), await donorWithGift()];
    await askToLeave(stuck);
    await askToLeave(other);
    await server.catchUp();
    const before = await tracesOf(stuck);
    await server.query('create schema fault');
    await server.query('create table fault.holds (user_id uuid references users)');
    await server.query('insert into fault.holds values ($1)', [stuck.id]);

    await server.advance(days(7));
    expect(await tracesOf(stuck)).toEqual(before);
    expect(await standingOf(server, other)).toBe('erased');
    expect((await server.operator.call(api.listPendingDeletions)).items).toMatchObject([{ status: 'late' }]);

    await server.query('drop schema fault cascade');
    await server.catchUp();
    expect(await tracesOf(stuck)).toEqual([]);
  });

  it.runIf(onPostgres)('is finished by the next process when its own is killed', async () => {
    const donor = await donorWithGift();
    const { undoUntil } = await askToLeave(donor);
    await server.catchUp();
    const before = await tracesOf(donor);
    await server.services.clock.moveTo(new Date(undoUntil));

    // The donations are anonymised by the time that the erasure waits for this row.
    const blocker = new pg.Client(server.store.env.DATABASE_URL);
    await blocker.connect();
    await blocker.query('begin');
    const { rows } = await blocker.query(
      'select pg_backend_pid() as pid from addresses where user_id = $1 for update',
      [donor.id],
    );
    const doomed = await spawnServer(server.store.env);
    const waiting = () =>
      server.query('select query from pg_stat_activity where $1 = any (pg_blocking_pids(pid))', [
        rows[0].pid,
      ]);
    try {
      await expect
        .poll(waiting, { timeout: 60_000 })
        .toMatchObject([{ query: expect.stringContaining('delete from "users"') }]);
    } finally {
      await doomed.kill();
      await blocker.end();
    }
    expect(await tracesOf(donor)).toEqual(before);

    await server.catchUp();
    expect(await tracesOf(donor)).toEqual([]);
    expect(await server.mailsTo(donor.id)).toEqual([]);
  });
});

describe('what outlives an erasure', () => {
  it('an open refund does, unlinked, until it is settled', async () => {
    const donor = await server.donor();
    const donation = await donateAndPay(donor, await createGift(server));
    const refund = vi.spyOn(server.services.processor, 'refund').mockRejectedValue(new Error('away'));
    await donor.call(api.cancelOwnDonation, { params: donation });
    await server.setClock((await askToLeave(donor)).undoUntil);
    expect(await tracesOf(donor)).toEqual([]);
    expect(await server.query('select user_id from payment_attempts')).toEqual([{ user_id: null }]);

    refund.mockReset();
    await server.advance(days(1));
    expect(refund.mock.settledResults).toMatchObject([{ type: 'fulfilled' }]);
    expect(await server.query('select from payment_attempts')).toEqual([]);
  });

  it('the last mail is tried again, unreadable meanwhile, and given up after two days', async () => {
    const [reached, unreachable] = [await server.signUp(), await server.signUp()];
    for (const donor of [reached, unreachable]) await askToLeave(donor);
    await server.catchUp();
    const send = vi.spyOn(server.services.mailer, 'send').mockRejectedValue(new Error('away'));
    await server.advance(days(7));
    expect(sightings({ id: reached.id, email: reached.email }, await dumpOf(server))).toEqual([]);

    send.mockImplementation(async ({ to }) =>
      to === reached.email ? undefined : Promise.reject(new Error('away')),
    );
    await server.advance(61 * MINUTE);
    expect(await server.query('select from last_mails')).toHaveLength(1);
    await server.advance(days(2));
    expect(await server.query('select from last_mails')).toEqual([]);
    expect(await server.mailsTo(unreachable.id)).toEqual([]);
  });
});

describe('restoring a backup', () => {
  /** Copies every table, and returns a function that puts the copies back and restarts the server. */
  async function backUp() {
    const schema = await schemaOf(server);
    const tables = Object.keys(schema);
    await server.query('create schema backup');
    for (const table of tables)
      await server.query(`create table backup."${table}" as table public."${table}"`);
    return async () => {
      await server.services.transaction(async (tx) => {
        const run = (text) => tx.driverQuery({ text });
        await run('set local session_replication_role = replica');
        await run(`truncate ${tables.map((table) => `public."${table}"`)}`);
        for (const table of tables) {
          const columns = schema[table].filter(({ generated }) => !generated).map(({ name }) => `"${name}"`);
          await run(
            `insert into public."${table}" (${columns}) overriding system value select ${columns} from backup."${table}"`,
          );
        }
      });
      await restart();
    };
  }

  it('locks again, before any job runs, a donor who asked since, and their link still works', async () => {
    const donor = await donorWithGift();
    const restore = await backUp();
    const { eraseBy } = await askToLeave(donor);
    const token = await undoTokenOf(server, donor);
    await restore();

    expect((await server.withToken(donor.token).refusal(api.getAccount)).status).toBe(401);
    expect((await server.operator.call(api.listPendingDeletions)).items).toMatchObject([{ eraseBy }]);
    await server.guest.call(api.undoDeletion, { body: { token } });
    await restart();
    expect(await standingOf(server, donor)).toBe('open');
  });

  it('never erases a donor who has undone their request since', async () => {
    const donor = await donorWithGift();
    await askToLeave(donor);
    const restore = await backUp();
    await undo(server, donor);
    await restore();

    expect(await standingOf(server, donor)).toBe('open');
    await server.advance(days(30));
    expect(await standingOf(server, donor)).toBe('open');
  });

  it('follows a second request made after an undo', async () => {
    const donor = await server.donor();
    await askToLeave(donor);
    const restore = await backUp();
    await undo(server, donor);
    await server.advance(days(3));
    const back = server.withToken((await server.guest.call(api.logIn, { body: donor })).accessToken);
    const { eraseBy } = await askToLeave({ ...back, password: donor.password });
    await restore();

    expect((await server.operator.call(api.listPendingDeletions)).items).toMatchObject([{ eraseBy }]);
  });

  describe('repeats what became of a gift that the donor chose to cancel', () => {
    async function giftToCancel() {
      const donor = await server.donor();
      const donation = await donateAndPay(donor, await createGift(server, { parcelCount: 3 }));
      return {
        donation,
        leave: () => askToLeave(donor, { gifts: [{ donationId: donation.id, choice: 'cancel' }] }),
        async read() {
          await server.catchUp();
          return server.operator.call(api.operatorGetDonation, { params: donation });
        },
      };
    }
    const exportParcels = () => server.operator.call(api.createParcelExport, { body: {} });

    it('a refund', async () => {
      const { leave, read } = await giftToCancel();
      const restore = await backUp();
      await leave();
      await server.catchUp();
      await restore();
      expect(await read()).toMatchObject({ state: 'cancelled', refund: 'done' });
    });

    it('a request, though the export that made it one is lost', async () => {
      const { donation, leave, read } = await giftToCancel();
      const restore = await backUp();
      await exportParcels();
      await leave();
      await restore();
      expect(await read()).toMatchObject({ state: 'paid', refund: null });
      expect(await attentionFor(server, donation)).toMatchObject([{ kind: 'cancel_request' }]);
    });

    it.each([
      [
        'an approval',
        'cancelled',
        async (donation) => settle(server, (await attentionFor(server, donation))[0], 'approve'),
      ],
      ['a shipment', 'preparing', (donation) => addEvent(server, donation, 'shipped', { parcel: 1 })],
    ])('%s, after which they were erased', async (_, state, answer) => {
      const { donation, leave, read } = await giftToCancel();
      await exportParcels();
      const { eraseBy } = await leave();
      const restore = await backUp();
      await answer(donation);
      await server.setClock(eraseBy);
      await restore();
      expect(await read()).toMatchObject({ state });
      expect((await server.operator.call(api.listPendingDeletions)).items).toEqual([]);
    });
  });

  it('erases again at start a donor who was erased since', async () => {
    const donor = await donorWithGift();
    const restore = await backUp();
    await server.setClock((await askToLeave(donor)).undoUntil);
    await restore();

    expect(await tracesOf(donor)).toEqual([]);
    expect(await server.operator.call(api.operatorGetDonation, { params: donor.donation })).toMatchObject({
      amount: 10_000,
    });
  });
});
