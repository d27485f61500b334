import {
  createReview,
  deleteReview,
  getDonationReview,
  getFavourite,
  listFavourites,
  listGiftReviews,
  setFavourite,
  updateReview,
} from '@hometown-tax/contract';
import type { AppThunk } from '..';
import { defineMutation, definePagedQuery, defineQuery, type Tag } from '../api';
import { writeAhead } from '../api/writeAhead';

/** A review changes its gift's stars wherever they are shown, and the to-do lists. */
const invalidates: readonly Tag[] = [
  'Reviews',
  'Gift',
  'Gifts',
  'Favourites',
  'Dashboard',
  'Donations',
  'Deliveries',
];

export const giftReviewPages = definePagedQuery(listGiftReviews, { tags: ['Reviews'], offline: true });
export const donationReviewQuery = defineQuery(getDonationReview, {
  tags: ['Reviews', 'Donations'],
  offline: true,
});
export const reviewCreation = defineMutation(createReview, { invalidates });
export const reviewUpdate = defineMutation(updateReview, { invalidates });
export const reviewDeletion = defineMutation(deleteReview, { invalidates });

export const favouritePages = definePagedQuery(listFavourites, { tags: ['Favourites'], offline: true });
export const favouriteQuery = defineQuery(getFavourite, { tags: ['Favourites'], offline: true });
const favouriteUpdate = defineMutation(setFavourite, { invalidates: ['Favourites'] });

export const changeFavourite = (id: string, favourite: boolean): AppThunk<Promise<void>> =>
  writeAhead(
    favouriteQuery.patch({ params: { id } }, () => ({ favourite })),
    favouriteUpdate.send({ params: { id }, body: { favourite } }),
  );
