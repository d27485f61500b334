import { giftColumnNames } from '@hometown-tax/contract';
import { defineTexts } from '@/i18n';

export const titles = {
  gifts: { ja: '返礼品', en: 'Gifts' },
  municipalities: { ja: '自治体', en: 'Municipalities' },
};

export const useMunicipalityTexts = defineTexts('municipalities', {
  ...titles,
  lead: {
    ja: '全国の自治体が登録済みです。寄付の受付状況と、ワンストップ特例申請の送付先を管理します。',
    en: 'All are loaded already. Set whether each takes donations, and where its one-stop applications go.',
  },
  municipality: { ja: '自治体', en: 'Municipality' },
  code: { ja: 'コード', en: 'Code' },
  nameOrCode: { ja: '自治体名・コード', en: 'Name or code' },
  prefecture: { ja: '都道府県', en: 'Prefecture' },
  status: { ja: '受付状況', en: 'Status' },
  open: { ja: '受付中', en: 'Open' },
  suspended: { ja: '停止中', en: 'Suspended' },
  oneStop: { ja: 'ワンストップ申請先', en: 'One-stop applications' },
  byPost: { ja: '郵送', en: 'Post' },
  online: { ja: 'オンライン', en: 'Online' },
  notSet: { ja: '未登録', en: 'Not set' },
  none: {
    ja: '条件に合う自治体はありません。条件を変えてお試しください。',
    en: 'No municipality matches. Try other filters.',
  },
  address: { ja: 'ワンストップ特例申請書の送付先', en: 'Address for one-stop forms' },
  addressHint: {
    ja: '郵便番号・住所・宛名。寄付者の手続き画面に表示されます。',
    en: "Postal code, address and office. It is shown on donors' tasks.",
  },
  link: { ja: 'オンライン申請のURL', en: 'Link for applying online' },
  suspend: { ja: '寄付の受付を停止する', en: 'Suspend donations' },
  suspendHint: {
    ja: '返礼品が検索に表示されなくなり、新しい寄付を受け付けません。支払い済みの寄付はそのまま配送されます。',
    en: 'Its gifts leave the search and take no new donations. Paid donations are still delivered.',
  },
  saved: { ja: '{{name}}の設定を保存しました。', en: '{{name}} was saved.' },
  noSuchName: { ja: '該当する自治体はありません。', en: 'No municipality has that name or code.' },
  typeToFind: { ja: '名前・よみ・コードで検索', en: 'Type a name or code' },
});

export const useGiftTexts = defineTexts('gifts', {
  ...titles,
  ...giftColumnNames,
  municipality: { ja: '自治体', en: 'Municipality' },
  newGift: { ja: '返礼品を登録', en: 'New gift' },
  editGift: { ja: '返礼品の編集', en: 'Edit gift' },
  titleOrSku: { ja: '返礼品名・コード', en: 'Title or SKU' },
  status: { ja: '状態', en: 'Status' },
  available: { ja: '公開中', en: 'Listed' },
  sold_out: { ja: '在庫切れ', en: 'Sold out' },
  withdrawn: { ja: '非公開', en: 'Withdrawn' },
  suspended: { ja: '自治体が停止中', en: 'Municipality suspended' },
  unlimited: { ja: '無制限', en: 'Unlimited' },
  none: {
    ja: '該当する返礼品はありません。条件を変えるか、新しく登録してください。',
    en: 'No gift here. Change the filters, or add a new gift.',
  },
  saved: { ja: '「{{title}}」を保存しました。', en: '“{{title}}” was saved.' },

  about: { ja: '基本情報', en: 'About the gift' },
  contentsExample: { ja: '例：1kg（500g×2）', en: 'Such as 1 kg (500 g × 2)' },
  skuHint: { ja: 'CSVで更新するときの目印です。', en: 'A CSV import finds the gift by this.' },
  offer: { ja: '寄付金額と在庫', en: 'Amount and stock' },
  amountHint: {
    ja: '円。申込済みの寄付の金額は変わりません。',
    en: 'In yen. Donations already made keep theirs.',
  },
  stockHint: {
    ja: 'これから受け付けられる数。空欄は無制限です。',
    en: 'How many more can be taken. Blank is unlimited.',
  },
  listIt: { ja: 'アプリに公開する', en: 'List it in the app' },
  delivery: { ja: '配送', en: 'Delivery' },
  shipWindowExample: {
    ja: '例：入金確認後2〜4週間、9月〜10月',
    en: 'Such as 2 to 4 weeks, or September to October',
  },
  parcelHint: { ja: '2回以上は毎月お届けの定期便になります。', en: 'More than 1 is sent monthly.' },
  supplierHint: { ja: '出荷依頼は事業者ごとに出力します。', en: 'Parcels are exported by supplier.' },
  windowKind: { ja: 'お届け予定の決め方', en: 'Expected delivery' },
  windowHint: {
    ja: '寄付者に示す予定日と、遅れの判定に使います。',
    en: 'It sets the dates that donors see, and when a parcel is late.',
  },
  setByHand: {
    ja: '発送時期の文を変えても、この設定は変わりません。',
    en: 'This stays as it is when the ship window’s text changes.',
  },
  fromText: { ja: '発送時期の文から読み取る', en: 'Read from the ship window' },
  days: { ja: '入金からの日数', en: 'Days after payment' },
  season: { ja: '季節（月）', en: 'A season' },
  minDays: { ja: '最短（日）', en: 'Fewest days' },
  maxDays: { ja: '最長（日）', en: 'Most days' },
  fromMonth: { ja: '開始月（1〜12）', en: 'First month (1–12)' },
  toMonth: { ja: '終了月（1〜12）', en: 'Last month (1–12)' },
  fromYear: { ja: '開始年（先行予約・西暦4桁）', en: 'First year of a pre-order, in four digits' },
  readAsDays: {
    ja: '入金から{{minDays}}〜{{maxDays}}日として扱います。',
    en: 'Taken as {{minDays}} to {{maxDays}} days after payment.',
  },
  readAsSeason: {
    ja: '{{fromMonth}}月〜{{toMonth}}月として扱います。',
    en: 'Taken as months {{fromMonth}} to {{toMonth}}.',
  },
  readAsPreOrder: {
    ja: '{{fromYear}}年以降の{{fromMonth}}月〜{{toMonth}}月として扱います。',
    en: 'Taken as months {{fromMonth}} to {{toMonth}}, from {{fromYear}}.',
  },

  pictures: { ja: '画像', en: 'Pictures' },
  picturesLead: {
    ja: '{{max}}枚まで。1枚目が一覧に表示されます。',
    en: 'Up to {{max}}. Lists show the first.',
  },
  addPicture: { ja: '画像を追加', en: 'Add a picture' },
  pictureHint: { ja: 'JPEG・PNG・WebP、10MBまで', en: 'JPEG, PNG or WebP, up to 10 MB' },
  uploading: { ja: '画像を送信しています', en: 'Sending the picture' },
  stillUploading: {
    ja: '画像の送信が終わってから、もう一度保存してください。',
    en: 'A picture is still being sent. Save again once it shows.',
  },
  picture: { ja: '画像{{number}}', en: 'Picture {{number}}' },
  moveEarlier: { ja: '画像{{number}}を前へ', en: 'Move picture {{number}} earlier' },
  removePicture: { ja: '画像{{number}}を削除', en: 'Remove picture {{number}}' },

  import: { ja: 'CSVで取り込む', en: 'Import CSV' },
  importTitle: { ja: '返礼品のCSV取り込み', en: 'Import gifts' },
  importLead: {
    ja: '返礼品コードが登録済みなら更新し、なければ新しく登録します。',
    en: 'A row changes the gift with its SKU, or adds one if there is none.',
  },
  template: { ja: 'ひな形をダウンロード', en: 'Download a template' },
  change: { ja: '処理', en: 'Change' },
  columns: { ja: 'ファイルの列', en: "The file's columns" },
  requiredColumns: { ja: '必須', en: 'Required' },
  optionalColumns: { ja: '任意', en: 'Optional' },
  optionalRule: {
    ja: 'ファイルにない列は変更されません。',
    en: 'A column that the file lacks is left as it is.',
  },
  stockRule: {
    ja: '空欄は無制限です。前回取り込んだ数と同じ場合は、その後の寄付で減った在庫を元に戻しません。',
    en: 'Blank is unlimited. The same number as in the last import does not bring back what has been taken since.',
  },
});
