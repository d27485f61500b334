import { errorReply, type ErrorReply } from '@hometown-tax/contract';
import { isAxiosError } from 'axios';
import { i18n } from '@/i18n';
import { SessionEnded } from './http';

/** The server's refusal, or one of the app's own codes with status 0. `message` is fit to show. */
export type ApiError = ErrorReply['error'] & { status: number };

type LocalCode = 'offline' | 'timeout' | 'signedOut' | 'unexpected';

export const localError = (code: LocalCode, status = 0): ApiError => ({
  status,
  code,
  message: i18n.t(`common:errors.${code}`),
});

const isApiError = (error: unknown): error is ApiError =>
  typeof error === 'object' &&
  error !== null &&
  !(error instanceof Error) &&
  'status' in error &&
  'code' in error;

/** What a proxy answers when the server behind it is away. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Words anything that a call or a hook can fail with. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) return error;
  if (error instanceof SessionEnded) return localError('signedOut', 401);
  if (!isAxiosError(error)) return localError('unexpected');
  if (!error.response) return localError(error.code === 'ERR_CANCELED' ? 'timeout' : 'offline');
  const { status, data } = error.response;
  const refusal = errorReply.safeParse(data);
  if (refusal.success) return { ...refusal.data.error, status };
  return GATEWAY_STATUSES.includes(status) ? localError('offline') : localError('unexpected', status);
}

/** The same call may succeed later, and it is not known whether this one took effect. */
export const isTransient = ({ status }: ApiError): boolean => status === 0 || status === 429 || status >= 500;
