import { categories, getGift, getPicture, giftFields, listGifts } from '@hometown-tax/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { generateGift } from '../../src/demo/gifts/giftGenerator';
import { demoPictureId, scenes } from '../../src/demo/pictures/scenes';
import { useServer } from '../support/server';

const server = useServer({ env: { DEMO_CATALOGUE: 'on' } });

test('the demo has 2,000 varied gifts from all over the country', async () => {
  const [counts] = await server.query(`
    select count(*) as gifts, count(distinct title) as titles, count(distinct prefecture) as prefectures
    from gifts join municipalities on municipalities.id = municipality_id where demo`);
  expect(counts).toMatchObject({ gifts: 2000, prefectures: 47 });
  expect(counts.titles).toBeGreaterThan(1800);
});

test.each(categories)('a demo gift of %s says that it is fictional', async (category) => {
  const { items } = await server.guest.call(listGifts, { query: { category } });
  const gift = await server.guest.call(getGift, { params: items[0] });
  expect(gift).toMatchObject({ demo: true, description: expect.stringContaining('架空') });
  expect(gift.images).toHaveLength(3);
});

test('every generated gift is one that an operator could enter', () => {
  for (let number = 0; number < 3000; number += 1)
    expect(giftFields.safeParse(generateGift(number)).error).toBeUndefined();
});

test('every scene can be drawn', async () => {
  for (const [index, scene] of Object.keys(scenes).entries()) {
    const picture = await server.guest.call(getPicture, {
      params: { size: 'list', id: demoPictureId(scene, index % 24) },
    });
    expect(await sharp(picture).metadata()).toMatchObject({ format: 'webp', width: 400 });
  }
}, 120_000);
