import { DAY_MS, MINUTE_MS } from '@hometown-tax/contract';

export const attemptStatuses = [
  /** Stored, and the call to the processor may still be running. */
  'sent',
  /** The call ended without an outcome. */
  'unknown',
  'challenge',
  'refused',
  'voided',
  'paid',
  'refund_due',
  'refunded',
] as const;
export type AttemptStatus = (typeof attemptStatuses)[number];

export const openStatuses = ['sent', 'unknown', 'challenge'] as const satisfies AttemptStatus[];
const isOpen = (status: AttemptStatus): boolean => openStatuses.some((open) => open === status);

const outcomes = ['refused', 'voided', 'paid', 'refund_due', 'refunded'] as const;

/** Where each status may lead. Old news about an attempt finds no path here, and so changes nothing. */
const nextStatuses: Record<AttemptStatus, readonly AttemptStatus[]> = {
  sent: ['unknown', 'challenge', ...outcomes],
  unknown: ['challenge', ...outcomes],
  challenge: ['unknown', ...outcomes],
  refused: [],
  // A request that was held up on its way can still be charged after we voided it unseen.
  voided: ['paid', 'refund_due', 'refunded'],
  // Hearing of its success again must not refund it. Only `refunds.ts` does that.
  paid: [],
  refund_due: ['refunded'],
  refunded: [],
};

export const statusesLeadingTo = (to: AttemptStatus): AttemptStatus[] =>
  attemptStatuses.filter((from) => nextStatuses[from].includes(to));

/** Under the app's 15 seconds, so that the donor gets an answer. */
export const CHARGE_TIMEOUT_MS = 12_000;

/** After this, the server that sent an attempt has either recorded an answer or died. */
const IN_FLIGHT_MS = CHARGE_TIMEOUT_MS + 3000;

export const isInFlight = (attempt: { status: AttemptStatus; createdAt: Date }, now: Date): boolean =>
  attempt.status === 'sent' && now.getTime() - attempt.createdAt.getTime() < IN_FLIGHT_MS;

/** When to ask the processor again, at doubling intervals. Null once there is nothing left to learn. */
export function nextCheck(status: AttemptStatus, createdAt: Date, now: Date): Date | null {
  const age = Math.max(now.getTime() - createdAt.getTime(), IN_FLIGHT_MS);
  if (isOpen(status)) return new Date(now.getTime() + Math.min(age, MINUTE_MS));
  return status === 'voided' && age < DAY_MS ? new Date(now.getTime() + age) : null;
}
