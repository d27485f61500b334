import { z } from 'zod';
import { endpoint, languages } from '../core';

/** A card page ends by going here, with `#token=…` after card entry. The app watches for it. */
export const CARD_RETURN_PATH = '/payments/return';

export const getPaymentOptions = endpoint({
  method: 'GET',
  path: '/payments/options',
  access: 'anyone',
  summary: 'How a card is entered: as fields, or on a page that yields a token',
  reply: z.object({
    /** False in production, where card numbers must not pass through this server. */
    acceptsCardFields: z.boolean(),
    cardEntryUrl: z.string(),
    /** The stand-in's test cards; empty with a real processor. */
    testCards: z.array(z.object({ number: z.string(), effect: z.string() })),
  }),
});

const cardPageParts = {
  path: '/payments/pages/:name',
  access: 'anyone',
  params: z.object({ name: z.string().regex(/^[\w-]{1,40}$/) }),
  query: z.object({ language: z.enum(languages).optional() }).catchall(z.string().max(4000)),
  reply: 'file',
} as const;

export const showCardPage = endpoint({
  ...cardPageParts,
  method: 'GET',
  summary: "One of the payment adapter's card-entry or 3-D Secure pages",
});

export const submitCardPage = endpoint({
  ...cardPageParts,
  method: 'POST',
  summary: "A form posted to one of the payment adapter's pages",
  upload: { contentTypes: ['application/x-www-form-urlencoded'], maxBytes: 65_536 },
});

export const showCardReturnPage = endpoint({
  method: 'GET',
  path: CARD_RETURN_PATH,
  access: 'anyone',
  summary: 'The page that ends card entry and 3-D Secure',
  reply: 'file',
});
