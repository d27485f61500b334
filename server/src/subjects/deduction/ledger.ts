import { paidStates } from '@hometown-tax/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type Db, onlyRow, rawStatement } from '../../platform/database';
import type { Donor } from '../../platform/http';
import type { DonorKey, Sealed } from '../../platform/vault';
import { giftIsAwaited } from '../shipments/awaited';
import { type Choices, type Counted, type Standing, standingOf } from './standing';

export type KeyedDonor = Pick<Donor, 'id' | 'key'>;

export const userIdValue = sql`${sql.placeholder('userId')}::uuid`;
export const donationIdValue = sql`${sql.placeholder('donationId')}::uuid`;
const yearValue = sql`${sql.placeholder('year')}::smallint`;

export const stateIn = (states: readonly string[]): SQL => sql.raw(`state in ('${states.join("', '")}')`);

/** Every donation that counts for one donor and year, with its ticks. */
export const countedDonations = (userId: SQLWrapper, year = yearValue): SQL => sql`
  select given.*, coalesce(ticked.ticks, '{}') as ticks
  from (
    select id, municipality_id as "municipalityId", amount, false as elsewhere, ${giftIsAwaited} as "awaitingGift",
      (paid_at at time zone interval '+09:00')::date as "donatedOn", gift_title as title, null::bytea as note,
      receipt_no as "receiptNo", coalesce(one_stop_requested, false) as "oneStopRequested"
    from donations where user_id = ${userId} and fiscal_year = ${year} and ${stateIn(paidStates)}
    union all
    select id, municipality_id, amount, true, false, donated_on, null, note, null, false
    from outside_donations where user_id = ${userId} and fiscal_year = ${year}
  ) given
  left join deduction_ticks ticked on ticked.user_id = ${userId} and ticked.donation_id = given.id`;

export interface LedgerRow {
  userId: string;
  savedLimit: Sealed<number> | null;
  filesReturn: boolean;
  returnFiled: boolean;
  donations: (Counted & { awaitingGift: boolean })[];
}

/** One row for each of `donors`, which is a list of `(id)`: all that a year's standing is computed from. */
export const ledgersOf = (donors: SQL, year = yearValue): SQL => sql`
  select donor.id as "userId", plan.saved_limit as "savedLimit", coalesce(plan.files_return, false) as "filesReturn",
    plan.return_filed_at is not null as "returnFiled",
    (
      select coalesce(json_agg(entry), '[]')
      from (
        select "municipalityId", amount, elsewhere, "awaitingGift", ticks from (${countedDonations(sql`donor.id`, year)}) counted
      ) entry
    ) as donations
  from (${donors}) as donor (id)
  left join deduction_plans plan on plan.user_id = donor.id and plan.fiscal_year = ${year}`;

export const ownLedger = ledgersOf(sql`select ${userIdValue}`);

const selectLedger = rawStatement<LedgerRow>(ownLedger);
const selectLedgers = rawStatement<LedgerRow>(
  ledgersOf(sql`select unnest(${sql.placeholder('userIds')}::uuid[])`),
);

export const readLedger = async (db: Db, userId: string, year: number): Promise<LedgerRow> =>
  onlyRow(await selectLedger(db, { userId, year }));

export const readLedgers = (db: Db, userIds: readonly string[], year: number): Promise<LedgerRow[]> =>
  selectLedgers(db, { userIds, year });

/** Without the donor's key the limit is null, which is enough for the route and the tasks. */
export const choicesIn = ({ savedLimit, filesReturn, returnFiled }: LedgerRow, key?: DonorKey): Choices => ({
  limit: savedLimit && key ? key.open(savedLimit) : null,
  filesReturn,
  returnFiled,
});

export const standingIn = (ledger: LedgerRow, key?: DonorKey): Standing =>
  standingOf(ledger.donations, choicesIn(ledger, key));

export const readStanding = async (db: Db, donor: KeyedDonor, year: number): Promise<Standing> =>
  standingIn(await readLedger(db, donor.id, year), donor.key);
