import type { Endpoint } from '@hometown-tax/contract';
import type { Draft } from '@reduxjs/toolkit';
import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';
import type { Cached } from '@/services/replyCache';
import type { AppThunk } from '..';
import { api } from './api';
import type { BaseQuery } from './baseQuery';
import { callOf, tagsFor, uniqueName, type Input, type ReadOptions, type Reply } from './call';

export interface Query<Arg, Data> {
  useQuery: TypedUseQuery<Data, Arg, BaseQuery>;
  /** Asks the server now, outside a hook. Rejects with an `ApiError`. */
  fetch(input: Arg): AppThunk<Promise<Data>>;
  /** Edits the reply held for `input`, ahead of the server. */
  patch(input: Arg, edit: (reply: Draft<Data>) => Data | void): AppThunk<{ undo: () => void }>;
}

/** A read of any method, typed from the contract. */
export function defineQuery<E extends Endpoint>(
  endpoint: E,
  { tags, offline }: ReadOptions<E> = {},
): Query<Input<E>, Cached<Reply<E>>> {
  type Data = Cached<Reply<E>>;
  const name = uniqueName(endpoint);
  const extended = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query<unknown, unknown>({
        query: (input) => ({ ...callOf(endpoint, input), offline }),
        providesTags: tagsFor(tags),
      }),
    }),
  });
  const { useQuery, initiate } = extended.endpoints[name]!;
  return {
    useQuery: useQuery as TypedUseQuery<Data, Input<E>, BaseQuery>,
    fetch: (input) => (dispatch) =>
      dispatch(initiate(input, { subscribe: false, forceRefetch: true })).unwrap() as Promise<Data>,
    patch: (input, edit) => extended.util.updateQueryData(name, input, (reply) => edit(reply as Draft<Data>)),
  };
}
