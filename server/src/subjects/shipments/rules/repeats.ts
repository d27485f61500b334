import type { EventSource } from '@hometown-tax/contract';
import { isFinal, isMilestone, type EventFacts } from './journey';

export type Report = Omit<EventFacts, 'occurredAt'> & { occurredAt: Date | null; source: EventSource };

const addsNothingTo = (known: EventFacts, report: Report): boolean =>
  known.status === report.status &&
  (['trackingHash', 'carrier', 'carrierWord'] as const).every(
    (fact) => report[fact] === null || report[fact] === known[fact],
  );

/**
 * Whether a parcel's record already holds what is reported. Retracted events count, so that an old file
 * cannot bring one back. Only a person who reports a status as of now can say it again after a retraction.
 */
export function isRepeat(
  report: Report,
  known: readonly (EventFacts & { retracted: boolean })[],
  standing: { events: readonly EventFacts[]; current: EventFacts | null },
): boolean {
  const time = report.occurredAt?.getTime();
  if (time !== undefined) {
    return known.some(
      (event) =>
        event.occurredAt.getTime() === time &&
        event.dayOnly === report.dayOnly &&
        addsNothingTo(event, report),
    );
  }
  if (report.source === 'import') return known.some((event) => addsNothingTo(event, report));
  // Reported as of now, a status is new only if the parcel can have come back to it.
  const { events, current } = standing;
  if (!current) return false;
  const canRecur = isFinal(report.status) || !(isMilestone(report.status) || isFinal(current.status));
  const candidates = canRecur ? [current] : events;
  return candidates.some((event) => addsNothingTo(event, report));
}
