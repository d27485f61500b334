import { type Access, type Language, wordedIn } from '@hometown-tax/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { invalidInput, notFound, problem, unauthenticated } from '../problems';
import type { Services } from '../services';
import { unsupportedType } from './errors';
import { languageOf } from './language';
import type { Authenticator, Donor, FileReply, Operator, Route } from './route';

interface Caller {
  donor?: Donor;
  operator?: Operator;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

const forbidden = problem(403, 'forbidden', {
  ja: 'このアカウントではこの操作を行えません。',
  en: 'This account is not allowed to do that.',
});

async function identify(
  services: Services,
  auth: Authenticator,
  access: Access,
  request: FastifyRequest,
): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) {
    if (access === 'guestOrDonor') return {};
    throw unauthenticated();
  }
  const [role, otherRole] =
    access === 'operator' ? (['operator', 'donor'] as const) : (['donor', 'operator'] as const);
  const holder = await auth[role](services, token);
  if (holder) return { [role]: holder };
  if (!(await auth[otherRole](services, token))) throw unauthenticated();
  if (access === 'guestOrDonor') return {};
  throw forbidden();
}

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

/** Compiled at its first use, so that the server starts quickly and rare routes take no memory. */
function compiled(schema: z.ZodType): z.ZodType {
  const fast = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, fast);
  return fast;
}

function parseInput(schema: z.ZodType | undefined, input: unknown, language: Language): unknown {
  const parsed = schema && compiled(schema).safeParse(input, wordedIn[language]);
  const issue = parsed?.error?.issues[0];
  if (!issue) return parsed?.data;
  throw invalidInput({
    field: issue.path.join('.') || undefined,
    wording: { ja: issue.message, en: issue.message },
  });
}

/** An empty query value, as a form sends for a filter left blank, is no value. */
const withoutBlanks = (query: unknown): object =>
  Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));

function sendFile(reply: FastifyReply, { contentType, content, filename }: FileReply): Uint8Array | string {
  if (filename)
    reply.header('content-disposition', `attachment; filename*=UTF-8''${encodeURIComponent(filename)}`);
  reply.type(contentType);
  return content;
}

export function mountRoute(
  app: FastifyInstance,
  services: Services,
  auth: Authenticator,
  { endpoint, handler }: Route,
): void {
  const { access, upload } = endpoint;
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: upload?.maxBytes,
    config: { browsing: endpoint.method === 'GET' && (access === 'anyone' || access === 'guestOrDonor') },
    // Before the body is read, so that a stranger cannot make the server hold an upload.
    onRequest:
      access === 'anyone'
        ? []
        : async (request) => {
            request.caller = await identify(services, auth, access, request);
            if (upload && !upload.contentTypes.includes(request.mediaType ?? ''))
              throw unsupportedType(upload.contentTypes);
          },
    async handler(request, reply) {
      const language = languageOf(request);
      const params = endpoint.params?.safeParse(request.params);
      if (params?.error) throw notFound();
      if (!upload && Buffer.isBuffer(request.body)) throw unsupportedType(['application/json']);
      const answer = await handler({
        services,
        language,
        request,
        reply,
        donor: request.caller?.donor,
        operator: request.caller?.operator,
        params: params?.data,
        query: endpoint.query && parseInput(endpoint.query, withoutBlanks(request.query), language),
        body: parseInput(endpoint.body, request.body ?? {}, language),
        file: upload && (request.body ?? Buffer.alloc(0)),
      } as never);
      if (endpoint.reply === 'file') return sendFile(reply, answer as FileReply);
      // Parsing drops whatever the contract does not name, so a stray column never reaches a client.
      return compiled(endpoint.reply).parse(answer);
    },
  });
}
