import { cardFields, type getPaymentOptions, type ReplyOf } from '@hometown-tax/contract';
import { z } from 'zod';

export type PaymentOptions = ReplyOf<typeof getPaymentOptions>;

export interface CardValues {
  /** The card is entered on the processor's page, so the fields are not used. */
  onProcessorPage: boolean;
  card: Record<keyof typeof cardFields.shape, string>;
}

export const blankCardValues = (options: PaymentOptions): CardValues => ({
  onProcessorPage: !options.acceptsCardFields,
  card: { number: '', expMonth: '', expYear: '', cvc: '', name: '' },
});

export const typedCard = ({ onProcessorPage, card }: CardValues): z.input<typeof cardFields> | undefined =>
  onProcessorPage ? undefined : card;

export const cardForm = z
  .custom<CardValues>()
  .transform((values): { card?: z.input<typeof cardFields> } => ({ card: typedCard(values) }))
  .pipe(z.object({ card: cardFields.optional() }));
