import type { ConsolePage } from '@/shell/area';

export const privacyPages: ConsolePage[] = [];
