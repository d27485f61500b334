import { toRequest, type Endpoint, type InputOf, type ReplyOf } from '@hometown-tax/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { currentLanguage } from '@/i18n';
import { toApiError } from './ApiError';
import { currentSession, setSession } from './session';

const TIMEOUT_MS = 15_000;

async function send<E extends Endpoint>(
  target: E,
  input: InputOf<E>,
  config: AxiosRequestConfig,
): Promise<AxiosResponse> {
  const session = target.access === 'operator' ? currentSession() : null;
  const headers = {
    'Accept-Language': currentLanguage(),
    Authorization: session && `Bearer ${session.accessToken}`,
    ...config.headers,
  };
  try {
    return await axios({ ...toRequest(target, input), ...config, headers });
  } catch (failure) {
    const error = await toApiError(failure);
    // A 401 that names a field is a mistyped password, not the session's end.
    if (session && session === currentSession() && error.status === 401 && !error.field) {
      setSession({ ...session, expired: true });
    }
    throw error;
  }
}

/** Only reads time out: a write that is given up on may still happen. */
export async function call<E extends Endpoint>(target: E, input: InputOf<E>): Promise<ReplyOf<E>> {
  return (await send(target, input, { timeout: target.method === 'GET' ? TIMEOUT_MS : 0 })).data;
}

export async function upload<E extends Endpoint>(
  target: E,
  input: InputOf<E>,
  file: Blob,
  onProgress?: (fraction: number) => void,
): Promise<ReplyOf<E>> {
  const accepted = target.upload?.contentTypes ?? [];
  const response = await send(target, input, {
    data: file,
    // Windows labels a CSV file as an Excel one.
    headers: { 'Content-Type': accepted.includes(file.type) ? file.type : accepted[0] },
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}

export function saveFile(file: Blob, name: string): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function download<E extends Endpoint>(
  target: E,
  input: InputOf<E>,
  name: string,
): Promise<void> {
  saveFile((await send(target, input, { responseType: 'blob' })).data, name);
}
