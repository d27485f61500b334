import { problem } from './problems';

const tooCommon = problem(422, 'common_password', {
  ja: 'よく使われているパスワードのため、推測されるおそれがあります。別のパスワードを入力してください。',
  en: 'This password is so common that it is easy to guess. Choose another.',
});

/** The list is loaded at its first use, which keeps start-up quick. */
export async function isCommonPassword(password: string): Promise<boolean> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  return dictionary['passwords-common'].includes(password.normalize('NFKC').toLowerCase());
}

/** For a password that someone is choosing. */
export async function refuseCommonPassword(password: string, field: string): Promise<void> {
  if (await isCommonPassword(password)) throw tooCommon({ field });
}
