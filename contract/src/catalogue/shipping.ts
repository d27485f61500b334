import { z } from 'zod';
import { rule, wholeNumber, type Wording } from '../core';

export const temperatures = ['ambient', 'chilled', 'frozen'] as const;
export const temperature = z.enum(temperatures);
export type Temperature = z.output<typeof temperature>;

export const temperatureNames: Record<Temperature, Wording> = {
  ambient: { ja: '常温', en: 'Room temperature' },
  chilled: { ja: '冷蔵', en: 'Chilled' },
  frozen: { ja: '冷凍', en: 'Frozen' },
};

export const MAX_WINDOW_DAYS = 730;
const month = wholeNumber(1, 12);

/** When a gift's first parcel should come. Later parcels of a recurring gift follow monthly. */
export const shippingWindow = z.discriminatedUnion('kind', [
  z
    .object({
      kind: z.literal('days'),
      minDays: wholeNumber(0, MAX_WINDOW_DAYS),
      maxDays: wholeNumber(0, MAX_WINDOW_DAYS),
    })
    .check(
      rule(
        ({ minDays, maxDays }) => minDays <= maxDays,
        { ja: '最短の日数以上で入力してください。', en: 'This cannot be less than the fewest days.' },
        'maxDays',
      ),
    ),
  /** The next such season after payment; it may wrap the year's end. */
  z.object({
    kind: z.literal('season'),
    fromMonth: month,
    toMonth: month,
    /** For a pre-order (先行予約): no season that starts before this year counts. */
    fromYear: wholeNumber(2000, 2099).optional(),
  }),
]);
export type ShippingWindow = z.output<typeof shippingWindow>;

/** For a text that names no time, such as 「順次発送」: wide, so that the gift is not called late too soon. */
export const OPEN_WINDOW: ShippingWindow = { kind: 'days', minDays: 7, maxDays: 60 };
