import { defineTexts } from '@/i18n';

export const useCommonTexts = defineTexts('common', {
  product: { ja: 'ふるさと納税', en: 'Hometown Tax' },
  console: { ja: '管理コンソール', en: 'Operator console' },
  back: { ja: '戻る', en: 'Back' },
  cancel: { ja: 'キャンセル', en: 'Cancel' },
  close: { ja: '閉じる', en: 'Close' },
  save: { ja: '保存する', en: 'Save' },
  edit: { ja: '編集', en: 'Edit' },
  search: { ja: '検索', en: 'Search' },
  all: { ja: 'すべて', en: 'All' },
  choose: { ja: '選択してください', en: 'Choose…' },
  actions: { ja: '操作', en: 'Actions' },
  optional: { ja: '任意', en: 'optional' },
  loading: { ja: '読み込み中', en: 'Loading' },
  retry: { ja: '再読み込み', en: 'Try again' },
  previous: { ja: '前へ', en: 'Previous' },
  next: { ja: '次へ', en: 'Next' },
  pageNumber: { ja: '{{number}}ページ目', en: 'Page {{number}}' },
  discardQuestion: {
    ja: '入力した内容は保存されていません。破棄しますか？',
    en: 'What you typed is not saved. Discard it?',
  },
  discard: { ja: '破棄する', en: 'Discard' },
  fileTooLarge: {
    ja: '「{{name}}」は大きすぎます。{{megabytes}}MB以下のファイルを選んでください。',
    en: '“{{name}}” is too large. Choose a file of at most {{megabytes}} MB.',
  },
});
