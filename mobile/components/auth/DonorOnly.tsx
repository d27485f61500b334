import type { ReactElement } from 'react';
import { useSignedIn } from '@/store/session';
import { SignIn } from './SignIn';

/** The sign-in form stands in for the screen, so a guest who signs in is already where they meant to go. */
export function DonorOnly({ children }: { children: ReactElement }): ReactElement {
  return useSignedIn() ? children : <SignIn />;
}
