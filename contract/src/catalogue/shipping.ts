import { z } from 'zod';
import { wholeNumber } from '../core';

export const temperatures = ['ambient', 'chilled', 'frozen'] as const;
export const temperature = z.enum(temperatures);
export type Temperature = z.output<typeof temperature>;

const month = wholeNumber(1, 12);

/** When a gift's first parcel should come. Later parcels of a recurring gift follow monthly. */
export const shippingWindow = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('days'), minDays: wholeNumber(0, 730), maxDays: wholeNumber(0, 730) }),
  /** The next such season after payment; it may wrap the year's end. */
  z.object({ kind: z.literal('season'), fromMonth: month, toMonth: month }),
]);
export type ShippingWindow = z.output<typeof shippingWindow>;
