import { japanDay } from '@hometown-tax/contract';
import type { EventFacts } from './journey';

/**
 * Whether a parcel was labelled twice: under two numbers, or for two days that are both still to come.
 * Events count in any order, so nothing but a retraction can say which label is the dead one.
 */
export function labelsConflict(events: readonly (EventFacts & { retracted: boolean })[], now: Date): boolean {
  const labels = events.filter(({ status, retracted }) => status === 'shipped' && !retracted);
  const numbers = labels.flatMap(({ trackingHash }) => trackingHash ?? []);
  const daysAhead = labels.flatMap(({ occurredAt }) => (occurredAt > now ? japanDay(occurredAt) : []));
  return new Set(numbers).size > 1 || new Set(daysAhead).size > 1;
}
