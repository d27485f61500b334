import { settlementsFor, type Settlement } from '@hometown-tax/contract';
import { eq } from 'drizzle-orm';
import type { Tx } from '../../platform/database';
import { found } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { notify } from '../../subjects/notifications/notify';
import { settleAttention } from '../../subjects/shipments/attention';
import type { ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { isFinal } from '../../subjects/shipments/rules/journey';
import { unshippedResendOf } from '../../subjects/shipments/rules/parcelState';
import { attentionItems, parcels, type AttentionRow, type ParcelRow } from '../../subjects/shipments/tables';
import { cancelDonation } from '../donating/cancelDonation';
import { deskMessages, type Message } from './messages';
import { noticeOf } from './notices';
import { declineCancellations, moveDonations } from './reconcile';
import { lockRecords, type ShipmentRecord } from './records';
import { alreadySettled, resendHasLeft, tooLateToCancel, wrongSettlement } from './refusals';
import { callOffResend, resend } from './resend';

/** What settling an item does to its parcel, and what the donor hears. */
function effectOf(
  { kind }: AttentionRow,
  settlement: Settlement,
  parcel: ParcelRecord,
): { change: Partial<ParcelRow>; message: Message } | undefined {
  if (kind === 'returned') return { change: { endedAs: 'not_resent' }, message: deskMessages.notResent };
  if (kind === 'problem_report') {
    const message = isFinal(parcel.status) ? deskMessages.reportClosed : deskMessages.reportClosedWhileComing;
    return { change: { problemReported: false }, message };
  }
  if (kind !== 'change_request') return undefined;
  if (settlement === 'decline')
    return { change: { requestedPreferences: null }, message: deskMessages.changeDeclined };
  return {
    change: { preferences: parcel.requestedPreferences ?? parcel.preferences, requestedPreferences: null },
    message: deskMessages.changeApproved,
  };
}

async function settleCancellation(
  services: Services,
  tx: Tx,
  record: ShipmentRecord,
  { detail }: AttentionRow,
  settlement: Settlement,
): Promise<void> {
  if (settlement === 'decline') {
    await notify(services, tx, await declineCancellations(services, tx, [record]));
    return;
  }
  const reason = (detail && record.key.open(detail).cancelReason) ?? 'donor';
  const outcome = await cancelDonation(services, tx, record.id, { reason, supplierAgreed: true });
  if (outcome !== 'cancelled') throw tooLateToCancel();
  // `cancelDonation` has told the donor of an operator's own decision.
  if (reason === 'operator') return;
  await notify(services, tx, [
    noticeOf(record, undefined, `cancel-approved:${record.id}`, deskMessages.cancelApproved),
  ]);
}

export async function settleItem(
  services: Services,
  tx: Tx,
  itemId: string,
  settlement: Settlement,
): Promise<void> {
  const thisItem = eq(attentionItems.id, itemId);
  const readItem = async (): Promise<AttentionRow> =>
    found((await tx.select().from(attentionItems).where(thisItem))[0]);
  const { donationId } = await readItem();
  const record = found((await lockRecords(services, tx, [donationId])).get(donationId));
  // Read again under the lock: a shipment or another operator may have got there first.
  const item = await readItem();
  if (item.settledAt) throw alreadySettled();
  if (!settlementsFor[item.kind].includes(settlement)) throw wrongSettlement({ field: 'settlement' });

  await settleAttention(services, tx, thisItem, [item.kind], settlement);
  if (item.kind === 'cancel_request') return settleCancellation(services, tx, record, item, settlement);

  const parcel = record.parcels.find(({ id }) => id === item.parcelId);
  if (!parcel) return;
  if (settlement === 'resend') {
    await resend(services, tx, { record, parcel });
    return;
  }
  if (settlement === 'call_off') {
    const replacement = unshippedResendOf(parcel, record.parcels);
    if (!replacement) throw resendHasLeft();
    await callOffResend(services, tx, parcel, replacement);
    await notify(services, tx, [
      noticeOf(record, parcel, `settled:${item.id}`, deskMessages.resendCalledOff),
    ]);
    return;
  }
  const effect = effectOf(item, settlement, parcel);
  if (!effect) return;
  await tx.update(parcels).set(effect.change).where(eq(parcels.id, parcel.id));
  Object.assign(parcel, effect.change);
  if (item.kind === 'returned') await moveDonations(tx, [record]);
  await notify(services, tx, [noticeOf(record, parcel, `settled:${item.id}`, effect.message)]);
}
