import type { Endpoint, Language } from '@hometown-tax/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { Services } from '../services';
import type { DonorKey } from '../vault';

export interface Donor {
  id: string;
  sessionId: string;
  key: DonorKey;
}

export interface Operator {
  id: string;
  sessionId: string;
  email: string;
}

/** Turns a Bearer token into its holder. */
export interface Authenticator {
  donor(services: Services, token: string): Promise<Donor | undefined>;
  operator(services: Services, token: string): Promise<Operator | undefined>;
}

export interface FileReply {
  contentType: string;
  content: Uint8Array | string;
  /** Set for a download. */
  filename?: string;
}

interface CallerByAccess {
  anyone: unknown;
  guestOrDonor: { donor: Donor | undefined };
  donor: { donor: Donor };
  operator: { operator: Operator };
}

type Parsed<E, Name extends string> =
  E extends Record<Name, infer Schema extends z.ZodType> ? Record<Name, z.output<Schema>> : unknown;

export type Call<E extends Endpoint> = CallerByAccess[E['access']] &
  Parsed<E, 'params'> &
  Parsed<E, 'query'> &
  Parsed<E, 'body'> &
  (E extends { upload: object } ? { file: Buffer } : unknown) & {
    services: Services;
    language: Language;
    request: FastifyRequest;
    /** For headers. Every reply is `no-store` unless its handler says otherwise. */
    reply: FastifyReply;
  };

type Answer<E extends Endpoint> = E['reply'] extends z.ZodType ? z.input<E['reply']> : FileReply;

export interface Route {
  endpoint: Endpoint;
  handler(call: never): unknown;
}

export const handle = <E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Answer<E> | Promise<Answer<E>>,
): Route => ({ endpoint, handler });
