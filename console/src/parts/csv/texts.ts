import { defineTexts } from '@/i18n';

export const useImportTexts = defineTexts('csvImport', {
  choose: { ja: 'CSVファイルを選択', en: 'Choose a CSV file' },
  chooseHint: {
    ja: 'ここにドロップもできます。内容を確認するまで、データは変更されません。',
    en: 'Or drop it here. Nothing changes until you have seen the preview.',
  },
  sending: { ja: 'ファイルを送信しています', en: 'Sending the file' },
  checking: { ja: '内容を確認しています', en: 'Checking the rows' },
  applying: { ja: '取り込んでいます', en: 'Importing the rows' },
  previewOf: { ja: '「{{name}}」の確認結果', en: 'Preview of “{{name}}”' },
  done: { ja: '「{{name}}」を取り込みました。', en: '“{{name}}” was imported.' },
  toApply: { ja: '取り込む行', en: 'To apply' },
  applied: { ja: '取り込んだ行', en: 'Applied' },
  skipped: { ja: '変更のない行', en: 'Unchanged' },
  refused: { ja: 'エラーの行', en: 'With errors' },
  row: { ja: '行', en: 'Row' },
  cause: { ja: '原因', en: 'Cause' },
  firstRows: { ja: '取り込む内容（先頭の行）', en: 'The first rows to apply' },
  badRows: { ja: '取り込めない行', en: 'Rows that cannot be imported' },
  badRowsHint: {
    ja: 'これらの行は取り込まれません。修正後は、ファイル全体をもう一度取り込めます。',
    en: 'These rows are left out. Once they are mended, the whole file can be imported again.',
  },
  showMore: { ja: 'さらに表示', en: 'Show more' },
  unlisted: {
    ja: 'ほかに{{count, number}}行のエラーがあります。',
    en: 'Further rows with errors: {{count, number}}.',
  },
  apply: { ja: '{{count, number}}行を取り込む', en: 'Import {{count, number}} rows' },
  apply_one: { ja: '1行を取り込む', en: 'Import 1 row' },
});
