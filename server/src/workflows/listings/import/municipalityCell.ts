import { bareDigits, municipalityLabel, type Language, type Wording } from '@hometown-tax/contract';
import { z } from 'zod';
import { municipalityPlaces, prefecturePlaces, type Place } from '../../../subjects/catalogue/places';

const places = [...prefecturePlaces, ...municipalityPlaces];
const byCode = new Map(places.map((place) => [place.code, place]));
const byCodeWithoutCheckDigit = new Map(places.map((place) => [place.code.slice(0, 5), place]));

export const placeName = (code: string, language: Language): string =>
  municipalityLabel(byCode.get(code) as Place, language);

/** Excel drops the first 0 of the codes from Hokkaido to Tochigi, which can leave another town's short code. */
function faultOf(digits: string): Wording | undefined {
  const place = byCode.get(digits.padStart(6, '0'));
  const rival = byCodeWithoutCheckDigit.get(digits);
  if (!place) {
    return {
      ja: `「${digits.slice(0, 20)}」に当たる自治体はありません。検査数字を含む6桁で入力してください。`,
      en: `No municipality has the code "${digits.slice(0, 20)}". Write all 6 digits, with the check digit.`,
    };
  }
  return (
    rival && {
      ja: `「${digits}」は${place.name}（${place.code}）とも${rival.name}（${rival.code}）とも読めます。列の書式を「文字列」にして6桁で入力してください。`,
      en: `"${digits}" could be ${place.nameEn} (${place.code}) or ${rival.nameEn} (${rival.code}). Format the column as text and write all 6 digits.`,
    }
  );
}

export const municipalityCell = z
  .string()
  .overwrite(bareDigits)
  .min(1)
  .transform((digits, context) => {
    const wording = faultOf(digits);
    if (wording) context.addIssue({ code: 'custom', input: digits, params: { wording } });
    return digits.padStart(6, '0');
  });
