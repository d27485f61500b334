/** A browser's tokens go with the rest of the site's data. */
export const forgetEarlierInstall = (): Promise<void> => Promise.resolve();
