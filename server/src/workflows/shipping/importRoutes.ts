import { getShipmentImportProgress, importShipments } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import { handle } from '../../platform/http';
import { shipmentImports } from '../../subjects/shipments/tables';
import { importShipmentFile } from './importing';

const importFile = handle(importShipments, ({ services, file, query: { progressId, ...query }, language }) =>
  importShipmentFile(services, file, {
    ...query,
    language,
    async onProgress(done, total) {
      if (!progressId) return;
      await services.db
        .insert(shipmentImports)
        .values({ id: progressId, done, total, startedAt: services.clock.now() })
        .onConflictDoUpdate({ target: shipmentImports.id, set: { done, total } });
    },
  }),
);

const readProgress = handle(getShipmentImportProgress, async ({ services, params }) => {
  const [row] = await services.db.select().from(shipmentImports).where(eq(shipmentImports.id, params.id));
  return row ?? { done: 0, total: 0 };
});

export const importRoutes = [importFile, readProgress];
