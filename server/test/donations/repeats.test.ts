import { createDonation, listDonations, payDonation } from '@hometown-tax/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createGift } from '../support/catalogue';
import { CARDS, orderOf, pay } from '../support/donations';
import { useServer } from '../support/server';
import {
  about,
  allCharges,
  chargesOf,
  holdNextCharge,
  stockOf,
  storedState,
  unpaidDonation,
  withKey,
} from './helpers';

const server = useServer();
afterEach(() => vi.restoreAllMocks());

describe('creating', () => {
  it('twice at once under one key makes one donation, and holds one gift', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server, { stock: 5 })];
    const tap = () => donor.call(createDonation, { body: orderOf(donor, gift), headers: withKey('tap') });
    const [first, second] = await Promise.all([tap(), tap()]);
    expect([second, await tap()]).toEqual([first, first]);
    expect([(await donor.call(listDonations)).items.length, await stockOf(server, gift)]).toEqual([1, 4]);
  });

  it('refuses a key used with another body, and keeps donors’ keys apart', async () => {
    const [donor, other, gift] = [await server.donor(), await server.donor(), await createGift(server)];
    const headers = withKey('shared');
    const first = await donor.call(createDonation, { body: orderOf(donor, gift), headers });
    const changed = await donor.refusal(createDonation, {
      body: orderOf(donor, gift, { quantity: 2 }),
      headers,
    });
    expect(changed.status).toBe(422);
    expect((await other.call(createDonation, { body: orderOf(other, gift), headers })).id).not.toBe(first.id);
  });
});

describe('paying', () => {
  it.each([
    ['one key', () => withKey('tap')],
    ['two keys', (tap) => withKey(`tap-${tap}`)],
    ['no key', () => ({})],
  ])('twice at once under %s charges once', async (_name, headersOf) => {
    const { donor, donation } = await unpaidDonation(server);
    const replies = await Promise.all(
      [1, 2].map((tap) =>
        donor.send(payDonation, {
          ...about(donation),
          body: { card: CARDS.accepted },
          headers: headersOf(tap),
        }),
      ),
    );
    const outcomes = replies.map(({ body }) => body.state ?? body.error.code).sort();
    expect(outcomes).toEqual(['paid', expect.stringMatching(/^(paid|payment_in_progress)$/)]);
    expect(await chargesOf(server, donation)).toEqual(['paid']);
  });

  it('again while the first call hangs charges once', async () => {
    const { donor, donation } = await unpaidDonation(server);
    const held = await holdNextCharge(server, 'before');
    const first = pay(donor, donation, CARDS.accepted, withKey('slow'));
    await held.arrived;
    const input = { ...about(donation), body: { card: CARDS.accepted }, headers: withKey('slow') };
    expect(await donor.refusal(payDonation, input)).toMatchObject({
      status: 409,
      code: 'payment_in_progress',
    });
    held.release();
    const paid = await first;
    expect(await donor.call(payDonation, input)).toEqual(paid);
    expect(await chargesOf(server, donation)).toEqual(['paid']);
  });

  it('again after a lost reply finds the first charge', async () => {
    const { donor, donation } = await unpaidDonation(server);
    const retry = () => pay(donor, donation, CARDS.lostReply, withKey('lost'));
    expect([(await retry()).state, (await retry()).state]).toEqual(['pending_payment', 'paid']);
    expect(await chargesOf(server, donation)).toEqual(['paid']);
  });

  it('replays a refusal under its key, and takes the next card under a new one', async () => {
    const { donor, donation } = await unpaidDonation(server);
    const refused = await pay(donor, donation, CARDS.refused, withKey('first'));
    const reused = await donor.refusal(payDonation, {
      ...about(donation),
      body: { card: CARDS.accepted },
      headers: withKey('first'),
    });
    expect(reused.status).toBe(422);
    await pay(donor, donation, CARDS.accepted, withKey('second'));
    expect(await pay(donor, donation, CARDS.refused, withKey('first'))).toEqual(refused);
    expect(await storedState(server, donation)).toBe('paid');
  });
});

it('200 donors race for the last 10 gifts: exactly 10 are paid, and nobody else is charged', async () => {
  const gift = await createGift(server, { stock: 10, donationAmount: 77_000 });
  const donors = [];
  while (donors.length < 200) donors.push(...(await Promise.all([1, 2, 3, 4].map(() => server.donor()))));

  const outcomes = await Promise.all(
    donors.map(async (donor) => {
      const { body } = await donor.send(createDonation, { body: orderOf(donor, gift) });
      return body.error ?? pay(donor, body);
    }),
  );

  const paid = outcomes.filter(({ state }) => state === 'paid');
  const charged = (await allCharges(server)).filter(({ amount }) => amount === gift.donationAmount);
  expect([
    paid.length,
    outcomes.filter(({ code }) => code === 'sold_out').length,
    await stockOf(server, gift),
  ]).toEqual([10, 190, 0]);
  expect(charged.map(({ receiptNo }) => receiptNo).sort()).toEqual(
    paid.map(({ receiptNo }) => receiptNo).sort(),
  );
});
