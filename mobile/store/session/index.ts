import type { User } from '@hometown-tax/contract';
import { useAppSelector } from '../hooks';
import { accountQuery } from './account';

export { accountQuery, accountUpdate } from './account';
export { chooseLanguage } from './language';
export { forgetSession, onSignOut, signOut } from './lifecycle';

export const useSignedIn = (): boolean => useAppSelector((state) => state.session.donorId !== null);

/** The signed-in donor, once loaded. */
export function useDonor(): User | undefined {
  return accountQuery.useQuery(undefined, { skip: !useSignedIn() }).currentData;
}
