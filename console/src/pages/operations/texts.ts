import { defineTexts } from '@/i18n';

export const titles = {
  operators: { ja: '担当者', en: 'Operators' },
  auditLog: { ja: '監査ログ', en: 'Audit log' },
  jobs: { ja: '失敗中の処理', en: 'Failing jobs' },
  clock: { ja: 'デモの時計', en: 'Demo clock' },
};

export const useTexts = defineTexts('operations', {
  ...titles,
  operatorsLead: {
    ja: 'このコンソールにログインできる人です。全員がすべての操作を行えます。',
    en: 'The people who can sign in here. Each of them can do everything.',
  },
  email: { ja: 'メールアドレス', en: 'Email' },
  added: { ja: '登録日', en: 'Added' },
  you: { ja: 'あなた', en: 'You' },
  addOperator: { ja: '担当者を追加', en: 'Add an operator' },
  add: { ja: '追加する', en: 'Add' },
  firstPassword: { ja: '初期パスワード', en: 'First password' },
  firstPasswordHint: {
    ja: '12文字以上。本人に安全な方法で伝え、変更してもらってください。',
    en: 'At least 12 characters. Hand it over safely, and ask them to change it.',
  },
  operatorAdded: { ja: '{{email}} を追加しました。', en: '{{email}} was added.' },
  remove: { ja: '削除', en: 'Remove' },
  removeQuestion: {
    ja: '{{email}} を削除しますか？すぐにログアウトされます。',
    en: 'Remove {{email}}? They are signed out at once.',
  },
  operatorRemoved: { ja: '{{email}} を削除しました。', en: '{{email}} was removed.' },
  changePassword: { ja: 'パスワードを変更', en: 'Change my password' },
  currentPassword: { ja: '現在のパスワード', en: 'Current password' },
  newPassword: { ja: '新しいパスワード', en: 'New password' },
  newPasswordHint: {
    ja: '12文字以上。ほかの端末からはログアウトされます。',
    en: 'At least 12 characters. Your other sessions will end.',
  },
  passwordChanged: { ja: 'パスワードを変更しました。', en: 'Your password was changed.' },

  auditLead: {
    ja: '担当者が寄付者の氏名や住所を閲覧・出力した記録です。',
    en: "Each time an operator read or exported donors' names and addresses.",
  },
  when: { ja: '日時', en: 'When' },
  who: { ja: '担当者', en: 'Operator' },
  action: { ja: '内容', en: 'Action' },
  subject: { ja: '対象', en: 'Subject' },
  rowCount: { ja: '件数', en: 'Rows' },
  noAudit: {
    ja: '個人情報の閲覧・出力はまだありません。',
    en: 'Nobody has read or exported personal data yet.',
  },

  jobsLead: {
    ja: '通知・メール・返金などのうち、失敗が続いているものです。間隔を空けて自動で再試行します。',
    en: 'Pushes, mail, refunds and the like that keep failing. Each is tried again by itself, at longer intervals.',
  },
  kind: { ja: '種類', en: 'Kind' },
  errorCode: { ja: 'エラーコード', en: 'Error code' },
  attempts: { ja: '試行回数', en: 'Attempts' },
  queued: { ja: '受付日時', en: 'Queued' },
  nextTry: { ja: '次回の再試行', en: 'Next try' },
  retryNow: { ja: '今すぐ再試行', en: 'Try now' },
  retried: { ja: '再試行を受け付けました。', en: 'The job will be tried again now.' },
  noJobs: { ja: '失敗している処理はありません。', en: 'No job is failing.' },

  clockLead: {
    ja: '時計を進めて、支払期限・配送の遅れ・申請期限のお知らせなどを試せます。',
    en: 'Move time forward to try payment expiry, late parcels and deadline reminders.',
  },
  clockNow: { ja: 'サーバーの現在時刻（日本時間）', en: "The server's time, in Japan" },
  moveClock: { ja: '時計を進める', en: 'Move the clock' },
  moveTo: { ja: '進める先の日時（日本時間）', en: 'Move to (Japan time)' },
  oneWay: {
    ja: '進めた時計は戻せません。その時刻までに予定されていた処理は、すべて実行されます。',
    en: 'The clock cannot go back. Everything that falls due by then is run.',
  },
  plusHour: { ja: '1時間後', en: 'In an hour' },
  plusDay: { ja: '1日後', en: 'In a day' },
  plusWeek: { ja: '1週間後', en: 'In a week' },
  plusMonth: { ja: '30日後', en: 'In 30 days' },
  clockMoved: { ja: '時計を{{time}}に進めました。', en: 'The clock now reads {{time}}.' },
});
