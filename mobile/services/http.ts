import {
  refreshSession,
  toRequest,
  type Access,
  type HttpRequest,
  type SignedIn,
} from '@hometown-tax/contract';
import axios, { isAxiosError } from 'axios';
import { apiOrigin } from '@/config/apiOrigin';
import { currentLanguage } from '@/i18n';
import { credentials, type Credentials } from './credentials';

const TIMEOUT_MS = 15_000;

export const http = axios.create({
  baseURL: apiOrigin ?? undefined,
  // Whatever a path holds, the request and its token go to the API's origin.
  allowAbsoluteUrls: false,
});

export interface ApiRequest extends HttpRequest {
  access: Access;
  headers?: Record<string, string>;
  /** A download or a page, which is handed over as it came. */
  asText?: boolean;
}

/** The server no longer accepts this device's session. */
export class SessionEnded extends Error {}

const isUnauthorized = (error: unknown): boolean => isAxiosError(error) && error.response?.status === 401;

async function sendWith<Reply>(session: Credentials | null, request: ApiRequest): Promise<Reply> {
  const { method, url, params, data, headers, asText } = request;
  const response = await http.request<Reply>({
    method,
    url,
    params,
    // Without a body, Android would still label the request as a form.
    data: data ?? (method === 'GET' || method === 'DELETE' ? undefined : {}),
    // Android reports the end of axios's own `timeout` as a lost connection.
    signal: AbortSignal.timeout(TIMEOUT_MS),
    responseType: asText ? 'text' : 'json',
    headers: {
      ...headers,
      'Accept-Language': currentLanguage(),
      ...(session && { Authorization: `Bearer ${session.accessToken}` }),
    },
  });
  return response.data;
}

async function renew(stale: Credentials): Promise<void> {
  // An earlier call, or another browser tab, may have renewed already; a refresh token works only once.
  const stored = await credentials.load();
  if (stored?.refreshToken !== stale.refreshToken) return;
  const request = toRequest(refreshSession, { body: { refreshToken: stale.refreshToken } });
  try {
    const renewed = await sendWith<SignedIn>(null, { ...request, access: 'anyone' });
    if (credentials.current()?.refreshToken === stale.refreshToken) await credentials.save(renewed);
  } catch (error) {
    // Only the server's refusal ends a session; a lost connection or a busy server does not.
    throw isUnauthorized(error) ? new SessionEnded() : error;
  }
}

let renewal: Promise<void> | null = null;

/** Calls the API as the signed-in donor. A 401 gets one refresh, shared by parallel calls, and one retry. */
export async function send<Reply>(request: ApiRequest): Promise<Reply> {
  const session = request.access === 'anyone' ? null : credentials.current();
  try {
    return await sendWith<Reply>(session, request);
  } catch (error) {
    if (!session || !isUnauthorized(error)) throw error;
    await (renewal ??= renew(session).finally(() => (renewal = null)));
    const renewed = credentials.current();
    if (renewed?.donorId !== session.donorId) throw new SessionEnded();
    return sendWith<Reply>(renewed, request);
  }
}
