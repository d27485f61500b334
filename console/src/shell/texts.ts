import { defineTexts } from '@/i18n';

export const useShellTexts = defineTexts('shell', {
  signIn: { ja: 'ログイン', en: 'Sign in' },
  signOut: { ja: 'ログアウト', en: 'Sign out' },
  email: { ja: 'メールアドレス', en: 'Email' },
  password: { ja: 'パスワード', en: 'Password' },
  forgotten: {
    ja: 'パスワードを忘れた場合は、サーバーの管理者に次のコマンドで再発行を依頼してください。',
    en: 'Forgot your password? Whoever runs the server can issue a new one:',
  },
  expired: { ja: 'もう一度ログインしてください', en: 'Sign in again' },
  expiredDetail: {
    ja: 'ログインの有効期限が切れました。入力中の内容はそのまま残っています。',
    en: 'Your session has ended. What you were typing is still there.',
  },
  menu: { ja: 'メニュー', en: 'Menu' },
  skip: { ja: '本文へ移動', en: 'Skip to the content' },
  demo: { ja: 'デモ', en: 'Demo' },
  notFound: { ja: 'ページが見つかりません', en: 'There is no such page' },
  broken: { ja: 'ページを表示できませんでした', en: 'This page could not be shown' },
  toStart: { ja: '最初のページへ', en: 'Go to the first page' },
});
