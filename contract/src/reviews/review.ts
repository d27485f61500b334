import { z } from 'zod';
import {
  emptyReply,
  endpoint,
  flag,
  id,
  idParams,
  listOf,
  pageQuery,
  paragraph,
  rule,
  timestamp,
  wholeNumber,
} from '../core';

export const MIN_REVIEW_LENGTH = 10;
export const MAX_REVIEW_LENGTH = 1000;
export const starLevels = [1, 2, 3, 4, 5] as const;

/** An emoji or a rare kanji is one character, though JavaScript's `length` counts two. */
export const reviewLength = (text: string): number => [...text.trim()].length;

export const reviewFields = z.object({
  stars: wholeNumber(1, 5),
  text: paragraph(0, Infinity).check(
    rule((text) => reviewLength(text) >= MIN_REVIEW_LENGTH, {
      ja: '10文字以上で入力してください。',
      en: 'Use at least 10 characters.',
    }),
    rule((text) => reviewLength(text) <= MAX_REVIEW_LENGTH, {
      ja: '1,000文字以内で入力してください。',
      en: 'Use at most 1,000 characters.',
    }),
  ),
});
export type ReviewFields = z.output<typeof reviewFields>;

const reviewContent = z.object({
  id,
  giftId: id,
  stars: z.int(),
  text: z.string(),
  createdAt: timestamp,
  updatedAt: timestamp,
});

/** A review as its author sees it. `hidden` means that an operator took it off the gift. */
export const ownReview = reviewContent.extend({ donationId: id, hidden: z.boolean() });
export type OwnReview = z.output<typeof ownReview>;

/** A review as everyone sees it. Only its author is given the `donationId`. */
const giftReview = reviewContent.extend({
  authorName: z.string(),
  demo: z.boolean(),
  donationId: id.nullable(),
});
export type GiftReview = z.output<typeof giftReview>;

const reviewSummary = z.object({
  ratingAvg: z.number(),
  reviewCount: z.int(),
  /** How many gave one star, two stars, and so on to five. */
  starCounts: z.array(z.int()),
});
export type ReviewSummary = z.output<typeof reviewSummary>;

export const listGiftReviews = endpoint({
  method: 'GET',
  path: '/gifts/:id/reviews',
  access: 'guestOrDonor',
  summary: "A gift's reviews, newest first, with their summary",
  params: idParams,
  query: pageQuery,
  reply: listOf(giftReview).extend({ summary: reviewSummary }),
});

export const getDonationReview = endpoint({
  method: 'GET',
  path: '/donations/:id/review',
  access: 'donor',
  summary: "The donor's review of one donation, if any, and whether one can be written",
  params: idParams,
  reply: z.object({ giftTitle: z.string(), delivered: z.boolean(), review: ownReview.nullable() }),
});

export const createReview = endpoint({
  method: 'POST',
  path: '/reviews',
  access: 'donor',
  summary: 'Review the gift of a delivered donation, once',
  body: reviewFields.extend({ donationId: id }),
  reply: ownReview,
});

export const updateReview = endpoint({
  method: 'PATCH',
  path: '/reviews/:id',
  access: 'donor',
  summary: "Edit one's own review",
  params: idParams,
  body: reviewFields.partial(),
  reply: ownReview,
});

export const deleteReview = endpoint({
  method: 'DELETE',
  path: '/reviews/:id',
  access: 'donor',
  summary: "Delete one's own review",
  params: idParams,
  reply: emptyReply,
});

const moderatedReview = reviewContent.extend({
  giftTitle: z.string(),
  demo: z.boolean(),
  hidden: z.boolean(),
});
export type ModeratedReview = z.output<typeof moderatedReview>;

export const listAllReviews = endpoint({
  method: 'GET',
  path: '/operator/reviews',
  access: 'operator',
  summary: "List reviews, newest first: all, one gift's, or the hidden ones",
  query: pageQuery.extend({ giftId: id.optional(), hidden: flag.optional() }),
  reply: listOf(moderatedReview),
});

export const moderateReview = endpoint({
  method: 'PATCH',
  path: '/operator/reviews/:id',
  access: 'operator',
  summary: "Hide a review from its gift and the gift's rating, or show it again",
  params: idParams,
  body: z.object({ hidden: z.boolean() }),
  reply: emptyReply,
});
