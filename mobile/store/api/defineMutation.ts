import type { Endpoint, InputOf } from '@hometown-tax/contract';
import type { TypedUseMutation } from '@reduxjs/toolkit/query/react';
import type { AppThunk } from '..';
import { api } from './api';
import type { BaseQuery } from './baseQuery';
import { callOf, tagsFor, uniqueName, type Reply, type Tags } from './call';

interface WithHeaders {
  headers?: Record<string, string>;
}

type WriteInput<E extends Endpoint> =
  unknown extends InputOf<E> ? WithHeaders | void : InputOf<E> & WithHeaders;

export interface Mutation<Arg, Data> {
  useMutation: TypedUseMutation<Data, Arg, BaseQuery>;
  /** Sends the write outside a hook. Rejects with an `ApiError`. */
  send(input: Arg): AppThunk<Promise<Data>>;
}

/** A write, typed from the contract. Its tags go stale after a failure too, since a lost reply may hide a success. */
export function defineMutation<E extends Endpoint>(
  endpoint: E,
  { invalidates }: { invalidates?: Tags<E> } = {},
): Mutation<WriteInput<E>, Reply<E>> {
  const name = uniqueName(endpoint);
  const { useMutation, initiate } = api.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.mutation<unknown, unknown>({
        query: (input) => ({
          ...callOf(endpoint, input),
          headers: (input as WithHeaders | undefined)?.headers,
        }),
        invalidatesTags: tagsFor(invalidates),
      }),
    }),
  }).endpoints[name]!;
  return {
    useMutation: useMutation as TypedUseMutation<Reply<E>, WriteInput<E>, BaseQuery>,
    send: (input) => (dispatch) => dispatch(initiate(input, { track: false })).unwrap() as Promise<Reply<E>>,
  };
}
