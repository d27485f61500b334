import { translations } from './translations';

export const auth = translations({
  ja: {
    email: 'メールアドレス',
    password: 'パスワード',
    passwordHint: '8文字以上',
    signIn: {
      heading: 'おかえりなさい',
      lead: '続けるにはログインしてください。',
      forgot: 'パスワードをお忘れの方',
      newHere: 'はじめてご利用の方',
    },
    signUp: {
      heading: 'ふるさと納税をはじめましょう',
      lead: '登録は無料です。お名前とご住所は、はじめての寄付のときに伺います。',
      displayName: 'ニックネーム',
      displayNameHint: 'レビューに表示されます',
      submit: '登録する',
      welcome: '会員登録が完了しました',
    },
    forgot: {
      title: 'パスワードの再設定',
      lead: 'ご登録のメールアドレスに、再設定用のリンクをお送りします。',
      submit: '再設定メールを送る',
      sent: '{{email}} が登録されていれば、再設定用のリンクが届きます。',
    },
    reset: {
      title: '新しいパスワード',
      lead: '変更すると、すべての端末からログアウトします。',
      password: '新しいパスワード',
      submit: 'パスワードを変更する',
      changed: 'パスワードを変更しました。新しいパスワードでログインしてください。',
      noToken: 'リンクが正しくありません。再設定メールをもう一度お申し込みください。',
      askAgain: '再設定メールを再送する',
    },
  },
  en: {
    email: 'Email',
    password: 'Password',
    passwordHint: 'At least 8 characters',
    signIn: {
      heading: 'Welcome back',
      lead: 'Sign in to continue.',
      forgot: 'Forgot your password?',
      newHere: 'New here?',
    },
    signUp: {
      heading: 'Start giving to the towns you like',
      lead: 'It is free. We ask for your name and address at your first donation.',
      displayName: 'Display name',
      displayNameHint: 'Shown on your reviews',
      submit: 'Create account',
      welcome: 'Your account is ready',
    },
    forgot: {
      title: 'Reset your password',
      lead: 'We will send a reset link to the address that you signed up with.',
      submit: 'Send reset link',
      sent: 'If {{email}} has an account, a reset link is on its way.',
    },
    reset: {
      title: 'Choose a new password',
      lead: 'Changing it signs you out on every device.',
      password: 'New password',
      submit: 'Change password',
      changed: 'Your password has been changed. Sign in with the new one.',
      noToken: 'This link is incomplete. Ask for a new one.',
      askAgain: 'Ask for a new link',
    },
  },
});
