import { updateNotificationSettings } from '@hometown-tax/contract';
import { expect, test } from 'vitest';
import { listenForPushes, notificationsOf } from '../support/notifications';
import { giveElsewhere, japan, plan, serverAt, tickAll } from './helpers';

async function listeningDonor(server, change = {}) {
  const donor = await server.signUp();
  await giveElsewhere(donor);
  await plan(donor, change);
  const pushes = await listenForPushes(donor);
  return { ...donor, newPushes: async () => (await pushes.take()).length };
}

/** Moves the clock, and counts each donor's pushes since the last move. */
async function pushesBy(server, time, donors) {
  await server.setClock(japan(time));
  await server.catchUp();
  return Promise.all(donors.map((donor) => donor.newPushes()));
}

test("each route's reminders go 14 and 3 days before its deadline, once, while tasks are open", async () => {
  const server = await serverAt('2027-12-20T12:00');
  const donors = [
    await listeningDonor(server),
    await listeningDonor(server),
    await listeningDonor(server, { route: 'tax_return' }),
  ];
  expect(await pushesBy(server, '2027-12-27T08:50', donors)).toEqual([0, 0, 0]);
  expect(await pushesBy(server, '2027-12-27T09:00', donors)).toEqual([1, 1, 0]);
  await tickAll(donors[1]);
  expect(await pushesBy(server, '2028-01-07T08:50', donors)).toEqual([0, 0, 0]);
  expect(await pushesBy(server, '2028-01-07T09:00', donors)).toEqual([1, 0, 0]);
  expect(await pushesBy(server, '2028-02-29T12:00', donors)).toEqual([0, 0, 0]);
  expect(await pushesBy(server, '2028-03-01T09:00', donors)).toEqual([0, 0, 1]);
  expect(await pushesBy(server, '2028-03-12T09:00', donors)).toEqual([0, 0, 1]);
  expect(await pushesBy(server, '2028-03-15T12:00', donors)).toEqual([0, 0, 0]);
  expect(await notificationsOf(donors[1])).toMatchObject([
    { type: 'deadline', refId: '2027', title: 'One-stop forms must arrive by 10 January' },
  ]);
});

test('a reminder missed during downtime is made up, but not once the deadline has passed', async () => {
  const server = await serverAt('2027-12-20T12:00');
  const donors = [await listeningDonor(server), await listeningDonor(server, { route: 'tax_return' })];
  expect(await pushesBy(server, '2028-01-02T15:00', donors)).toEqual([1, 0]);
  expect(await pushesBy(server, '2028-01-10T15:00', donors)).toEqual([1, 0]);
  expect(await pushesBy(server, '2028-03-16T00:00', donors)).toEqual([0, 0]);
});

test('two reminders that fall due together are both listed, with one push', async () => {
  const server = await serverAt('2027-12-20T12:00');
  const donor = await listeningDonor(server);
  expect(await pushesBy(server, '2028-01-08T12:00', [donor])).toEqual([1]);
  expect(await notificationsOf(donor)).toHaveLength(2);
});

test('a round reaches every donor when there are more than one job takes', async () => {
  const server = await serverAt('2027-12-20T12:00');
  const donor = await server.signUp();
  await giveElsewhere(donor);
  await server.query(
    `with copies as (
       insert into users (auth_sub, password_hash, wrapped_key, profile, language, created_at)
       select int4send(copy), password_hash, wrapped_key, profile, language, created_at
       from users, generate_series(1, 1100) copy where id = $1 returning id)
     insert into outside_donations (user_id, fiscal_year, municipality_id, amount, donated_on)
     select copies.id, fiscal_year, municipality_id, amount, donated_on from copies, outside_donations`,
    [donor.id],
  );
  await server.setClock(japan('2027-12-28T12:00'));
  const reminded =
    "select count(*) as rows, count(distinct user_id) as donors from notifications where type = 'deadline'";
  expect(await server.query(reminded)).toEqual([{ rows: 1_101, donors: 1_101 }]);
});

test('December brings one reminder to a donor with balance left who has not turned it off', async () => {
  const server = await serverAt('2027-11-20T12:00');
  const donors = [];
  for (const simulatedLimit of [60_000, 60_000, 5_000, null])
    donors.push(await listeningDonor(server, { simulatedLimit }));
  await donors[1].call(updateNotificationSettings, { body: { balance: false } });
  expect(await pushesBy(server, '2027-11-30T23:00', donors)).toEqual([0, 0, 0, 0]);
  expect(await pushesBy(server, '2027-12-03T12:00', donors)).toEqual([1, 0, 0, 0]);

  for (const donor of [donors[0], donors[3]]) await plan(donor, { simulatedLimit: 70_000 });
  expect(await pushesBy(server, '2027-12-03T13:00', donors)).toEqual([0, 0, 0, 0]);
  expect(await pushesBy(server, '2027-12-10T12:00', donors)).toEqual([0, 0, 0, 1]);
  expect(await notificationsOf(donors[1])).toEqual([]);
});

test('a December reminder is not made up in January', async () => {
  const server = await serverAt('2027-11-20T12:00');
  const donor = await listeningDonor(server, { simulatedLimit: 60_000, route: 'tax_return' });
  expect(await pushesBy(server, '2028-01-01T00:10', [donor])).toEqual([0]);
});
