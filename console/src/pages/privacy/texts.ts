import { defineTexts } from '@/i18n';

export const title = { ja: 'アカウント削除', en: 'Deletion requests' };

export const useTexts = defineTexts('privacy', {
  title,
  lead: {
    ja: 'データの消去を待っているお申し込みです。消去は{{undoDays}}日後（お届け前の返礼品があれば、遅くとも{{deadlineDays}}日後）に自動で行われます。申込者の情報は表示されません。',
    en: 'Accounts waiting to be erased. Erasure runs by itself on day {{undoDays}}, or by day {{deadlineDays}} if a gift is on its way. Nobody is named here.',
  },
  empty: { ja: '消去を待っているお申し込みはありません。', en: 'No account is waiting to be erased.' },
  lateNotice: {
    ja: '消去できていないお申し込みがあります。毎分再試行しています。サーバーのログで「erasure failed」と申込IDを確認してください。',
    en: 'An erasure is late. It is tried again every minute; look for “erasure failed” and the request’s id in the server’s log.',
  },
  request: { ja: '申込ID', en: 'Request' },
  status: { ja: '状況', en: 'Status' },
  requestedAt: { ja: '申込日時', en: 'Requested' },
  undoUntil: { ja: '取り消し期限', en: 'Can be undone until' },
  eraseBy: { ja: '消去期限', en: 'Erase by' },
  undo_period: { ja: '取り消し可能期間', en: 'Can be undone' },
  awaiting_gifts: { ja: '返礼品の到着待ち', en: 'Waiting for gifts' },
  due: { ja: 'まもなく消去', en: 'About to be erased' },
  late: { ja: '遅延', en: 'Late' },
});
