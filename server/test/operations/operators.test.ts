import {
  addOperator,
  changeOperatorPassword,
  getService,
  listOperators,
  operatorLogIn,
  operatorLogOut,
  removeOperator,
  setDemoClock,
} from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { useServer } from '../support/server';

const server = useServer();

async function colleague(email) {
  const body = { email, password: 'a-long-password' };
  const { id } = await server.operator.call(addOperator, { body });
  const signIn = async (password = body.password) =>
    server.withToken((await server.guest.call(operatorLogIn, { body: { email, password } })).accessToken);
  return { id, body, signIn };
}

test('an added operator signs in, and loses access when removed', async () => {
  const added = await colleague('second@example.com');
  const session = await added.signIn();
  expect((await session.call(listOperators)).items.map(({ email }) => email)).toContain('second@example.com');
  expect((await server.operator.refusal(addOperator, { body: added.body })).field).toBe('email');
  expect((await session.refusal(removeOperator, { params: { id: added.id } })).code).toBe('own_account');
  await server.operator.call(removeOperator, { params: { id: added.id } });
  expect((await session.send(listOperators)).status).toBe(401);
});

test("changing an operator's password ends their other sessions, and signing out ends this one", async () => {
  const added = await colleague('third@example.com');
  const [here, elsewhere] = [await added.signIn(), await added.signIn()];
  await here.call(changeOperatorPassword, {
    body: { currentPassword: added.body.password, newPassword: 'another-long-password' },
  });
  expect((await elsewhere.send(listOperators)).status).toBe(401);
  await here.call(operatorLogOut);
  expect((await here.send(listOperators)).status).toBe(401);
  expect((await (await added.signIn('another-long-password')).send(listOperators)).status).toBe(200);
});

test('an operator cannot choose a common password, for themselves or a colleague', async () => {
  const added = await colleague('fourth@example.com');
  const [session, password] = [await added.signIn(), 'qwerty123456'];
  const change = { currentPassword: added.body.password, newPassword: password };
  expect([
    await session.refusal(addOperator, { body: { email: 'fifth@example.com', password } }),
    await session.refusal(changeOperatorPassword, { body: change }),
  ]).toMatchObject([
    { code: 'common_password', field: 'password' },
    { code: 'common_password', field: 'newPassword' },
  ]);
});

test('the demo clock moves forward only', async () => {
  await server.setClock('2027-12-31T23:00:00+09:00');
  expect((await server.guest.call(getService)).now).toMatch(/^2027-12-31T14:0/);
  const back = await server.operator.refusal(setDemoClock, { body: { now: '2027-01-01T00:00:00+09:00' } });
  expect(back).toMatchObject({ status: 409, field: 'now' });
});
