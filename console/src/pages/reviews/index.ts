import { Star } from 'lucide-react';
import type { ConsolePage } from '@/shell/area';
import { ReviewsPage } from './ReviewsPage';
import { title } from './texts';

export const reviewsPages: ConsolePage[] = [
  { path: 'reviews', Component: ReviewsPage, menu: { group: 'outreach', label: title, icon: Star } },
];
