import { z } from 'zod';
import { endpoint, id, idParams, line, paragraph, wholeNumber, yenSchema, type Wording } from '../core';
import { municipality, municipalityCode } from './municipalities';
import { pictureId } from './pictures';
import { shippingWindow, temperature } from './shipping';

export const categories = ['rice', 'meat', 'seafood', 'fruit', 'other'] as const;
export const category = z.enum(categories);
export type Category = z.output<typeof category>;

export const categoryNames: Record<Category, Wording> = {
  rice: { ja: '米', en: 'Rice' },
  meat: { ja: '肉', en: 'Meat' },
  seafood: { ja: '魚介', en: 'Seafood' },
  fruit: { ja: '果物', en: 'Fruit' },
  other: { ja: 'その他', en: 'Other' },
};

export const MAX_GIFT_AMOUNT = 100_000_000;
export const MAX_GIFT_PICTURES = 8;

/** `closed` is a withdrawn gift or a suspended municipality: it can be opened but is never listed. */
export const availability = z.enum(['available', 'sold_out', 'closed']);
export type Availability = z.output<typeof availability>;

/** A gift as lists show it. */
export const giftSummary = z.object({
  id,
  municipalityId: id,
  municipality,
  title: z.string(),
  category,
  donationAmount: yenSchema,
  /** Paths relative to the API's address: in a list, the first picture at list size. */
  images: z.array(z.string()),
  /** `null` is unlimited. */
  stock: z.int().nullable(),
  availability,
  ratingAvg: z.number(),
  reviewCount: z.int(),
  temperature,
  /** More than 1 is a recurring gift (定期便), sent monthly. */
  parcelCount: z.int(),
  /** A fictional gift of the demo catalogue. */
  demo: z.boolean(),
});
export type GiftSummary = z.output<typeof giftSummary>;

export const gift = giftSummary.extend({
  description: z.string(),
  /** The quantity that one donation brings (内容量). */
  contents: z.string().nullable(),
  shipWindow: z.string(),
  window: shippingWindow,
  supplier: z.string().nullable(),
  active: z.boolean(),
  rankScore: z.number(),
});
export type Gift = z.output<typeof gift>;

/** What an operator enters. Nothing has a default here, so `.partial()` changes only what is sent. */
export const giftFields = z.object({
  municipalityCode,
  title: line(1, 200),
  category,
  description: paragraph(0, 5000),
  donationAmount: wholeNumber(1, MAX_GIFT_AMOUNT),
  stock: wholeNumber(0, 100_000_000).nullish(),
  shipWindow: line(1, 200),
  /** Read from `shipWindow` when it is not given. */
  window: shippingWindow.nullish(),
  contents: line(0, 200).nullish(),
  temperature: temperature.optional(),
  parcelCount: wholeNumber(1, 24).optional(),
  supplier: line(0, 100).nullish(),
  sku: z.string().normalize('NFKC').pipe(line(1, 64)).nullish(),
  /** Ids of uploaded pictures. */
  pictures: z.array(pictureId).max(MAX_GIFT_PICTURES).optional(),
  active: z.boolean().optional(),
  rankScore: z.number().min(0).max(1_000_000_000).optional(),
});
export type GiftFields = z.output<typeof giftFields>;

export const getGift = endpoint({
  method: 'GET',
  path: '/gifts/:id',
  access: 'anyone',
  summary: 'Read a gift',
  params: idParams,
  reply: gift,
});

export const createGift = endpoint({
  method: 'POST',
  path: '/operator/gifts',
  access: 'operator',
  summary: 'List a new gift',
  body: giftFields,
  reply: gift,
});
