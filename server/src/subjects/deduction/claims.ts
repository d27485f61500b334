import type { ClaimedDonation, FormRecipient } from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { type Db, rawStatement } from '../../platform/database';
import type { Sealed } from '../../platform/vault';
import { countedDonations, type KeyedDonor, userIdValue } from './ledger';
import type { Counted } from './standing';

/** A counted donation with all that its paperwork needs. */
export type Claim = ClaimedDonation & Counted & { receiptNo: string | null };

const selectClaims = rawStatement<Omit<Claim, 'enteredByDonor'> & { note: Sealed<string> | null }>(sql`
  select counted.*,
    (
      select json_build_object('id', id, 'code', code, 'name', name, 'nameEn', name_en, 'prefecture', prefecture,
        'oneStopAddress', one_stop_address, 'oneStopUrl', one_stop_url)
      from municipalities where id = counted."municipalityId"
    ) as municipality
  from (${countedDonations(userIdValue)}) counted
  order by "donatedOn", id`);

/** Oldest first. */
export async function readClaims(db: Db, donor: KeyedDonor, year: number): Promise<Claim[]> {
  const rows = await selectClaims(db, { userId: donor.id, year });
  return rows.map(({ note, ...claim }) => ({
    ...claim,
    title: note ? donor.key.open(note) : claim.title,
    enteredByDonor: claim.elsewhere,
  }));
}

export const recipientsOf = (claims: readonly Claim[]): FormRecipient[] => [
  ...new Map(claims.map(({ municipality }) => [municipality.id, municipality])).values(),
];
