import { secureStorage } from './secureStorage';

const KEY = 'simulation';

/** A simulation that was typed and not saved. It holds a salary, so it is kept as the tokens are. */
export const draftStorage = {
  read: (): Promise<string | null> => secureStorage.read(KEY),
  write: (value: string): Promise<void> => secureStorage.write(KEY, value),
  remove: (): Promise<void> => secureStorage.remove(KEY),
};
