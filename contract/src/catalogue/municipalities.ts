import { z } from 'zod';
import {
  bareDigits,
  endpoint,
  flag,
  id,
  line,
  listOf,
  pageQuery,
  prefecture,
  prefecturesInEnglish,
  rule,
  type Language,
  type Prefecture,
} from '../core';

/** The national local government code (全国地方公共団体コード), with its check digit. */
export const municipalityCode = z
  .string()
  .max(20)
  .overwrite(bareDigits)
  .check(
    rule((value) => /^\d{6}$/.test(value), {
      ja: '自治体コードは6桁で入力してください。',
      en: 'A municipality code has 6 digits.',
    }),
  );

export const municipality = z.object({
  id,
  code: z.string(),
  name: z.string(),
  /** The reading in Latin letters, without 市, 区, 町 or 村. */
  nameEn: z.string(),
  prefecture,
});
export type Municipality = z.output<typeof municipality>;

export const prefectureLabel = (name: Prefecture, language: Language): string =>
  language === 'ja' ? name : prefecturesInEnglish[name];

/** Names repeat across the country, so a municipality is always shown with its prefecture. */
export const municipalityLabel = (
  place: Pick<Municipality, 'name' | 'nameEn' | 'prefecture'>,
  language: Language,
): string => {
  const region = prefectureLabel(place.prefecture, language);
  if (place.name === place.prefecture) return region;
  return language === 'ja' ? `${region} ${place.name}` : `${place.nameEn}, ${region}`;
};

export const GIFT_COUNT_CAP = 100;

const listedMunicipality = municipality.extend({
  /** Counting stops at `GIFT_COUNT_CAP`. */
  giftCount: z.int(),
});
export type ListedMunicipality = z.output<typeof listedMunicipality>;

export const listMunicipalities = endpoint({
  method: 'GET',
  path: '/municipalities',
  access: 'anyone',
  summary: 'List municipalities in the order of their codes; `q` is part of a name, reading or code',
  query: pageQuery.extend({
    q: line(0, 50).optional(),
    prefecture: prefecture.optional(),
    /** Every body that takes donations, prefectures too: for recording one made on another portal. */
    includeSuspended: flag.optional(),
  }),
  reply: listOf(listedMunicipality),
});

export const getMunicipality = endpoint({
  method: 'GET',
  path: '/municipalities/:code',
  access: 'anyone',
  summary: 'Read a municipality',
  params: z.object({ code: municipalityCode }),
  reply: listedMunicipality,
});

export const listPrefectures = endpoint({
  method: 'GET',
  path: '/prefectures',
  access: 'anyone',
  summary: 'List the 47 prefectures with their codes',
  reply: listOf(z.object({ code: z.string(), name: prefecture, nameEn: z.string() })),
});
