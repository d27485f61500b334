import { japanYear, MINUTE_MS, type PaymentWarning } from '@hometown-tax/contract';
import { type Choices, type Counted, standingOf, sumOf } from './standing';

/** A refused card can be retried for 30 minutes, so a payment begun this early can still cross midnight. */
const BEFORE_NEW_YEAR_MS = 30 * MINUTE_MS;
/** By now every donation created in the old year has been paid or has expired. */
const AFTER_NEW_YEAR_MS = 60 * MINUTE_MS;

export type Payment = Pick<Counted, 'municipalityId' | 'amount'>;

interface PaymentOutlook {
  paid: readonly Counted[];
  /** The donor's other payments that have not settled. They are assumed to succeed. */
  inProgress: readonly Payment[];
  payment: Payment;
  choices: Choices;
}

const asIfPaid = (payment: Payment): Counted => ({ elsewhere: false, ticks: {}, ...payment });

export function warningsFor(
  { paid, inProgress, payment, choices }: PaymentOutlook,
  now: Date,
): PaymentWarning[] {
  const fiscalYear = japanYear(now);
  const yearIn = (offsetMs: number): number => japanYear(new Date(now.getTime() + offsetMs));
  const after = standingOf([...paid, ...[...inProgress, payment].map(asIfPaid)], choices);
  const warnings: PaymentWarning[] = [];

  if (after.limit !== null && after.balance !== null && after.balance < 0) {
    const pending = sumOf(inProgress, ({ amount }) => amount);
    warnings.push({
      kind: 'over_limit',
      fiscalYear,
      limit: after.limit,
      excess: -after.balance,
      inProgress: pending,
    });
  }
  // Compared with what is paid, because an unsettled sixth may never have been shown its own warning.
  const isNewMunicipality = !paid.some(({ municipalityId }) => municipalityId === payment.municipalityId);
  if (isNewMunicipality && after.route === 'tax_return' && standingOf(paid, choices).route === 'one_stop') {
    warnings.push({ kind: 'sixth_municipality', fiscalYear });
  }
  if (yearIn(BEFORE_NEW_YEAR_MS) > fiscalYear) warnings.push({ kind: 'year_ending', fiscalYear });
  if (yearIn(-AFTER_NEW_YEAR_MS) < fiscalYear) warnings.push({ kind: 'year_changed', fiscalYear });
  return warnings;
}

const excessOf = (warning: PaymentWarning): number => (warning.kind === 'over_limit' ? warning.excess : 0);

/** A confirmation holds for the same warning, unless the excess has grown since it was shown. */
export const isConfirmed = (warning: PaymentWarning, acknowledged: readonly PaymentWarning[]): boolean =>
  acknowledged.some(
    (seen) =>
      seen.kind === warning.kind &&
      seen.fiscalYear === warning.fiscalYear &&
      excessOf(seen) >= excessOf(warning),
  );
