import { listGifts } from '@hometown-tax/contract';
import { beforeAll, expect, test } from 'vitest';
import { createGift, MUNICIPALITY_CODES } from '../support/catalogue';
import { useServer } from '../support/server';

const server = useServer();
const [MONBETSU, NEMURO, YAMAGATA, UONUMA, KYOTO, OSAKA, MIYAZAKI, TOKYO] = MUNICIPALITY_CODES;

const catalogue = {
  scallopKatakana: ['ホタテ貝柱　１ｋｇ', 'seafood', MONBETSU],
  scallopKanji: ['【訳あり】帆立 貝柱 500g', 'seafood', NEMURO],
  scallopHiragana: ['ほたての燻製', 'seafood', OSAKA],
  snowCrab: ['本ズワイガニ 脚', 'seafood', NEMURO],
  kingCrab: ['タラバ蟹 2肩', 'seafood', NEMURO],
  crabStick: ['かにかま 10本', 'seafood', OSAKA],
  urchin: ['生ウニ 100g', 'seafood', NEMURO],
  oyster: ['殻付き牡蠣', 'seafood', OSAKA],
  koshihikari: ['コシヒカリ 10kg', 'rice', UONUMA],
  newRice: ['新米 つや姫 5kg', 'rice', YAMAGATA],
  monthlyRice: ['【定期便】ゆめぴりか 15kg', 'rice', MONBETSU],
  salmon: ['定期便 銀鮭 切身 1.5kg 12本', 'seafood', NEMURO],
  sake: ['純米酒 720ml', 'other', UONUMA],
  shochu: ['米焼酎 ほのかに甘い', 'other', MIYAZAKI],
  yonezawa: ['米沢牛 すき焼き用', 'meat', YAMAGATA],
  wagyu: ['黒毛和牛 切り落とし 300〜400g', 'meat', MIYAZAKI],
  thigh: ['若鶏もも肉 骨なし', 'meat', MIYAZAKI],
  milk: ['牛乳 100% 6本', 'other', MONBETSU],
  strawberry: ['完熟苺', 'fruit', MIYAZAKI],
  amaou: ['あまおう 4パック', 'fruit', OSAKA],
  jam: ['イチゴジャム', 'other', OSAKA],
  peach: ['白桃 3kg', 'fruit', YAMAGATA],
  pear: ['ラ・フランス', 'fruit', YAMAGATA],
  persimmon: ['富有柿', 'fruit', OSAKA],
  squid: ['いか塩辛 1000g', 'other', OSAKA],
  tie: ['西陣織 ネクタイ', 'other', KYOTO],
  tokyoGlass: ['東京都産 切子 Champagne glass', 'other', TOKYO],
};
const nameByTitle = new Map(Object.entries(catalogue).map(([name, [title]]) => [title, name]));

beforeAll(async () => {
  for (const [title, category, municipalityCode] of Object.values(catalogue)) {
    await createGift(server, { title, category, municipalityCode });
  }
});

const scallops = 'scallopHiragana scallopKanji scallopKatakana';

test.each([
  ['ホタテ|ほたて|ﾎﾀﾃ|帆立|Scallops|ＳＣＡＬＬＯＰ', scallops],
  ['かに|蟹|カニ|crab', 'kingCrab snowCrab'],
  ['ズワイガニ|ずわい蟹|snow crab', 'snowCrab'],
  ['いちご|苺|strawberries', 'amaou jam strawberry'],
  ['苺ジャム|いちご ジャム', 'jam'],
  ['米|お米|コメ|rice|Rice', 'koshihikari monthlyRice newRice'],
  ['米10kg|米 １０キロ|新潟県産米|こしひかり|niigata rice', 'koshihikari'],
  ['純米|日本酒|sake 720', 'sake'],
  ['米焼酎', 'shochu'],
  ['米沢|米沢牛', 'yonezawa'],
  ['和牛|牛|牛肉|beef|wagyu', 'wagyu yonezawa'],
  ['毛和|切落し|お肉切り落とし|300～400g|宮崎 和牛', 'wagyu'],
  ['肉|meat', 'thigh wagyu yonezawa'],
  ['京都|京都府|京都市|きょうと|kyoto', 'tie'],
  ['東京|東京都|八王子|はちおうじ|hachioji|切子', 'tokyoGlass'],
  ['紋別　ホタテ|ほたて 1kg|monbetsu scallop|もんべつし ほたて', 'scallopKatakana'],
  ['北海道産ほたて貝柱|ホタテの貝柱|柱', 'scallopKanji scallopKatakana'],
  ['うに|雲丹|sea urchins', 'urchin'],
  ['いか|烏賊|000', 'squid'],
  ['1kg|1,000g|1000グラム', 'scallopKatakana squid'],
  ['5kg|米5キロ|5kgお米', 'newRice'],
  ['2本|2kg', ''],
  ['鮭切り身|鮭の切身|さけ きりみ|魚の切り身|鮭1.5kg×12本|海鮮定期便', 'salmon'],
  ['鶏もも肉|鶏 もも肉', 'thigh'],
  ['魚沼米|魚沼産コシヒカリ', 'koshihikari'],
  ['紋別産ホタテ', 'scallopKatakana'],
  ['お米定期便|定期便の米', 'monthlyRice'],
  ['かき', 'oyster persimmon'],
  ['柿', 'persimmon'],
  ['もも', 'peach thigh'],
  ['桃|peaches', 'peach'],
  ['なし|梨|ラ・フランス|ラフランス', 'pear'],
  ['100%|%', 'milk'],
  ['たい|鯛|ham|ホタテ 和牛|_|\\', ''],
])('%s finds: %s', async (spellings, names) => {
  for (const q of spellings.split('|')) {
    const { items } = await server.guest.call(listGifts, { query: { q } });
    expect(
      items
        .map(({ title }) => nameByTitle.get(title))
        .sort()
        .join(' '),
      q,
    ).toBe(names);
  }
});

test('a title that grows eighteenfold when folded can still be listed and found', async () => {
  const gift = await createGift(server, { title: `硯${'ﷺ㌔'.repeat(99)}` });
  expect((await server.guest.call(listGifts, { query: { q: '硯' } })).items).toMatchObject([{ id: gift.id }]);
});
