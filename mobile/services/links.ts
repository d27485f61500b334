import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import { showToast } from './toast';

// Links come from operators too, so nothing that could run a script or another app's action is opened.
const OPENABLE = /^(https?|tel|mailto):/i;

/** Opens a page in the browser, a number in the dialler or an address in the mail app. */
export async function openLink(url: string): Promise<void> {
  try {
    if (!OPENABLE.test(url)) throw new TypeError('This kind of link is not opened');
    if (Platform.OS === 'web') window.open(url, '_blank', 'noopener,noreferrer');
    else await Linking.openURL(url);
  } catch {
    showToast(i18n.t('common:errors.link'), 'bad');
  }
}

/** Opens the app's page in the phone's settings. A browser has none, so it says where to look. */
export async function openAppSettings(): Promise<void> {
  if (Platform.OS === 'web') showToast(i18n.t('common:browserSettings'));
  else await Linking.openSettings();
}
