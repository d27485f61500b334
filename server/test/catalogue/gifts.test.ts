import { createGift as createGiftEndpoint, getGift, getPicture, listGifts } from '@hometown-tax/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { saveGifts } from '../../src/subjects/catalogue/saveGifts';
import { prepareSearch } from '../../src/subjects/catalogue/search/upkeep';
import { createGift, GIFT_FIELDS } from '../support/catalogue';
import { useServer } from '../support/server';

const server = useServer();
const save = (entries) => server.services.transaction((tx) => saveGifts(server.services, tx, entries));
const search = async (q) => (await server.guest.call(listGifts, { query: { q } })).items;
const read = ({ id }) => server.guest.call(getGift, { params: { id } });

test('a gift made from the required fields is active, and a guest reads it', async () => {
  const gift = await createGift(server, { shipWindow: '9月〜10月に順次発送' });
  expect(gift).toMatchObject({
    active: true,
    availability: 'available',
    stock: null,
    images: [],
    demo: false,
    window: { kind: 'season', fromMonth: 9, toMonth: 10 },
    municipality: { code: '012190', name: '紋別市', nameEn: 'Monbetsu', prefecture: '北海道' },
  });
  expect(await read(gift)).toEqual(gift);
});

test.each([
  ['title', ' '],
  ['category', 'sweets'],
  ['donationAmount', 0],
  ['donationAmount', 10.5],
  ['stock', -1],
  ['municipalityCode', '999999'],
  ['pictures', ['never-uploaded']],
])('a bad %s is refused by name', async (field, value) => {
  const refusal = await server.operator.refusal(createGiftEndpoint, {
    body: { ...GIFT_FIELDS, [field]: value },
  });
  expect(refusal.field).toBe(field);
  expect(refusal.status).toBeLessThan(500);
});

test('two gifts cannot share a SKU', async () => {
  await createGift(server, { sku: 'A-1' });
  const body = { ...GIFT_FIELDS, sku: 'Ａ-１' };
  expect(await server.operator.refusal(createGiftEndpoint, { body })).toMatchObject({
    status: 409,
    field: 'sku',
  });
});

test.each(['00000000-0000-4000-8000-000000000000', 'nonsense'])(
  'the unknown gift %s is a 404',
  async (id) => {
    expect(await server.guest.refusal(getGift, { params: { id } })).toMatchObject({ status: 404 });
  },
);

test('a sold-out gift is listed as such, and a withdrawn one is not listed', async () => {
  const gift = await createGift(server, { title: '完売の壺', stock: 0 });
  expect(await search('壺')).toMatchObject([{ availability: 'sold_out' }]);
  await save([{ id: gift.id, active: false }]);
  expect(await search('壺')).toEqual([]);
  expect(await read(gift)).toMatchObject({ availability: 'closed' });
});

test('a change keeps the fields that it leaves out, and search follows it', async () => {
  const window = { kind: 'days', minDays: 1, maxDays: 2 };
  const gift = await createGift(server, { title: '備前の皿', stock: 5, window });
  await save([{ id: gift.id, title: '有田の鉢', stock: undefined, shipWindow: gift.shipWindow }]);
  expect(await read(gift)).toMatchObject({ title: '有田の鉢', stock: 5, window });
  expect([await search('皿'), await search('鉢')]).toMatchObject([[], [{ id: gift.id }]]);
});

test('a start after the word lists changed brings stored tags up to date', async () => {
  const gift = await createGift(server, { title: '鰻の蒲焼' });
  await server.query("update gift_search set tags = '{}'");
  await server.query('update search_vocabulary set fingerprint = 0');
  expect(await search('eel')).toEqual([]);
  await prepareSearch(server.services);
  await server.catchUp();
  expect(await search('eel')).toMatchObject([{ id: gift.id }]);
});

test('a picture is served at list size in lists and larger in the detail, cached for good', async () => {
  const photo = await sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'red' } })
    .withExif({ IFD0: { Artist: 'someone' } })
    .jpeg()
    .toBuffer();
  const gift = await createGift(server, {
    title: '写真の箸',
    pictures: [await server.services.pictures.add(photo)],
  });
  const [listed] = await search('箸');
  for (const [url, width] of [
    [listed.images[0], 400],
    [gift.images[0], 1080],
  ]) {
    const reply = await server.app.inject(url);
    expect(reply.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': expect.stringContaining('immutable'),
    });
    const { exif, ...picture } = await sharp(reply.rawPayload).metadata();
    expect([picture.width, exif]).toEqual([width, undefined]);
  }
});

test.each(['plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
  '%s is no picture',
  async (text) => {
    await expect(server.services.pictures.add(Buffer.from(text))).rejects.toMatchObject({
      code: 'unreadable_picture',
    });
  },
);

test.each(['missing', '../keys', 'demo-scallop-24', 'demo-constructor-1'])(
  'the picture %s is a 404 that is not cached',
  async (id) => {
    const reply = await server.guest.send(getPicture, { params: { size: 'list', id } });
    expect(reply).toMatchObject({ status: 404, headers: { 'cache-control': 'no-store' } });
  },
);
