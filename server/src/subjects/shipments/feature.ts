import { eq } from 'drizzle-orm';
import { erasedWithDonor, impersonal } from '../../platform/erasure';
import type { Feature } from '../../platform/feature';
import { parcelRecordsOf } from './parcelRecords';
import {
  attentionItems,
  eventRetractions,
  parcelExports,
  parcels,
  shipmentEvents,
  shipmentImports,
} from './tables';
import { parcelView } from './views';

export const shipmentsFeature: Feature = {
  name: 'shipments',
  erasure: [
    ...[parcels, shipmentEvents, eventRetractions, attentionItems].map(erasedWithDonor),
    impersonal(parcelExports, ['id', 'supplier', 'dueBy', 'parcelCount', 'createdAt']),
    impersonal(shipmentImports, ['id', 'done', 'total', 'startedAt']),
  ],
  async exportDonorData({ db, clock }, { id, key }) {
    const owned = await db
      .selectDistinct({ id: parcels.donationId })
      .from(parcels)
      .where(eq(parcels.userId, id));
    const records = await parcelRecordsOf(
      db,
      owned.map((donation) => donation.id),
    );
    const items = await db.select().from(attentionItems).where(eq(attentionItems.userId, id));
    return {
      parcels: records.map((parcel) => parcelView(parcel, key, clock.now())),
      deliveryRequests: items.map(({ kind, donationId, parcelId, detail, createdAt, settlement }) => ({
        ...{ kind, donationId, parcelId, createdAt, settlement },
        ...(detail && key.open(detail)),
      })),
    };
  },
};
