import { fold, singulars } from './fold';
import { quantitiesIn, withQuantitiesApart } from './quantities';
import {
  categoryOfWord,
  foodSenses,
  foodSpellings,
  lookalikeWords,
  municipalityReadings,
  offerWords,
  placeNames,
  prefectureOfReading,
  tagFor,
  tagOfSenses,
} from './vocabulary';
import { wordFinder } from './wordFinder';

/** What a gift must have: a tag, or a piece of text in its title or place. */
export type Demand = number | string;

const isUnambiguous = (spelling: string): boolean =>
  foodSenses.get(spelling)?.every(({ onlyIn }) => onlyIn === undefined) ?? false;

const findParts = wordFinder([
  ...[...foodSpellings].filter((spelling) => isUnambiguous(spelling) || /^\p{sc=Han}$/u.test(spelling)),
  ...placeNames,
  ...lookalikeWords,
]);

const offerWord = new RegExp(`(?:(?<![ぁ-ん])の)?(${offerWords.join('|')})(?:の(?![ぁ-ん]))?`, 'g');

const isFoodName = (words: string[]): boolean =>
  foodSenses.has(words.join(' ')) ||
  (/^[a-z]/.test(words.join('')) && singulars(words.join('')).some((word) => foodSenses.has(word)));

function foodOrCategory(word: string): Demand | undefined {
  const category = categoryOfWord.get(word);
  if (category) return tagFor.category(category);
  const senses = foodSenses.get(word);
  return senses && tagOfSenses(senses);
}

function knownWord(word: string): Demand | undefined {
  const [amount] = quantitiesIn(word);
  if (amount?.written === word) return tagFor.quantity(amount.quantity);
  return (
    foodOrCategory(word) ??
    prefectureOfReading.get(word) ??
    (municipalityReadings.has(word) ? tagFor.reading(word) : undefined) ??
    singulars(word)
      .map(foodOrCategory)
      .find((demand) => demand !== undefined)
  );
}

/**
 * The text between known parts. A category's name is the category after a place (新潟県産米) or before one of
 * its own foods (お肉切り落とし). Beside another food it is part of a name (米焼酎).
 */
function partOfCompound(part: string, afterPlace: boolean, nextWord = ''): Demand[] {
  const word = afterPlace ? part.replace(/^産?の?/, '') : part.replace(/^の(?![ぁ-ん])|(?<![ぁ-ん])の$/g, '');
  if (word === '') return [];
  const namesNextKind = foodSenses
    .get(nextWord)
    ?.some(({ category }) => category === categoryOfWord.get(word));
  return [(afterPlace || namesNextKind || isUnambiguous(word) ? foodOrCategory(word) : undefined) ?? word];
}

/** Japanese is often typed without spaces: 北海道産帆立貝柱 asks for 北海道, scallop and 貝柱. */
function compound(word: string): Demand[] {
  const demands: Demand[] = [];
  let position = 0;
  let afterPlace = false;
  for (const part of findParts(word)) {
    // One kanji is a food where it starts a word (鮭切り身), and seldom further in (水蛸).
    if (part.start < position || (part.word.length === 1 && part.start > position && !afterPlace)) continue;
    demands.push(...partOfCompound(word.slice(position, part.start), afterPlace, part.word));
    demands.push(foodOrCategory(part.word) ?? part.word);
    position = part.end;
    afterPlace = placeNames.has(part.word);
  }
  if (position === 0) return [word];
  return [...demands, ...partOfCompound(word.slice(position), afterPlace)];
}

/** Everything that the typed keywords ask for. A gift must meet all of it. */
export function demandsOf(keywords: string): Demand[] {
  const words = withQuantitiesApart(fold(keywords)).replace(offerWord, ' $1 ').split(' ').filter(Boolean);
  const demands: Demand[] = [];
  while (words.length > 0) {
    // "sea urchin" and ラ・フランス are one name each.
    const span = [3, 2].find((count) => count <= words.length && isFoodName(words.slice(0, count))) ?? 1;
    const taken = words.splice(0, span);
    const word = taken.join(' ');
    const known = knownWord(word) ?? knownWord(taken.join(''));
    demands.push(...(known === undefined ? compound(word) : [known]));
  }
  return [...new Set(demands)];
}
