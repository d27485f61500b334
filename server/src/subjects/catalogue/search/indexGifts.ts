import { sql } from 'drizzle-orm';
import { rawStatement, type Tx } from '../../../platform/database';
import { upsertRows } from '../../../platform/database/bulk';
import { giftSearch, type GiftRow, type MunicipalityRow } from '../tables';
import { termsOfGift } from './giftTerms';
import { keysOfGift } from './lookupKeys';

export interface PlacedGift {
  gift: GiftRow;
  municipality: MunicipalityRow;
}

/** Equal ratings go by the number of reviews, and equal numbers of reviews by the rating. */
export function scoresOf({ ratingAvg, reviewCount }: Pick<GiftRow, 'ratingAvg' | 'reviewCount'>): {
  ratingScore: number;
  reviewScore: number;
} {
  const millionths = Math.round(ratingAvg * 1e6);
  return { ratingScore: millionths * 1e8 + reviewCount, reviewScore: reviewCount * 1e7 + millionths };
}

function searchRowOf({ gift, municipality }: PlacedGift): typeof giftSearch.$inferSelect {
  const terms = termsOfGift(gift, municipality);
  return {
    giftId: gift.id,
    listed: gift.active && !municipality.suspended,
    ...terms,
    amount: gift.donationAmount,
    rankScore: gift.rankScore,
    ...scoresOf(gift),
    lookupKeys: keysOfGift(terms, gift.donationAmount),
  };
}

const writeSearchRows = upsertRows(giftSearch, { key: 'giftId', keep: ['ratingScore', 'reviewScore'] });

const refreshSales = rawStatement(sql`
  update gift_sales sold
  set (listed, tags, words, amount, rank_score) = (s.listed, s.tags, s.words, s.amount, s.rank_score)
  from gift_search s
  where sold.gift_id = any(${sql.placeholder('ids')}::uuid[]) and s.gift_id = sold.gift_id`);

export async function indexGifts(tx: Tx, placed: PlacedGift[]): Promise<void> {
  await writeSearchRows(tx, placed.map(searchRowOf));
  await refreshSales(tx, { ids: placed.map(({ gift }) => gift.id) });
}
