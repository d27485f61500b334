import type { SimulationInputs } from '@hometown-tax/contract';
import { bandOf, percentOf, type Bands } from './bands';

/** `gap` is how much more income tax allows than resident tax, as Local Tax Act article 37 fixes it. */
interface Allowance {
  deduction: number;
  gap: number;
}

const basicByIncome: Bands<number> = [
  [24_000_000, 430_000],
  [24_500_000, 290_000],
  [25_000_000, 150_000],
  [Infinity, 0],
];

const spouseByIncome: Bands<Allowance> = [
  [9_000_000, { deduction: 330_000, gap: 50_000 }],
  [9_500_000, { deduction: 220_000, gap: 40_000 }],
  [10_000_000, { deduction: 110_000, gap: 20_000 }],
  [Infinity, { deduction: 0, gap: 0 }],
];

export const basicDeductionAt = (income: number): number => bandOf(basicByIncome, income);

export function familyOf(inputs: SimulationInputs, income: number): Allowance & { size: number } {
  const members: [count: number, each: Allowance][] = [
    [Number(inputs.spouse), bandOf(spouseByIncome, income)],
    [inputs.depUnder16, { deduction: 0, gap: 0 }],
    [inputs.dep16_18 + inputs.depOther, { deduction: 330_000, gap: 50_000 }],
    [inputs.dep19_22, { deduction: 450_000, gap: 180_000 }],
    [inputs.dep70Plus, { deduction: 380_000, gap: 100_000 }],
    [inputs.depParentAtHome, { deduction: 450_000, gap: 130_000 }],
  ];
  return members.reduce(
    (family, [count, each]) => ({
      size: family.size + count,
      deduction: family.deduction + count * each.deduction,
      gap: family.gap + count * each.gap,
    }),
    { size: 0, deduction: 0, gap: 0 },
  );
}

const newContracts = { halfPlus: 6_000, quarterPlus: 14_000, most: 28_000 };
const oldContracts = { halfPlus: 7_500, quarterPlus: 17_500, most: 35_000 };

// The scale of article 34 flattens at each step, so the lowest of its lines is the one that applies.
const onScale = (premium: number, { halfPlus, quarterPlus, most }: typeof newContracts): number =>
  Math.ceil(Math.min(premium, premium / 2 + halfPlus, premium / 4 + quarterPlus, most));

/** Old contracts may be claimed alone, or together with new ones under the new ceiling. */
function lifeCategory(newPremium: number, oldPremium: number): number {
  const oldAlone = onScale(oldPremium, oldContracts);
  return Math.max(oldAlone, Math.min(onScale(newPremium, newContracts) + oldAlone, newContracts.most));
}

export const medicalDeduction = (costs: number, income: number): number =>
  Math.min(2_000_000, Math.max(0, costs - Math.min(100_000, percentOf(income, 5))));

export function otherDeductionsOf(inputs: SimulationInputs, income: number): number {
  const life =
    lifeCategory(inputs.lifePremium, inputs.oldLifePremium) +
    lifeCategory(inputs.carePremium, 0) +
    lifeCategory(inputs.pensionPremium, inputs.oldPensionPremium);
  const earthquake = Math.min(25_000, Math.ceil(inputs.earthquakePremium / 2));
  return inputs.ideco + Math.min(70_000, life) + earthquake + medicalDeduction(inputs.medicalCosts, income);
}
