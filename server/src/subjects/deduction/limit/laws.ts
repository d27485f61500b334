import { bandOf, percentOf, roundDown, type Bands } from './bands';

/** Income is `percent` of the salary, first rounded down to `step`, plus `add`. */
interface IncomeLine {
  percent: number;
  step: number;
  add: number;
}

/** The parts of the law that change from year to year. docs/deduction.md says how to add a year. */
export interface Law {
  year: number;
  /** By salary. */
  employmentIncome: Bands<IncomeLine>;
  /** Income tax's basic deduction, by income. */
  incomeTaxBasic: Bands<number>;
  /** The most that the special resident-tax credit can be. */
  specialCreditCeiling: number;
}

const flat = (income: number): IncomeLine => ({ percent: 0, step: 1, add: income });
const less = (deduction: number): IncomeLine => ({ percent: 100, step: 1, add: -deduction });

const higherSalaries: Bands<IncomeLine> = [
  [3_599_999, { percent: 70, step: 4_000, add: -80_000 }],
  [6_599_999, { percent: 80, step: 4_000, add: -440_000 }],
  [8_499_999, { percent: 90, step: 1, add: -1_100_000 }],
  [Infinity, less(1_950_000)],
];

const basicPhaseOut: Bands<number> = [
  [24_000_000, 480_000],
  [24_500_000, 320_000],
  [25_000_000, 160_000],
  [Infinity, 0],
];

export const law2024: Law = {
  year: 2024,
  employmentIncome: [
    [550_999, flat(0)],
    [1_618_999, less(550_000)],
    [1_619_999, flat(1_069_000)],
    [1_621_999, flat(1_070_000)],
    [1_623_999, flat(1_072_000)],
    [1_627_999, flat(1_074_000)],
    [1_799_999, { percent: 60, step: 4_000, add: 100_000 }],
    ...higherSalaries,
  ],
  incomeTaxBasic: basicPhaseOut,
  specialCreditCeiling: Infinity,
};

const law2025: Law = {
  year: 2025,
  employmentIncome: [[650_999, flat(0)], [1_899_999, less(650_000)], ...higherSalaries],
  incomeTaxBasic: [
    [1_320_000, 950_000],
    [3_360_000, 880_000],
    [4_890_000, 680_000],
    [6_550_000, 630_000],
    [23_500_000, 580_000],
    ...basicPhaseOut,
  ],
  specialCreditCeiling: Infinity,
};

const law2026: Law = {
  year: 2026,
  employmentIncome: [
    [740_999, flat(0)],
    [2_190_999, less(740_000)],
    [2_192_999, flat(1_451_000)],
    [2_195_999, flat(1_453_000)],
    [2_199_999, flat(1_456_000)],
    ...higherSalaries,
  ],
  incomeTaxBasic: [[4_890_000, 1_040_000], [6_550_000, 670_000], [23_500_000, 620_000], ...basicPhaseOut],
  specialCreditCeiling: Infinity,
};

const law2027: Law = { ...law2026, year: 2027, specialCreditCeiling: 1_930_000 };

const newestFirst = [law2027, law2026, law2025, law2024] as const;

/** A year without a table of its own gets the newest. */
export const lawFor = (year: number): Law => newestFirst.find((law) => law.year === year) ?? newestFirst[0];

export function employmentIncome(law: Law, salary: number): number {
  const { percent, step, add } = bandOf(law.employmentIncome, salary);
  return percentOf(roundDown(salary, step), percent) + add;
}
