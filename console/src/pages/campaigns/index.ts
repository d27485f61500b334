import type { ConsolePage } from '@/shell/area';

export const campaignsPages: ConsolePage[] = [];
