import { randomUUID } from 'node:crypto';
import { Agent } from 'node:https';
import {
  operatorLogIn,
  register,
  toRequest,
  type Endpoint,
  type InputOf,
  type Language,
  type ReplyOf,
} from '@hometown-tax/contract';
import axios from 'axios';
import { firstOperator, type Server } from './server';

interface Extras {
  headers?: Record<string, string>;
  /** The body of an upload. */
  file?: { type: string; bytes: Buffer | string };
}

export type Client = ReturnType<typeof clientOf>;
export type Donor = Awaited<ReturnType<typeof signUpDonor>>;
export type Operator = Awaited<ReturnType<typeof signInOperator>>;

/** Calls the API as a test's set-up does: any refusal throws, with the server's reason. */
export function clientOf(server: Server, accessToken?: string, language: Language = 'en') {
  const http = axios.create({
    baseURL: server.origin,
    httpsAgent: new Agent({ ca: server.ca }),
    proxy: false,
    validateStatus: null,
    headers: { 'Accept-Language': language, Authorization: accessToken && `Bearer ${accessToken}` },
  });
  return {
    async call<E extends Endpoint>(target: E, input = {} as InputOf<E>, { headers, file }: Extras = {}) {
      const request = toRequest(target, input);
      const { status, data } = await http.request({
        ...request,
        data: file ? Buffer.from(file.bytes) : request.data,
        headers: { 'Content-Type': file?.type ?? (request.data ? 'application/json' : false), ...headers },
      });
      if (status !== 200)
        throw new Error(`${request.method} ${request.url}: ${status} ${JSON.stringify(data)}`);
      return data as ReplyOf<E>;
    },
  };
}

export async function signUpDonor(
  server: Server,
  { displayName = 'Hanako', language = 'en' as Language } = {},
) {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'donor-test-password' };
  const body = { ...credentials, displayName };
  const session = await clientOf(server, undefined, language).call(register, { body });
  return { ...credentials, session, ...clientOf(server, session.accessToken, language) };
}

export async function signInOperator(server: Server, credentials = firstOperator) {
  const session = await clientOf(server).call(operatorLogIn, { body: credentials });
  return { ...credentials, session, ...clientOf(server, session.accessToken) };
}
