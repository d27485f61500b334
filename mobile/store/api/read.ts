import type { Cached } from '@/services/replyCache';

/** What a screen needs of a query's result. */
export interface Read<Data> {
  currentData?: Cached<Data>;
  error?: unknown;
  isFetching: boolean;
  isUninitialized?: boolean;
  refetch: () => unknown;
}
