import {
  carrierNames,
  carriers,
  parcelStatusNames,
  shipmentStatuses,
  type Carrier,
  type ShipmentStatus,
} from '@hometown-tax/contract';

/** What Yamato, Sagawa and Japan Post call each status. No word means two things, so they share a table. */
const carrierWords: Record<ShipmentStatus, readonly string[]> = {
  preparing: ['出荷指示', '伝票番号未登録', '該当なし', '引受予定', '準備中', '出荷準備中'],
  shipped: ['荷物受付', '発送済み', '集荷', '引受', '発送', '発送済', '出荷済み', '出荷済'],
  in_transit: [
    '輸送中',
    '作業店通過',
    '配達店到着',
    '転送',
    '依頼受付（再配達）',
    '中継',
    '通過',
    '到着',
    '配送中',
  ],
  held: ['保管中', '保管中（ご指定店）', '配達日・時間帯指定（保管中）', '保管'],
  out_for_delivery: ['配達中', '持ち出し中'],
  absent: ['持戻（ご不在）', '持戻（休業）', 'ご不在', '不在', '持戻り', 'ご不在のため持ち戻り'],
  problem: ['調査中', '持戻（住所不明）', '持戻（転居）', '受取辞退'],
  // 返品完了 and 「配達完了 返還完了」 are deliveries to the sender.
  returned: ['返品', '返品完了', '配達完了 返還完了', '返還完了', '返送', '差出人に返送', '差出人に返送済み'],
  delivered: [
    '配達完了',
    '配達完了（宅配ボックス）',
    '投函完了',
    'お客様引渡完了',
    'お届け先にお届け済み',
    '窓口でお渡し',
    '配達済み',
  ],
};

const otherCarrierNames: Record<Carrier, readonly string[]> = {
  yamato: ['ヤマト', 'クロネコヤマト', '宅急便'],
  sagawa: ['佐川'],
  japan_post: ['ゆうパック', '郵便局'],
  other: ['その他'],
};

const folded = (word: string): string =>
  word
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');

interface StatusWord {
  status: ShipmentStatus;
  /** In the table's spelling; null for our own names. */
  carrierWord: string | null;
}

const statusByWord = new Map(
  shipmentStatuses.flatMap((status): [string, StatusWord][] => [
    ...[status, ...Object.values(parcelStatusNames[status])].map((name): [string, StatusWord] => [
      folded(name),
      { status, carrierWord: null },
    ]),
    ...carrierWords[status].map((word): [string, StatusWord] => [
      folded(word),
      { status, carrierWord: word },
    ]),
  ]),
);

const carrierByName = new Map(
  carriers.flatMap((carrier) =>
    [carrier, ...Object.values(carrierNames[carrier]), ...otherCarrierNames[carrier]].map(
      (name) => [folded(name), carrier] as const,
    ),
  ),
);

export const statusNamed = (word: string): StatusWord | undefined => statusByWord.get(folded(word));

export const carrierNamed = (name: string): Carrier | undefined => carrierByName.get(folded(name));
