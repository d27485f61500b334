import { toRequest, type Endpoint, type InputOf, type ReplyOf } from '@hometown-tax/contract';
import type { Call } from './baseQuery';
import type { Tag } from './tags';

/** An endpoint's `{params, query, body}`, or nothing when it declares none. */
export type Input<E extends Endpoint> = unknown extends InputOf<E> ? void : InputOf<E>;

/** An endpoint's JSON reply, or the text of its file. */
export type Reply<E extends Endpoint> = E['reply'] extends 'file' ? string : ReplyOf<E>;

export type Tags<E extends Endpoint> = readonly Tag[] | ((input: Input<E>) => readonly Tag[]);

export interface ReadOptions<E extends Endpoint> {
  tags?: Tags<E>;
  /** Keep replies on the device, to be shown with `cachedAt` while offline. */
  offline?: boolean;
}

export const callOf = <E extends Endpoint>(endpoint: E, input: unknown): Call => ({
  ...toRequest(endpoint, input as InputOf<E>),
  access: endpoint.access,
  asText: endpoint.reply === 'file',
});

export const tagsFor =
  <E extends Endpoint>(tags: Tags<E> = []) =>
  (_reply: unknown, _error: unknown, input: unknown): readonly Tag[] =>
    typeof tags === 'function' ? tags(input as Input<E>) : tags;

let defined = 0;

/** A name in the store that no other definition has, even of the same endpoint. */
export const uniqueName = ({ method, path }: Endpoint): string => `${method} ${path} #${++defined}`;
