import {
  CONFIRMATION_NEEDED,
  japanYear,
  paidStates,
  type PaymentWarning,
  previewPaymentWarnings,
} from '@hometown-tax/contract';
import { sql } from 'drizzle-orm';
import { type Db, onlyRow, rawStatement } from '../../platform/database';
import { handle } from '../../platform/http';
import { problem } from '../../platform/problems';
import type { Services } from '../../platform/services';
import { municipalityIdOf } from '../catalogue/municipalities';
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

const confirmationNeeded = problem(409, CONFIRMATION_NEEDED, {
  ja: 'お支払いの前に、控除についての注意事項をご確認ください。',
  en: 'Before paying, please confirm what this donation means for your deduction.',
});

const selectOutlook = rawStatement<LedgerRow & { inProgress: Payment[]; alreadyPaid: boolean }>(sql`
  select ledger.*,
    (
      select coalesce(json_agg(json_build_object('municipalityId', municipality_id, 'amount', amount)), '[]')
      from donations
      where user_id = ${userIdValue} and state = 'pending_payment'
        and id is distinct from ${donationIdValue}
    ) as "inProgress",
    exists (
      select from donations where id = ${donationIdValue} and user_id = ${userIdValue} and ${stateIn(paidStates)}
    ) as "alreadyPaid"
  from (${ownLedger}) ledger`);

/**
 * Reads the donor's year, and gives what paying on top of it would warn of. Before an attempt, call it
 * under the donor's lock. `donationId` is null for a donation that is not yet created.
 */
export async function readOutlook(
  { clock }: Services,
  db: Db,
  donor: KeyedDonor,
  donationId: string | null,
): Promise<(payment: Payment) => PaymentWarning[]> {
  const now = clock.now();
  const row = onlyRow(await selectOutlook(db, { userId: donor.id, year: japanYear(now), donationId }));
  const { donations: paid, inProgress, alreadyPaid } = row;
  // A retry after a lost reply must not count the donation on top of itself.
  if (alreadyPaid) return () => [];
  return (payment) => warningsFor({ paid, inProgress, payment, choices: choicesIn(row, donor.key) }, now);
}

export function requireConfirmed(warnings: PaymentWarning[], acknowledged: readonly PaymentWarning[]): void {
  if (!warnings.every((warning) => isConfirmed(warning, acknowledged))) {
    throw confirmationNeeded({ details: { warnings } });
  }
}

export const previewWarningsRoute = handle(previewPaymentWarnings, async ({ services, donor, query }) => {
  const [municipalityId, warningsOf] = await Promise.all([
    municipalityIdOf(services.db, query.municipalityCode),
    readOutlook(services, services.db, donor, query.donationId ?? null),
  ]);
  return { warnings: warningsOf({ municipalityId, amount: query.amount }) };
});
