import type { ErrorReply } from '@hometown-tax/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCodeOf } from '../database';
import type { Log } from '../log';
import { invalidInput, Problem, problem, unavailable } from '../problems';
import { languageOf } from './language';

export const unsupportedType = (accepted: readonly string[]): Problem =>
  problem(415, 'unsupported_type', {
    ja: `この形式は受け付けられません。対応形式: ${accepted.join(', ')}`,
    en: `Send this as ${accepted.join(' or ')}.`,
  })();

function tooLarge(limitBytes: number): Problem {
  const limit =
    limitBytes >= 2 ** 20 ? `${Math.floor(limitBytes / 2 ** 20)} MB` : `${Math.floor(limitBytes / 1024)} KB`;
  return problem(413, 'too_large', {
    ja: `サイズが上限（${limit}）を超えています。`,
    en: `This is over the limit of ${limit}.`,
  })();
}

const internalError = problem(500, 'internal_error', {
  ja: 'エラーが発生しました。時間をおいてもう一度お試しください。',
  en: 'Something went wrong on our side. Please try again.',
});

/** Socket errors, PostgreSQL's connection and shutdown classes, and the driver's own, which have no code. */
function isDatabaseAway(error: Error): boolean {
  const driverError = error.cause instanceof Error ? error.cause : error;
  return (
    /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|08|57P|53300)/.test(errorCodeOf(error) ?? '') ||
    /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/.test(
      driverError.message,
    )
  );
}

function asProblem(error: FastifyError, request: FastifyRequest, log: Log): Problem {
  if (error instanceof Problem) return error;
  if (error.statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return invalidInput({
      wording: {
        ja: 'リクエストの URL または JSON を読み取れませんでした。',
        en: 'The URL or JSON of this request cannot be read.',
      },
    });
  }
  log.error({ err: error, route: request.routeOptions.url }, 'request failed');
  return isDatabaseAway(error) ? unavailable({ retryAfterSeconds: 2 }) : internalError();
}

export function sendProblem(
  request: FastifyRequest,
  reply: FastifyReply,
  { status, code, wording, particulars }: Problem,
): void {
  const { field, details, retryAfterSeconds } = particulars;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  const body: ErrorReply = { error: { code, message: wording[languageOf(request)], field, details } };
  void reply.code(status).header('cache-control', 'no-store').type('application/json').send(body);
}

export const errorHandler =
  (log: Log) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void =>
    sendProblem(request, reply, asProblem(error, request, log));
