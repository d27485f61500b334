import type { z } from 'zod';

/** Who may call. `anyone` ignores tokens; `guestOrDonor` reads a donor's token when one is sent. */
export type Access = 'anyone' | 'guestOrDonor' | 'donor' | 'operator';

export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  readonly path: string;
  readonly access: Access;
  readonly summary: string;
  readonly params?: z.ZodType;
  readonly query?: z.ZodType;
  readonly body?: z.ZodType;
  /** The body is a file's bytes instead of JSON. */
  readonly upload?: { readonly contentTypes: readonly string[]; readonly maxBytes: number };
  /** The JSON reply's schema, or `file` for a download or a page. */
  readonly reply: z.ZodType | 'file';
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type Part<E, Name extends string> =
  E extends Record<Name, infer Schema extends z.ZodType> ? Record<Name, z.input<Schema>> : unknown;

/** What a client sends: only the parts that the endpoint declares. */
export type InputOf<E extends Endpoint> = Part<E, 'params'> & Part<E, 'query'> & Part<E, 'body'>;

/** What a client receives. */
export type ReplyOf<E extends Endpoint> = E['reply'] extends z.ZodType ? z.output<E['reply']> : unknown;

export interface HttpRequest {
  method: Endpoint['method'];
  url: string;
  params: unknown;
  data: unknown;
}

/** The call as an axios request. */
export function toRequest<E extends Endpoint>(target: E, input: InputOf<E>): HttpRequest {
  const parts = (input ?? {}) as {
    params?: Record<string, string | number>;
    query?: unknown;
    body?: unknown;
  };
  const url = target.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(parts.params?.[name] ?? ''),
  );
  return { method: target.method, url, params: parts.query, data: parts.body };
}
