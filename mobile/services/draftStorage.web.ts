const KEY = 'simulation';

/** A browser may be shared and a guest never signs out, so a salary lasts only as long as its tab. */
export const draftStorage = {
  read: async (): Promise<string | null> => sessionStorage.getItem(KEY),
  write: async (value: string): Promise<void> => sessionStorage.setItem(KEY, value),
  remove: async (): Promise<void> => sessionStorage.removeItem(KEY),
};
