import { addShipmentEvent, createAddress, setDonorIdentity, type GiftFields } from '@hometown-tax/contract';
import { HOME_ADDRESS } from '../../server/test/support/client';
import { donateAndPay } from '../../server/test/support/donations';
import { listGift } from '../catalogue/helpers';
import type { Donor, Operator } from '../support';

export const TRACKING_NO = '1234-5678-9013';

/** Gives the donor an address, and returns a function that lists a gift and pays for it. */
export async function giverOf(donor: Donor, operator: Operator) {
  await donor.call(setDonorIdentity, { body: { name: HOME_ADDRESS.recipientName, address: HOME_ADDRESS } });
  const { id: addressId } = await donor.call(createAddress, { body: HOME_ADDRESS });
  return async (fields: Partial<GiftFields> = {}) =>
    donateAndPay({ ...donor, addressId }, await listGift(operator, fields));
}

export const report = (operator: Operator, { id }, status, more = {}) =>
  operator.call(addShipmentEvent, { params: { id }, body: { status, ...more } });
