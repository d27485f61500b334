import type { Area } from '../area';

export type DeductionParams = {
  Simulation: { year?: number } | undefined;
  Deduction: { year?: number } | undefined;
  OutsideDonations: { year?: number } | undefined;
};

export const deductionArea: Area<DeductionParams> = { screens: {} };
