import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/i18n';
import { showToast } from './toast';

/** Copies `text` and says so. */
export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(i18n.t('common:copied'));
  else showToast(i18n.t('common:errors.unexpected'), 'bad');
}
