import { Deduction } from '@/components/deduction/checklist/Deduction';
import { Home } from '@/components/deduction/home/Home';
import { OutsideDonationEditor } from '@/components/deduction/outside/OutsideDonationEditor';
import { OutsideDonations } from '@/components/deduction/outside/OutsideDonations';
import { Simulation } from '@/components/deduction/simulation/Simulation';
import type { Area } from '../area';

export type DeductionParams = {
  Simulation: { year?: number } | undefined;
  Deduction: { year?: number } | undefined;
  OutsideDonations: { year?: number } | undefined;
  OutsideDonationEditor: { year: number; donationId?: string };
};

const parse = { year: Number };

export const deductionArea: Area<DeductionParams> = {
  tab: { component: Home },
  screens: {
    Simulation: { component: Simulation, path: 'simulation', parse },
    Deduction: { component: Deduction, path: 'deduction', parse, donorOnly: true },
    OutsideDonations: { component: OutsideDonations, path: 'outside-donations', parse, donorOnly: true },
    OutsideDonationEditor: {
      component: OutsideDonationEditor,
      path: 'outside-donations/:year/edit',
      parse,
      donorOnly: true,
    },
  },
};
