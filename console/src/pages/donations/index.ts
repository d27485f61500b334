import type { ConsolePage } from '@/shell/area';

export const donationsPages: ConsolePage[] = [];
