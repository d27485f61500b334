import { addShipmentEvent, isPaid, retractShipmentEvent, updateParcels } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../../platform/database';
import { isAnyOf } from '../../platform/database/bulk';
import { handle } from '../../platform/http';
import { found, notFound, Problem } from '../../platform/problems';
import { donations } from '../../subjects/donations/tables';
import { notify } from '../../subjects/notifications/notify';
import { settleAttention } from '../../subjects/shipments/attention';
import { journeyOfParcel, standingEvents } from '../../subjects/shipments/parcelRecords';
import { labelsConflict } from '../../subjects/shipments/rules/labels';
import { isWithSupplier, unshippedResendOf } from '../../subjects/shipments/rules/parcelState';
import { attentionItems, eventRetractions, parcels, shipmentEvents } from '../../subjects/shipments/tables';
import { operatorDonationReply } from '../donating/donationReply';
import { retractionMessage } from './messages';
import { noticeOf } from './notices';
import { reconcile } from './reconcile';
import { problemIn, recordEvents } from './recordEvents';
import { lockParcel } from './records';
import { donationCancelled } from './refusals';
import { callOffResend } from './resend';

const addEvent = handle(addShipmentEvent, async ({ services, params, body }) => {
  const [row] = await services.db
    .select({ id: donations.id })
    .from(donations)
    .where(eq(donations.id, params.id));
  const donationId = found(row).id;
  const eventOutcome = onlyRow(await recordEvents(services, [{ ...body, donationId, source: 'operator' }]));
  if (eventOutcome instanceof Problem) throw eventOutcome;
  return { ...(await operatorDonationReply(services.db, donationId)), eventOutcome };
});

const updateMany = handle(updateParcels, async ({ services, body: { parcelIds, ...event }, language }) => {
  const rows = await services.db
    .select({ parcel: parcels.id, donationId: parcels.donationId })
    .from(parcels)
    .where(isAnyOf(parcels.id, parcelIds));
  const results = await recordEvents(
    services,
    rows.map((row) => ({ ...event, ...row, source: 'operator' })),
  );
  const resultOf = new Map(rows.map(({ parcel }, index) => [parcel, results[index]]));

  const errors = [...new Set(parcelIds)].flatMap((parcelId) => {
    const problem = problemIn(resultOf.get(parcelId) ?? notFound());
    return problem ? [{ parcelId, message: problem.wording[language] }] : [];
  });
  return {
    applied: results.filter((result) => result === 'recorded' || result === 'scheduled').length,
    skipped: results.filter((result) => result === 'duplicate').length,
    errors,
  };
});

const retract = handle(retractShipmentEvent, ({ services, params, body }) =>
  services.transaction(async (tx) => {
    const { id, parcelId } = found(
      (await tx.select().from(shipmentEvents).where(eq(shipmentEvents.id, params.id)))[0],
    );
    const { record, parcel } = await lockParcel(services, tx, parcelId);
    const event = found(parcel.events.find((known) => known.id === id));
    if (event.retracted) return {};
    if (!isPaid(record.state)) throw donationCancelled();

    await tx
      .insert(eventRetractions)
      .values({ eventId: id, reason: record.key.seal(body.reason), at: services.clock.now() });
    const donorHasSeenIt = standingEvents(parcel).includes(event);
    event.retracted = true;
    const wasNotReturned = parcel.status === 'returned' && journeyOfParcel(parcel).status !== 'returned';
    const replacement = unshippedResendOf(parcel, record.parcels);
    if (wasNotReturned && replacement && !isWithSupplier(replacement)) {
      await callOffResend(services, tx, parcel, replacement);
    }
    await reconcile(services, tx, [{ record, parcel }]);
    if (event.status === 'shipped' && !labelsConflict(parcel.events, services.clock.now())) {
      await settleAttention(services, tx, eq(attentionItems.parcelId, parcel.id), ['two_labels'], 'lapsed');
    }
    if (donorHasSeenIt) {
      await notify(services, tx, [
        noticeOf(record, parcel, `retraction:${id}`, retractionMessage(event.status, parcel.status)),
      ]);
    }
    return {};
  }),
);

export const eventRoutes = [addEvent, updateMany, retract];
