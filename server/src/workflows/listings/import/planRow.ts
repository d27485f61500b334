import type { GiftChange, NewGift } from '../../../subjects/catalogue/saveGifts';
import type { GiftRow } from '../../../subjects/catalogue/tables';
import type { GiftRowFields } from './giftRow';

export interface KnownGift extends GiftRow {
  municipalityCode: string;
  /** Undefined if no file has given it a stock. */
  importedStock?: number | null;
}

export type Plan =
  | { kind: 'add' | 'change'; entry: NewGift | GiftChange; stock: number | null }
  | { kind: 'keep' }
  | { kind: 'otherMunicipality'; code: string };

/** What one row does to the gift that has its sku. */
export function planRow(fields: GiftRowFields, known: KnownGift | undefined): Plan {
  if (!known) {
    return {
      kind: 'add',
      entry: { ...fields, description: fields.description ?? '' },
      stock: fields.stock ?? null,
    };
  }
  // Two towns can both call a gift A-001, and the second must not overwrite the first.
  if (known.municipalityCode !== fields.municipalityCode)
    return { kind: 'otherMunicipality', code: known.municipalityCode };

  const wanted = { ...fields, stock: fields.stock === known.importedStock ? undefined : fields.stock };
  const names = Object.keys(wanted) as (keyof GiftRowFields)[];
  if (names.every((name) => wanted[name] === undefined || wanted[name] === known[name]))
    return { kind: 'keep' };
  return {
    kind: 'change',
    entry: { ...wanted, id: known.id },
    stock: wanted.stock === undefined ? known.stock : wanted.stock,
  };
}
