import type { SignedIn } from '@hometown-tax/contract';
import { secureStorage } from './secureStorage';

export interface Credentials {
  donorId: string;
  accessToken: string;
  refreshToken: string;
}

const KEY = 'session';
let current: Credentials | null = null;

/** The session's tokens. They stay out of the Redux store, so no screen or action log can see them. */
export const credentials = {
  current: (): Credentials | null => current,

  async load(): Promise<Credentials | null> {
    const stored = await secureStorage.read(KEY);
    current = stored === null ? null : (JSON.parse(stored) as Credentials);
    return current;
  },

  async save({ accessToken, refreshToken, user }: SignedIn): Promise<void> {
    current = { donorId: user.id, accessToken, refreshToken };
    await secureStorage.write(KEY, JSON.stringify(current));
  },

  async clear(): Promise<void> {
    current = null;
    await secureStorage.remove(KEY);
  },
};
