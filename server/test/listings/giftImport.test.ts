import { randomUUID } from 'node:crypto';
import {
  importGifts,
  listGifts,
  listManagedGifts,
  MAX_GIFT_IMPORT_ROWS,
  updateGift,
} from '@hometown-tax/contract';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { createGift } from '../support/catalogue';
import { useServer } from '../support/server';

const server = useServer();

const HEADER = 'sku,municipalityCode,title,category,description,donationAmount,stock,shipWindow';
const newSku = () => `T-${randomUUID().slice(0, 8)}`;
const line = (
  sku,
  { code = '012190', title = 'ホタテ 1kg', category = 'seafood', amount = '12000', stock = '10' } = {},
) => [sku, code, title, category, '説明', amount, stock, '入金後2週間'].join();
const fileOf = (...lines) => [HEADER, ...lines].join('\n');
const send = (body, query = {}, headers = {}) => server.operator.call(importGifts, { body, query, headers });
const giftWith = async (sku) =>
  (await server.operator.call(listManagedGifts, { query: { q: sku } })).items[0];

test('a dry run previews what the import then does, and changes nothing', async () => {
  const sku = newSku();
  const file = fileOf(line(sku, { title: '幻の蝦夷鮑' }), line(newSku(), { amount: 'abc' }));
  const preview = await send(file, { dryRun: true });
  expect(preview.preview).toEqual([
    { row: 2, cells: ['New', sku, 'Monbetsu, Hokkaido', '幻の蝦夷鮑', '¥12,000', '10'] },
  ]);
  expect(await giftWith(sku)).toBeUndefined();

  expect(await send(file)).toEqual(preview);
  const { items } = await server.guest.call(listGifts, { query: { q: '蝦夷鮑' } });
  expect(items).toMatchObject([{ title: '幻の蝦夷鮑', donationAmount: 12_000, stock: 10 }]);
});

test('a row changes the gift with its sku, and leaves alone the columns that the file lacks', async () => {
  const sku = newSku();
  const { id } = await createGift(server, {
    sku,
    supplier: '北海水産',
    temperature: 'frozen',
    active: false,
  });
  expect(await send(fileOf(line(sku, { amount: '15000' })))).toMatchObject({ applied: 1, skipped: 0 });
  expect(await giftWith(sku)).toMatchObject({
    id,
    donationAmount: 15_000,
    supplier: '北海水産',
    temperature: 'frozen',
    active: false,
  });
});

test('importing a file again changes nothing, even once stock has been taken', async () => {
  const sku = newSku();
  await send(fileOf(line(sku)));
  await server.operator.call(updateGift, { params: await giftWith(sku), body: { stock: 7 } });

  expect(await send(fileOf(line(sku)))).toMatchObject({ applied: 0, skipped: 1, errors: [] });
  await send(fileOf(line(sku, { amount: '13000' })));
  expect(await giftWith(sku)).toMatchObject({ donationAmount: 13_000, stock: 7 });

  await send(fileOf(line(sku, { stock: '20' })));
  expect((await giftWith(sku)).stock).toBe(20);
  await send(fileOf(line(sku, { stock: '' })));
  expect((await giftWith(sku)).stock).toBeNull();
  expect(await send(fileOf(line(sku, { stock: '無制限' })))).toMatchObject({ applied: 0, skipped: 1 });
});

test('a sheet saved by Japanese Excel reads as a clean file does', async () => {
  const sku = newSku();
  const sheet = [
    '返礼品一覧（1月）',
    '',
    '商品コード\t団体コード\t商品名\tカテゴリー\t寄附金額\t在庫\t発送時期\t温度帯\tお届け回数\t公開',
    `${sku}\t62014\t山形牛　すき焼き用\tお肉\t"￥１２，０００"\t1,200\t9月～10月\t冷凍\t３回\tTRUE`,
    '\t\t\t',
  ].join('\r\n');
  expect(await send(iconv.encode(sheet, 'cp932'))).toMatchObject({ applied: 1, errors: [] });
  expect(await giftWith(sku)).toMatchObject({
    municipality: { name: '山形市' },
    title: '山形牛　すき焼き用',
    category: 'meat',
    donationAmount: 12_000,
    stock: 1200,
    window: { kind: 'season', fromMonth: 9, toMonth: 10 },
    temperature: 'frozen',
    parcelCount: 3,
    active: true,
  });
});

test('each bad row is named with its row and cause, and the good ones apply', async () => {
  const [good, theirs] = [newSku(), newSku()];
  const { title } = await createGift(server, { sku: theirs, municipalityCode: '452025' });
  const report = await send(
    fileOf(
      line(good),
      '',
      line(newSku(), { code: '999999' }),
      line(newSku(), { code: '12238' }),
      line(newSku(), { category: 'toys' }),
      line(newSku(), { amount: '99.5', stock: '-1' }),
      line('4.90123E+12'),
      line(''),
      line(good, { stock: '3' }),
      line(good),
      line(theirs, { title: '別の品' }),
      `${line(newSku())},extra`,
    ),
  );
  expect(report).toMatchObject({ applied: 1, skipped: 1 });
  expect(report.errors.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      /^4 municipalityCode: No municipality has the code "999999"/,
      /^5 municipalityCode: .*Nemuro \(012238\) or Isumi \(122386\)/,
      /^6 category: Write one of: rice, meat/,
      /^7 donationAmount: "99.5" .*\nstock: Enter 0 or more/,
      /^8 sku: Excel/,
      /^9 sku: This is required/,
      /^10 sku: Row 2 /,
      /^12 sku: A gift of Miyakonojo/,
      /^13 This row has more cells/,
    ].map((cause) => expect.stringMatching(cause)),
  );
  expect((await giftWith(good)).stock).toBe(10);
  expect((await giftWith(theirs)).title).toBe(title);
});

test('causes come in Japanese when asked', async () => {
  const { errors } = await send(fileOf(line(newSku(), { title: '' })), {}, { 'accept-language': 'ja' });
  expect(errors).toEqual([{ row: 2, message: '返礼品名: 入力してください。' }]);
});

test('a file that lacks a column, or has too many rows, is refused whole', async () => {
  const sku = newSku();
  const refusalOf = (body) => server.operator.refusal(importGifts, { body });
  expect((await refusalOf(`sku,title\n${sku},米`)).message).toContain('municipalityCode');
  const tooLong = [HEADER, ...Array(MAX_GIFT_IMPORT_ROWS + 1).fill(line(sku))].join('\n');
  expect((await refusalOf(tooLong)).message).toContain('50,000');
  expect(await giftWith(sku)).toBeUndefined();
});

test('two imports of one long file at once add each gift once', async () => {
  const file = fileOf(...Array.from({ length: 600 }, () => line(newSku())));
  const [first, second] = await Promise.all([send(file), send(file)]);
  expect([first.applied + second.applied, first.skipped + second.skipped]).toEqual([600, 600]);
});
