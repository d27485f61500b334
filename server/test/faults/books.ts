import { getDashboard, isPaid, listPoints } from '@hometown-tax/contract';
import { expect } from 'vitest';
import { createStandIn, standInFolderIn } from '../../src/demo/cards/standIn';
import { CAP_POINTS, LIMIT, RATE_BP } from './crowd';

const sum = (numbers) => numbers.reduce((total, number) => total + Number(number), 0);

/** One statement, so one snapshot: what is in stock and what donations hold always add up to what there was. */
export const stockTotals = async (world) =>
  Object.fromEntries(
    (
      await world.query(`select id, stock >= 0 as possible, stock + coalesce(
        (select sum(quantity) from donations where gift_id = gifts.id and state <> 'cancelled'), 0)::int as total from gifts`)
    ).map(({ id, possible, total }) => [id, possible && total]),
  );

export const openWork = async (world) =>
  (
    await world.query(`select (select count(*)::int from jobs where attempts > 0 or kind like '%refund%') as jobs,
      (select count(*)::int from donations where pay_by is not null) as unpaid,
      (select count(*)::int from payment_attempts where status in ('sent', 'unknown', 'challenge', 'refund_due')) as attempts`)
  )[0];

async function chargesAtProcessor(world) {
  const standIn = createStandIn(standInFolderIn(world.dataDir), () => new Date());
  const charges = [];
  for await (const charge of standIn.listCharges({ from: new Date(0), until: new Date('2200-01-01') }))
    charges.push(charge);
  return charges;
}

async function expectDonorsSums(world, crowd, live, year) {
  const points = await world.query(
    'select user_id, donation_id, sum(delta)::int as net from point_ledger group by 1, 2',
  );
  const amounts = new Map(live.map(({ id, amount }) => [id, Number(amount)]));
  const earnable = (donationId) => Math.floor(((amounts.get(donationId) ?? 0) * RATE_BP) / 10_000);
  expect(points.filter(({ donation_id, net }) => net < 0 || net > earnable(donation_id))).toEqual([]);

  for (const donor of crowd.donors) {
    const own = live.filter(({ user_id }) => user_id === donor.id);
    const donated = sum(own.filter(({ fiscal_year }) => fiscal_year === year).map(({ amount }) => amount));
    expect((await crowd.send(donor, getDashboard, { query: { year } })).body).toMatchObject({
      donated,
      balance: LIMIT - donated,
    });
    const { balance } = (await crowd.send(donor, listPoints)).body;
    expect(balance).toBe(sum(points.filter(({ user_id }) => user_id === donor.id).map(({ net }) => net)));
    expect(balance).toBeLessThanOrEqual(CAP_POINTS);
  }
}

/** Checks the database against the processor's own books and what the donors were told. Returns the run's figures. */
export async function expectBooksToBalance(world, crowd, year) {
  const donations = await world.query(
    'select id, user_id, receipt_no, state, amount, fiscal_year, cancel_reason from donations',
  );
  const live = donations.filter(({ state }) => isPaid(state));
  const charges = await chargesAtProcessor(world);

  const kept = charges
    .filter(({ status }) => status === 'paid')
    .map(({ receiptNo, amount }) => `${receiptNo} ${amount}`);
  expect(kept.sort(), 'charges less refunds').toEqual(
    live.map(({ receipt_no, amount }) => `${receipt_no} ${amount}`).sort(),
  );
  expect(new Set(donations.map(({ receipt_no }) => receipt_no)).size, 'receipt numbers').toBe(
    donations.length,
  );
  expect(
    crowd.known.filter(({ ids }) => ids.size > 1),
    'donations made twice under one key',
  ).toEqual([]);

  const byId = new Map(donations.map((donation) => [donation.id, donation]));
  const lost = crowd.known.filter(({ params, toldPaid, askedToCancel }) => {
    const stored = byId.get(params.id);
    return (
      !stored || (toldPaid && !isPaid(stored.state) && !(askedToCancel && stored.cancel_reason === 'donor'))
    );
  });
  expect(
    lost.map(({ params }) => params.id),
    'acknowledged donations and payments',
  ).toEqual([]);

  const events =
    await world.query(`select count(notifications.id)::int as notifications, state from shipment_events
    join parcels on parcels.id = parcel_id join donations on donations.id = donation_id
    left join notifications on notifications.user_id = parcels.user_id and dedupe_key = 'event:' || shipment_events.id
    group by shipment_events.id, state
    having count(notifications.id) <> 1 or (state = 'cancelled' and shipment_events.status <> 'preparing')`);
  expect(events, 'events without one notification, or shipped and refunded').toEqual([]);

  await expectDonorsSums(world, crowd, live, year);
  const [{ shipmentEvents }] = await world.query(
    'select count(*)::int as "shipmentEvents" from shipment_events',
  );
  return {
    donations: donations.length,
    live: live.length,
    charges: charges.length,
    refunds: charges.length - kept.length,
    shipmentEvents,
  };
}
