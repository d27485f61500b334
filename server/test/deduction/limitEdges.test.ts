import { simulationInputs } from '@hometown-tax/contract';
import { describe, expect, test } from 'vitest';
import { bandOf } from '../../src/subjects/deduction/limit/bands';
import { incomeTaxPercentAt } from '../../src/subjects/deduction/limit/formula';
import { lawFor } from '../../src/subjects/deduction/limit/laws';
import { statutoryEstimate } from '../../src/subjects/deduction/limit/statutory';

const steps = (inputs, year = 2027) =>
  statutoryEstimate(simulationInputs.parse({ socialInsurance: 0, ...inputs }), lawFor(year));

/** From a salary of 8.5 million, income is the salary less 1,950,000. */
const atIncome = (income, inputs = {}) => steps({ salary: income + 1_950_000, ...inputs });

describe('employment income, one yen under each edge and on it', () => {
  const everyYear = [
    [3_600_000, 2_437_200, 2_440_000],
    [6_600_000, 4_836_800, 4_840_000],
    [8_500_000, 6_549_999, 6_550_000],
  ];
  const from2026 = [
    [741_000, 0, 1_000],
    [2_191_000, 1_450_999, 1_451_000],
    [2_193_000, 1_451_000, 1_453_000],
    [2_196_000, 1_453_000, 1_456_000],
    [2_200_000, 1_456_000, 1_460_000],
  ];
  const lowEdges = {
    2024: [
      [551_000, 0, 1_000],
      [1_619_000, 1_068_999, 1_069_000],
      [1_620_000, 1_069_000, 1_070_000],
      [1_622_000, 1_070_000, 1_072_000],
      [1_624_000, 1_072_000, 1_074_000],
      [1_628_000, 1_074_000, 1_076_800],
      [1_800_000, 1_177_600, 1_180_000],
    ],
    2025: [
      [651_000, 0, 1_000],
      [1_900_000, 1_249_999, 1_250_000],
    ],
    2026: from2026,
    2027: from2026,
  };
  const cases = Object.entries(lowEdges).flatMap(([year, edges]) =>
    [...edges, ...everyYear].map((edge) => [Number(year), ...edge]),
  );

  test.each(cases)('%i, at a salary of %i', (year, salary, under, on) => {
    expect([steps({ salary: salary - 1 }, year).income, steps({ salary }, year).income]).toEqual([under, on]);
  });
});

describe('each edge and one yen over it', () => {
  test.each([
    [-1, 0, 5],
    [1_950_000, 5, 10],
    [3_300_000, 10, 20],
    [6_950_000, 20, 23],
    [9_000_000, 23, 33],
    [18_000_000, 33, 40],
    [40_000_000, 40, 45],
  ])('the income-tax rate at %i', (edge, on, over) => {
    expect([incomeTaxPercentAt(edge), incomeTaxPercentAt(edge + 1)]).toEqual([on, over]);
  });

  const incomeEdges = [
    1_320_000, 3_360_000, 4_890_000, 6_550_000, 23_500_000, 24_000_000, 24_500_000, 25_000_000,
  ];
  test.each([
    [2024, [480, 480, 480, 480, 480, 480, 320, 160, 0]],
    [2025, [950, 880, 680, 630, 580, 480, 320, 160, 0]],
    [2026, [1_040, 1_040, 1_040, 670, 620, 480, 320, 160, 0]],
    [2027, [1_040, 1_040, 1_040, 670, 620, 480, 320, 160, 0]],
  ])("income tax's basic deduction in %i", (year, thousands) => {
    const at = (income) => bandOf(lawFor(year).incomeTaxBasic, income) / 1_000;
    expect(incomeEdges.map(at)).toEqual(thousands.slice(0, -1));
    expect(incomeEdges.map((edge) => at(edge + 1))).toEqual(thousands.slice(1));
  });

  test.each([
    ['basicDeduction', 24_000_000, {}, 430_000, 290_000],
    ['basicDeduction', 24_500_000, {}, 290_000, 150_000],
    ['basicDeduction', 25_000_000, {}, 150_000, 0],
    ['adjustmentCredit', 25_000_000, {}, 2_500, 0],
    ['familyDeductions', 9_000_000, { spouse: true }, 330_000, 220_000],
    ['familyDeductions', 9_500_000, { spouse: true }, 220_000, 110_000],
    ['familyDeductions', 10_000_000, { spouse: true }, 110_000, 0],
    ['childRelief', 6_550_000, { depUnder16: 1 }, 0, 1],
    ['childRelief', 8_050_000, { dep19_22: 1 }, 150_000, 150_000],
    ['childRelief', 8_050_000, { depOther: 1 }, 0, 0],
  ])('%s at an income of %i with %j', (step, edge, inputs, on, over) => {
    expect([atIncome(edge, inputs)[step], atIncome(edge + 1, inputs)[step]]).toEqual([on, over]);
  });

  test.each([
    [1_190_000, {}],
    [1_860_000, { depUnder16: 1 }],
  ])('no levy up to a salary of %i with %j', (salary, family) => {
    expect(steps({ salary, ...family })).toMatchObject({ limit: 0, heldBy: 'no_levy' });
    expect(steps({ salary: salary + 1, ...family }).limit).toBeGreaterThan(0);
  });
});

test('the adjustment credit tapers once taxable income passes 2,000,000', () => {
  const creditAt = (taxable) =>
    steps({ salary: 5_000_000, dep19_22: 1, socialInsurance: 3_560_000 - 880_000 - taxable })
      .adjustmentCredit;
  expect([100_000, 2_000_000, 2_001_000, 2_180_000, 2_181_000].map(creditAt)).toEqual([
    5_000, 11_500, 11_450, 2_500, 2_500,
  ]);
});

test.each([
  [{ dep70Plus: 1 }, 380_000, 7_500],
  [{ depParentAtHome: 1 }, 450_000, 9_000],
  [{ depOther: 1 }, 330_000, 5_000],
])('an older dependant, %j', (family, familyDeductions, adjustmentCredit) => {
  expect(steps({ salary: 3_000_000, ...family })).toMatchObject({ familyDeductions, adjustmentCredit });
});

test('from 2027 the special credit stops at 1,930,000', () => {
  const inputs = { salary: 100_000_000 };
  expect(steps(inputs)).toMatchObject({ specialCreditCap: 1_930_000, heldBy: 'credit_ceiling' });
  expect(steps(inputs, 2026)).toMatchObject({ specialCreditCap: 1_961_000, heldBy: null });
});

test.each([
  [{ lifePremium: 12_000 }, 12_000],
  [{ lifePremium: 12_002 }, 12_001],
  [{ lifePremium: 32_000 }, 22_000],
  [{ lifePremium: 32_004 }, 22_001],
  [{ lifePremium: 55_996 }, 27_999],
  [{ lifePremium: 56_004 }, 28_000],
  [{ oldLifePremium: 15_000 }, 15_000],
  [{ oldLifePremium: 15_002 }, 15_001],
  [{ oldLifePremium: 40_000 }, 27_500],
  [{ oldLifePremium: 40_004 }, 27_501],
  [{ oldLifePremium: 69_996 }, 34_999],
  [{ oldLifePremium: 70_004 }, 35_000],
  [{ lifePremium: 60_000, oldLifePremium: 80_000 }, 35_000],
  [{ pensionPremium: 50_000, oldPensionPremium: 35_000 }, 28_000],
  [{ lifePremium: 60_000, carePremium: 60_000, pensionPremium: 60_000 }, 70_000],
  [{ earthquakePremium: 49_998 }, 24_999],
  [{ earthquakePremium: 50_002 }, 25_000],
  [{ medicalCosts: 100_000 }, 0],
  [{ medicalCosts: 100_001 }, 1],
  [{ medicalCosts: 2_100_001 }, 2_000_000],
  [{ medicalCosts: 100_000, salary: 2_000_000 }, 37_000],
])('the deduction for %j is %i', (inputs, deduction) => {
  expect(steps({ salary: 5_000_000, ...inputs }).otherDeductions).toBe(deduction);
});
