import { Account } from '@/components/account/Account';
import { AddressEditor } from '@/components/account/AddressEditor';
import { Addresses } from '@/components/account/Addresses';
import { PasswordChange } from '@/components/account/PasswordChange';
import { Profile } from '@/components/account/Profile';
import { Security } from '@/components/account/Security';
import type { Area } from '../area';

export type AccountParams = {
  Profile: undefined;
  Addresses: undefined;
  AddressEditor: { addressId?: string } | undefined;
  Security: undefined;
  PasswordChange: undefined;
};

export const accountArea: Area<AccountParams> = {
  tab: { component: Account },
  screens: {
    Profile: { component: Profile, path: 'profile', donorOnly: true },
    Addresses: { component: Addresses, path: 'addresses', donorOnly: true },
    AddressEditor: { component: AddressEditor, path: 'address/:addressId?', donorOnly: true },
    Security: { component: Security, path: 'security', donorOnly: true },
    PasswordChange: { component: PasswordChange, path: 'security/password', donorOnly: true },
  },
};
