import { readFile } from 'node:fs/promises';
import { createAddress, listAuditLog, logIn, logOut } from '@hometown-tax/contract';
import { expect, test, vi } from 'vitest';
import { logFileOf } from '../../src/platform/log';
import { HOME_ADDRESS } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const json = { 'content-type': 'application/json' };

test.each([
  ['broken JSON', { body: '{"email": "secret@example.com', headers: json }, 400],
  ['a body that is not an object', { body: '[1]', headers: json }, 400],
  [
    'a form post',
    { body: 'email=secret', headers: { 'content-type': 'application/x-www-form-urlencoded' } },
    415,
  ],
  ['a body past the limit', { body: { email: 'secret'.repeat(50_000) } }, 413],
])('%s gets an error that does not quote it', async (_name, input, status) => {
  const refusal = await server.guest.refusal(logIn, input);
  expect(refusal).toMatchObject({ status, code: expect.any(String), message: expect.any(String) });
  expect(JSON.stringify(refusal)).not.toContain('secret');
});

test('a call that needs no body may still say that it sends JSON', async () => {
  expect((await (await server.signUp()).send(logOut, { headers: json })).status).toBe(200);
});

test.each([
  ['/nowhere', 404],
  ['/gifts/%E0%A4%A', 400],
])('%s gets an error in the usual shape', async (url, status) => {
  const reply = await server.app.inject({ url });
  expect([reply.statusCode, Object.keys(reply.json().error)]).toEqual([status, ['code', 'message']]);
});

test.each([
  ['en-GB', 'We could not find that.'],
  ['fr, ja;q=0.2, en;q=0.9', 'We could not find that.'],
  ['en;q=0, *', 'お探しの情報は見つかりませんでした。'],
  ['fr', 'お探しの情報は見つかりませんでした。'],
])('Accept-Language: %s chooses the sentence', async (wanted, message) => {
  const reply = await server.app.inject({ url: '/nowhere', headers: { 'accept-language': wanted } });
  expect(reply.json().error.message).toBe(message);
});

test('a page value that we did not make is refused by name', async () => {
  expect(await server.operator.refusal(listAuditLog, { query: { page: '2' } })).toMatchObject({
    status: 400,
    field: 'page',
  });
});

test("a failed query's values reach neither the caller nor the log", async () => {
  const donor = await server.signUp();
  await server.query('alter table addresses add constraint refuses_all check (false)');
  vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const refusal = await donor.refusal(createAddress, { body: HOME_ADDRESS });
  expect(refusal).toMatchObject({ status: 500, code: 'internal_error' });
  server.services.log.flush();
  const log = await readFile(logFileOf(server.services.settings), 'utf8');
  expect(log).toContain('"code":"23514"');
  expect(log + JSON.stringify(refusal)).not.toContain(donor.id);
});
