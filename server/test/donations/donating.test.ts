import { randomUUID } from 'node:crypto';
import {
  cancelOwnDonation,
  createAddress,
  createDonation,
  deleteAddress,
  getDonation,
  getParcel,
  listDonations,
  payDonation,
  setDonorIdentity,
} from '@hometown-tax/contract';
import { describe, expect, it } from 'vitest';
import { MAX_UNPAID_DONATIONS } from '../../src/subjects/donations/application';
import { createGift } from '../support/catalogue';
import { HOME_ADDRESS } from '../support/client';
import { CARDS, donate, donateAndPay, orderOf, pay } from '../support/donations';
import { useServer } from '../support/server';
import { about, chargesOf, reread, stockOf, unpaidDonation } from './helpers';

const server = useServer();

const refusalOf = (donor, gift, given?) =>
  donor.refusal(createDonation, { body: orderOf(donor, gift, given) });
const changeGift = (gift, assignments) =>
  server.query(`update gifts set ${assignments} where id = $1`, [gift.id]);

describe('applying', () => {
  it("takes the server's amount, holds stock and gives a receipt number that fits a label", async () => {
    const [donor, gift] = [await server.donor(), await createGift(server, { stock: 5 })];

    const donation = await donate(donor, gift, { quantity: 3, amount: 1 });

    expect(donation).toMatchObject({
      state: 'pending_payment',
      amount: 30_000,
      fiscalYear: 2027,
      timeline: [],
    });
    expect(`${donation.receiptNo}-99`).toMatch(/^[A-Z][\d-]{1,14}$/);
    expect(await stockOf(server, gift)).toBe(2);
    expect(await reread(donor, donation)).toEqual(donation);
  });

  it('asks again when the amount is not the one that the donor saw', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server, { stock: 5 })];
    await changeGift(gift, 'donation_amount = 12000');

    expect(await refusalOf(donor, gift, { quantity: 2, expectedAmount: 20_000 })).toMatchObject({
      status: 409,
      code: 'amount_changed',
      details: { amount: 24_000 },
    });
    expect(await stockOf(server, gift)).toBe(5);
    expect((await donate(donor, gift, { quantity: 2, expectedAmount: 24_000 })).amount).toBe(24_000);
  });

  it('keeps the title, amount and address as they were', async () => {
    const { donor, gift, donation } = await unpaidDonation(server);
    await changeGift(gift, `title = '別の品', donation_amount = 99000`);
    await donor.call(deleteAddress, { params: { id: donor.addressId } });

    const paid = await pay(donor, donation);

    expect(paid).toMatchObject({
      state: 'paid',
      giftTitle: gift.title,
      amount: 10_000,
      deliveryAddress: HOME_ADDRESS,
    });
    expect(paid.parcels[0].preferences.address).toMatchObject(HOME_ADDRESS);
  });

  it.each([
    [{ stock: 0 }, {}, { code: 'sold_out', field: 'giftId' }],
    [{ stock: 2 }, { quantity: 3 }, { code: 'not_enough_stock', field: 'quantity' }],
    [{ active: false }, {}, { code: 'gift_closed' }],
    [{}, { quantity: 0 }, { status: 400, field: 'quantity' }],
    [{}, { quantity: 11 }, { status: 400, field: 'quantity' }],
    [{}, { quantity: 1.5 }, { status: 400, field: 'quantity' }],
    [{}, { giftId: randomUUID() }, { status: 404, field: 'giftId' }],
    [{}, { addressId: undefined }, { status: 400, field: 'addressId' }],
  ])('refuses the gift %j ordered with %j', async (fields, given, expected) => {
    expect(await refusalOf(await server.donor(), await createGift(server, fields), given)).toMatchObject(
      expected,
    );
  });

  it("refuses a gift from the donor's registered municipality, wherever it is sent", async () => {
    const gift = await createGift(server);
    const mombetsu = { ...HOME_ADDRESS, postalCode: '0940004', prefecture: '北海道', city: '紋別市' };
    const resident = await server.donor();
    await resident.call(setDonorIdentity, { body: { name: '紋別 花子', address: mombetsu } });
    const relative = await server.donor();
    const { id: addressId } = await relative.call(createAddress, { body: mombetsu });

    expect(await refusalOf(resident, gift)).toMatchObject({ status: 422, code: 'own_municipality' });
    expect((await donate(relative, gift, { addressId })).state).toBe('pending_payment');
  });

  it('caps unpaid donations, also when they come at once, and frees a place on payment', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    const send = () => donor.send(createDonation, { body: orderOf(donor, gift) });

    const replies = await Promise.all(Array.from({ length: MAX_UNPAID_DONATIONS + 5 }, send));

    const made = replies.filter(({ status }) => status === 200);
    expect(made).toHaveLength(MAX_UNPAID_DONATIONS);
    expect(await refusalOf(donor, gift)).toMatchObject({ code: 'too_many_unpaid' });
    await pay(donor, made[0].body);
    expect((await send()).status).toBe(200);
  });
});

describe('cancelling', () => {
  it('refunds a paid donation and returns its stock, once', async () => {
    const { donor, gift, donation } = await unpaidDonation(server);
    await pay(donor, donation);

    const [cancelled] = await Promise.all([1, 2].map(() => donor.call(cancelOwnDonation, about(donation))));
    await server.catchUp();

    expect(cancelled).toMatchObject({ state: 'cancelled', cancelReason: 'donor', refund: 'due' });
    expect((await reread(donor, donation)).refund).toBe('done');
    expect(await chargesOf(server, donation)).toEqual(['refunded']);
    expect(await stockOf(server, gift)).toBe(5);
  });

  it('leaves an unpaid donation unpayable', async () => {
    const { donor, donation } = await unpaidDonation(server);

    expect(await donor.call(cancelOwnDonation, about(donation))).toMatchObject({ refund: null, payBy: null });
    expect(
      await donor.refusal(payDonation, { ...about(donation), body: { card: CARDS.accepted } }),
    ).toMatchObject({
      status: 409,
      code: 'donation_cancelled',
    });
    expect(await chargesOf(server, donation)).toEqual([]);
  });

  it('returns no stock that it never took', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server, { stock: null })];
    const donation = await donate(donor, gift);
    await changeGift(gift, 'stock = 3');

    await donor.call(cancelOwnDonation, about(donation));

    expect(await stockOf(server, gift)).toBe(3);
  });
});

describe("another donor's donation and address", () => {
  it('cannot be read, paid, cancelled or used', async () => {
    const { donor, gift, donation } = await unpaidDonation(server);
    const stranger = await server.donor();

    const refusals = await Promise.all([
      stranger.refusal(getDonation, about(donation)),
      stranger.refusal(payDonation, { ...about(donation), body: { card: CARDS.accepted } }),
      stranger.refusal(cancelOwnDonation, about(donation)),
      refusalOf(stranger, gift, { addressId: donor.addressId }),
    ]);

    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect((await stranger.call(listDonations)).items).toEqual([]);
    expect(await reread(donor, donation)).toEqual(donation);
  });
});

describe('the list', () => {
  it('pages newest first, and filters by what is to pay, year and municipality', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    const made = [];
    for (let count = 0; count < 21; count++) made.push(await donateAndPay(donor, gift));
    const refused = await donateAndPay(donor, await createGift(server, { municipalityCode: '452025' }), {
      card: CARDS.refused,
    });
    const idsOf = async (query) => (await donor.call(listDonations, { query })).items.map(({ id }) => id);

    const { nextPage } = await donor.call(listDonations);

    expect([...(await idsOf({})), ...(await idsOf({ page: nextPage }))]).toEqual(
      [...made, refused].map(({ id }) => id).reverse(),
    );
    expect(await idsOf({ filter: 'pay' })).toEqual([refused.id]);
    expect(await idsOf({ municipalityCode: '452025', year: 2027 })).toEqual([refused.id]);
    expect(await idsOf({ year: 2026 })).toEqual([]);
  });
});

it('takes ids in capitals, as some platforms write them', async () => {
  const [donor, gift] = [await server.donor(), await createGift(server)];
  const paid = await donateAndPay(donor, gift, { giftId: gift.id.toUpperCase() });
  const [{ id }] = paid.parcels;
  expect((await donor.call(getParcel, { params: { id: id.toUpperCase() } })).id).toBe(id);
});
