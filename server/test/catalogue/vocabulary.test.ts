import { categories, prefectures } from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { municipalityPlaces } from '../../src/subjects/catalogue/places';
import { foods } from '../../src/subjects/catalogue/search/foods';
import { termsOfGift } from '../../src/subjects/catalogue/search/giftTerms';
import { demandsOf } from '../../src/subjects/catalogue/search/keywords';
import {
  foodSenses,
  foodTags,
  municipalityReadings,
  tagFor,
} from '../../src/subjects/catalogue/search/vocabulary';

const rows = categories.flatMap((category) => foods[category].map((food) => [category, ...food]));

function finds(q, gift, place = municipalityPlaces[0]) {
  const { tags, words } = termsOfGift(gift, place);
  return demandsOf(q).every((demand) => (typeof demand === 'number' ? tags : words).includes(demand));
}

test("each of a food's names finds a title with any of its spellings, and so does its parent", () => {
  const misses = rows.flatMap(([category, english, japanese, kindOf]) => {
    const spellings = japanese.replaceAll('?', '').split(' ');
    const keywords = [...english.split(', '), ...spellings, ...(kindOf ? [kindOf] : [])];
    return spellings.flatMap((title) =>
      keywords.filter((q) => !finds(q, { title, category })).map((q) => `${q} → ${title}`),
    );
  });
  expect(misses).toEqual([]);
});

test.each([
  ['シャインマスカット', 'シャイン・マスカット 2房', 'fruit', true],
  ['黒毛和牛', 'A5 黒毛　和牛 切り落とし', 'meat', true],
  ['牛タン', '厚切り 牛 タン', 'meat', true],
  ['和牛', '仙台 牛タン', 'meat', false],
  ['カレー', 'スイカ レーズン', 'other', false],
  ['伊勢海老', '伊勢 えびせんべい', 'other', false],
])('%s in a title with a gap, %s (%s), is found: %s', (q, title, category, found) => {
  expect(finds(q, { title, category })).toBe(found);
});

test('仙台牛タン is beef tongue from Sendai, and not Sendai beef', () => {
  const tongue = { title: '仙台牛タン 厚切り', category: 'meat' };
  const keywords = ['仙台牛タン', '牛タン', '仙台', '牛肉', '仙台牛', '和牛'];
  expect(keywords.filter((q) => finds(q, tongue))).toEqual(['仙台牛タン', '牛タン', '仙台', '牛肉']);
  expect(finds('仙台牛タン', { title: '仙台名物 牛たん', category: 'meat' })).toBe(true);
});

test('every municipality finds its gifts by its name, alone or after its prefecture', () => {
  const gift = { title: '品', category: 'other' };
  const misses = municipalityPlaces.flatMap((place) =>
    [place.name, place.name.slice(0, -1), place.prefecture + place.name, place.reading].filter(
      (q) => !finds(q, gift, place),
    ),
  );
  expect(misses).toEqual([]);
});

test('no two tags collide', () => {
  const tags = [
    tagFor.anyGift,
    ...categories.map(tagFor.category),
    ...prefectures.map(tagFor.prefecture),
    ...municipalityPlaces.map(({ code }) => tagFor.municipality(code)),
    ...[...municipalityReadings].map(tagFor.reading),
    ...[...new Set([...foodSenses.values()].map((senses) => senses.map(({ id }) => id).join()))].map((ids) =>
      tagFor.foods(ids.split(',')),
    ),
  ];
  expect(new Set(tags).size).toBe(tags.length);
});

test('a food is a kind only of foods in the table', () => {
  expect(rows.filter(([, , , kindOf]) => kindOf && !foodTags.has(kindOf))).toEqual([]);
});
