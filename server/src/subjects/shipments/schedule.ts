import { randomUUID } from 'node:crypto';
import { OPEN_WINDOW, type AddressFields, type ParcelPreferences } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { rawStatement, type Tx } from '../../platform/database';
import { insertFromJson, rowsAsJson } from '../../platform/database/bulk';
import type { Services } from '../../platform/services';
import type { DonorKey } from '../../platform/vault';
import type { ShippingTerms } from '../donations/tables';
import type { ParcelRecord } from './parcelRecords';
import { dueDatesOf } from './rules/dueDates';
import { parcels } from './tables';
import { deliveryView, type DeliveryView } from './views';

const plannedFields = [
  'id',
  'userId',
  'donationId',
  'number',
  'reference',
  'round',
  'rounds',
  'supplier',
  'temperature',
  'dueFrom',
  'dueTo',
  'preferences',
  'createdAt',
  'updatedAt',
] as const;
export type PlannedParcel = Pick<ParcelRecord, (typeof plannedFields)[number]>;

const insertPlanned = rawStatement(insertFromJson(parcels, plannedFields, sql.placeholder('rows')));

const withNoNews = (planned: PlannedParcel): ParcelRecord => ({
  exportId: null,
  endedAs: null,
  requestedPreferences: null,
  cancelRequest: null,
  problemReported: false,
  status: 'scheduled',
  statusAt: null,
  carrier: null,
  trackingNo: null,
  trackingHash: null,
  holdUntil: null,
  remindAt: null,
  nextEventAt: null,
  events: [],
  ...planned,
});

export function addParcels(tx: Tx, planned: readonly PlannedParcel[]): ParcelRecord[] {
  void insertPlanned.queue(tx, { rows: rowsAsJson(parcels, planned) });
  return planned.map(withNoNews);
}

export interface PaidDonation {
  donationId: string;
  userId: string;
  key: DonorKey;
  receiptNo: string;
  paidAt: Date;
  addressId: string | null;
  address: AddressFields;
  gift: ShippingTerms;
  /** With its prefecture. It stands in for the supplier of a gift that names none. */
  municipalityName: string;
}

/** Schedules a donation's parcels as it is paid, in one statement. */
export function scheduleParcels({ clock }: Services, tx: Tx, paid: PaidDonation): DeliveryView {
  const { donationId, userId, key, receiptNo, paidAt, addressId, address, gift } = paid;
  const preferences = key.seal<ParcelPreferences>({ address, addressId, timeSlot: 'any', awayPeriods: [] });
  const planned = dueDatesOf(gift.window ?? OPEN_WINDOW, gift.parcelCount, paidAt).map(
    (due, index): PlannedParcel => ({
      id: randomUUID(),
      userId,
      donationId,
      number: index + 1,
      reference: gift.parcelCount === 1 ? receiptNo : `${receiptNo}-${index + 1}`,
      round: index + 1,
      rounds: gift.parcelCount,
      supplier: gift.supplier || paid.municipalityName,
      temperature: gift.temperature,
      preferences,
      createdAt: paidAt,
      updatedAt: paidAt,
      ...due,
    }),
  );
  return deliveryView(addParcels(tx, planned), key, clock.now());
}
