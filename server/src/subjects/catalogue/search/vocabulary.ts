import { categories, type Category, type Prefecture } from '@hometown-tax/contract';
import { bareReading, municipalityPlaces, prefecturePlaces, type Place } from '../places';
import { fold } from './fold';
import { categoryWords, foods, lookalikes, offers } from './foods';
import { hashOf } from './hash';

/** A tag is one exact fact about a gift. Filters and known words both become tags. */
export const tagFor = {
  anyGift: hashOf('gift'),
  category: (category: Category): number => hashOf(`category ${category}`),
  prefecture: (prefecture: Prefecture): number => hashOf(`prefecture ${prefecture}`),
  municipality: (code: string): number => hashOf(`municipality ${code}`),
  reading: (reading: string): number => hashOf(`reading ${reading}`),
  quantity: (quantity: string): number => hashOf(`quantity ${quantity}`),
  foods: (ids: string[]): number => hashOf(`food ${ids.join(' or ')}`),
};

interface FoodSense {
  id: string;
  category: Category;
  /** Set when the spelling means this food in one category only. */
  onlyIn?: Category;
}

const foldAndJoin = (name: string): string => fold(name).replaceAll(' ', '');
const japaneseSpellings = new Set<string>();
const parents = new Map<string, string | undefined>();

/** Every folded spelling of a food, with the foods that it can mean. */
export const foodSenses = new Map<string, FoodSense[]>();

for (const category of categories) {
  for (const [english, spellings, kindOf] of foods[category]) {
    const names = english.split(', ');
    const id = names[0] ?? english;
    parents.set(id, kindOf);
    for (const spelling of [...names, ...spellings.split(' ')]) {
      const sense = spelling.endsWith('?') ? { id, category, onlyIn: category } : { id, category };
      const isEnglish = names.includes(spelling);
      const folded = isEnglish ? foldAndJoin(spelling) : fold(spelling);
      foodSenses.set(folded, [...(foodSenses.get(folded) ?? []), sense]);
      if (!isEnglish) japaneseSpellings.add(folded);
    }
  }
}

export const tagOfSenses = (senses: FoodSense[]): number => tagFor.foods(senses.map(({ id }) => id));

/** The tags of every spelling that finds this food, or a food that it is a kind of. */
function tagsOfFood(id: string | undefined): number[] {
  if (id === undefined) return [];
  const finding = [...foodSenses.values()].filter((senses) => senses.some((sense) => sense.id === id));
  return [...new Set([...finding.map(tagOfSenses), ...tagsOfFood(parents.get(id))])];
}
export const foodTags = new Map([...parents.keys()].map((id) => [id, tagsOfFood(id)]));

export const categoryOfWord = new Map(
  categories.flatMap((category) => categoryWords[category].split(' ').map((word) => [fold(word), category])),
);

export const readingsOf = (place: Pick<Place, 'name' | 'nameEn' | 'reading'>): string[] =>
  [place.reading, bareReading(place), place.nameEn].map(foldAndJoin);

/** A prefecture's readings and English name lead to its name, which titles and places are searched for. */
export const prefectureOfReading = new Map(
  prefecturePlaces.flatMap((place) =>
    readingsOf(place).map((reading) => [reading, place.name.replace(/[都府県]$/, '')]),
  ),
);

/** A municipality's name counts without its suffix too, unless that is kana or one character. */
export const placeNames = new Set([
  ...municipalityPlaces
    .flatMap(({ name }) => (/^\p{sc=Han}.*\p{sc=Han}{2}$/u.test(name) ? [name, name.slice(0, -1)] : [name]))
    .map(fold),
  ...prefecturePlaces.map(({ name }) => fold(name)),
  ...prefectureOfReading.values(),
]);

export const municipalityReadings = new Set(municipalityPlaces.flatMap(readingsOf));

export const foodSpellings: ReadonlySet<string> = japaneseSpellings;
export const offerWords = offers.flatMap(([, spellings]) => spellings.split(' ').map(fold));
export const lookalikeWords: ReadonlySet<string> = new Set(lookalikes.map(fold));

/** Changes whenever the word lists do, which is when stored tags go stale. */
export const vocabularyFingerprint = hashOf(JSON.stringify([foods, lookalikes, municipalityPlaces]));
