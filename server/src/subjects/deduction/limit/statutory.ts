import type { LimitBreakdown, SimulationInputs } from '@hometown-tax/contract';
import { bandOf, percentOf, roundDown } from './bands';
import { donationReaching, incomeTaxPercentAt, socialInsuranceOf } from './formula';
import { employmentIncome, type Law } from './laws';
import { basicDeductionAt, familyOf, otherDeductionsOf } from './residentDeductions';

const BASIC_GAP = 50_000;

/** 所得金額調整控除: for a salary over 8.5 million with a dependant under 23. */
function childReliefOf({ salary, depUnder16, dep16_18, dep19_22 }: SimulationInputs): number {
  if (depUnder16 + dep16_18 + dep19_22 === 0 || salary <= 8_500_000) return 0;
  return Math.ceil((Math.min(salary, 10_000_000) - 8_500_000) / 10);
}

/** 調整控除: offsets resident tax's smaller personal deductions. */
function adjustmentCreditOf(income: number, taxable: number, gap: number): number {
  if (income > 25_000_000) return 0;
  if (taxable <= 2_000_000) return percentOf(Math.min(gap, taxable), 5);
  return percentOf(Math.max(gap - (taxable - 2_000_000), 50_000), 5);
}

const levyFreeIncome = (familySize: number): number =>
  350_000 * (1 + familySize) + 100_000 + (familySize > 0 ? 320_000 : 0);

/** The limit by Local Tax Act articles 34, 37 and 37-2. */
export function statutoryEstimate(inputs: SimulationInputs, law: Law): LimitBreakdown {
  const earned = employmentIncome(law, inputs.salary);
  const childRelief = childReliefOf(inputs);
  const income = earned - childRelief;

  const family = familyOf(inputs, income);
  const socialInsurance = socialInsuranceOf(inputs);
  const basicDeduction = basicDeductionAt(income);
  const otherDeductions = otherDeductionsOf(inputs, income);
  const deductions = socialInsurance + basicDeduction + family.deduction + otherDeductions;
  const taxable = roundDown(Math.max(0, income - deductions), 1_000);

  const gap = BASIC_GAP + family.gap;
  const levied = taxable > 0 && income > levyFreeIncome(family.size);
  const adjustmentCredit = levied ? adjustmentCreditOf(income, taxable, gap) : 0;
  const levy = levied ? percentOf(taxable, 10) - adjustmentCredit : 0;

  const basicRise = Math.max(0, bandOf(law.incomeTaxBasic, income) - 480_000);
  const incomeTaxPercent = incomeTaxPercentAt(taxable - gap - basicRise);
  const specialCreditCap = Math.min(percentOf(levy, 20), law.specialCreditCeiling);
  const byFormula = donationReaching(specialCreditCap * 100, incomeTaxPercent);
  const incomeShare = percentOf(income, 30);

  const holds = [
    ['no_levy', !levied],
    ['income_share', incomeShare < byFormula],
    ['credit_ceiling', specialCreditCap < percentOf(levy, 20)],
  ] as const;

  return {
    employmentDeduction: inputs.salary - earned,
    childRelief,
    income,
    socialInsurance,
    basicDeduction,
    familyDeductions: family.deduction,
    otherDeductions,
    taxable,
    adjustmentCredit,
    levy,
    specialCreditCap,
    incomeTaxPercent,
    heldBy: holds.find(([, applies]) => applies)?.[0] ?? null,
    limit: levied ? roundDown(Math.min(byFormula, incomeShare), 1_000) : 0,
  };
}
