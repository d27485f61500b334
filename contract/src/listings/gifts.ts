import { z } from 'zod';
import { gift, giftFields, MAX_KEYWORD_LENGTH, municipalityCode, pictureId } from '../catalogue';
import { endpoint, flag, idParams, line, listOf, pageQuery } from '../core';
import { importReport } from './importReport';

export const MAX_GIFT_IMPORT_ROWS = 50_000;

const managedGift = gift.extend({ sku: z.string().nullable(), pictures: z.array(pictureId) });
export type ManagedGift = z.output<typeof managedGift>;

export const listManagedGifts = endpoint({
  method: 'GET',
  path: '/operator/gifts',
  access: 'operator',
  summary: 'List gifts, newest first, withdrawn ones too; `q` is words of the title or a whole sku',
  query: pageQuery.extend({
    q: line(0, MAX_KEYWORD_LENGTH).optional(),
    municipalityCode: municipalityCode.optional(),
    only: z.enum(['sold_out', 'withdrawn']).optional(),
  }),
  reply: listOf(managedGift),
});

export const getManagedGift = endpoint({
  method: 'GET',
  path: '/operator/gifts/:id',
  access: 'operator',
  summary: 'Read a gift as an operator entered it',
  params: idParams,
  reply: managedGift,
});

export const updateGift = endpoint({
  method: 'PATCH',
  path: '/operator/gifts/:id',
  access: 'operator',
  summary: 'Change the fields that are sent; donations keep the gift as it was',
  params: idParams,
  body: giftFields.partial(),
  reply: managedGift,
});

export const uploadPicture = endpoint({
  method: 'POST',
  path: '/operator/pictures',
  access: 'operator',
  summary: "Store a picture, for a gift's `pictures`",
  upload: { contentTypes: ['image/jpeg', 'image/png', 'image/webp'], maxBytes: 10_000_000 },
  reply: z.object({ id: pictureId }),
});

export const importGifts = endpoint({
  method: 'POST',
  path: '/operator/gifts/import',
  access: 'operator',
  summary: 'Add and change gifts from a CSV file, keyed on `sku`',
  query: z.object({ dryRun: flag.optional() }),
  upload: { contentTypes: ['text/csv'], maxBytes: 30_000_000 },
  reply: importReport,
});
