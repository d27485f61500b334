import { DAY_MS, logIn, requestDeletion, undoDeletion } from '@hometown-tax/contract';

export const MINUTE = 60_000;
export const days = (count) => count * DAY_MS;

export const askToLeave = (donor, more = {}) =>
  donor.call(requestDeletion, { body: { password: donor.password, ...more } });

/** The token in the newest undo link mailed to the donor. */
export async function undoTokenOf(server, donor) {
  await server.catchUp();
  return /undo-deletion#token=(\S+)/.exec((await server.mailsTo(donor.id)).at(-1))[1];
}

export const undo = async (server, donor) =>
  server.guest.call(undoDeletion, { body: { token: await undoTokenOf(server, donor) } });

/** What signing in shows of an account: `open`, `locked` or `erased`. */
export async function standingOf(server, { email, password }) {
  const { status, body } = await server.guest.send(logIn, { body: { email, password } });
  return { 200: 'open', 403: 'locked', 401: 'erased' }[status] ?? body;
}
