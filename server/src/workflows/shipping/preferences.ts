import { isDeepStrictEqual } from 'node:util';
import {
  isSameAddress,
  type AddressFields,
  type ChangeCounts,
  type ParcelPreferences,
} from '@hometown-tax/contract';
import type { Db, Tx } from '../../platform/database';
import { isAnyOf, updateMany } from '../../platform/database/bulk';
import type { Donor } from '../../platform/http';
import { found } from '../../platform/problems';
import type { Services } from '../../platform/services';
import type { DonorKey } from '../../platform/vault';
import { findAddress } from '../../subjects/accounts/addresses';
import { raiseAttention, settleAttention, type NewAttentionItem } from '../../subjects/shipments/attention';
import { isWithSupplier } from '../../subjects/shipments/rules/parcelState';
import { attentionItems, parcels, type ParcelRow } from '../../subjects/shipments/tables';

type Changeable = Omit<ParcelRow, 'queue'>;

/** What the donor wants: their open request if they have one. */
export const wantedPreferences = (parcel: Changeable, key: DonorKey): ParcelPreferences =>
  key.open(parcel.requestedPreferences ?? parcel.preferences);

const isSameDelivery = (a: ParcelPreferences, b: ParcelPreferences): boolean =>
  isSameAddress(a.address, b.address) &&
  a.timeSlot === b.timeSlot &&
  isDeepStrictEqual(a.awayPeriods, b.awayPeriods);

export async function savedAddress(
  db: Db,
  donor: Donor,
  addressId: string,
): Promise<{ addressId: string; address: AddressFields }> {
  const { id, ...address } = found(await findAddress(db, donor, addressId), 'addressId');
  return { addressId: id, address };
}

/** Changes a locked donor's unshipped parcels. For those that a supplier has, it asks the operator. */
export async function changePreferences(
  services: Services,
  tx: Tx,
  { key }: Donor,
  unshipped: readonly Changeable[],
  changes: Partial<ParcelPreferences>,
): Promise<ChangeCounts> {
  const raised: NewAttentionItem[] = [];
  const superseded: string[] = [];
  const rows = unshipped.map((parcel) => {
    const { id, userId, donationId } = parcel;
    const before = wantedPreferences(parcel, key);
    const wanted = { ...before, ...changes };
    const sealed = key.seal(wanted);
    const needsOperator = isWithSupplier(parcel) && !isSameDelivery(wanted, key.open(parcel.preferences));
    // A changed request is a new item, so that the operator cannot approve what they have not seen.
    const isNews = !isSameDelivery(wanted, before);
    if (parcel.requestedPreferences && (isNews || !needsOperator)) superseded.push(id);
    if (needsOperator && isNews) raised.push({ kind: 'change_request', userId, donationId, parcelId: id });
    return {
      id,
      preferences: needsOperator ? parcel.preferences : sealed,
      requestedPreferences: needsOperator ? sealed : null,
    };
  });

  await updateMany(tx, parcels, rows);
  await settleAttention(
    services,
    tx,
    isAnyOf(attentionItems.parcelId, superseded),
    ['change_request'],
    'lapsed',
  );
  await raiseAttention(services, tx, raised);
  const requested = rows.filter((row) => row.requestedPreferences).length;
  return { changed: rows.length - requested, requested };
}
