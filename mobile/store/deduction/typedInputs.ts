import {
  formatNumber,
  type Language,
  simulationInputs,
  type SimulationInputs,
  wordedIn,
} from '@hometown-tax/contract';

export const householdCounts = ['depUnder16', 'dep16_18', 'dep19_22', 'depOther'] as const;
export const detailCounts = ['dep70Plus', 'depParentAtHome'] as const;
export const detailAmounts = [
  'ideco',
  'lifePremium',
  'oldLifePremium',
  'carePremium',
  'pensionPremium',
  'oldPensionPremium',
  'earthquakePremium',
  'medicalCosts',
] as const;

export type CountName = (typeof householdCounts | typeof detailCounts)[number];
export type AmountName = 'salary' | 'socialInsurance' | (typeof detailAmounts)[number];

/** The simulation's form. Amounts stay as they were typed, and a field that is absent is blank. */
export type TypedInputs = Partial<
  Record<AmountName, string> & Record<CountName, number> & { spouse: boolean }
>;

export interface Reading {
  /** Undefined while the salary is blank or any field is wrong. */
  inputs: SimulationInputs | undefined;
  errors: Partial<Record<AmountName, string>>;
}

export function readInputs(typed: TypedInputs, language: Language): Reading {
  const filled = Object.fromEntries(Object.entries(typed).filter(([, value]) => String(value).trim() !== ''));
  const { data, error } = simulationInputs.safeParse(filled, wordedIn[language]);
  const issues = error?.issues.filter(({ path }) => String(path[0]) in filled) ?? [];
  return { inputs: data, errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])) };
}

/** Social insurance of 0 is an answer, unlike the other amounts, whose 0 is a blank. */
export const asTyped = (inputs: SimulationInputs): TypedInputs => ({
  ...Object.fromEntries([...householdCounts, ...detailCounts].map((name) => [name, inputs[name]])),
  ...Object.fromEntries(detailAmounts.map((name) => [name, inputs[name] ? formatNumber(inputs[name]) : ''])),
  spouse: inputs.spouse,
  salary: formatNumber(inputs.salary),
  socialInsurance: inputs.socialInsurance === null ? '' : formatNumber(inputs.socialInsurance),
});
