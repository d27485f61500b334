import {
  addShipmentEvent,
  cancelOwnDonation,
  DAY_MS,
  retractShipmentEvent,
  shipmentStatuses,
  updateParcels,
} from '@hometown-tax/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createGift } from '../support/catalogue';
import { donate, donateAndPay } from '../support/donations';
import { notificationsOf } from '../support/notifications';
import { useServer } from '../support/server';
import { addEvent, trackingNo } from '../support/shipments';
import {
  attentionFor,
  hoursAgo,
  paidGift,
  readAtDesk,
  readDonation,
  settle,
  statusesOf,
  unlimited,
} from './helpers';

const server = useServer(unlimited);

const refusalOf = (donation, body) =>
  server.operator.refusal(addShipmentEvent, { params: { id: donation.id }, body });
const retract = (event) =>
  server.operator.call(retractShipmentEvent, { params: { id: event.id }, body: { reason: 'Wrong row' } });

describe('recording', () => {
  test('each event moves the donation, and makes one notification and one push', async () => {
    const { donor, donation, pushes, read } = await paidGift(server);
    const states = [];
    for (const status of ['preparing', 'shipped', 'in_transit', 'out_for_delivery', 'delivered']) {
      const label =
        status === 'shipped' ? { carrier: 'yamato', carrierTrackingNo: '１２３４-5678-9013' } : {};
      states.push((await addEvent(server, donation, status, label)).state);
      expect(await pushes.take()).toHaveLength(1);
    }
    expect(states).toEqual(['preparing', 'shipped', 'shipped', 'shipped', 'delivered']);
    expect(await notificationsOf(donor)).toHaveLength(5);
    expect((await read()).parcels[0]).toMatchObject({
      carrier: 'yamato',
      carrierTrackingNo: '123456789013',
      trackingUrl: expect.stringMatching(/kuronekoyamato.*123456789013$/),
    });
  });

  test('the timeline has done, current and coming steps, and steps may be skipped', async () => {
    const { donation, read } = await paidGift(server);
    await addEvent(server, donation, 'shipped');
    expect((await read()).parcels[0].steps.map(({ status, progress }) => `${status} ${progress}`)).toEqual([
      'scheduled done',
      'shipped current',
      'in_transit coming',
      'delivered coming',
    ]);
  });

  test.each([
    ['with a time', () => ({ occurredAt: '2027-06-15T09:00:00+09:00' })],
    ['without one', () => ({})],
  ])('the same event twice counts once, %s', async (_, more) => {
    const { donor, donation, pushes } = await paidGift(server);
    await Promise.all([1, 2, 3].map(() => addEvent(server, donation, 'in_transit', more())));
    const again = await addEvent(server, donation, 'in_transit', more());
    expect([again.eventOutcome, ...statusesOf(again)]).toEqual(['duplicate', 'in_transit']);
    expect(await notificationsOf(donor)).toHaveLength(1);
    expect(await pushes.take()).toHaveLength(1);
  });

  test('an undated event that is sent again after delivery counts once', async () => {
    const { donation, read } = await paidGift(server);
    for (const status of ['shipped', 'in_transit', 'delivered', 'in_transit', 'shipped'])
      await addEvent(server, donation, status);
    expect(statusesOf(await read())).toEqual(['shipped', 'in_transit', 'delivered']);
  });

  test('an older event fills in the timeline, without moving the parcel back or pushing', async () => {
    const { donor, donation, pushes } = await paidGift(server);
    await addEvent(server, donation, 'delivered', { occurredAt: hoursAgo(server, 1) });
    await pushes.take();
    const after = await addEvent(server, donation, 'absent', { occurredAt: hoursAgo(server, 20) });
    expect([after.state, ...statusesOf(after)]).toEqual(['delivered', 'absent', 'delivered']);
    expect(await pushes.take()).toEqual([]);
    expect((await notificationsOf(donor))[0].body).toMatch(/The status now: Delivered/);
  });

  test('any order and repetition of events gives one timeline and state', async () => {
    const donor = await server.donor();
    const gift = await createGift(server, { temperature: 'frozen' });
    const anyEvent = fc.record(
      {
        status: fc.constantFrom(...shipmentStatuses),
        occurredAt: fc.constantFrom(...[1, 2, 26, 50].map((hours) => hoursAgo(server, hours))),
        carrier: fc.constantFrom('yamato', 'sagawa'),
        carrierTrackingNo: fc.constantFrom(trackingNo(1), trackingNo(2)),
      },
      { requiredKeys: ['status', 'occurredAt'] },
    );
    const arrivals = fc
      .array(anyEvent, { minLength: 2, maxLength: 5 })
      .chain((events) =>
        fc.tuple(
          fc.constant(events),
          fc.shuffledSubarray([...events, ...events], { minLength: events.length * 2 }),
        ),
      );
    async function outcomeOf(events) {
      const donation = await donateAndPay(donor, gift);
      for (const { status, ...more } of events) await addEvent(server, donation, status, more);
      const { state, timeline, parcels } = await readDonation(donor, donation);
      const { status, statusAt, carrier, carrierTrackingNo, holdUntil } = parcels[0];
      return { state, timeline, status, statusAt, carrier, carrierTrackingNo, holdUntil };
    }
    await fc.assert(
      fc.asyncProperty(arrivals, async ([events, shuffled]) => {
        expect(await outcomeOf(shuffled)).toEqual(await outcomeOf(events));
      }),
      { seed: 3, numRuns: 15 },
    );
  });

  test('bad input is refused by name, and records nothing', async () => {
    const { donation, read } = await paidGift(server);
    expect(
      await refusalOf(donation, { status: 'shipped', carrier: 'sagawa', carrierTrackingNo: '123456789012' }),
    ).toMatchObject({
      field: 'carrierTrackingNo',
      message: expect.stringContaining('check digit'),
    });
    expect(
      await refusalOf(donation, { status: 'delivered', occurredAt: hoursAgo(server, -24) }),
    ).toMatchObject({ code: 'event_in_future' });
    expect(await refusalOf(donation, { status: 'shipped', parcel: 2 })).toMatchObject({
      code: 'unknown_parcel',
    });
    expect((await read()).timeline).toEqual([]);
  });

  test('many parcels are updated at once', async () => {
    const [first, second, cancelled] = [
      await paidGift(server),
      await paidGift(server),
      await paidGift(server),
    ];
    await addEvent(server, second.donation, 'shipped');
    await cancelled.donor.call(cancelOwnDonation, { params: { id: cancelled.donation.id } });
    const parcelIds = [first, second, cancelled].map(({ parcel }) => parcel.id);
    expect(await server.operator.call(updateParcels, { body: { parcelIds, status: 'shipped' } })).toEqual({
      applied: 1,
      skipped: 1,
      errors: [{ parcelId: cancelled.parcel.id, message: expect.stringContaining('cancelled') }],
    });
    expect((await first.read()).state).toBe('shipped');
  });
});

describe('several parcels', () => {
  test('a recurring gift is shipped from its first parcel and delivered with its last', async () => {
    const { donation, pushes } = await paidGift(server, { parcelCount: 3 });
    expect(donation.parcels.map(({ reference, dueFrom }) => [reference, dueFrom])).toEqual([
      [`${donation.receiptNo}-1`, '2027-06-22'],
      [`${donation.receiptNo}-2`, '2027-07-22'],
      [`${donation.receiptNo}-3`, '2027-08-22'],
    ]);
    expect(await refusalOf(donation, { status: 'shipped' })).toMatchObject({
      code: 'parcel_needed',
      field: 'parcel',
    });

    const states = [];
    for (const parcel of [1, donation.parcels[1].reference, donation.parcels[2].id]) {
      states.push((await addEvent(server, donation, 'delivered', { parcel })).state);
    }
    expect(states).toEqual(['shipped', 'shipped', 'delivered']);
    expect((await pushes.take()).at(-1).title).toMatch(/3 of 3/);
  });

  test('a returned parcel is sent again, and its replacement delivers the donation', async () => {
    const { donation, read } = await paidGift(server);
    await addEvent(server, donation, 'returned');
    const [item] = await attentionFor(server, donation);
    expect(item.kind).toBe('returned');
    await settle(server, item, 'resend');

    expect((await read()).parcels).toMatchObject([
      { endedAs: 'replaced' },
      { reference: `${donation.receiptNo}-2`, isResend: true, status: 'scheduled', canChange: true },
    ]);
    expect(await attentionFor(server, donation)).toEqual([]);
    expect((await addEvent(server, donation, 'preparing', { parcel: 2 })).state).toBe('shipped');
    expect((await addEvent(server, donation, 'delivered', { parcel: 2 })).state).toBe('delivered');
  });

  test("a carrier's problem leaves the attention queue when the parcel moves on", async () => {
    const { donation } = await paidGift(server);
    await addEvent(server, donation, 'problem', { occurredAt: hoursAgo(server, 2) });
    expect(await attentionFor(server, donation)).toMatchObject([{ kind: 'carrier_problem' }]);
    await addEvent(server, donation, 'in_transit');
    expect(await attentionFor(server, donation)).toEqual([]);
  });
});

describe('retracting', () => {
  test('works the state out again, tells the donor, and keeps the event from coming back', async () => {
    const { donation, parcel, pushes, read } = await paidGift(server);
    const wrong = { occurredAt: hoursAgo(server, 1) };
    await addEvent(server, donation, 'shipped', { occurredAt: hoursAgo(server, 5) });
    await addEvent(server, donation, 'delivered', wrong);
    await pushes.take();

    const event = (await readAtDesk(server, parcel)).events.find(({ status }) => status === 'delivered');
    await retract(event);
    await retract(event);
    expect(await pushes.take()).toMatchObject([{ title: 'A delivery update was corrected' }]);
    expect((await addEvent(server, donation, 'delivered', wrong)).eventOutcome).toBe('duplicate');
    const after = await read();
    expect([after.state, ...statusesOf(after)]).toEqual(['shipped', 'shipped']);
    expect((await readAtDesk(server, parcel)).events).toContainEqual(
      expect.objectContaining({ id: event.id, retraction: expect.objectContaining({ reason: 'Wrong row' }) }),
    );
    expect((await addEvent(server, donation, 'delivered')).state).toBe('delivered');
  });

  test('the only shipment makes the donation cancellable again', async () => {
    const { donor, donation, parcel, read } = await paidGift(server);
    await addEvent(server, donation, 'shipped', { carrierTrackingNo: trackingNo(3) });
    await retract((await readAtDesk(server, parcel)).events[0]);
    expect(await read()).toMatchObject({ state: 'paid', parcels: [{ carrierTrackingNo: null }] });
    expect((await donor.call(cancelOwnDonation, { params: { id: donation.id } })).state).toBe('cancelled');
  });
});

describe('an event that has no paid donation', () => {
  test.each(['unpaid', 'cancelled'])(
    'for one that is %s changes nothing, and needs attention once',
    async (kind) => {
      const { donor, gift, donation: paid } = await paidGift(server);
      const donation =
        kind === 'unpaid'
          ? await donate(donor, gift)
          : await donor.call(cancelOwnDonation, { params: { id: paid.id } });
      const notifications = await notificationsOf(donor);
      for (let times = 0; times < 2; times++) {
        const reply = await addEvent(server, donation, 'shipped', { carrierTrackingNo: trackingNo(4) });
        expect(reply).toMatchObject({ eventOutcome: 'set_aside', state: donation.state, timeline: [] });
      }
      expect(await notificationsOf(donor)).toEqual(notifications);
      expect(await attentionFor(server, donation)).toMatchObject([
        { kind: `event_for_${kind}`, event: { status: 'shipped', carrierTrackingNo: trackingNo(4) } },
      ]);
    },
  );
});

describe('as time passes', () => {
  test('a missed frozen parcel says until when it is held, and is reminded of on that day', async () => {
    const { donation, pushes, read } = await paidGift(server, {
      temperature: 'frozen',
      title: '秘密のホタテ',
    });
    await addEvent(server, donation, 'absent', { carrier: 'yamato', carrierTrackingNo: trackingNo(5) });
    const [push] = await pushes.take();
    expect(push.body).toMatch(/holds it until Thu,? 17 Jun.*redelivery/);
    expect(push.title + push.body).not.toMatch(new RegExp(`試験|千代田|10,?000|${trackingNo(5)}`));
    expect((await read()).parcels[0]).toMatchObject({
      holdUntil: '2027-06-17',
      redeliveryUrl: expect.stringContaining('https://'),
    });

    await server.setClock('2027-06-17T07:50:00+09:00');
    expect(await pushes.take()).toEqual([]);
    await server.setClock('2027-06-17T08:01:00+09:00');
    await server.catchUp();
    expect(await pushes.take()).toMatchObject([{ title: 'Last day to collect your gift' }]);
  });

  test('a shipment dated ahead is preparing until its date', async () => {
    const { donor, donation, pushes, read } = await paidGift(server);
    const reply = await addEvent(server, donation, 'shipped', { occurredAt: hoursAgo(server, -24) });
    expect(reply).toMatchObject({ eventOutcome: 'scheduled', state: 'preparing' });
    expect((await donor.call(cancelOwnDonation, { params: { id: donation.id } })).cancelRequest).toBe('open');
    await pushes.take();

    await server.advance(DAY_MS + 60_000);
    expect(await read()).toMatchObject({ state: 'shipped', cancelRequest: 'declined' });
    expect((await pushes.take()).map(({ title }) => title)).toEqual([
      'Your donation could not be cancelled',
      'Your gift has shipped',
    ]);
  });
});

test('an event stays in the past for a process whose clock is behind the one that recorded it', async () => {
  const { donor, donation, parcel, read } = await paidGift(server);
  await addEvent(server, donation, 'preparing');
  await server.services.clock.moveTo(new Date(hoursAgo(server, 1)));
  expect((await addEvent(server, donation, 'preparing')).eventOutcome).toBe('duplicate');
  await addEvent(server, donation, 'shipped');
  expect(statusesOf(await read()).sort()).toEqual(['preparing', 'shipped']);
  expect((await readAtDesk(server, parcel)).events).toHaveLength(2);
  expect(await notificationsOf(donor)).toHaveLength(2);
});
