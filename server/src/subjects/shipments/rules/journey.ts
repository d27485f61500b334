import {
  japanDay,
  shipmentStatuses,
  type Carrier,
  type ParcelStatus,
  type ShipmentStatus,
  type Temperature,
} from '@hometown-tax/contract';
import { lastHoldDay } from './carriers';

/** What an event says. `trackingHash` stands for the tracking number, which is stored encrypted. */
export interface EventFacts {
  status: ShipmentStatus;
  occurredAt: Date;
  dayOnly: boolean;
  carrierWord: string | null;
  carrier: Carrier | null;
  trackingHash: string | null;
}

type JourneyEntry = Pick<EventFacts, 'status' | 'occurredAt' | 'dayOnly' | 'carrierWord'>;

export interface Journey<Event> {
  /** Oldest first, with repeats merged. */
  entries: JourneyEntry[];
  status: ParcelStatus;
  statusAt: Date | null;
  /** The event that gives the status. */
  current: Event | null;
  /** The event whose tracking number holds. */
  numbered: Event | null;
  carrier: Carrier | null;
  holdUntil: string | null;
}

/** A parcel never returns to an earlier phase, whatever times its events carry. */
const phases: Record<ParcelStatus, number> = {
  scheduled: 0,
  preparing: 1,
  shipped: 2,
  in_transit: 3,
  held: 3,
  out_for_delivery: 3,
  absent: 3,
  problem: 3,
  returned: 4,
  delivered: 4,
};

export const hasShipped = (status: ParcelStatus): boolean => phases[status] >= phases.shipped;
export const isCarrierNews = (status: ParcelStatus): boolean => phases[status] > phases.shipped;
export const isFinal = (status: ParcelStatus): boolean => phases[status] === phases.delivered;
export const isWithCarrier = (status: ParcelStatus): boolean => hasShipped(status) && !isFinal(status);

/** These happen once, so a second report of one, at whatever time, is the same news. */
export const isMilestone = (status: ShipmentStatus): boolean => phases[status] !== phases.in_transit;

const rankOf = (status: ShipmentStatus): number => shipmentStatuses.indexOf(status);
const byText = (a: string | null, b: string | null): number =>
  Number((a ?? '') > (b ?? '')) - Number((a ?? '') < (b ?? ''));

interface Placed<Event> {
  event: Event;
  at: Date;
}

const timeOf = ({ occurredAt }: EventFacts): number => occurredAt.getTime();

/**
 * An event with a date and no time goes after that day's timed events of earlier steps.
 * A label's date is only a plan, so it goes no later than the carrier's first news.
 */
function placeInDay<Event extends EventFacts>(event: Event, all: readonly Event[]): Placed<Event> {
  if (!event.dayOnly) return { event, at: event.occurredAt };
  const day = japanDay(event.occurredAt);
  const before = all.filter(
    (other) =>
      !other.dayOnly && rankOf(other.status) < rankOf(event.status) && japanDay(other.occurredAt) === day,
  );
  const after = event.status === 'shipped' ? all.filter(({ status }) => isCarrierNews(status)) : [];
  return { event, at: new Date(Math.min(Math.max(...[event, ...before].map(timeOf)), ...after.map(timeOf))) };
}

/** A total order on what events say, so that the order of arrival leaves no trace. */
const chronologically = (a: Placed<EventFacts>, b: Placed<EventFacts>): number =>
  a.at.getTime() - b.at.getTime() ||
  rankOf(a.event.status) - rankOf(b.event.status) ||
  Number(a.event.dayOnly) - Number(b.event.dayOnly) ||
  byText(a.event.carrierWord, b.event.carrierWord) ||
  byText(a.event.trackingHash, b.event.trackingHash) ||
  byText(a.event.carrier, b.event.carrier);

function mergeRepeats(placed: readonly Placed<EventFacts>[]): JourneyEntry[] {
  const entries: JourneyEntry[] = [];
  for (const { event, at } of placed) {
    const { status, dayOnly, carrierWord } = event;
    const last = entries.at(-1);
    if (last?.status !== status || !(isMilestone(status) || last.occurredAt.getTime() === at.getTime())) {
      entries.push({ status, occurredAt: at, dayOnly, carrierWord });
      continue;
    }
    last.carrierWord = carrierWord ?? last.carrierWord;
    if (last.dayOnly && !dayOnly) Object.assign(last, { occurredAt: at, dayOnly });
  }
  return entries;
}

/** A parcel's timeline and state: a function of the set of its events alone. */
export function journeyOf<Event extends EventFacts>(
  events: readonly Event[],
  temperature: Temperature,
): Journey<Event> {
  const placed = events.map((event) => placeInDay(event, events)).sort(chronologically);
  const ordered = placed.map(({ event }) => event);
  const entries = mergeRepeats(placed);

  const furthestPhase = Math.max(...ordered.map(({ status }) => phases[status]));
  const current = ordered.findLast(({ status }) => phases[status] === furthestPhase) ?? null;
  const status = current?.status ?? 'scheduled';
  const carrier = ordered.findLast((event) => event.carrier)?.carrier ?? null;
  // A parcel is also `held` on an ordinary journey; only a missed delivery starts the carrier's count.
  const firstMissed = ordered.find((event) => event.status === 'absent');
  const isWaiting = firstMissed && (status === 'absent' || status === 'held');

  return {
    entries,
    status,
    statusAt: entries.findLast((entry) => entry.status === status)?.occurredAt ?? null,
    current,
    numbered: ordered.findLast((event) => event.trackingHash) ?? null,
    carrier,
    holdUntil: isWaiting ? lastHoldDay(japanDay(firstMissed.occurredAt), carrier, temperature) : null,
  };
}
