import { randomUUID } from 'node:crypto';
import {
  createReview,
  deleteReview,
  getDonationReview,
  getGift,
  listAllReviews,
  listGiftReviews,
  listGifts,
  moderateReview,
  retractShipmentEvent,
  updateAccount,
  updateGift,
  updateReview,
} from '@hometown-tax/contract';
import { describe, expect, it } from 'vitest';
import { askToLeave, undo } from '../privacy/leaving';
import { readAtDesk } from '../shipments/helpers';
import { createGift } from '../support/catalogue';
import { donateAndPay } from '../support/donations';
import { donateAndReview } from '../support/reviews';
import { useServer } from '../support/server';
import { addEvent, deliver } from '../support/shipments';

const server = useServer();
const TEXT = 'とてもおいしくいただきました。';
const reviewsOf = (gift, caller = server.guest, query = {}) =>
  caller.call(listGiftReviews, { params: gift, query });
const review = (donor, gift, stars) => donateAndReview(server, donor, gift, { stars });
const moderate = ({ id }, hidden) =>
  server.operator.call(moderateReview, { params: { id }, body: { hidden } });

/** The gift's own figures, once they are seen to agree with its reviews' summary. */
async function ratingOf(gift) {
  const { ratingAvg, reviewCount } = await server.guest.call(getGift, { params: gift });
  expect((await reviewsOf(gift)).summary).toMatchObject({ ratingAvg, reviewCount });
  return [ratingAvg, reviewCount];
}

describe('writing', () => {
  it('goes through while an operator edits the gift', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    for (let round = 0; round < 8; round++) {
      const donation = await deliver(server, await donateAndPay(donor, gift));
      await Promise.all([
        donor.call(createReview, { body: { donationId: donation.id, stars: 4, text: TEXT } }),
        server.operator.call(updateGift, { params: { id: gift.id }, body: { description: `${round}` } }),
      ]);
    }
    expect(await ratingOf(gift)).toEqual([4, 8]);
  });

  it("is open once, for the donor's own delivered donation", async () => {
    const [donor, other, gift] = [await server.donor(), await server.donor(), await createGift(server)];
    const donation = await donateAndPay(donor, gift);
    const input = { body: { donationId: donation.id, stars: 4, text: TEXT } };
    await addEvent(server, donation, 'shipped');
    expect(await donor.refusal(createReview, input)).toMatchObject({ status: 409, code: 'not_delivered' });

    await deliver(server, donation);
    expect(await other.refusal(createReview, input)).toMatchObject({ status: 404 });
    const replies = await Promise.all([donor.send(createReview, input), donor.send(createReview, input)]);
    expect(replies.map(({ body }) => body.error?.code ?? 'ok').sort()).toEqual(['already_reviewed', 'ok']);
    expect(await ratingOf(gift)).toEqual([4, 1]);
  });

  it('takes 1 to 5 stars and 10 to 1,000 characters, counting an emoji as one', async () => {
    const donor = await server.donor();
    const params = await review(donor, await createGift(server), 3);
    const faultOf = async (body) => (await donor.send(updateReview, { params, body })).body.error?.field;

    for (const stars of [0, 6, 4.5]) expect(await faultOf({ stars })).toBe('stars');
    for (const text of [
      'あ'.repeat(9),
      '😋'.repeat(9),
      `短い${'\u3000'.repeat(20)}`,
      'あ'.repeat(1001),
      `${TEXT}\u0000`,
    ])
      expect(await faultOf({ text })).toBe('text');
    for (const text of ['あ'.repeat(10), '😋'.repeat(1000)]) expect(await faultOf({ text })).toBeUndefined();
  });

  it('lets only the author edit or delete, with the rating following', async () => {
    const [donor, other, gift] = [await server.donor(), await server.donor(), await createGift(server)];
    const params = await review(donor, gift, 5);
    await review(other, gift, 4);
    expect(await other.refusal(updateReview, { params, body: { stars: 1 } })).toMatchObject({ status: 404 });
    expect(await other.refusal(deleteReview, { params })).toMatchObject({ status: 404 });
    expect(await other.refusal(getDonationReview, { params: { id: params.donationId } })).toMatchObject({
      status: 404,
    });
    expect(await ratingOf(gift)).toEqual([4.5, 2]);

    expect(await donor.call(updateReview, { params, body: { stars: 1 } })).toMatchObject({
      stars: 1,
      text: params.text,
    });
    expect((await reviewsOf(gift)).summary).toEqual({
      ratingAvg: 2.5,
      reviewCount: 2,
      starCounts: [1, 0, 0, 1, 0],
    });
    await donor.call(deleteReview, { params });
    expect(await ratingOf(gift)).toEqual([4, 1]);
    await donor.call(createReview, { body: { donationId: params.donationId, stars: 2, text: TEXT } });
    expect(await ratingOf(gift)).toEqual([3, 2]);
  });
});

describe("a gift's reviews", () => {
  it("show the author's current name, store neither it nor the text readably, and give away no id", async () => {
    const [donor, gift] = [await server.donor({ displayName: 'marker-name' }), await createGift(server)];
    const { id, donationId } = await donateAndReview(server, donor, gift, {
      text: 'marker-text of a review',
    });
    const [{ row, text }] = await server.query('select r::text as row, text from reviews r where id = $1', [
      id,
    ]);
    expect(row + Buffer.from(text).toString()).not.toContain('marker');

    await donor.call(updateAccount, { body: { displayName: 'はなこ' } });
    const { items } = await reviewsOf(gift);
    expect(items).toMatchObject([
      { authorName: 'はなこ', text: 'marker-text of a review', demo: false, donationId: null },
    ]);
    expect(JSON.stringify(items)).not.toContain(donor.id);
    expect((await reviewsOf(gift, donor)).items).toMatchObject([{ donationId }]);
  });

  it('are all counted when written at once, and come in pages', async () => {
    const gift = await createGift(server);
    const donors = await Promise.all([1, 2, 3, 4, 5].map(() => server.donor()));
    const written = await Promise.all(
      donors.flatMap((donor, index) => donors.map(() => review(donor, gift, index + 1))),
    );
    expect(await ratingOf(gift)).toEqual([3, 25]);

    const first = await reviewsOf(gift);
    const second = await reviewsOf(gift, server.guest, { page: first.nextPage });
    expect([first.items.length, second.nextPage]).toEqual([20, null]);
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
      written.map(({ id }) => id).sort(),
    );
  });

  it('reorder the rating and review-count sorts at once', async () => {
    const donor = await server.donor();
    const [loved, popular] = [
      await createGift(server, { category: 'fruit' }),
      await createGift(server, { category: 'fruit' }),
    ];
    const firstBy = async (sort) =>
      (await server.guest.call(listGifts, { query: { category: 'fruit', sort } })).items[0].id;
    const params = await review(donor, loved, 5);
    await review(donor, popular, 3);
    await review(donor, popular, 3);
    expect([await firstBy('rating'), await firstBy('reviews')]).toEqual([loved.id, popular.id]);
    await donor.call(updateReview, { params, body: { stars: 1 } });
    expect(await firstBy('rating')).toBe(popular.id);
  });

  it('are a 404 for an unknown gift', async () => {
    expect(await server.guest.refusal(listGiftReviews, { params: { id: randomUUID() } })).toMatchObject({
      status: 404,
    });
  });
});

describe('hiding', () => {
  it('by an operator takes a review off the gift, through edits, until it is shown again', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    const params = await review(donor, gift, 1);
    await moderate(params, true);
    expect(await donor.call(updateReview, { params, body: { text: TEXT } })).toMatchObject({ hidden: true });
    expect(await ratingOf(gift)).toEqual([0, 0]);
    expect((await reviewsOf(gift)).items).toEqual([]);
    expect((await server.operator.call(listAllReviews, { query: { hidden: true } })).items).toMatchObject([
      { id: params.id, text: TEXT, giftTitle: gift.title },
    ]);

    await moderate(params, false);
    expect(await ratingOf(gift)).toEqual([1, 1]);
  });

  it('by an operator outlasts deleting the review and writing another', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    const rewrite = async ({ id, donationId }) => {
      await donor.call(deleteReview, { params: { id } });
      return donor.call(createReview, { body: { donationId, stars: 2, text: TEXT } });
    };
    const first = await review(donor, gift, 1);
    await moderate(first, true);
    const second = await rewrite(await rewrite(first));
    expect([second.hidden, await ratingOf(gift)]).toEqual([true, [0, 0]]);

    await moderate(second, false);
    expect([(await rewrite(second)).hidden, await ratingOf(gift)]).toEqual([false, [2, 1]]);
  });

  it('follows a retracted delivery, until the gift does arrive', async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    const donation = await donateAndPay(donor, gift);
    await deliver(server, donation);
    await donor.call(createReview, { body: { donationId: donation.id, stars: 4, text: TEXT } });
    const [{ id }] = (await readAtDesk(server, donation.parcels[0])).events;
    await server.operator.call(retractShipmentEvent, { params: { id }, body: { reason: 'Wrong parcel' } });
    expect([await ratingOf(gift), (await reviewsOf(gift)).items]).toEqual([[0, 0], []]);

    await askToLeave(donor);
    await undo(server, donor);
    expect(await ratingOf(gift)).toEqual([0, 0]);
    await deliver(server, donation);
    expect(await ratingOf(gift)).toEqual([4, 1]);
  });

  it("for a pending deletion can be undone without undoing an operator's", async () => {
    const [donor, gift] = [await server.donor(), await createGift(server)];
    await review(donor, gift, 5);
    await moderate(await review(donor, gift, 1), true);

    await askToLeave(donor);
    expect(await ratingOf(gift)).toEqual([0, 0]);
    expect((await server.operator.call(listAllReviews, { query: { giftId: gift.id } })).items).toEqual([]);
    await undo(server, donor);
    expect(await ratingOf(gift)).toEqual([5, 1]);
  });
});
