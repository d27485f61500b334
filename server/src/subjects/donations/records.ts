import { canMoveDonation, type DonationState, isUnpaid, type Municipality } from '@hometown-tax/contract';
import { eq, sql } from 'drizzle-orm';
import { rawStatement, statement, type Tx } from '../../platform/database';
import { users } from '../accounts/tables';
import { gifts, municipalities } from '../catalogue/tables';
import { type DonationRow, donations } from './tables';

const value = sql.placeholder;

export const municipalityColumns = {
  id: municipalities.id,
  code: municipalities.code,
  name: municipalities.name,
  nameEn: municipalities.nameEn,
  prefecture: municipalities.prefecture,
};

export const toItsMunicipality = eq(municipalities.id, donations.municipalityId);

export interface PlacedDonation {
  donation: DonationRow;
  municipality: Municipality;
}

export interface LockedDonation extends PlacedDonation {
  /** Its donor's key, or null once they are erased. */
  wrappedKey: Uint8Array | null;
}

// The join needs the donor's row before the donation's can be locked, which keeps the lock order.
const selectForLock = statement((db) => {
  const donor = db.$with('donor').as(
    db
      .select({ wrappedKey: users.wrappedKey })
      .from(users)
      .where(eq(users.id, sql`(select user_id from donations where id = ${value('id')})`))
      .for('no key update'),
  );
  return db
    .with(donor)
    .select({ donation: donations, municipality: municipalityColumns, wrappedKey: donor.wrappedKey })
    .from(donations)
    .innerJoin(municipalities, toItsMunicipality)
    .leftJoin(donor, sql`true`)
    .where(eq(donations.id, value('id')))
    .for('no key update', { of: donations });
});

/** Locks the donation's donor, then the donation. */
export async function lockDonation(tx: Tx, id: string): Promise<LockedDonation | undefined> {
  return (await selectForLock(tx, { id }))[0];
}

type Particulars = Pick<
  DonationRow,
  | 'fiscalYear'
  | 'payBy'
  | 'refusalCode'
  | 'paidAt'
  | 'paymentRef'
  | 'campaignEntryId'
  | 'cancelledAt'
  | 'cancelReason'
>;

const writeMove = rawStatement(sql`
  update donations set
    state = ${value('state')}, fiscal_year = ${value('fiscalYear')},
    pay_by = ${value('payBy')}, unpaid_slot = ${value('unpaidSlot')}, refusal_code = ${value('refusalCode')},
    paid_at = ${value('paidAt')}, payment_ref = ${value('paymentRef')}, campaign_entry_id = ${value('campaignEntryId')},
    cancelled_at = ${value('cancelledAt')}, cancel_reason = ${value('cancelReason')}
  where id = ${value('id')}`);

/** Moves a locked donation along the state table, and returns it as it now is. */
export function moveDonation(
  tx: Tx,
  donation: DonationRow,
  state: DonationState,
  particulars: Partial<Particulars>,
): DonationRow {
  if (!canMoveDonation(donation.state, state)) throw new Error(`No way from ${donation.state} to ${state}`);
  const unpaidOnly = isUnpaid(state) ? {} : { payBy: null, unpaidSlot: null, refusalCode: null };
  const moved = { ...donation, ...particulars, ...unpaidOnly, state };
  void writeMove.queue(tx, moved);
  return moved;
}

export async function returnStock(tx: Tx, { giftId, quantity, tookStock }: DonationRow): Promise<void> {
  if (!tookStock) return;
  await tx
    .update(gifts)
    .set({ stock: sql`${gifts.stock} + ${quantity}` })
    .where(eq(gifts.id, giftId));
}
