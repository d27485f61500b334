import { languages, type Language } from '@hometown-tax/contract';
import { currentLanguage, i18n } from '@/i18n';
import { secureStorage } from '@/services/secureStorage';
import type { AppThunk } from '..';
import { api } from '../api/api';
import { tagTypes } from '../api/tags';
import { accountQuery, accountUpdate } from './account';
import { onSignIn } from './lifecycle';

const KEY = 'language';

export async function restoreLanguage(): Promise<void> {
  const stored = await secureStorage.read(KEY);
  const chosen = languages.find((language) => language === stored);
  if (chosen) await i18n.changeLanguage(chosen);
}

/** Pushes and mail follow the app's language. A failure is made up for at the next start. */
const saveLanguageToAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  const language = currentLanguage();
  try {
    const account = await dispatch(accountQuery.fetch());
    if (account.language !== language) await dispatch(accountUpdate.send({ body: { language } }));
  } catch {
    // See above.
  }
};

export const chooseLanguage =
  (language: Language): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    await i18n.changeLanguage(language);
    // Some replies hold sentences in the caller's language.
    dispatch(api.util.invalidateTags(tagTypes.filter((tag) => tag !== 'Account')));
    await secureStorage.write(KEY, language);
    if (getState().session.donorId) await dispatch(saveLanguageToAccount());
  };

onSignIn((dispatch) => dispatch(saveLanguageToAccount()));
