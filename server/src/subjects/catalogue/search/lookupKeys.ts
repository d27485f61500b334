import type { GiftTerms } from './giftTerms';
import { hashOf } from './hash';
import type { Demand } from './keywords';

/**
 * The inverted index is split by amount: a key is a tag or a short run of characters, with the
 * gift's amount band in its low bits. An amount filter then skips whole bands, and a search by amount
 * reads only the first bands that hold a match, however common the word is among dearer gifts.
 */
const bandFloors = [
  0, 4, 6, 8, 9, 10, 11, 12, 13, 15, 17, 20, 23, 26, 30, 35, 40, 50, 60, 80, 100, 150, 300, 1000,
].map((thousands) => thousands * 1000);
const BAND_BITS = 5;

/** More keys narrow the look-up no further, and each costs a descent of the index in every band. */
const MAX_LOOKUP_KEYS = 6;

const bandOf = (amount: number): number => bandFloors.findLastIndex((floor) => floor <= amount);
const withoutBand = (hash: number): number => (hash >> BAND_BITS) << BAND_BITS;
const gramKey = (gram: string): number => Math.imul(hashOf(gram), 0x9e3779b1);

/** Pairs of digits and Latin letters are too common to narrow anything: 1000g has only the pairs of 100g. */
function longestGram(word: string, start: number): string {
  const three = word.slice(start, start + 3);
  return /^\p{ASCII}+$/u.test(three) ? three : three.slice(0, 2);
}

export function bandsBetween(minAmount: number, maxAmount: number): number[] {
  return bandFloors.map((_, band) => band).slice(bandOf(minAmount), bandOf(maxAmount) + 1);
}

export function keysOfGift({ words, tags }: GiftTerms, amount: number): number[] {
  const hashes = [...tags];
  for (const word of words.split(' ')) {
    for (let index = 0; index < word.length; index += 1) {
      hashes.push(
        gramKey(word.charAt(index)),
        gramKey(word.slice(index, index + 2)),
        gramKey(longestGram(word, index)),
      );
    }
  }
  const band = bandOf(amount);
  return [...new Set(hashes.map((hash) => withoutBand(hash) | band))];
}

function gramsOf(text: string): number[] {
  const starts = Array.from({ length: Math.max(1, text.length - 1) }, (_, index) => index);
  return starts.map((start) => gramKey(longestGram(text, start)));
}

/** Keys without their band. Each demand gives its first and last, and its others while there is room. */
export function keysOfDemands(demands: Demand[]): number[] {
  const perDemand = demands.map((demand) => (typeof demand === 'number' ? [demand] : gramsOf(demand)));
  const ends = perDemand.flatMap((keys) => [...keys.slice(0, 1), ...keys.slice(-1)]);
  const chosen = new Set(ends);
  for (const key of perDemand.flat()) if (chosen.size < MAX_LOOKUP_KEYS) chosen.add(key);
  return [...chosen].map(withoutBand);
}
