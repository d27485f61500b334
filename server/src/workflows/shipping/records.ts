import type { DonationState } from '@hometown-tax/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db, Tx } from '../../platform/database';
import { isAnyOf } from '../../platform/database/bulk';
import type { Donor } from '../../platform/http';
import { found } from '../../platform/problems';
import type { Services } from '../../platform/services';
import type { DonorKey } from '../../platform/vault';
import { lockDonor } from '../../subjects/accounts/donors';
import { users } from '../../subjects/accounts/tables';
import { donations } from '../../subjects/donations/tables';
import { parcelRecordsOf, type ParcelRecord } from '../../subjects/shipments/parcelRecords';
import { parcels } from '../../subjects/shipments/tables';

/** A donation with its parcels and their events. */
export interface ShipmentRecord {
  id: string;
  userId: string;
  key: DonorKey;
  receiptNo: string;
  state: DonationState;
  giftTitle: string;
  quantity: number;
  parcels: ParcelRecord[];
}

export type ShipmentRecords = ReadonlyMap<string, ShipmentRecord>;

async function load(
  { vault }: Services,
  db: Db,
  ids: readonly string[],
  lock: boolean,
): Promise<ShipmentRecords> {
  const chosen = isAnyOf(donations.id, [...new Set(ids)]);
  const { id, userId, receiptNo, state, giftTitle, quantity } = donations;
  const donorQuery = db
    .select({ id: users.id, wrappedKey: users.wrappedKey })
    .from(users)
    .where(inArray(users.id, db.select({ userId }).from(donations).where(chosen)))
    .orderBy(users.id);
  const donationQuery = db
    .select({ id, userId, receiptNo, state, giftTitle, quantity })
    .from(donations)
    .where(chosen)
    .orderBy(id);

  const donors = await (lock ? donorQuery.for('no key update') : donorQuery);
  const keys = new Map(donors.map((donor) => [donor.id, vault.donorKey(donor.wrappedKey)]));
  const records = new Map<string, ShipmentRecord>();
  for (const row of await (lock ? donationQuery.for('no key update') : donationQuery)) {
    const key = row.userId && keys.get(row.userId);
    if (row.userId && key) records.set(row.id, { ...row, userId: row.userId, key, parcels: [] });
  }
  for (const parcel of await parcelRecordsOf(db, [...records.keys()])) {
    records.get(parcel.donationId)?.parcels.push(parcel);
  }
  return records;
}

/** By donation id. A donation whose donor has been erased has no record. */
export const readRecords = (
  services: Services,
  db: Db,
  donationIds: readonly string[],
): Promise<ShipmentRecords> => load(services, db, donationIds, false);

/** Locks donors and then donations, each in id order. These locks guard the parcels too. */
export const lockRecords = (
  services: Services,
  tx: Tx,
  donationIds: readonly string[],
): Promise<ShipmentRecords> => load(services, tx, donationIds, true);

export interface ParcelInRecord {
  record: ShipmentRecord;
  parcel: ParcelRecord;
}

async function loadParcel(
  services: Services,
  db: Db,
  parcelId: string,
  lock: boolean,
  owner?: Donor,
): Promise<ParcelInRecord> {
  const [row] = await db
    .select({ donationId: parcels.donationId })
    .from(parcels)
    .where(and(eq(parcels.id, parcelId), owner && eq(parcels.userId, owner.id)));
  const { donationId } = found(row);
  const record = found((await load(services, db, [donationId], lock)).get(donationId));
  return { record, parcel: found(record.parcels.find(({ id }) => id === parcelId)) };
}

/** With an `owner`, someone else's parcel is not found. */
export const readParcel = (services: Services, parcelId: string, owner?: Donor): Promise<ParcelInRecord> =>
  loadParcel(services, services.db, parcelId, false, owner);

export async function lockParcel(
  services: Services,
  tx: Tx,
  parcelId: string,
  owner?: Donor,
): Promise<ParcelInRecord> {
  if (owner) await lockDonor(tx, owner.id);
  return loadParcel(services, tx, parcelId, true, owner);
}
