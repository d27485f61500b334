import type { ConsolePage } from '@/shell/area';

export const shipmentsPages: ConsolePage[] = [];
