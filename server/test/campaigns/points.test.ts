import { randomUUID } from 'node:crypto';
import {
  cancelOwnDonation,
  DAY_MS,
  endCampaign,
  getCampaign,
  listPoints,
  lookUpDonorPoints,
  MINUTE_MS,
  spendDonorPoints,
} from '@hometown-tax/contract';
import { describe, expect, it } from 'vitest';
import { grantPoints, lockEntriesInForce, reversePoints } from '../../src/subjects/campaigns/points';
import { createCampaign, enter } from '../support/campaigns';
import { createGift } from '../support/catalogue';
import { CARDS, donate, donateAndPay, pay } from '../support/donations';
import { useServer } from '../support/server';

const server = useServer();
const giftOf = (donationAmount) => createGift(server, { donationAmount });
const cancel = (donor, { id }) => donor.call(cancelOwnDonation, { params: { id } });
const deltasOf = async (donor) => (await donor.call(listPoints)).items.map(({ delta }) => delta);
const balanceOf = async (donor) => (await donor.call(listPoints)).balance;

async function entrant(terms) {
  const [donor, campaign] = [await server.donor(), await createCampaign(server, terms)];
  await enter(donor, campaign);
  return { ...donor, campaign };
}

describe('granting', () => {
  it('gives 14% of 20,000 on payment, and takes it back once on cancelling', async () => {
    const donor = await entrant();
    const donation = await donateAndPay(donor, await giftOf(20_000));
    await cancel(donor, donation);
    await server.services.transaction((tx) => reversePoints(server.services, tx, donation.id));

    const row = { reason: 'campaign', donationId: donation.id, campaignTitle: 'ポイント祭' };
    expect(await donor.call(listPoints)).toMatchObject({
      balance: 0,
      items: [
        { ...row, delta: -2800 },
        { ...row, delta: 2800 },
      ],
    });
  });

  it('rounds down, on the whole amount', async () => {
    const donor = await entrant({ rateBp: 333 });
    await donateAndPay(donor, await giftOf(3333), { quantity: 3 });
    expect(await deltasOf(donor)).toEqual([332]);
  });

  it('needs an entry before the payment, not before the donation', async () => {
    const [donor, campaign, gift] = [
      await server.donor(),
      await createCampaign(server),
      await giftOf(10_000),
    ];
    await donateAndPay(donor, gift);
    const unpaid = await donate(donor, gift);
    await enter(donor, campaign);
    await pay(donor, unpaid, CARDS.refused);
    expect(await deltasOf(donor)).toEqual([]);
    await pay(donor, unpaid);
    expect(await deltasOf(donor)).toEqual([1400]);
  });

  it("goes by the charge's time, with both ends of the period counting, and grants once", async () => {
    const donor = await entrant();
    const donation = await donate(donor, await giftOf(10_000));
    const { entry, endAt } = await donor.call(getCampaign, { params: donor.campaign });
    const grantAt = (time, offsetMs) =>
      server.services.transaction(async (tx) =>
        grantPoints(
          server.services,
          tx,
          { userId: donor.id, donationId: donation.id, amount: 10_000 },
          await lockEntriesInForce(tx, donor.id, new Date(Date.parse(time) + offsetMs)),
        ),
      );

    expect(await grantAt(entry.enteredAt, -1)).toBeNull();
    expect(await grantAt(endAt, 1)).toBeNull();
    expect(await grantAt(endAt, 0)).toEqual({ points: 1400, campaignEntryId: entry.id });
    expect(await grantAt(endAt, 0)).toBeNull();
    expect((await donor.call(getCampaign, { params: donor.campaign })).entry.earnedPoints).toBe(1400);
  });

  it('gives nothing once the campaign is over or ended early', async () => {
    const [late, cutShort, gift] = [await entrant(), await entrant(), await giftOf(10_000)];
    await server.operator.call(endCampaign, { params: cutShort.campaign });
    await donateAndPay(cutShort, gift);
    await server.advance(DAY_MS + MINUTE_MS);
    await donateAndPay(late, gift);
    expect([await deltasOf(late), await deltasOf(cutShort)]).toEqual([[], []]);
  });

  it('counts a donation toward the one campaign that gives most', async () => {
    const donor = await entrant({ rateBp: 1400, capPoints: 1500 });
    await enter(donor, await createCampaign(server, { rateBp: 500 }));
    const gift = await giftOf(10_000);
    await donateAndPay(donor, gift);
    await donateAndPay(donor, gift);
    expect(await deltasOf(donor)).toEqual([500, 1400]);
  });
});

describe('the cap', () => {
  it('is for each donor, and a reversal frees it', async () => {
    const [donor, other, gift] = [
      await entrant({ capPoints: 2000 }),
      await server.donor(),
      await giftOf(10_000),
    ];
    await enter(other, donor.campaign);
    const first = await donateAndPay(donor, gift);
    await donateAndPay(donor, gift);
    await cancel(donor, await donateAndPay(donor, gift));
    await cancel(donor, first);
    await donateAndPay(donor, gift, { quantity: 2 });
    await donateAndPay(other, gift);

    expect(await deltasOf(donor)).toEqual([1400, -1400, 600, 1400]);
    expect(await deltasOf(other)).toEqual([1400]);
  });

  it('holds while donations are paid and cancelled in parallel', async () => {
    const [donor, gift] = [await entrant({ capPoints: 5000 }), await giftOf(10_000)];
    const inParallel = (count) => Array.from({ length: count }, () => donateAndPay(donor, gift));
    const paid = await Promise.all(inParallel(8));
    expect(await balanceOf(donor)).toBe(5000);

    await Promise.all([...paid.map((donation) => cancel(donor, donation)), ...inParallel(4)]);
    const { entry } = await donor.call(getCampaign, { params: donor.campaign });
    expect(entry.earnedPoints).toBe(await balanceOf(donor));
    await Promise.all(inParallel(4));
    expect(await balanceOf(donor)).toBe(5000);
  });
});

describe('an operator', () => {
  async function holding2800() {
    const donor = await entrant();
    return { donor, donation: await donateAndPay(donor, await giftOf(20_000)) };
  }
  const spend = (donor, given) =>
    server.operator.send(spendDonorPoints, { body: { donor: donor.email, reason: 'used', ...given } });

  it('records used and expired points, and a later reversal leaves the balance below 0', async () => {
    const { donor, donation } = await holding2800();
    await spend(donor, { points: '１,０００' });
    await spend(donor, { points: 500, reason: 'expired', donor: donation.receiptNo });
    await cancel(donor, donation);

    const ledger = await server.operator.call(lookUpDonorPoints, { body: { donor: donor.email } });
    expect(ledger).toEqual(await donor.call(listPoints));
    expect(ledger).toMatchObject({
      balance: -1500,
      items: [
        { delta: -2800 },
        { delta: -500, reason: 'expired' },
        { delta: -1000, reason: 'used' },
        { delta: 2800 },
      ],
    });
  });

  it('cannot take more than the balance, even twice at once', async () => {
    const { donor } = await holding2800();
    const replies = await Promise.all([spend(donor, { points: 2000 }), spend(donor, { points: 2000 })]);
    expect(replies.map(({ body }) => body.error?.field ?? 'ok').sort()).toEqual(['ok', 'points']);
    expect(await balanceOf(donor)).toBe(800);
  });

  it('records a repeated request once', async () => {
    const { donor } = await holding2800();
    const id = randomUUID();
    const statuses = [];
    for (const points of [100, 100, 200]) statuses.push((await spend(donor, { id, points })).status);
    expect(statuses).toEqual([200, 200, 422]);
    expect(await balanceOf(donor)).toBe(2700);
  });
});
