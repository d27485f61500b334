import type { Push } from '@hometown-tax/contract';
import type { queuedPushes } from './tables';

export const pushOf = ({ id, title, body, type, refId }: typeof queuedPushes.$inferSelect): Push => ({
  id,
  title,
  body,
  target: { type, refId },
});
