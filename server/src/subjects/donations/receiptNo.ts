import { randomInt } from 'node:crypto';

/**
 * 12 characters that start with a letter, so that a parcel's suffix fits the 15 that label software keeps.
 * Random, because a counter would hand out used numbers again after a database restore.
 */
export const newReceiptNo = (): string => `F${randomInt(1e10, 1e11)}`;
