import type { operatorLogIn, ReplyOf } from '@hometown-tax/contract';
import { createStore } from './store';

/** An expired session keeps its pages open, so that nothing typed is lost while signing in again. */
export type Session = ReplyOf<typeof operatorLogIn> & { expired?: boolean };

// Session storage ends with the tab, which suits a shared desk.
const STORAGE_KEY = 'console.session';
const store = createStore(JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? 'null') as Session | null);

export const currentSession = store.get;
export const useSession = store.useValue;

export function setSession(session: Session | null): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  store.set(session);
}
