import { z } from 'zod';
import { municipality, municipalityCode } from '../catalogue';
import { endpoint, flag, line, listOf, pageQuery, paragraph, prefecture, rule } from '../core';

const managedMunicipality = municipality.extend({
  suspended: z.boolean(),
  /** Where a one-stop application must arrive, by post or online. */
  oneStopAddress: z.string().nullable(),
  oneStopUrl: z.string().nullable(),
});
export type ManagedMunicipality = z.output<typeof managedMunicipality>;

// Donors open this link, so no other scheme may get in.
const secureLink = line(1, 500).check(
  rule((value) => /^https:\/\/\S+$/.test(value) && z.url().safeParse(value).success, {
    ja: 'https:// で始まるURLを入力してください。',
    en: 'Enter a link that starts with https://.',
  }),
);

export const listManagedMunicipalities = endpoint({
  method: 'GET',
  path: '/operator/municipalities',
  access: 'operator',
  summary: 'List municipalities with their settings; `q` is part of a name, reading or code',
  query: pageQuery.extend({
    q: line(0, 100).optional(),
    prefecture: prefecture.optional(),
    suspended: flag.optional(),
  }),
  reply: listOf(managedMunicipality),
});

export const updateMunicipality = endpoint({
  method: 'PATCH',
  path: '/operator/municipalities/:code',
  access: 'operator',
  summary: 'Suspend or resume a municipality, or say where its one-stop applications go',
  params: z.object({ code: municipalityCode }),
  body: z
    .object({
      suspended: z.boolean(),
      oneStopAddress: paragraph(1, 300).nullable(),
      oneStopUrl: secureLink.nullable(),
    })
    .partial(),
  reply: managedMunicipality,
});
