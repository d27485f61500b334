import { defineTexts } from '@/i18n';

export const fileTitles = {
  exportTitle: { ja: '出荷依頼の出力', en: 'Export parcels' },
  importTitle: { ja: '配送結果の取込', en: 'Import results' },
};

export const useFileTexts = defineTexts('shipmentFiles', {
  ...fileTitles,
  exportLead: {
    ja: '送り状発行ソフト用のCSVを作ります。出力した荷物は「発送準備中」になり、次回の出力には含まれません。',
    en: 'Makes a CSV for label software. Exported parcels become “Preparing”, and are left out next time.',
  },
  dueBy: { ja: 'この日までにお届け期間が始まる荷物', en: 'Parcels whose window opens by' },
  dueByHint: { ja: '空欄の場合は{{days}}日後', en: 'If blank, {{days}} days from today' },
  encoding: { ja: '文字コード', en: 'Encoding' },
  waiting: { ja: '未出力の荷物', en: 'Waiting to be exported' },
  noneWaiting: { ja: 'この条件で出力できる荷物はありません。', en: 'No parcel is waiting for this date.' },
  parcels: { ja: '件数', en: 'Parcels' },
  firstDue: { ja: '最も早いお届け予定日', en: 'First due from' },
  exportOne: { ja: '出力', en: 'Export' },
  exportFor: { ja: '{{supplier}} の荷物を出力', en: 'Export the parcels of {{supplier}}' },
  exportAll: { ja: '全事業者分を出力', en: 'Export every supplier' },
  everySupplier: { ja: '全事業者', en: 'Every supplier' },
  exportQuestion: { ja: '{{supplier}}の荷物を出力しますか？', en: 'Export parcels: {{supplier}}?' },
  exportEffect: {
    ja: '寄付者に「発送準備中」のお知らせが届き、以後のキャンセルや住所変更は承認が必要になります。一度に{{limit}}件まで出力します。',
    en: 'Donors are told that their gifts are being prepared, and their cancellations and changes then need your approval. One export takes up to {{limit}} parcels.',
  },
  exported: { ja: '{{number}}件を出力しました。', en: 'Parcels exported: {{number}}.' },
  history: { ja: '出力履歴', en: 'Exports' },
  historyLead: {
    ja: '未発送の荷物を、最新のお届け先でもう一度ダウンロードできます。',
    en: 'Download again the parcels that are still to ship, with their current addresses.',
  },
  noHistory: { ja: 'まだ出力していません。', en: 'Nothing has been exported yet.' },
  exportedAt: { ja: '出力日時', en: 'Exported' },
  download: { ja: 'ダウンロード', en: 'Download' },

  importLead: {
    ja: 'B2クラウド、e飛伝III、ゆうプリRの出力ファイルと、配送状況テンプレートを取り込めます。形式は見出しから判別します。',
    en: 'Takes the exports of B2クラウド, e飛伝III and ゆうプリR, and the status template. The header tells which.',
  },
  fallbackCarrier: {
    ja: '配送業者（テンプレートで空欄の行に使用）',
    en: 'Carrier, for template rows that name none',
  },
  noCarrier: { ja: '指定しない', en: 'None' },
  when: { ja: '日時', en: 'When' },
  template: { ja: '配送状況テンプレート', en: 'The status template' },
  templateLead: {
    ja: '送り状発行ソフトのファイルで分かるのは発送までです。ご不在や配達完了を寄付者に知らせるには、このテンプレートを取り込んでください。',
    en: 'Label software reports only that a parcel shipped. For donors to hear of missed and completed deliveries, import this template.',
  },
  templateColumns: {
    ja: '受付番号と配送状況は必須です。配送状況には「持戻（ご不在）」など配送業者の表記も使えます。日時は日本時間で、空欄の場合は取込時の日時になります。同じファイルを再度取り込んでも二重にはなりません。',
    en: "The reference and status are required. The status may be a carrier's own word, such as 持戻（ご不在）. Times are Japan time; a blank one is now. Importing a file again changes nothing.",
  },
  getTemplate: { ja: 'テンプレートを保存', en: 'Save the template' },
  templateHeader: {
    ja: '受付番号,配送状況,配送業者,追跡番号,日時',
    en: 'reference,status,carrier,carrierTrackingNo,occurredAt',
  },
});
