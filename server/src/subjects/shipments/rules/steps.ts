import type { ParcelStatus, ShipmentStatus } from '@hometown-tax/contract';
import type { Journey } from './journey';

export interface Step {
  status: ParcelStatus;
  progress: 'done' | 'current' | 'coming';
  occurredAt: Date | null;
  dayOnly: boolean;
  carrierWord: string | null;
}

const stepsAhead: Record<ParcelStatus, readonly ShipmentStatus[]> = {
  scheduled: ['preparing', 'shipped', 'in_transit', 'delivered'],
  preparing: ['shipped', 'in_transit', 'delivered'],
  shipped: ['in_transit', 'delivered'],
  in_transit: ['delivered'],
  held: ['delivered'],
  out_for_delivery: ['delivered'],
  absent: ['delivered'],
  problem: ['delivered'],
  returned: [],
  delivered: [],
};

/** The timeline as the donor sees it: what has happened, where the parcel is, and what is to come. */
export function stepsOf(journey: Journey<unknown>, scheduledAt: Date, hasEnded: boolean): Step[] {
  const past = [
    { status: 'scheduled' as const, occurredAt: scheduledAt, dayOnly: false, carrierWord: null },
    ...journey.entries,
  ];
  const currentIndex = past.findLastIndex(({ status }) => status === journey.status);
  return [
    ...past.map((entry, index): Step => ({
      ...entry,
      progress: index === currentIndex ? 'current' : 'done',
    })),
    ...(hasEnded ? [] : stepsAhead[journey.status]).map((status): Step => ({
      status,
      progress: 'coming',
      occurredAt: null,
      dayOnly: false,
      carrierWord: null,
    })),
  ];
}
