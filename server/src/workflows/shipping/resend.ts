import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { updateMany } from '../../platform/database/bulk';
import type { Services } from '../../platform/services';
import { notify } from '../../subjects/notifications/notify';
import { settleAttention } from '../../subjects/shipments/attention';
import type { ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { resendDueDates } from '../../subjects/shipments/rules/dueDates';
import { canResend } from '../../subjects/shipments/rules/parcelState';
import { addParcels, type PlannedParcel } from '../../subjects/shipments/schedule';
import { attentionItems, parcels } from '../../subjects/shipments/tables';
import { deskMessages } from './messages';
import { noticeOf } from './notices';
import { moveDonations } from './reconcile';
import type { ParcelInRecord } from './records';
import { cannotResend } from './refusals';

/** Schedules a replacement for a locked parcel. It goes where the donor last asked for. */
export async function resend(
  services: Services,
  tx: Tx,
  { record, parcel }: ParcelInRecord,
): Promise<PlannedParcel> {
  if (!canResend(parcel)) throw cannotResend();
  const now = services.clock.now();
  const { userId, donationId, round, rounds, supplier, temperature } = parcel;
  const number = record.parcels.length + 1;
  const replacement: PlannedParcel = {
    ...{ userId, donationId, round, rounds, supplier, temperature },
    ...resendDueDates(now),
    id: randomUUID(),
    number,
    reference: `${record.receiptNo}-${number}`,
    preferences: parcel.requestedPreferences ?? parcel.preferences,
    createdAt: now,
    updatedAt: now,
  };
  record.parcels.push(...addParcels(tx, [replacement]));
  await tx
    .update(parcels)
    .set({
      endedAs: 'replaced',
      problemReported: false,
      requestedPreferences: null,
      remindAt: null,
      updatedAt: now,
    })
    .where(eq(parcels.id, parcel.id));
  parcel.endedAs = 'replaced';
  await moveDonations(tx, [record]);
  await settleAttention(
    services,
    tx,
    eq(attentionItems.parcelId, parcel.id),
    ['problem_report', 'carrier_problem', 'returned', 'change_request'],
    'resend',
  );
  await notify(services, tx, [noticeOf(record, parcel, `resend:${parcel.id}`, deskMessages.resent)]);
  return replacement;
}

/** Calls off the unshipped replacement of a locked parcel, which then counts again. */
export async function callOffResend(
  services: Services,
  tx: Tx,
  parcel: ParcelRecord,
  replacement: ParcelRecord,
): Promise<void> {
  const updatedAt = services.clock.now();
  replacement.endedAs = 'cancelled';
  parcel.endedAs = null;
  await updateMany(
    tx,
    parcels,
    [parcel, replacement].map(({ id, endedAs }) => ({ id, endedAs, updatedAt })),
  );
}
