import type { ConsolePage } from '@/shell/area';

export const notificationsPages: ConsolePage[] = [];
