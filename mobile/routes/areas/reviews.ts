import { Favourites } from '@/components/reviews/Favourites';
import { ReviewEditor } from '@/components/reviews/ReviewEditor';
import { Reviews } from '@/components/reviews/Reviews';
import type { Area } from '../area';

export type ReviewsParams = {
  Reviews: { giftId: string };
  ReviewEditor: { donationId: string };
  Favourites: undefined;
};

export const reviewsArea: Area<ReviewsParams> = {
  screens: {
    Reviews: { component: Reviews, path: 'gifts/:giftId/reviews' },
    ReviewEditor: { component: ReviewEditor, path: 'donations/:donationId/review', donorOnly: true },
    Favourites: { component: Favourites, path: 'favourites', donorOnly: true },
  },
};
