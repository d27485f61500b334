import type { ConsolePage } from '@/shell/area';

export const reviewsPages: ConsolePage[] = [];
