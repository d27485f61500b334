import { z } from 'zod';
import { endpoint, id } from '../core';
import { typedYen } from './amounts';
import { MAX_SALARY, simulationInputs } from './simulation';
import { donationYear } from './years';

export const ONE_STOP_MAX_MUNICIPALITIES = 5;

export const deductionRoutes = ['one_stop', 'tax_return'] as const;
const deductionRoute = z.enum(deductionRoutes);
export type DeductionRoute = z.output<typeof deductionRoute>;

export const routeFields = {
  route: deductionRoute,
  /** Why the route is `tax_return`. */
  routeReason: z.enum(['chosen', 'too_many_municipalities']).nullable(),
};

export const savedLimit = typedYen(0, MAX_SALARY);

const deductionPlan = z.object({
  /** Null until the donor saves something for the year. */
  id: id.nullable(),
  fiscalYear: z.int(),
  ...routeFields,
  simulatedLimit: z.int().nullable(),
  inputs: simulationInputs.nullable(),
  lastYearInputs: simulationInputs.nullable(),
});
export type DeductionPlan = z.output<typeof deductionPlan>;

const params = z.object({ year: donationYear });

export const getDeductionPlan = endpoint({
  method: 'GET',
  path: '/deduction/plans/:year',
  access: 'donor',
  summary: "Read a year's saved limit, inputs and route",
  params,
  reply: deductionPlan,
});

export const updateDeductionPlan = endpoint({
  method: 'PATCH',
  path: '/deduction/plans/:year',
  access: 'donor',
  summary: "Save a year's limit, inputs or route; null forgets a value",
  params,
  body: z
    .object({
      simulatedLimit: savedLimit.nullable(),
      route: deductionRoute,
      inputs: simulationInputs.nullable(),
    })
    .partial(),
  reply: deductionPlan,
});
