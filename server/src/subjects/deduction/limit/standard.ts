import type { LimitBreakdown, SimulationInputs } from '@hometown-tax/contract';
import { percentOf, roundDown } from './bands';
import { donationReaching, incomeTaxPercentAt, socialInsuranceOf } from './formula';
import { employmentIncome, law2024 } from './laws';

const incomeTax = { basic: 480_000, person: 380_000, aged19to22: 630_000 };
const residentTax = { basic: 430_000, person: 330_000, aged19to22: 450_000 };

/** The common rule of thumb. It is the same every year, and ignores the optional detail. */
export function standardEstimate(inputs: SimulationInputs): LimitBreakdown {
  const income = employmentIncome(law2024, inputs.salary);
  const socialInsurance = socialInsuranceOf(inputs);
  const people = Number(inputs.spouse) + inputs.dep16_18 + inputs.depOther;
  const familyUnder = (tax: typeof incomeTax): number =>
    people * tax.person + inputs.dep19_22 * tax.aged19to22;
  const taxableUnder = (tax: typeof incomeTax): number =>
    Math.max(0, income - socialInsurance - tax.basic - familyUnder(tax));

  const taxable = taxableUnder(residentTax);
  const incomeTaxPercent = incomeTaxPercentAt(taxableUnder(incomeTax));
  return {
    employmentDeduction: inputs.salary - income,
    childRelief: 0,
    income,
    socialInsurance,
    basicDeduction: residentTax.basic,
    familyDeductions: familyUnder(residentTax),
    otherDeductions: 0,
    taxable,
    adjustmentCredit: 0,
    levy: percentOf(taxable, 10),
    specialCreditCap: percentOf(taxable, 2),
    incomeTaxPercent,
    heldBy: null,
    limit: roundDown(donationReaching(taxable * 2, incomeTaxPercent), 1_000),
  };
}
