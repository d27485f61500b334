import { gt, sql } from 'drizzle-orm';
import { defineJob, type Job } from '../../../platform/jobs';
import type { Services } from '../../../platform/services';
import { saveGifts } from '../saveGifts';
import { gifts, searchVocabulary } from '../tables';
import { vocabularyFingerprint as fingerprint } from './vocabulary';

const BATCH = 200;

/** Saves every gift unchanged, a batch at a time, which rewrites the search rows whose tags differ. */
export const retagGifts: Job<{ afterId?: string }> = defineJob('retag gifts', (services, { afterId }) =>
  services.transaction(async (tx) => {
    const batch = await tx
      .select({ id: gifts.id })
      .from(gifts)
      .where(afterId ? gt(gifts.id, afterId) : undefined)
      .orderBy(gifts.id)
      .limit(BATCH);
    await saveGifts(services, tx, batch);
    if (batch.length === BATCH) await services.jobs.enqueue(tx, retagGifts, { afterId: batch.at(-1)?.id });
  }),
);

/** A walk stays inside its index only on pages vacuumed since their last change, so vacuum early. */
const storageSettings = sql`alter table gift_search set (
  autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.01
)`;

/** After the word lists are edited, the next start brings the stored tags up to date in the background. */
export function prepareSearch(services: Services): Promise<void> {
  return services.transaction(async (tx) => {
    const [stored] = await tx.select().from(searchVocabulary);
    if (stored?.fingerprint === fingerprint) return;
    await tx
      .insert(searchVocabulary)
      .values({ fingerprint })
      .onConflictDoUpdate({ target: searchVocabulary.singleton, set: { fingerprint } });
    await (stored ? services.jobs.enqueue(tx, retagGifts, {}) : tx.execute(storageSettings));
  });
}
