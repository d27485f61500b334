import {
  addressFields,
  cardFields,
  donorIdentity,
  newDonation,
  type Address,
  type AddressFields,
  type CardDetails,
  type DonorIdentity,
  type Gift,
} from '@hometown-tax/contract';
import { z } from 'zod';
import { blankAddress, blankIdentity } from '@/components/account/addressValues';
import { blankCardValues, typedCard, type CardValues, type PaymentOptions } from '../payment/cardValues';

/** What the form is built from. */
export interface Setting {
  gift: Gift;
  addresses: Address[];
  /** Null before the first donation. */
  identity: DonorIdentity | null;
  options: PaymentOptions;
}

export interface DonateValues extends CardValues {
  quantity: number;
  /** Null while a new address is being typed. */
  addressId: string | null;
  address: AddressFields;
  livesAtAddress: boolean;
  identity: DonorIdentity;
  oneStopRequested: boolean;
}

export const initialValues = ({ addresses, options }: Setting): DonateValues => ({
  ...blankCardValues(options),
  quantity: 1,
  addressId: addresses[0]?.id ?? null,
  address: blankAddress,
  livesAtAddress: true,
  identity: blankIdentity,
  oneStopRequested: false,
});

const shownFields = newDonation.pick({ quantity: true, oneStopRequested: true }).extend({
  addressId: z.string().nullable(),
  address: addressFields.optional(),
  identity: donorIdentity.optional(),
  card: cardFields.optional(),
});
export type ValidValues = z.output<typeof shownFields>;

/** Checks only the fields that are on screen. */
export const donateForm = (knownIdentity: DonorIdentity | null): z.ZodType<ValidValues, DonateValues> =>
  z
    .custom<DonateValues>()
    .transform((values): z.input<typeof shownFields> => ({
      ...values,
      address: values.addressId === null ? values.address : undefined,
      identity: knownIdentity || values.livesAtAddress ? undefined : values.identity,
      card: typedCard(values),
    }))
    .pipe(shownFields);

/** What the review step shows, and Confirm sends. */
export interface Order {
  quantity: number;
  oneStopRequested: boolean;
  address: Address;
  identity: DonorIdentity;
  amount: number;
  card?: CardDetails;
}
