import { z } from 'zod';
import { endpoint, wholeNumber } from '../core';
import { typedYen } from './amounts';
import { donationYear } from './years';

export const MAX_SALARY = 100_000_000;
export const MAX_DEPENDANTS_PER_AGE = 10;

const people = wholeNumber(0, MAX_DEPENDANTS_PER_AGE).default(0);
const yearlyAmount = typedYen(0, MAX_SALARY);
const optionalAmount = yearlyAmount.default(0);

export const simulationInputs = z.object({
  salary: yearlyAmount,
  spouse: z.boolean().default(false),
  depUnder16: people,
  dep16_18: people,
  dep19_22: people,
  /** Aged 23 to 69. */
  depOther: people,
  /** Null or blank is estimated at 15% of the salary. */
  socialInsurance: z
    .preprocess(
      (typed: string | number | null) => (String(typed).trim() === '' ? null : typed),
      yearlyAmount.nullable(),
    )
    .default(null),

  // The rest is detail that only the legal figure uses.
  dep70Plus: people,
  /** Parents of 70 and over who live with the donor; they are not counted in `dep70Plus`. */
  depParentAtHome: people,
  ideco: optionalAmount,
  /** Premiums paid. "Old" contracts were made before 2012. */
  lifePremium: optionalAmount,
  oldLifePremium: optionalAmount,
  carePremium: optionalAmount,
  pensionPremium: optionalAmount,
  oldPensionPremium: optionalAmount,
  earthquakePremium: optionalAmount,
  medicalCosts: optionalAmount,
});
export type SimulationInputs = z.output<typeof simulationInputs>;

/** The steps from salary to limit. A step that a method does not have is 0. */
const limitBreakdown = z.object({
  employmentDeduction: z.int(),
  childRelief: z.int(),
  income: z.int(),
  socialInsurance: z.int(),
  basicDeduction: z.int(),
  familyDeductions: z.int(),
  otherDeductions: z.int(),
  taxable: z.int(),
  adjustmentCredit: z.int(),
  levy: z.int(),
  specialCreditCap: z.int(),
  incomeTaxPercent: z.int(),
  /** The rule, if any, that holds the limit below what the formula gives. */
  heldBy: z.enum(['no_levy', 'income_share', 'credit_ceiling']).nullable(),
  limit: z.int(),
});
export type LimitBreakdown = z.output<typeof limitBreakdown>;

const simulation = z.object({
  fiscalYear: z.int(),
  /** The year whose law gave `statutoryLimit`: the newest known, when `fiscalYear` has no table. */
  lawYear: z.int(),
  limit: z.int(),
  statutoryLimit: z.int(),
  recommendedLimit: z.int(),
  donated: z.int(),
  balance: z.int(),
  statutoryBalance: z.int(),
  recommendedBalance: z.int(),
  breakdown: z.object({ standard: limitBreakdown, statutory: limitBreakdown }),
});
export type Simulation = z.output<typeof simulation>;

export const runSimulation = endpoint({
  method: 'POST',
  path: '/simulation',
  access: 'guestOrDonor',
  summary: "Estimate the limit, by the standard formula and by the year's law; nothing is stored",
  body: simulationInputs.extend({ fiscalYear: donationYear.optional() }),
  reply: simulation,
});
