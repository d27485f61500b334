import type { Endpoint, List } from '@hometown-tax/contract';
import { skipToken, type SkipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import type { Cached } from '@/services/replyCache';
import { api } from './api';
import { callOf, tagsFor, uniqueName, type Input, type ReadOptions, type Reply } from './call';

export interface Pages<Item, Page = unknown> {
  /** Undefined until the first page is here. */
  items: Item[] | undefined;
  /** For what a list's reply carries beside its items, and for `cachedAt`. */
  firstPage: Cached<Page> | undefined;
  error: unknown;
  isFetching: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  loadMore(): void;
  /** Fetches the pages held so far again. */
  refetch(): Promise<unknown>;
}

interface PagesOptions {
  /** Keep the last input's items on screen while the new ones load. */
  keepPrevious?: boolean;
  pollingInterval?: number;
}

type ItemOf<Page> = Page extends List<infer Item> ? Item : never;

export interface PagedQuery<Arg, Page> {
  usePages(input: Arg | SkipToken, options?: PagesOptions): Pages<ItemOf<Page>, Page>;
}

/** A list that is read page by page through `nextPage`. */
export function definePagedQuery<E extends Endpoint>(
  endpoint: E,
  { tags, offline }: ReadOptions<E> = {},
): PagedQuery<Input<E>, Reply<E>> {
  type Page = Reply<E>;
  const name = uniqueName(endpoint);
  const { useInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.infiniteQuery<List<unknown>, unknown, string | null>({
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (last) => last.nextPage },
        query: ({ queryArg, pageParam }) => {
          const call = callOf(endpoint, queryArg);
          return { ...call, params: { ...(call.params as object), page: pageParam ?? undefined }, offline };
        },
        providesTags: tagsFor(tags),
      }),
    }),
  }).endpoints[name]!;

  function usePages(
    input: Input<E> | SkipToken,
    { keepPrevious, pollingInterval }: PagesOptions = {},
  ): Pages<ItemOf<Page>, Page> {
    const query = useInfiniteQuery(input, { pollingInterval });
    const pages = (keepPrevious && query.isFetching ? query.data : query.currentData)?.pages;
    const items = useMemo(() => pages?.flatMap((page) => page.items as ItemOf<Page>[]), [pages]);
    return {
      items,
      firstPage: pages?.[0] as Cached<Page> | undefined,
      error: query.isFetching ? undefined : query.error,
      isFetching: query.isFetching,
      isLoadingMore: query.isFetchingNextPage,
      hasMore: query.hasNextPage,
      loadMore: () => {
        if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
      },
      refetch: async () => input !== skipToken && query.refetch(),
    };
  }
  return { usePages };
}
