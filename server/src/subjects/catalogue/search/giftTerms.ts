import type { Category } from '@hometown-tax/contract';
import type { Place } from '../places';
import { fold, singulars } from './fold';
import { quantitiesIn } from './quantities';
import {
  foodSenses,
  foodSpellings,
  foodTags,
  lookalikeWords,
  municipalityReadings,
  readingsOf,
  tagFor,
} from './vocabulary';
import { wordFinder, type Occurrence } from './wordFinder';

export interface GiftTerms {
  /** The folded title, prefecture and municipality, searched by substring. */
  words: string;
  tags: number[];
}

// An index row holds at most 2,704 bytes, and NFKC can turn one character into eighteen.
const MAX_TITLE_UNITS = 400;
const MAX_TAGS = 200;

/** シャイン マスカット and 牛 タン. A shorter half would join strangers, as 仙台 牛 in 仙台 牛タン. */
const splitInTwo = (spelling: string): string[] =>
  [...spelling]
    .map((_, index) => `${spelling.slice(0, index)} ${spelling.slice(index)}`)
    .filter((split) => /^(\p{sc=Han}|\S{2,}) \S{2,}$/u.test(split));

const findLookalikes = wordFinder(lookalikeWords);
const findFoods = wordFinder(foodSpellings);
const findSplitFoods = wordFinder([...foodSpellings].flatMap(splitInTwo));
const findReadings = wordFinder([...municipalityReadings].filter((reading) => !/^[a-z]/.test(reading)));

const isInside = (inner: Occurrence, outer: Occurrence): boolean =>
  outer.start <= inner.start && inner.end <= outer.end && outer.word !== inner.word;

/** Latin words count whole, so that "champagne" holds no ham. Two in a row may be one name. */
function latinWordsOf(title: string): string[] {
  const words = title.match(/[a-z]+/g) ?? [];
  return words.flatMap((word, index) => [...singulars(word), word + (words[index + 1] ?? '')]);
}

/** いか塩辛 is squid in any category. もも肉 is no peach, since もも has another sense. */
const standsAlone = ({ word, start, end }: Occurrence, title: string): boolean =>
  foodSenses.get(word)?.length === 1 &&
  (title[start - 1] ?? ' ') === ' ' &&
  !/[ぁ-んー]/.test(title.charAt(end));

function foodTagsOf(title: string, category: Category): number[] {
  const misleading = findLookalikes(title);
  const spelled = findFoods(title)
    .filter((food) => !misleading.some((word) => isInside(food, word)))
    .flatMap((food) =>
      (foodSenses.get(food.word) ?? []).filter(
        ({ onlyIn = category }) => onlyIn === category || standsAlone(food, title),
      ),
    );
  const split = findSplitFoods(title)
    .flatMap(({ word }) => foodSenses.get(word.replace(' ', '')) ?? [])
    .filter((sense) => sense.category === category);
  const inEnglish = latinWordsOf(title).flatMap((word) => foodSenses.get(word) ?? []);
  return [...spelled, ...split, ...inEnglish].flatMap(({ id }) => foodTags.get(id) ?? []);
}

/** さくら is a city and a flower, so a title that spells a reading gets that reading's tag too. */
const readingsIn = (title: string): string[] => [
  ...findReadings(title).map(({ word }) => word),
  ...latinWordsOf(title).filter((word) => municipalityReadings.has(word)),
];

export function termsOfGift(gift: { title: string; category: Category }, place: Place): GiftTerms {
  const title = [...fold(gift.title)].slice(0, MAX_TITLE_UNITS).join('');
  const tags = new Set([
    tagFor.anyGift,
    tagFor.category(gift.category),
    tagFor.prefecture(place.prefecture),
    tagFor.municipality(place.code),
    ...readingsOf(place).map(tagFor.reading),
    ...foodTagsOf(title, gift.category),
    ...quantitiesIn(title).map(({ quantity }) => tagFor.quantity(quantity)),
    ...readingsIn(title).map(tagFor.reading),
  ]);
  return { words: `${title} ${fold(place.prefecture + place.name)}`, tags: [...tags].slice(0, MAX_TAGS) };
}
