import { problem } from './problems';

const tooCommon = problem(422, 'common_password', {
  ja: 'よく使われているパスワードのため、推測されるおそれがあります。別のパスワードを入力してください。',
  en: 'This password is so common that it is easy to guess. Choose another.',
});

/** For a password that someone is choosing. The list is loaded at its first use, which keeps start-up quick. */
export async function refuseCommonPassword(password: string, field: string): Promise<void> {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(password.normalize('NFKC').toLowerCase()))
    throw tooCommon({ field });
}
