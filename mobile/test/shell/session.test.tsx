import { getService, listAddresses, listSessions, refreshSession } from '@hometown-tax/contract';
import { act, screen } from '@testing-library/react-native';
import { httpsOrigin } from '@/config/apiOrigin';
import { Text } from '@/components/common';
import { http } from '@/services/http';
import { defineQuery } from '@/store/api';
import { forgetSession, useSignedIn } from '@/store/session';
import { answer, callsTo, donor, drop, keychain, Refusal, refuse, renderPart } from '../support';

const addresses = defineQuery(listAddresses);
const sessions = defineQuery(listSessions);
const emptyList = { items: [], nextPage: null };
const renewed = { accessToken: 'access-2', refreshToken: 'refresh-2', user: donor };
const expired = { code: 'unauthenticated', message: 'Sign in.' };

const Who = () => <Text>{useSignedIn() ? 'donor' : 'guest'}</Text>;

async function startWithExpiredToken() {
  for (const endpoint of [listAddresses, listSessions]) {
    answer(endpoint, ({ headers }) =>
      headers.Authorization === 'Bearer access-2' ? emptyList : Promise.reject(new Refusal(401, expired)),
    );
  }
  const { store } = await renderPart(<Who />, { signedIn: true });
  const readBoth = () =>
    Promise.allSettled([store.dispatch(addresses.fetch()), store.dispatch(sessions.fetch())]);
  return { store, readBoth };
}

test('parallel 401s share one refresh, and each call is tried again', async () => {
  answer(refreshSession, renewed);
  const { readBoth } = await startWithExpiredToken();

  expect(await act(readBoth)).toMatchObject([{ value: emptyList }, { value: emptyList }]);
  expect(callsTo(refreshSession)).toMatchObject([{ body: { refreshToken: 'refresh-1' } }]);
  expect(keychain.get('session')).toContain('refresh-2');
});

test('a refused refresh returns to being a guest, and says so', async () => {
  refuse(refreshSession, 401, expired);
  const { readBoth } = await startWithExpiredToken();
  await act(readBoth);

  await screen.findByText('guest');
  await screen.findByText('Your session has ended. Please sign in again.');
  expect(keychain.has('session')).toBe(false);
});

test.each([
  ['a lost connection', () => drop(refreshSession)],
  ['a timeout', () => drop(refreshSession, 'ERR_CANCELED')],
  ['a busy server', () => refuse(refreshSession, 503, { code: 'busy', message: 'Busy.' })],
  ['a rate limit', () => refuse(refreshSession, 429, { code: 'slow_down', message: 'Wait.' })],
])('%s during a refresh signs nobody out', async (_name, fail) => {
  fail();
  const { readBoth } = await startWithExpiredToken();

  expect(await act(readBoth)).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(screen.getByText('donor')).toBeOnTheScreen();
  expect(keychain.get('session')).toContain('refresh-1');
});

test('a refresh that lands after signing out does not bring the session back', async () => {
  const { store, readBoth } = await startWithExpiredToken();
  answer(refreshSession, () => store.dispatch(forgetSession()).then(() => renewed));
  await act(readBoth);

  expect(callsTo(refreshSession)).toHaveLength(1);
  expect(keychain.has('session')).toBe(false);
});

test('an endpoint for anyone is sent no token', async () => {
  const { store } = await renderPart(<Who />, { signedIn: true });
  await act(() => store.dispatch(defineQuery(getService).fetch()));
  expect(callsTo(getService)[0].headers.Authorization).toBeUndefined();
});

test.each(['https://other.example/a', '//other.example/a'])(
  "the path %s stays on the API's origin",
  (url) => {
    expect(new URL(http.getUri({ url })).origin).toBe('https://localhost:8443');
  },
);

test.each([
  ['https://api.example.com/', 'https://api.example.com'],
  ['http://api.example.com', null],
  ['http://localhost:8443', null],
  ['api.example.com', null],
])('the server address %s gives %s', (address, origin) => {
  expect(httpsOrigin(address)).toBe(origin);
});
