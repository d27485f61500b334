import { MINUTE_MS, PAYMENT_WINDOW_MINUTES } from '@hometown-tax/contract';

export const payByFrom = (start: Date): Date =>
  new Date(start.getTime() + PAYMENT_WINDOW_MINUTES * MINUTE_MS);

/** A refusal that we learn of after the time limit counts as made at the limit. */
export const payByAfterFirstRefusal = (payBy: Date, now: Date): Date => payByFrom(now < payBy ? now : payBy);

export const isOverdue = ({ payBy }: { payBy: Date | null }, now: Date): boolean =>
  payBy !== null && payBy <= now;
