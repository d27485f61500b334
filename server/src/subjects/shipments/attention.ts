import type { AttentionKind } from '@hometown-tax/contract';
import { and, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { insertMany } from '../../platform/database/bulk';
import type { Services } from '../../platform/services';
import { attentionItems, type AttentionRow } from './tables';

export type NewAttentionItem = Pick<AttentionRow, 'kind' | 'userId' | 'donationId'> &
  Partial<Pick<AttentionRow, 'parcelId' | 'detail' | 'eventHash'>>;

export const raiseAttention = (
  { clock }: Services,
  tx: Tx,
  items: readonly NewAttentionItem[],
): Promise<void> =>
  insertMany(
    tx,
    attentionItems,
    items.map((item) => ({ parcelId: null, detail: null, eventHash: null, ...item, createdAt: clock.now() })),
  );

/** Settles the open items of these kinds that `which` selects. */
export async function settleAttention(
  { clock }: Services,
  tx: Tx,
  which: SQL,
  kinds: AttentionKind[],
  settlement: NonNullable<AttentionRow['settlement']>,
): Promise<void> {
  await tx
    .update(attentionItems)
    .set({ settledAt: clock.now(), settlement })
    .where(and(which, inArray(attentionItems.kind, kinds), isNull(attentionItems.settledAt)));
}
