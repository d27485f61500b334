import {
  CONFIRMATION_NEEDED,
  japanYear,
  paidStates,
  type PaymentWarning,
  previewPaymentWarnings,
} from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { type Db, rawStatement } from '../../platform/database';
import { handle } from '../../platform/http';
import { found, problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import {
  choicesIn,
  donationIdValue,
  type KeyedDonor,
  type LedgerRow,
  ownLedger,
  stateIn,
  userIdValue,
} from './ledger';
import { isConfirmed, type Payment, warningsFor } from './warningRules';

interface Intended {
  /** Absent before the donation is created. */
  id?: string;
  amount: number;
  municipalityCode: string;
}

const confirmationNeeded = problem(409, CONFIRMATION_NEEDED, {
  ja: 'お支払いの前に、控除についての注意事項をご確認ください。',
  en: 'Before paying, please confirm what this donation means for your deduction.',
});

const selectOutlook = rawStatement<
  LedgerRow & { municipalityId: string; inProgress: Payment[]; alreadyPaid: boolean }
>(sql`
  select ledger.*, municipalities.id as "municipalityId",
    (
      select coalesce(json_agg(json_build_object('municipalityId', municipality_id, 'amount', amount)), '[]')
      from donations
      where user_id = ${userIdValue} and state = 'pending_payment'
        and id is distinct from ${donationIdValue}
    ) as "inProgress",
    exists (
      select from donations where id = ${donationIdValue} and user_id = ${userIdValue} and ${stateIn(paidStates)}
    ) as "alreadyPaid"
  from (${ownLedger}) ledger, municipalities
  where municipalities.code = ${sql.placeholder('municipalityCode')}::text`);

async function paymentWarnings(
  { clock }: Services,
  db: Db,
  donor: KeyedDonor,
  { id, amount, municipalityCode }: Intended,
): Promise<PaymentWarning[]> {
  const now = clock.now();
  const values = { userId: donor.id, year: japanYear(now), donationId: id ?? null, municipalityCode };
  const row = found((await selectOutlook(db, values))[0], 'municipalityCode');
  // A retry after a lost reply must not count the donation on top of itself.
  if (row.alreadyPaid) return [];
  const payment = { amount, municipalityId: row.municipalityId };
  return warningsFor(
    { paid: row.donations, inProgress: row.inProgress, payment, choices: choicesIn(row, donor.key) },
    now,
  );
}

/** Call it under the donor's lock, before each attempt. A client that sends no `acknowledged` is not asked. */
export async function requireConfirmedWarnings(
  services: Services,
  tx: Db,
  attempt: {
    donor: KeyedDonor;
    donation: Required<Intended>;
    acknowledged: readonly PaymentWarning[] | undefined;
  },
): Promise<void> {
  const { donor, donation, acknowledged } = attempt;
  if (!acknowledged) return;
  const warnings = await paymentWarnings(services, tx, donor, donation);
  if (!warnings.every((warning) => isConfirmed(warning, acknowledged))) {
    throw confirmationNeeded({ details: { warnings } });
  }
}

export const previewWarningsRoute = handle(previewPaymentWarnings, async ({ services, donor, query }) => ({
  warnings: await paymentWarnings(services, services.db, donor, { ...query, id: query.donationId }),
}));
