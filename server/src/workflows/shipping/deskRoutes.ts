import {
  getDeskParcel,
  listAttentionItems,
  PAGE_SIZE,
  resendParcel,
  revealParcelAddress,
  settleAttentionItem,
  type attentionItem,
} from '@hometown-tax/contract';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { isAnyOf } from '../../platform/database/bulk';
import { handle } from '../../platform/http';
import { laterThanPage, pageOf } from '../../platform/paging';
import type { Services } from '../../platform/services';
import { users } from '../../subjects/accounts/tables';
import { donations } from '../../subjects/donations/tables';
import { recordAudit } from '../../subjects/operations/audit';
import { canResend } from '../../subjects/shipments/rules/parcelState';
import { attentionItems, eventRetractions, parcels } from '../../subjects/shipments/tables';
import { summaryView, trackedView } from '../../subjects/shipments/views';
import { lockParcel, readParcel } from './records';
import { resend } from './resend';
import { settleItem } from './settle';

/** Oldest first, one more than a page. */
async function openItems(
  { db, vault }: Services,
  where: SQL | undefined,
): Promise<z.input<typeof attentionItem>[]> {
  const rows = await db
    .select({
      item: attentionItems,
      reference: sql<string>`coalesce(${parcels.reference}, ${donations.receiptNo})`,
      giftTitle: donations.giftTitle,
      wrappedKey: users.wrappedKey,
    })
    .from(attentionItems)
    .innerJoin(donations, eq(donations.id, attentionItems.donationId))
    .innerJoin(users, eq(users.id, attentionItems.userId))
    .leftJoin(parcels, eq(parcels.id, attentionItems.parcelId))
    .where(and(isNull(attentionItems.settledAt), where))
    .orderBy(attentionItems.createdAt, attentionItems.id)
    .limit(PAGE_SIZE + 1);
  return rows.map(({ item, wrappedKey, ...names }) => ({
    ...item,
    ...names,
    report: null,
    event: null,
    ...(item.detail && vault.donorKey(wrappedKey).open(item.detail)),
  }));
}

const listItems = handle(listAttentionItems, async ({ services, query }) => {
  const rest = laterThanPage(query.page, attentionItems.createdAt, attentionItems.id);
  return pageOf(await openItems(services, rest), (item) => [item.createdAt, item.id]);
});

const settle = handle(settleAttentionItem, async ({ services, params, body }) => {
  await services.transaction((tx) => settleItem(services, tx, params.id, body.settlement));
  return {};
});

const readDetail = handle(getDeskParcel, async ({ services, params }) => {
  const now = services.clock.now();
  const { record, parcel } = await readParcel(services, params.id);
  const { key, giftTitle, quantity } = record;
  const retractions = await services.db
    .select()
    .from(eventRetractions)
    .where(
      isAnyOf(
        eventRetractions.eventId,
        parcel.events.map((event) => event.id),
      ),
    );
  const events = parcel.events
    .toSorted(
      (a, b) =>
        b.recordedAt.getTime() - a.recordedAt.getTime() || b.occurredAt.getTime() - a.occurredAt.getTime(),
    )
    .map((event) => {
      const retraction = retractions.find(({ eventId }) => eventId === event.id);
      return {
        ...event,
        carrierTrackingNo: event.trackingNo && key.open(event.trackingNo),
        retraction: retraction ? { reason: key.open(retraction.reason), at: retraction.at } : null,
      };
    });
  const concernsIt = or(eq(attentionItems.parcelId, parcel.id), isNull(attentionItems.parcelId));
  return {
    ...trackedView(parcel, key, now),
    ...{ giftTitle, quantity, events },
    supplier: parcel.supplier,
    canResend: canResend(parcel),
    attention: await openItems(services, and(eq(attentionItems.donationId, record.id), concernsIt)),
    siblings: record.parcels.filter((other) => other !== parcel).map((other) => summaryView(other, now)),
  };
});

const revealAddress = handle(revealParcelAddress, async ({ services, operator, params }) => {
  const { record, parcel } = await readParcel(services, params.id);
  await recordAudit(services, services.db, operator, {
    action: 'read_parcel_address',
    subject: parcel.reference,
    rowCount: 1,
  });
  return {
    preferences: record.key.open(parcel.preferences),
    requestedPreferences: parcel.requestedPreferences && record.key.open(parcel.requestedPreferences),
  };
});

const sendAgain = handle(resendParcel, ({ services, params }) =>
  services.transaction(async (tx) => resend(services, tx, await lockParcel(services, tx, params.id))),
);

export const deskRoutes = [listItems, settle, readDetail, revealAddress, sendAgain];
