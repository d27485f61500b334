import { setTimeout as delay } from 'node:timers/promises';
import { DAY_MS, getService, japanYear, MINUTE_MS, setDemoClock } from '@hometown-tax/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { seededRandom } from '../../src/demo/random';
import { onPostgres } from '../support/database';
import { expectBooksToBalance, openWork, stockTotals } from './books';
import { gatherCrowd } from './crowd';
import { startWorld } from './world';

const OPERATIONS = Number(process.env.FAULT_OPERATIONS ?? 2000);
const SEED = Number(process.env.FAULT_SEED ?? 1231);
const AT_ONCE = 24;
const OPERATIONS_PER_FAULT = 600;

test.runIf(onPostgres)(
  `${OPERATIONS} operations lose nothing while servers, the database and the processor fail (seed ${SEED})`,
  async () => {
    const random = seededRandom(SEED);
    const world = await startWorld(SEED, random);
    onTestFinished(() => world.end(), 60_000);
    const year = japanYear(new Date()) + 1;
    await (
      await world.signInOperator()
    ).call(setDemoClock, { body: { now: `${year}-02-01T00:00:00+09:00` } });
    // The process that was not told takes a moment to notice.
    for (const server of world.eachServer)
      await vi.waitUntil(async () => japanYear((await server.call(getService)).now) === year, 30_000);
    const crowd = await gatherCrowd(world, random, {
      year,
      donorCount: Math.min(OPERATIONS / 100, 200),
      stock: OPERATIONS,
    });
    const stock = await stockTotals(world);

    async function advanceClock(milliseconds) {
      const { status, body } = await world.guest.send(getService);
      if (status === 200)
        await crowd.send(crowd.operator, setDemoClock, {
          body: { now: new Date(Date.parse(body.now) + milliseconds) },
        });
    }

    let done = 0;
    const faults = { killServer: 0, crashDatabase: 0 };
    const clockJumps = [];
    async function breakThings() {
      for (let round = 1; round <= 2 || done < OPERATIONS; round++) {
        for (const due = done + random.below(OPERATIONS_PER_FAULT); done < Math.min(due, OPERATIONS);)
          await delay(20);
        const fault = round % 3 === 2 ? 'crashDatabase' : 'killServer';
        await world[fault]();
        faults[fault]++;
        expect(await stockTotals(world).catch(() => stockTotals(world))).toEqual(stock);
        // The reply comes once the server has caught up, and the next fault should strike while it is at that.
        clockJumps.push(advanceClock(random.below(25 * MINUTE_MS)));
      }
    }
    async function keepActing() {
      while (done++ < OPERATIONS || faults.crashDatabase === 0) await crowd.act();
    }
    await Promise.all([breakThings(), ...Array.from({ length: AT_ONCE }, keepActing)]);

    await world.calmProcessor();
    await Promise.all(clockJumps);
    // Longer than the processor holds a request back.
    await delay(2000);
    await vi.waitFor(
      async () => {
        await advanceClock(DAY_MS);
        expect(await openWork(world)).toEqual({ jobs: 0, unpaid: 0, attempts: 0 });
      },
      { timeout: 120_000, interval: 1000 },
    );

    expect(await stockTotals(world)).toEqual(stock);
    const figures = await expectBooksToBalance(world, crowd, year);
    console.log(JSON.stringify({ ...figures, ...faults, statuses: crowd.statuses }));
    expect(crowd.statuses[500], 'internal errors').toBeUndefined();
    expect(
      Math.min(figures.live, figures.refunds, figures.shipmentEvents, ...Object.values(faults)),
    ).toBeGreaterThan(0);
  },
  300_000 + OPERATIONS * 50,
);
