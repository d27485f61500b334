import { randomUUID } from 'node:crypto';
import { createAddress, operatorLogIn, register, setDonorIdentity, toRequest } from '@hometown-tax/contract';
import { OPERATOR } from './database';

export const HOME_ADDRESS = {
  postalCode: '1000001',
  prefecture: '東京都',
  city: '千代田区',
  line1: '千代田1-1',
  recipientName: '試験 太郎',
  phone: '09012345678',
};

/**
 * Calls the contract's endpoints through `transport`.
 * An input is `{ params, query, body, headers }`; a body that is text or a Buffer goes as `text/csv` unless a header says otherwise.
 */
function clientOn(transport, token?) {
  /** Resolves to `{ status, headers, body }`, whatever the status. A reply that is not JSON is a Buffer. */
  async function send(endpoint, input = {}) {
    const { method, url, params, data } = toRequest(endpoint, input);
    const query = new URLSearchParams(
      Object.entries(params ?? {}).filter(([, value]) => value != null),
    ).toString();
    const raw = typeof data === 'string' || Buffer.isBuffer(data);
    const { status, headers, content } = await transport({
      method,
      url: query ? `${url}?${query}` : url,
      payload: raw || data === undefined ? data : JSON.stringify(data),
      headers: {
        'accept-language': 'en',
        ...(data !== undefined && { 'content-type': raw ? 'text/csv' : 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...input.headers,
      },
    });
    return {
      status,
      headers,
      body: headers['content-type']?.includes('json') ? JSON.parse(content) : content,
    };
  }
  return {
    token,
    send,
    /** The reply's body; throws unless the status is 200. */
    async call(endpoint, input?) {
      const { status, body } = await send(endpoint, input);
      if (status !== 200)
        throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
      return body;
    },
    /** `{ status, code, message, field, details }`; throws if the call succeeds. */
    async refusal(endpoint, input?) {
      const { status, body } = await send(endpoint, input);
      if (status === 200) throw new Error(`${endpoint.method} ${endpoint.path} was not refused`);
      return { status, ...body.error };
    },
  };
}

export function callersOn(transport) {
  const guest = clientOn(transport);
  const withToken = (token) => clientOn(transport, token);

  /** A new account with no address or identity. */
  async function signUp(given = {}) {
    const body = {
      email: `${randomUUID()}@example.com`,
      password: 'donor-password',
      displayName: 'たろう',
      ...given,
    };
    const { accessToken, refreshToken, user } = await guest.call(register, { body, headers: given.headers });
    return {
      ...withToken(accessToken),
      id: user.id,
      email: body.email,
      password: body.password,
      refreshToken,
    };
  }

  return {
    guest,
    withToken,
    signUp,
    /** A new account that is ready to donate, with its `addressId`. It lives in 東京都千代田区 unless given an `address`. */
    async donor(given = {}) {
      const donor = await signUp(given);
      const address = { ...HOME_ADDRESS, ...given.address };
      await donor.call(setDonorIdentity, { body: { name: given.name ?? address.recipientName, address } });
      return { ...donor, addressId: (await donor.call(createAddress, { body: address })).id };
    },
    async signInOperator() {
      return withToken((await guest.call(operatorLogIn, { body: OPERATOR })).accessToken);
    },
  };
}
