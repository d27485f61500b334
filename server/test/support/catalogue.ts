import { createGift as createGiftEndpoint } from '@hometown-tax/contract';

/** 紋別市, 根室市, 山形市, 南魚沼市, 京都市, 泉佐野市, 都城市 and 八王子市. */
export const MUNICIPALITY_CODES = [
  '012190',
  '012238',
  '062014',
  '152269',
  '261009',
  '272132',
  '452025',
  '132012',
];

export const GIFT_FIELDS = {
  municipalityCode: MUNICIPALITY_CODES[0],
  title: 'ホタテ貝柱 1kg',
  category: 'seafood',
  description: 'オホーツク海のホタテです。',
  donationAmount: 10_000,
  stock: null,
  shipWindow: '入金確認後7〜14日で発送',
};

/** Lists a gift as the operator. */
export const createGift = (server, overrides = {}) =>
  server.operator.call(createGiftEndpoint, { body: { ...GIFT_FIELDS, ...overrides } });

/** Every item of a public list, page after page. */
export async function allPages(server, endpoint, query = {}) {
  const items = [];
  let page;
  do {
    const reply = await server.guest.call(endpoint, { query: { ...query, page } });
    items.push(...reply.items);
    page = reply.nextPage;
  } while (page);
  return items;
}
