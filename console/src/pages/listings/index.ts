import type { ConsolePage } from '@/shell/area';

export const listingsPages: ConsolePage[] = [];
