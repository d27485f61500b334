import { MAX_GIFT_AMOUNT, type GiftQuery, type GiftSort } from '@hometown-tax/contract';
import { useEffect } from 'react';
import { skipToken, toApiError } from '../api';
import { useAppDispatch } from '../hooks';
import { giftPageQuery, giftPages } from '.';

export type SearchFilters = Pick<GiftQuery, 'category' | 'prefecture' | 'minAmount' | 'maxAmount'> & {
  withinBalance?: boolean;
};

export interface SearchCriteria extends SearchFilters {
  keyword: string;
  sort: GiftSort;
}

const RANKING: GiftQuery = { sort: 'ranking' };

/** Null when the balance lies below the lowest amount asked for, so that nothing can match. */
export function queryOf(
  { keyword, withinBalance, ...query }: SearchCriteria,
  balance: number | null,
): GiftQuery | null {
  const q = keyword.trim() || undefined;
  if (!withinBalance || balance === null) return { ...query, q };
  const maxAmount = Math.min(balance, query.maxAmount ?? MAX_GIFT_AMOUNT);
  return maxAmount < (query.minAmount ?? 0) ? null : { ...query, q, maxAmount };
}

type GiftPages = ReturnType<typeof giftPages.usePages>;

/** Offline, a search that was never made shows the saved ranking in its place. */
export function useGiftSearch(query: GiftQuery | null): { pages: GiftPages; showsSavedRanking: boolean } {
  const asked = giftPages.usePages(query ? { query } : skipToken, { keepPrevious: true });
  const unanswered = !asked.items && asked.error !== undefined && toApiError(asked.error).code === 'offline';
  // A second watcher of the request that just failed would send it again, without end.
  const isRanking = JSON.stringify(query) === JSON.stringify(RANKING);
  const ranking = giftPages.usePages(unanswered && !isRanking ? { query: RANKING } : skipToken);
  if (!query) return { pages: { ...asked, items: [], error: undefined }, showsSavedRanking: false };
  const showsSavedRanking = unanswered && ranking.items !== undefined;
  return { pages: showsSavedRanking ? ranking : asked, showsSavedRanking };
}

/** Saves the ranking at start, so that Search has it offline even if it was never opened. */
export function RankingPrefetch(): null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(giftPageQuery.fetch({ query: RANKING })).catch(() => undefined);
  }, [dispatch]);
  return null;
}
