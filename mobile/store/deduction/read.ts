import type { Cached } from '../api';

/** What a screen needs of a query's result. */
export interface Read<Data> {
  currentData?: Cached<Data>;
  error?: unknown;
  isFetching: boolean;
  isUninitialized?: boolean;
  refetch: () => unknown;
}
