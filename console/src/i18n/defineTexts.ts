import { languages, type Wording } from '@hometown-tax/contract';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import './language';

export type Translate<Key> = (key: Key, values?: Record<string, string | number>) => string;

/** Registers one area's words, each in both languages, and returns the hook that reads them. */
export function defineTexts<Key extends string>(
  area: string,
  texts: Record<Key, Wording>,
): () => Translate<Key> {
  for (const language of languages) {
    const entries = Object.entries<Wording>(texts).map(([key, wording]) => [key, wording[language]]);
    i18next.addResourceBundle(language, area, Object.fromEntries(entries));
  }
  return function useTexts() {
    return useTranslation(area).t as Translate<Key>;
  };
}
