import type { Address, DonorIdentity } from '@hometown-tax/contract';
import { blankAddress, identityFrom } from '@/components/account/addressValues';
import type { SchemaForm } from '@/components/common';
import { addressCreation, addressesQuery, donorIdentityUpdate } from '@/store/account';
import { useAppDispatch } from '@/store/hooks';
import type { DonateValues, Setting, ValidValues } from './donateValues';

type Parties = { address: Address; identity: DonorIdentity };

/** Saves a new address, and the donor's identity at their first donation. Undefined if the chosen address is gone. */
export function useSavedParties(
  form: SchemaForm<DonateValues, ValidValues>,
  setting: Setting,
): (values: ValidValues) => Promise<Parties | undefined> {
  const dispatch = useAppDispatch();

  async function addressOf({ address: typed, addressId }: ValidValues): Promise<Address | undefined> {
    if (!typed) return setting.addresses.find(({ id }) => id === addressId);
    const saved = await dispatch(addressCreation.send({ body: typed }));
    dispatch(addressesQuery.patch(undefined, ({ items }) => void items.unshift(saved)));
    form.setValue('addressId', saved.id);
    form.setValue('address', blankAddress);
    return saved;
  }

  return async (values) => {
    const address = await addressOf(values);
    if (!address) return undefined;
    const identity =
      setting.identity ??
      (await dispatch(donorIdentityUpdate.send({ body: values.identity ?? identityFrom(address) })));
    return { address, identity };
  };
}
