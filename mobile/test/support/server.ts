import { getAccount, getHealth, getService, type Endpoint } from '@hometown-tax/contract';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/services/http';
import { network } from './phone';

interface ReceivedCall {
  method: string;
  url: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  headers: Record<string, string>;
}

export const donor = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Hanako',
  email: 'hanako@example.com',
  language: 'en',
  donor: null,
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** Thrown by an answer, it becomes the server's error reply. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly error: { code: string; message: string; field?: string; details?: object },
  ) {}
}

let answers: { endpoint: Endpoint; reply: unknown }[] = [];
let calls: ReceivedCall[] = [];

const matches = ({ method, path }: Endpoint, call: ReceivedCall) =>
  method === call.method && new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`).test(call.url);

/** Answers calls to an endpoint with a reply, or with what a function of the call returns. The latest wins. */
export const answer = (endpoint: Endpoint, reply: object | string | ((call: ReceivedCall) => unknown)) =>
  void answers.unshift({ endpoint, reply });

export const refuse = (endpoint: Endpoint, status: number, error: Refusal['error']) =>
  answer(endpoint, () => Promise.reject(new Refusal(status, error)));

/** The call is lost on the network, or runs out of time. */
export const drop = (endpoint: Endpoint, code: 'ERR_NETWORK' | 'ERR_CANCELED' = 'ERR_NETWORK') =>
  answer(endpoint, () => Promise.reject(new AxiosError(code, code)));

export const callsTo = (endpoint: Endpoint) => calls.filter((call) => matches(endpoint, call));

http.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
  if (!network.isConnected) throw new AxiosError('Network Error', 'ERR_NETWORK');
  const call = {
    method: config.method.toUpperCase(),
    url: config.url,
    query: config.params ?? {},
    body: config.data && JSON.parse(config.data),
    headers: config.headers.toJSON(),
  };
  calls.push(call);
  const respond = (status: number, data: unknown) => ({ status, data, statusText: '', headers: {}, config });
  try {
    const found = answers.find(({ endpoint }) => matches(endpoint, call));
    if (!found)
      throw new Refusal(404, { code: 'not_found', message: `No answer for ${call.method} ${call.url}` });
    return respond(
      200,
      JSON.stringify(typeof found.reply === 'function' ? await found.reply(call) : found.reply),
    );
  } catch (failure) {
    if (!(failure instanceof Refusal)) throw failure;
    throw new AxiosError(
      'Refused',
      'ERR_BAD_REQUEST',
      config,
      null,
      respond(failure.status, { error: failure.error }),
    );
  }
};

beforeEach(() => {
  answers = [];
  calls = [];
  answer(getHealth, { status: 'ok' });
  answer(getService, { mode: 'demo', now: '2027-06-15T03:00:00.000Z' });
  answer(getAccount, donor);
});
