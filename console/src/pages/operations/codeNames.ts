import type { Language, Wording } from '@hometown-tax/contract';

const names: Record<string, Wording> = {
  'read parcel address': { ja: 'お届け先の閲覧', en: 'Read a delivery address' },
  'export parcels': { ja: '出荷依頼の出力', en: 'Exported parcels' },
  'export donor report': { ja: '寄付者リストの出力', en: 'Exported a donor report' },

  refund: { ja: '返金', en: 'Refund' },
  'send pushes': { ja: 'プッシュ通知', en: 'Pushes' },
  'push announcement': { ja: 'お知らせのプッシュ通知', en: "An announcement's pushes" },
  'deduction remind': { ja: '手続き期限のお知らせ', en: 'Deadline reminders' },
  'mail reset link': { ja: 'パスワード再設定メール', en: 'Password reset mail' },
  'mail deletion notice': { ja: '削除受付メール', en: 'Deletion notice mail' },
  'mail erasure done': { ja: '削除完了メール', en: 'Erasure confirmation mail' },
  'retag gifts': { ja: '検索データの更新', en: 'Search index update' },
};

/** The words for an audited action or a kind of job, or else the server's own code for it. */
export const nameOfCode = (code: string, language: Language): string =>
  names[code.replace(/[_.]/g, ' ')]?.[language] ?? code;
