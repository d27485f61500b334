import {
  changePassword,
  getAccount,
  logIn,
  MINUTE_MS,
  register,
  requestPasswordReset,
  resetPassword,
} from '@hometown-tax/contract';
import { SMTPServer } from 'smtp-server';
import { text } from 'node:stream/consumers';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { startServer, useServer } from '../support/server';

const server = useServer();
afterEach(() => vi.useRealTimers());

const signInStatus = async (email, password) =>
  (await server.guest.send(logIn, { body: { email, password } })).status;

async function mailedToken(donor) {
  await server.guest.call(requestPasswordReset, { body: { email: donor.email } });
  await server.catchUp();
  return /\/app\/reset-password#token=(\S+)/.exec((await server.mailsTo(donor.id)).at(-1))[1];
}

test('changing the password needs the old one, and signs other devices out', async () => {
  const donor = await server.signUp();
  const other = server.withToken((await server.guest.call(logIn, { body: donor })).accessToken);
  const newPassword = 'a-new-password';
  const wrong = await donor.refusal(changePassword, { body: { currentPassword: 'a-guess', newPassword } });
  expect(wrong).toMatchObject({ status: 403, field: 'currentPassword' });
  await donor.call(changePassword, { body: { currentPassword: donor.password, newPassword } });
  expect([(await donor.send(getAccount)).status, (await other.send(getAccount)).status]).toEqual([200, 401]);
  expect([
    await signInStatus(donor.email, donor.password),
    await signInStatus(donor.email, newPassword),
  ]).toEqual([401, 200]);
});

test('a mailed link sets a new password once, and signs every device out', async () => {
  const donor = await server.signUp();
  const body = { token: await mailedToken(donor), newPassword: 'a-new-password' };
  await server.guest.call(resetPassword, { body });
  expect((await donor.send(getAccount)).status).toBe(401);
  expect(await signInStatus(donor.email, body.newPassword)).toBe(200);
  expect((await server.guest.refusal(resetPassword, { body })).code).toBe('reset_link_invalid');
});

test('a donor who guessed until they were stopped can sign in once they have reset', async () => {
  const donor = await server.signUp();
  for (let guess = 0; guess < 10; guess++) await signInStatus(donor.email, `guess-${guess}`);
  expect(await signInStatus(donor.email, donor.password)).toBe(429);
  const body = { token: await mailedToken(donor), newPassword: 'a-new-password' };
  await server.guest.call(resetPassword, { body });
  expect(await signInStatus(donor.email, body.newPassword)).toBe(200);
});

test('a common password is refused wherever one is chosen, and the link stays good', async () => {
  const donor = await server.signUp();
  const token = await mailedToken(donor);
  const refusals = [
    await server.guest.refusal(register, {
      body: { email: 'new@example.com', displayName: 'はなこ', password: 'Password1' },
    }),
    await donor.refusal(changePassword, {
      body: { currentPassword: donor.password, newPassword: '１２３４５６７８' },
    }),
    await server.guest.refusal(resetPassword, { body: { token, newPassword: 'doraemon' } }),
  ];
  expect(refusals).toMatchObject(
    ['password', 'newPassword', 'newPassword'].map((field) => ({
      status: 422,
      code: 'common_password',
      field,
    })),
  );
  await server.guest.call(resetPassword, { body: { token, newPassword: 'a-new-password' } });
});

test('a link expires after an hour', async () => {
  const token = await mailedToken(await server.signUp());
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 61 * MINUTE_MS });
  const refusal = await server.guest.refusal(resetPassword, {
    body: { token, newPassword: 'a-new-password' },
  });
  expect(refusal.code).toBe('reset_link_invalid');
});

test('asking for a reset tells nothing of the account, and is limited', async () => {
  const statusesFor = async (email) => {
    const statuses = [];
    for (let count = 0; count < 6; count++)
      statuses.push((await server.guest.send(requestPasswordReset, { body: { email } })).status);
    return statuses;
  };
  expect(await statusesFor('nobody@example.com')).toEqual([200, 200, 200, 200, 200, 429]);
  expect(await statusesFor((await server.signUp()).email)).toEqual([200, 200, 200, 200, 200, 429]);
});

test('with SMTP_URL the mail goes to that server, and is tried again after a refusal', async () => {
  const received = [];
  let refusals = 1;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, done) => done(refusals-- > 0 ? new Error('Try later') : undefined),
    onData: (stream, { envelope }, done) =>
      void text(stream).then(
        (message) => (received.push({ to: envelope.rcptTo[0].address, message }), done()),
      ),
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const mailing = await startServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'portal@example.com' },
  });
  onTestFinished(async () => (await mailing.close(), smtp.close()));
  vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);

  const { email } = await mailing.signUp();
  await mailing.guest.call(requestPasswordReset, { body: { email } });
  await mailing.catchUp();
  await mailing.advance(MINUTE_MS);
  expect(refusals).toBe(-1);
  expect(received).toEqual([{ to: email, message: expect.stringContaining('Subject: Reset your password') }]);
});
