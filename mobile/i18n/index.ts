import {
  formatJapanDate,
  formatJapanDateTime,
  formatNumber,
  formatYen,
  languages,
  prefecturesInEnglish,
  type Language,
  type Prefecture,
} from '@hometown-tax/contract';
import { getLocales } from 'expo-localization';
import { createInstance, type ResourceLanguage } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { areas } from './areas';

const resourcesIn = (language: Language): ResourceLanguage =>
  Object.fromEntries(Object.entries(areas).map(([area, sentences]) => [area, sentences[language]]));

const deviceLanguage = getLocales()
  .map(({ languageCode }) => languages.find((language) => language === languageCode))
  .find(Boolean);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage ?? 'en',
  resources: { ja: resourcesIn('ja'), en: resourcesIn('en') },
  defaultNS: 'common',
  initAsync: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;

function followLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Far lighter than `useTranslation`, which matters in a list's rows. */
export const useLanguage = (): Language => useSyncExternalStore(followLanguage, currentLanguage);

export interface Formats {
  language: Language;
  yen(amount: number): string;
  number(value: number): string;
  /** An instant or a calendar day, in Japan time. */
  date(instant: Date | string): string;
  dateTime(instant: Date | string): string;
  prefecture(name: Prefecture): string;
}

const formatsIn = (language: Language): Formats => ({
  language,
  yen: (amount) => formatYen(amount, language),
  number: formatNumber,
  date: (instant) => formatJapanDate(instant, language),
  dateTime: (instant) => formatJapanDateTime(instant, language),
  prefecture: (name) => (language === 'ja' ? name : prefecturesInEnglish[name]),
});

const formats = { ja: formatsIn('ja'), en: formatsIn('en') };

export const useFormat = (): Formats => formats[useLanguage()];
