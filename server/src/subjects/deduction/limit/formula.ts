import type { SimulationInputs } from '@hometown-tax/contract';
import { bandOf, percentOf, type Bands } from './bands';

/** The part of a year's donations that the donor always bears. */
const OWN_SHARE = 2_000;

const incomeTaxRates: Bands<number> = [
  [-1, 0],
  [1_950_000, 5],
  [3_300_000, 10],
  [6_950_000, 20],
  [9_000_000, 23],
  [18_000_000, 33],
  [40_000_000, 40],
  [Infinity, 45],
];

export const incomeTaxPercentAt = (taxable: number): number => bandOf(incomeTaxRates, taxable);

export const socialInsuranceOf = (inputs: SimulationInputs): number =>
  inputs.socialInsurance ?? percentOf(inputs.salary, 15);

/**
 * cap ÷ (90% − rate × 1.021) + 2,000: the donation whose special credit just reaches the cap.
 * The cap comes in hundredths of a yen, so that every operand is a whole number.
 */
export const donationReaching = (capInHundredths: number, incomeTaxPercent: number): number =>
  Math.floor((capInHundredths * 1_000) / (90_000 - incomeTaxPercent * 1_021)) + OWN_SHARE;
