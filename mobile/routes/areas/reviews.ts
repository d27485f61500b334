import type { Area } from '../area';

export type ReviewsParams = {
  ReviewEditor: { donationId: string };
  Favourites: undefined;
};

export const reviewsArea: Area<ReviewsParams> = { screens: {} };
