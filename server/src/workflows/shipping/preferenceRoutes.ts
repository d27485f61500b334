import {
  changeParcelPreferences,
  getParcel,
  isSameAddress,
  listParcelsToReaddress,
  readdressParcels,
} from '@hometown-tax/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../platform/database';
import { handle } from '../../platform/http';
import { wholeList } from '../../platform/paging';
import { lockDonor } from '../../subjects/accounts/donors';
import { donations } from '../../subjects/donations/tables';
import type { ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { isUnshipped, isWithSupplier } from '../../subjects/shipments/rules/parcelState';
import { parcels, type ParcelRow } from '../../subjects/shipments/tables';
import { parcelView, summaryView } from '../../subjects/shipments/views';
import { changePreferences, savedAddress, wantedPreferences } from './preferences';
import { lockParcel, readParcel, type ParcelInRecord } from './records';
import { donationCancelled, parcelAlreadyShipped } from './refusals';

const laterParcels = ({ record, parcel }: ParcelInRecord): ParcelRecord[] =>
  record.parcels.filter((other) => other.round > parcel.round && isUnshipped(other));

const unshippedParcelsOf = (db: Db, userId: string): Promise<{ parcel: ParcelRow; giftTitle: string }[]> =>
  db
    .select({ parcel: parcels, giftTitle: donations.giftTitle })
    .from(parcels)
    .innerJoin(donations, eq(donations.id, parcels.donationId))
    .where(and(eq(parcels.userId, userId), inArray(parcels.queue, ['to_prepare', 'to_ship'])))
    .orderBy(parcels.dueFrom, parcels.id);

const read = handle(getParcel, async ({ services, donor, params }) => {
  const target = await readParcel(services, params.id, donor);
  return {
    ...parcelView(target.parcel, donor.key, services.clock.now()),
    giftTitle: target.record.giftTitle,
    laterParcelCount: laterParcels(target).length,
  };
});

const change = handle(changeParcelPreferences, ({ services, donor, params, body }) =>
  services.transaction(async (tx) => {
    const target = await lockParcel(services, tx, params.id, donor);
    if (target.parcel.endedAs === 'cancelled') throw donationCancelled();
    if (!isUnshipped(target.parcel)) throw parcelAlreadyShipped();

    const { addressId, includeLaterParcels, ...others } = body;
    const changes = { ...others, ...(addressId && (await savedAddress(tx, donor, addressId))) };
    const chosen = [target.parcel, ...(includeLaterParcels ? laterParcels(target) : [])];
    return changePreferences(services, tx, donor, chosen, changes);
  }),
);

const listOutdated = handle(listParcelsToReaddress, async ({ services: { db, clock }, donor, params }) => {
  const saved = await savedAddress(db, donor, params.id);
  const outdated = (await unshippedParcelsOf(db, donor.id)).filter(({ parcel }) => {
    const { addressId, address } = wantedPreferences(parcel, donor.key);
    return addressId === saved.addressId && !isSameAddress(address, saved.address);
  });
  return wholeList(
    outdated.map(({ parcel, giftTitle }) => ({
      ...summaryView(parcel, clock.now()),
      giftTitle,
      withSupplier: isWithSupplier(parcel),
    })),
  );
});

const readdress = handle(readdressParcels, ({ services, donor, params, body }) =>
  services.transaction(async (tx) => {
    await lockDonor(tx, donor.id);
    const saved = await savedAddress(tx, donor, params.id);
    const wanted = new Set(body.parcelIds);
    const chosen = (await unshippedParcelsOf(tx, donor.id))
      .map(({ parcel }) => parcel)
      .filter(({ id }) => wanted.has(id));
    if (chosen.length < wanted.size) throw parcelAlreadyShipped({ field: 'parcelIds' });
    return changePreferences(services, tx, donor, chosen, saved);
  }),
);

export const preferenceRoutes = [read, change, listOutdated, readdress];
