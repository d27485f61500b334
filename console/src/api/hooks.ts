import type { Endpoint, InputOf, ReplyOf } from '@hometown-tax/contract';
import {
  hashKey,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useLanguage } from '@/i18n';
import type { ApiError } from './ApiError';
import { call, download } from './http';

export type Reply<Data> = UseQueryResult<Data, ApiError>;

type ReadOptions<Data> = Omit<UseQueryOptions<Data, ApiError>, 'queryKey' | 'queryFn'>;

export function useReply<E extends Endpoint>(
  target: E,
  input: InputOf<E>,
  options: ReadOptions<ReplyOf<E>> = {},
): Reply<ReplyOf<E>> {
  const queryKey = [target.path, input, useLanguage()];
  return useQuery({ ...options, queryKey, queryFn: () => call(target, input) });
}

export interface Pages<Data> {
  reply: Reply<Data>;
  number: number;
  back?: () => void;
  forward?: () => void;
}

/** One page of a list at a time. A change of input goes back to the first. */
export function usePages<E extends Endpoint>(
  target: E,
  input: InputOf<E>,
  options?: ReadOptions<ReplyOf<E>>,
): Pages<ReplyOf<E>> {
  const list = hashKey([input]);
  const [trail, setTrail] = useState({ list, cursors: [] as string[] });
  if (trail.list !== list) setTrail({ list, cursors: [] });
  const cursors = trail.list === list ? trail.cursors : [];

  const parts = input as { query?: object };
  const reply = useReply(
    target,
    { ...parts, query: { ...parts.query, page: cursors.at(-1) } } as InputOf<E>,
    options,
  );
  const nextPage = (reply.data as { nextPage: string | null } | undefined)?.nextPage;
  return {
    reply,
    number: cursors.length + 1,
    back: cursors.length > 0 ? () => setTrail({ list, cursors: cursors.slice(0, -1) }) : undefined,
    forward: nextPage ? () => setTrail({ list, cursors: [...cursors, nextPage] }) : undefined,
  };
}

/** Returns a function that makes the change, reloads what is on screen, and throws an ApiError if refused. */
export function useAction<E extends Endpoint>(target: E): (input: InputOf<E>) => Promise<ReplyOf<E>> {
  const action: UseMutationResult<ReplyOf<E>, ApiError, InputOf<E>> = useMutation({
    mutationFn: (input) => call(target, input),
  });
  return action.mutateAsync as (input: InputOf<E>) => Promise<ReplyOf<E>>;
}

/** As `useAction`, for an endpoint that replies with a file. */
export function useDownload<E extends Endpoint>(
  target: E,
): (input: InputOf<E>, fileName: string) => Promise<void> {
  const { mutateAsync } = useMutation({
    mutationFn: (asked: { input: InputOf<E>; fileName: string }) =>
      download(target, asked.input, asked.fileName),
  });
  return (input, fileName) => mutateAsync({ input, fileName });
}
