import type { Language } from '@hometown-tax/contract';
import type { FastifyRequest } from 'fastify';

/** Clients list languages in order of preference, so the first of ours wins. The default is Japanese. */
export const languageOf = (request: FastifyRequest): Language =>
  /\b(?:ja|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[0].toLowerCase() === 'en' ? 'en' : 'ja';
