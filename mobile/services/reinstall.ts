import { File, Paths } from 'expo-file-system';
import { credentials } from './credentials';
import { draftStorage } from './draftStorage';

/** Removed with the app, which iOS's Keychain items are not. */
export const installMarker = (): File => new File(Paths.document, 'installed');

/** A new install starts with nothing of whoever used the one before. */
export async function forgetEarlierInstall(): Promise<void> {
  const marker = installMarker();
  if (marker.exists) return;
  await Promise.all([credentials.clear(), draftStorage.remove()]);
  marker.create();
}
