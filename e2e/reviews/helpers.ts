import { createAddress, setDonorIdentity } from '@hometown-tax/contract';
import { HOME_ADDRESS } from '../../server/test/support/client';
import type { Donor } from '../support';

/** The donor with a name and an address, as the server's test helpers want them. */
export async function readyToDonate(donor: Donor) {
  await donor.call(setDonorIdentity, { body: { name: HOME_ADDRESS.recipientName, address: HOME_ADDRESS } });
  return { ...donor, addressId: (await donor.call(createAddress, { body: HOME_ADDRESS })).id };
}
