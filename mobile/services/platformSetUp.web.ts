import { currentLanguage, i18n } from '@/i18n';

const markLanguage = (): void => void (document.documentElement.lang = currentLanguage());

export function setUpPlatform(): void {
  markLanguage();
  i18n.on('languageChanged', markLanguage);
  // Behind a certificate warning that was clicked through this is refused, and only offline reloads are lost.
  if (!__DEV__) navigator.serviceWorker?.register('/app/sw.js', { scope: '/app' }).catch(() => undefined);
}
