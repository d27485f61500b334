import { languages, type Language } from '@hometown-tax/contract';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const STORAGE_KEY = 'console.language';

i18next.on('languageChanged', (language) => (document.documentElement.lang = language));

void i18next.use(initReactI18next).init({
  lng:
    languages.find((language) => language === localStorage.getItem(STORAGE_KEY)) ??
    (navigator.language.startsWith('ja') ? 'ja' : 'en'),
  resources: {},
  keySeparator: false,
  nsSeparator: false,
  // React escapes what it renders.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18next.language as Language;

export const useLanguage = (): Language => useTranslation().i18n.language as Language;

export function switchLanguage(language: Language): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}
