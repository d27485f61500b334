import { isPaid, isUnpaid, type Donation, type Gift } from '@hometown-tax/contract';
import { useState } from 'react';
import { donationCancellation, donationCreation, freshDonationQuery } from '@/store/donations';
import { useAppDispatch } from '@/store/hooks';
import { useIdempotencyKey } from '../payment/useIdempotencyKey';
import type { Order } from './donateValues';

interface HeldDonation {
  /** The unpaid donation that this form has made, if any. */
  held: Donation | undefined;
  /** The id of the donation to pay for this order. */
  hold: (order: Order) => Promise<string>;
}

type Terms = Pick<Order, 'quantity' | 'oneStopRequested' | 'address' | 'identity' | 'amount'>;

const termsOf = ({ quantity, oneStopRequested, address, identity, amount }: Terms): string =>
  JSON.stringify([quantity, oneStopRequested, address, identity, amount]);

/** Another card pays the same donation; a changed order replaces it. */
export function useHeldDonation(gift: Gift): HeldDonation {
  const dispatch = useAppDispatch();
  const withKey = useIdempotencyKey();
  const [made, setMade] = useState<{ donation: Donation; terms: string }>();

  async function hold(order: Order): Promise<string> {
    if (made) {
      const params = { id: made.donation.id };
      const { state } = await dispatch(freshDonationQuery.fetch({ params }));
      // If it is paid after all, its reply was lost, and the donor must see that rather than give twice.
      if (isPaid(state) || (isUnpaid(state) && made.terms === termsOf(order))) return params.id;
      if (isUnpaid(state)) await dispatch(donationCancellation.send({ params }));
      setMade(undefined);
    }
    const { quantity, oneStopRequested, address, amount } = order;
    const body = {
      giftId: gift.id,
      quantity,
      oneStopRequested,
      addressId: address.id,
      expectedAmount: amount,
    };
    const donation = await withKey(body, (headers) => dispatch(donationCreation.send({ body, headers })));
    setMade({ donation, terms: termsOf(order) });
    return donation.id;
  }

  return { held: made?.donation, hold };
}
