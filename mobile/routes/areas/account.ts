import type { Area } from '../area';

export type AccountParams = {
  Profile: undefined;
  Addresses: undefined;
  AddressEditor: { addressId?: string } | undefined;
  Security: undefined;
};

export const accountArea: Area<AccountParams> = { screens: {} };
