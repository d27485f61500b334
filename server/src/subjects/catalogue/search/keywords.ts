import { fold, singulars } from './fold';
import {
  categoryOfWord,
  foodSenses,
  foodSpellings,
  lookalikeWords,
  municipalityReadings,
  prefectureNames,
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
  ...[...foodSpellings].filter((spelling) => spelling.length > 1 && isUnambiguous(spelling)),
  ...prefectureNames,
  ...lookalikeWords,
]);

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
  return (
    foodOrCategory(word) ??
    prefectureOfReading.get(word) ??
    (municipalityReadings.has(word) ? tagFor.reading(word) : undefined) ??
    singulars(word)
      .map(foodOrCategory)
      .find((demand) => demand !== undefined)
  );
}

/** Beside a food, 米 is part of a name (米焼酎); after a prefecture it is the category (新潟県産米). */
function partOfCompound(part: string, afterPrefecture: boolean): Demand[] {
  const word = afterPrefecture
    ? part.replace(/^産?の?/, '')
    : part.replace(/^の(?![ぁ-ん])|(?<![ぁ-ん])の$/g, '');
  if (word === '') return [];
  return [(afterPrefecture || isUnambiguous(word) ? foodOrCategory(word) : undefined) ?? word];
}

/** Japanese is often typed without spaces: 北海道産帆立貝柱 asks for 北海道, scallop and 貝柱. */
function compound(word: string): Demand[] {
  const demands: Demand[] = [];
  let position = 0;
  let afterPrefecture = false;
  for (const part of findParts(word)) {
    if (part.start < position) continue;
    demands.push(...partOfCompound(word.slice(position, part.start), afterPrefecture));
    demands.push(foodOrCategory(part.word) ?? part.word);
    position = part.end;
    afterPrefecture = prefectureNames.has(part.word);
  }
  if (position === 0) return [word];
  const rest = word.slice(position);
  // 京都市 and 長野原町 are municipalities, not a prefecture and something else.
  if (afterPrefecture && demands.length === 1 && /[市区町村]$/.test(rest)) return [word];
  return [...demands, ...partOfCompound(rest, afterPrefecture)];
}

/** Everything that the typed keywords ask for. A gift must meet all of it. */
export function demandsOf(keywords: string): Demand[] {
  const words = fold(keywords)
    .replace(/(?<=[^\p{ASCII}×])(?=\d+(?:\.\d+)?(?:kg|g|きろ))/gu, ' ')
    .split(' ')
    .filter(Boolean);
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
