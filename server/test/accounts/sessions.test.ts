import {
  endAllSessions,
  endSession,
  getAccount,
  listSessions,
  logIn,
  logOut,
  MINUTE_MS,
  refreshSession,
  register,
} from '@hometown-tax/contract';
import { afterEach, expect, test, vi } from 'vitest';
import { startServer, useServer } from '../support/server';

const server = useServer();
afterEach(() => vi.useRealTimers());

const passRealTime = (milliseconds) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + milliseconds });
const statusWith = async (token) => (await server.withToken(token).send(getAccount)).status;
const refresh = (refreshToken) => server.guest.send(refreshSession, { body: { refreshToken } });
const signIn = ({ email, password }, deviceName?) =>
  server.guest.call(logIn, { body: { email, password, deviceName } });

test('an email signs in however it is typed, and has one account', async () => {
  const { id, password } = await server.signUp({ email: 'Hanako@Example.com ' });
  expect((await signIn({ email: 'ｈａｎａｋｏ＠example.com', password })).user.id).toBe(id);
  const again = await server.guest.refusal(register, {
    body: { email: 'hanako@example.com', password, displayName: 'はな' },
  });
  expect(again).toMatchObject({ status: 409, field: 'email' });
});

test('a wrong password and an unknown email get the same answer', async () => {
  const { email } = await server.signUp();
  const wrong = await server.guest.refusal(logIn, { body: { email, password: 'not-the-password' } });
  expect(wrong.status).toBe(401);
  expect(await server.guest.refusal(logIn, { body: { email: 'nobody@example.com', password: 'x' } })).toEqual(
    wrong,
  );
});

test('passwords are stored as argon2id, and tokens only as hashes', async () => {
  const donor = await server.signUp();
  const [row] = await server.query(
    'select password_hash, s::text as session from users u join sessions s on s.user_id = u.id where u.id = $1',
    [donor.id],
  );
  expect(row.password_hash).toMatch(/^\$argon2id\$/);
  for (const secret of [donor.token, ...donor.refreshToken.split('.')]) {
    expect(row.session).not.toContain(secret);
    expect(row.session).not.toContain(Buffer.from(secret).toString('hex'));
  }
});

test('an access token lasts 15 minutes of real time, whatever the demo clock says', async () => {
  const donor = await server.signUp();
  await server.advance(600 * MINUTE_MS);
  expect(await statusWith(donor.token)).toBe(200);
  passRealTime(16 * MINUTE_MS);
  expect(await statusWith(donor.token)).toBe(401);
  expect(await statusWith((await refresh(donor.refreshToken)).body.accessToken)).toBe(200);
});

test('a refresh replaces both tokens, and a lost reply can be asked for again', async () => {
  const donor = await server.signUp();
  const [first, second] = await Promise.all([refresh(donor.refreshToken), refresh(donor.refreshToken)]);
  expect(first.body.refreshToken).not.toBe(donor.refreshToken);
  expect(second.body).toEqual(first.body);
  expect([await statusWith(donor.token), await statusWith(first.body.accessToken)]).toEqual([401, 200]);
});

test('a spent refresh token used after the grace ends the session', async () => {
  const donor = await server.signUp();
  const { body: current } = await refresh(donor.refreshToken);
  passRealTime(2 * MINUTE_MS);
  expect((await refresh(donor.refreshToken)).status).toBe(401);
  expect([await statusWith(current.accessToken), (await refresh(current.refreshToken)).status]).toEqual([
    401, 401,
  ]);
});

test('signing out ends this session only', async () => {
  const donor = await server.signUp();
  const other = await signIn(donor);
  await donor.call(logOut);
  expect([await statusWith(donor.token), (await refresh(donor.refreshToken)).status]).toEqual([401, 401]);
  expect(await statusWith(other.accessToken)).toBe(200);
});

test('a donor sees their devices, and signs out one or all', async () => {
  const donor = await server.signUp();
  const [tablet, laptop] = [await signIn(donor, 'タブレット'), await signIn(donor, 'ノート')];
  const { items } = await donor.call(listSessions);
  expect(items.map(({ deviceName, current }) => [deviceName, current])).toEqual([
    ['ノート', false],
    ['タブレット', false],
    [null, true],
  ]);
  const params = { id: items[1].id };
  expect((await (await server.signUp()).refusal(endSession, { params })).status).toBe(404);
  await donor.call(endSession, { params });
  expect([await statusWith(tablet.accessToken), await statusWith(laptop.accessToken)]).toEqual([401, 200]);
  await donor.call(endAllSessions);
  expect([await statusWith(donor.token), await statusWith(laptop.accessToken)]).toEqual([401, 401]);
});

test('ten wrong passwords stop further tries, and right ones are not counted', async () => {
  const donor = await server.signUp();
  for (let count = 0; count < 12; count++) await signIn(donor);
  const guess = () => server.guest.send(logIn, { body: { email: donor.email, password: 'a-guess' } });
  for (let count = 0; count < 10; count++) expect((await guess()).status).toBe(401);
  const stopped = await guess();
  expect(stopped.status).toBe(429);
  expect(Number(stopped.headers['retry-after'])).toBeGreaterThan(0);
});

test('DEMO_ANY_SIGN_IN accepts anything as one fixed donor', async () => {
  const lax = await startServer({ env: { DEMO_ANY_SIGN_IN: 'on' } });
  const userOf = async (email) => (await lax.guest.call(logIn, { body: { email, password: 'x' } })).user;
  const [first, second] = [await userOf('a@example.com'), await userOf('b@example.com')];
  await lax.close();
  expect(second).toEqual(first);
});
