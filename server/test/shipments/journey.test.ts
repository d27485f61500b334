import { carriers, shipmentStatuses, startOfJapanDay } from '@hometown-tax/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { journeyOf } from '../../src/subjects/shipments/rules/journey';

const seeded = { seed: 20270106, numRuns: 1000 };

const eventOf = (status, day, hour, more = {}) => ({
  status,
  occurredAt: new Date(startOfJapanDay(`2027-01-0${day}`).getTime() + (hour ?? 0) * 3_600_000),
  dayOnly: hour === null,
  carrierWord: null,
  carrier: null,
  trackingHash: null,
  ...more,
});

// Few distinct times, so that ties are common.
const anyEvent = fc
  .tuple(
    fc.constantFrom(...shipmentStatuses),
    fc.integer({ min: 1, max: 3 }),
    fc.constantFrom(null, 0, 9, 18),
    fc.record({
      carrierWord: fc.constantFrom(null, '通過', '到着'),
      carrier: fc.constantFrom(null, ...carriers),
      trackingHash: fc.constantFrom(null, 'a', 'b'),
    }),
  )
  .map((parts) => eventOf(...parts));
const anyEvents = fc.array(anyEvent, { minLength: 1, maxLength: 10 });

test('any order and repetition of events gives one timeline and state', () => {
  const arrivals = anyEvents.chain((events) =>
    fc.array(fc.constantFrom(...events), { maxLength: 10 }).chain((repeats) => {
      const all = [...events, ...repeats];
      return fc.tuple(fc.constant(events), fc.shuffledSubarray(all, { minLength: all.length }));
    }),
  );
  fc.assert(
    fc.property(arrivals, ([events, arrived]) => {
      const journey = journeyOf(arrived, 'frozen');
      expect(journey).toEqual(journeyOf(events, 'frozen'));
      const times = journey.entries.map((entry) => entry.occurredAt.getTime());
      expect(times).toEqual(times.toSorted((a, b) => a - b));
    }),
    seeded,
  );
});

test('an older event never moves a parcel back', () => {
  fc.assert(
    fc.property(anyEvents, anyEvent, (events, older) => {
      const before = journeyOf(events, 'frozen').status;
      const after = journeyOf(
        [...events, { ...older, occurredAt: startOfJapanDay('2026-12-30') }],
        'frozen',
      ).status;
      expect(shipmentStatuses.indexOf(after)).toBeGreaterThanOrEqual(shipmentStatuses.indexOf(before));
    }),
    seeded,
  );
});

test('a label with only a date follows the preparation of that day', () => {
  const journey = journeyOf([eventOf('shipped', 6, null), eventOf('preparing', 6, 10)], 'ambient');
  expect(journey.entries.map((entry) => entry.status)).toEqual(['preparing', 'shipped']);
});

test('the hold runs from the first missed delivery, and not from an ordinary stop', () => {
  const stop = eventOf('held', 1, 9, { carrier: 'sagawa' });
  expect(journeyOf([stop], 'frozen').holdUntil).toBeNull();
  expect(journeyOf([stop, eventOf('absent', 2, 18), eventOf('absent', 3, 18)], 'frozen').holdUntil).toBe(
    '2027-01-05',
  );
});
