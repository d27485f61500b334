import { cancelOwnDonation, getPaymentOptions, payDonation } from '@hometown-tax/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createGift } from '../support/catalogue';
import { CARDS, cardOf, donateAndPay, pay } from '../support/donations';
import { useServer } from '../support/server';
import {
  about,
  answerChallenge,
  chargesOf,
  holdNextCharge,
  minutes,
  outage,
  postForm,
  reread,
  stockOf,
  storedState,
  tamper,
  unpaidDonation,
} from './helpers';

const server = useServer();
afterEach(() => vi.restoreAllMocks());

describe('a card', () => {
  it('typed with full-width digits and spaces pays', async () => {
    const { donor, donation } = await unpaidDonation(server);
    const paid = await pay(donor, donation, cardOf('４２４２ ４２４２-4242 4242'));
    expect(paid).toMatchObject({ state: 'paid', payBy: null, paymentRef: expect.any(String) });
    expect(await chargesOf(server, donation)).toEqual(['paid']);
  });

  it.each([
    [{ number: '4242' }, 'card.number'],
    [{ expMonth: 13 }, 'card.expMonth'],
    [{ cvc: '1' }, 'card.cvc'],
  ])('with %j is refused by field, and nothing is charged', async (fault, field) => {
    const { donor, donation } = await unpaidDonation(server);
    const body = { card: { ...CARDS.accepted, ...fault } };
    expect(await donor.refusal(payDonation, { ...about(donation), body })).toMatchObject({
      status: 400,
      field,
    });
    expect(await chargesOf(server, donation)).toEqual([]);
  });

  it('ending in 0002 is refused with a reason, keeps the stock, and another can be tried', async () => {
    const { donor, gift, donation } = await unpaidDonation(server);
    expect(await pay(donor, donation, CARDS.refused)).toMatchObject({
      state: 'payment_failed',
      failureReason: expect.any(String),
    });
    expect(await stockOf(server, gift)).toBe(4);
    const paid = await pay(donor, donation);
    expect([paid.state, paid.failureReason]).toEqual(['paid', undefined]);
  });

  it("entered on the processor's page pays by its token", async () => {
    const { donor, donation } = await unpaidDonation(server);
    const { cardEntryUrl } = await server.guest.call(getPaymentOptions);
    const { headers } = await postForm(server, cardEntryUrl, { ...CARDS.accepted, expiry: '12/99' });
    const token = new URLSearchParams(headers.location.split('#')[1]).get('token');
    expect((await donor.call(payDonation, { ...about(donation), body: { token } })).state).toBe('paid');
  });

  it('cannot be tried without end', async () => {
    const { donor, donation } = await unpaidDonation(server);
    for (let count = 0; count < 20; count++) await pay(donor, donation, CARDS.refused);
    expect(
      (await donor.refusal(payDonation, { ...about(donation), body: { card: CARDS.accepted } })).status,
    ).toBe(429);
    const other = await unpaidDonation(server);
    expect((await pay(other.donor, other.donation)).state).toBe('paid');
    await server.advance(minutes(10));
    expect((await pay(donor, donation)).state).toBe('paid');
  });

  it('that pays is never counted against the donor', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    for (let count = 0; count < 22; count++) expect((await donateAndPay(donor, gift)).state).toBe('paid');
  });
});

describe('3-D Secure', () => {
  it.each([
    ['approve', 'paid', ['paid']],
    ['reject', 'payment_failed', []],
  ])('answered with %s ends %s', async (answer, state, charges) => {
    const { donor, donation } = await unpaidDonation(server);
    const challenged = await pay(donor, donation, CARDS.challenge);
    expect(challenged).toMatchObject({ state: 'pending_payment', openPayment: { status: 'challenge' } });
    await answerChallenge(server, challenged, answer);
    expect([(await reread(donor, donation)).state, await chargesOf(server, donation)]).toEqual([
      state,
      charges,
    ]);
  });

  it('left open is voided before another card is charged, and a late answer to it changes nothing', async () => {
    const { donor, donation } = await unpaidDonation(server);
    const challenged = await pay(donor, donation, CARDS.challenge);
    await pay(donor, donation);
    for (const answer of ['reject', 'approve']) await answerChallenge(server, challenged, answer);
    await server.advance(minutes(5));
    expect([await storedState(server, donation), await chargesOf(server, donation)]).toEqual([
      'paid',
      ['paid'],
    ]);
  });
});

describe('an unknown outcome', () => {
  it('is found in the background, with no one asking', async () => {
    const { donor, donation } = await unpaidDonation(server);
    expect(await pay(donor, donation, CARDS.lostReply)).toMatchObject({
      state: 'pending_payment',
      openPayment: { status: 'unknown' },
    });
    await server.advance(minutes(1));
    expect(await storedState(server, donation)).toBe('paid');
  });

  it('holds off a new charge and the expiry for as long as the processor cannot be asked', async () => {
    const { donor, donation } = await unpaidDonation(server);
    await pay(donor, donation, CARDS.lostReply);
    await outage(server, 'lookUp');
    expect((await pay(donor, donation)).openPayment).toEqual({ status: 'unknown' });
    await server.advance(minutes(40));
    expect(await storedState(server, donation)).toBe('pending_payment');
    vi.restoreAllMocks();
    await server.advance(minutes(2));
    expect([await storedState(server, donation), await chargesOf(server, donation)]).toEqual([
      'paid',
      ['paid'],
    ]);
  });

  it('that fails late does not undo a later success', async () => {
    const { donor, donation } = await unpaidDonation(server);
    const held = await holdNextCharge(server, 'after');
    const slow = pay(donor, donation, CARDS.refused);
    await held.arrived;
    await server.advance(minutes(1));
    expect((await pay(donor, donation)).state).toBe('paid');
    held.release();
    expect([(await slow).state, await storedState(server, donation)]).toEqual(['paid', 'paid']);
    expect(await chargesOf(server, donation)).toEqual(['paid']);
  });
});

describe('a success that comes too late is refunded', () => {
  it.each(['before', 'after'])('when the donation is cancelled just %s the charge', async (when) => {
    const { donor, gift, donation } = await unpaidDonation(server);
    const held = await holdNextCharge(server, when);
    const paying = pay(donor, donation);
    await held.arrived;
    await donor.call(cancelOwnDonation, about(donation));
    held.release();
    expect((await paying).state).toBe('cancelled');
    await server.catchUp();
    expect([await chargesOf(server, donation), await stockOf(server, gift)]).toEqual([['refunded'], 5]);
  });

  it('when the charge is made as the donation expires', async () => {
    const { donor, gift, donation } = await unpaidDonation(server);
    await server.advance(minutes(29));
    await tamper(server, 'charge', async (real, request) => {
      await server.services.clock.moveTo(new Date(Date.parse(donation.payBy) + 1000));
      return real(request);
    });
    await pay(donor, donation);
    await server.catchUp();
    expect(await reread(donor, donation)).toMatchObject({
      state: 'cancelled',
      cancelReason: 'expired',
      refund: 'done',
    });
    expect([await chargesOf(server, donation), await stockOf(server, gift)]).toEqual([['refunded'], 5]);
  });

  it('and a refund that fails is tried until it works', async () => {
    const { donor, donation } = await unpaidDonation(server);
    await pay(donor, donation);
    await outage(server, 'refund');
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    await donor.call(cancelOwnDonation, about(donation));
    await server.catchUp();
    expect((await reread(donor, donation)).refund).toBe('due');
    vi.restoreAllMocks();
    await server.advance(minutes(1));
    expect(await chargesOf(server, donation)).toEqual(['refunded']);
  });
});

describe('the 30 minutes', () => {
  it('run from creation when no card is tried, and two expiry runs return the stock once', async () => {
    const { gift, donation } = await unpaidDonation(server);
    await server.advance(minutes(29));
    expect(await storedState(server, donation)).toBe('pending_payment');
    const later = new Date(Date.parse(donation.payBy) + 1000);
    await server.services.clock.moveTo(later);
    const expiry = server.services.features
      .flatMap(({ sweeps = [] }) => sweeps)
      .find(({ name }) => name === 'unpaid donations');
    await Promise.all([expiry.run(server.services, later), expiry.run(server.services, later)]);
    expect([await storedState(server, donation), await stockOf(server, gift)]).toEqual(['cancelled', 5]);
  });

  it('run from the first refusal, and a second does not renew them', async () => {
    const { donor, donation } = await unpaidDonation(server);
    await server.advance(minutes(20));
    await pay(donor, donation, CARDS.refused);
    await server.advance(minutes(29));
    expect((await pay(donor, donation, CARDS.refused)).state).toBe('payment_failed');
    await server.advance(minutes(2));
    expect(await reread(donor, donation)).toMatchObject({ state: 'cancelled', cancelReason: 'expired' });
  });
});
