const KATAKANA_TO_HIRAGANA = 0x60;

/** Variants that NFKC leaves apart, and that people do not tell apart when they type. */
const variants: Record<string, string> = {
  '〜': '~',
  '✕': '×',
  '✖': '×',
  ゖ: 'け',
  ゕ: 'か',
  ゔ: 'ぶ',
  髙: '高',
  﨑: '崎',
  ā: 'a',
  ī: 'i',
  ū: 'u',
  ē: 'e',
  ō: 'o',
};
const variantPattern = new RegExp(`[${Object.keys(variants).join('')}]`, 'g');

/**
 * The one form in which titles and keywords are compared: width, case and kana are levelled, and
 * brackets and punctuation become single spaces.
 */
export function fold(text: string): string {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
      .replace(variantPattern, (variant) => variants[variant] ?? variant)
      .replace(/(?<=[ぁ-ん])[\p{Pd}−]/gu, 'ー')
      .replace(/(?<=\d),(?=\d{3})/g, '')
      .replace(/(?<=\d)きろ(?:ぐらむ)?/g, 'kg')
      .replace(/(?<=\d)ぐらむ/g, 'g')
      // 東京都 holds 京都, so Tokyo goes without its suffix.
      .replaceAll('東京都', '東京')
      // 仙台牛タン is the city's dish, and seldom from 仙台牛.
      .replaceAll('仙台牛たん', '仙台 牛たん')
      .replace(/(?:[\s\p{Ps}\p{Pe}\p{Pi}\p{Pf}\p{Pd}\p{Cc}\p{Cf}・、。,!?/|:;"★☆]|\.(?!\d))+/gu, ' ')
      .trim()
  );
}

/** An English word, and what it would be if it were a regular plural. */
export const singulars = (word: string): string[] => [word, word.replace(/s$/, ''), word.replace(/es$/, '')];
