import type { Wording } from '../core';

/** The name of each field, in the console's form and as a CSV file's header. The key is a header too. */
export const giftColumnNames = {
  sku: { ja: '返礼品コード', en: 'SKU' },
  municipalityCode: { ja: '自治体コード', en: 'Municipality code' },
  title: { ja: '返礼品名', en: 'Title' },
  category: { ja: 'カテゴリ', en: 'Category' },
  description: { ja: '説明', en: 'Description' },
  donationAmount: { ja: '寄付金額', en: 'Donation amount' },
  stock: { ja: '在庫数', en: 'Stock' },
  shipWindow: { ja: '発送時期', en: 'Ship window' },
  contents: { ja: '内容量', en: 'Contents' },
  temperature: { ja: '温度帯', en: 'Temperature' },
  parcelCount: { ja: 'お届け回数', en: 'Parcel count' },
  supplier: { ja: '事業者', en: 'Supplier' },
  active: { ja: '公開', en: 'Active' },
} satisfies Record<string, Wording>;

export type GiftColumn = keyof typeof giftColumnNames;

export const requiredGiftColumns = [
  'sku',
  'municipalityCode',
  'title',
  'category',
  'donationAmount',
  'shipWindow',
] as const satisfies GiftColumn[];
