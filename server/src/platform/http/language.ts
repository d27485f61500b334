import { type Language, languages } from '@hometown-tax/contract';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

export const languageOf = (request: FastifyRequest): Language =>
  (new Negotiator(request).language([...languages]) as Language | undefined) ?? 'ja';
