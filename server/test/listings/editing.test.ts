import { randomUUID } from 'node:crypto';
import {
  getGift,
  getManagedGift,
  getPicture,
  listGifts,
  listManagedGifts,
  listManagedMunicipalities,
  updateGift,
  updateMunicipality,
  uploadPicture,
} from '@hometown-tax/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createGift } from '../support/catalogue';
import { useServer } from '../support/server';

const server = useServer();

const idsOf = ({ items }) => items.map(({ id }) => id);
const donorsFind = async (q) => idsOf(await server.guest.call(listGifts, { query: { q } }));
const operatorsFind = async (query) => idsOf(await server.operator.call(listManagedGifts, { query }));
const change = ({ id }, body) => server.operator.call(updateGift, { params: { id }, body });

test('a change touches only what is sent, and the search follows it', async () => {
  const gift = await createGift(server, { title: '紅芋タルト', stock: 5, sku: 'TART-1' });
  expect(await change(gift, { title: '黒糖カステラ' })).toMatchObject({
    stock: 5,
    sku: 'TART-1',
    donationAmount: 10_000,
  });
  expect(await donorsFind('カステラ')).toEqual([gift.id]);
  expect(await donorsFind('タルト')).toEqual([]);
});

test('operators find withdrawn and sold-out gifts, by title or sku', async () => {
  const withdrawn = await createGift(server, { title: '琉球ガラス 青', sku: 'GLASS-1' });
  const soldOut = await createGift(server, { title: '琉球ガラス 赤', stock: 0 });
  await change(withdrawn, { active: false });

  expect(await donorsFind('琉球ガラス')).toEqual([soldOut.id]);
  expect(await operatorsFind({ q: 'がらす', only: 'withdrawn' })).toEqual([withdrawn.id]);
  expect(await operatorsFind({ q: 'がらす', only: 'sold_out' })).toEqual([soldOut.id]);
  expect(await operatorsFind({ q: 'ＧＬＡＳＳ－１' })).toEqual([withdrawn.id]);
});

test("a municipality's gifts page without a repeat or a gap", async () => {
  const query = { municipalityCode: '062014' };
  const made = await Promise.all(Array.from({ length: 25 }, () => createGift(server, query)));
  const first = await server.operator.call(listManagedGifts, { query });
  const rest = await operatorsFind({ ...query, page: first.nextPage });
  expect([...idsOf(first), ...rest].sort()).toEqual(idsOf({ items: made }).sort());
});

test('a bad change names its field and saves nothing', async () => {
  await createGift(server, { sku: 'TAKEN' });
  const { id, title } = await createGift(server);
  const refusalOf = (body) =>
    server.operator.refusal(updateGift, { params: { id }, body: { title: '変更', ...body } });
  expect(await refusalOf({ sku: 'TAKEN' })).toMatchObject({ status: 409, field: 'sku' });
  expect(await refusalOf({ stock: -1 })).toMatchObject({ status: 400, field: 'stock' });
  expect(await refusalOf({ pictures: ['never-uploaded'] })).toMatchObject({ field: 'pictures' });
  expect((await server.operator.call(getManagedGift, { params: { id } })).title).toBe(title);
  expect((await server.operator.refusal(getManagedGift, { params: { id: randomUUID() } })).status).toBe(404);
});

test('an uploaded picture is shown on its gift, and a file that is no picture is refused', async () => {
  const headers = { 'content-type': 'image/png' };
  const body = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const { id } = await server.operator.call(uploadPicture, { body, headers });
  const gift = await change(await createGift(server), { pictures: [id] });

  expect((await server.guest.call(getGift, { params: gift })).images).toEqual([`/pictures/detail/${id}`]);
  const served = await server.guest.call(getPicture, { params: { size: 'detail', id } });
  expect(await sharp(served).metadata()).toMatchObject({ format: 'webp', width: 800 });
  expect((await server.operator.refusal(uploadPicture, { body: 'words', headers })).code).toBe(
    'unreadable_picture',
  );
});

test('a suspended municipality leaves the search until it is resumed', async () => {
  const params = { code: '272132' };
  const gift = await createGift(server, { municipalityCode: params.code, title: '泉州タオル' });
  await server.operator.call(updateMunicipality, { params, body: { suspended: true } });

  expect(await donorsFind('泉州タオル')).toEqual([]);
  expect((await server.guest.call(getGift, { params: gift })).availability).toBe('closed');
  const suspended = await server.operator.call(listManagedMunicipalities, { query: { suspended: true } });
  expect(suspended.items).toMatchObject([{ name: '泉佐野市' }]);

  await server.operator.call(updateMunicipality, { params, body: { suspended: false } });
  expect(await donorsFind('泉州タオル')).toEqual([gift.id]);
});

test('a one-stop address and link are kept, and only an https link is taken', async () => {
  const params = { code: '012238' };
  const body = { oneStopAddress: '〒087-8711\n根室市役所', oneStopUrl: 'https://example.com/one-stop' };
  await server.operator.call(updateMunicipality, { params, body });
  for (const oneStopUrl of ['javascript:alert(1)', 'http://example.com', 'example.com']) {
    expect((await server.operator.refusal(updateMunicipality, { params, body: { oneStopUrl } })).field).toBe(
      'oneStopUrl',
    );
  }
  expect(
    (await server.operator.call(listManagedMunicipalities, { query: { q: 'ねむろ' } })).items,
  ).toMatchObject([body]);
});
