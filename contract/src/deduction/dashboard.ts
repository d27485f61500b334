import { z } from 'zod';
import { municipality } from '../catalogue/municipalities';
import { endpoint, timestamp } from '../core';
import { routeFields } from './plans';
import { donationYearQuery } from './years';

const municipalityStanding = municipality.extend({
  /** Here and elsewhere together. */
  amount: z.int(),
  /** The part that the donor entered from other portals. */
  amountElsewhere: z.int(),
  donationCount: z.int(),
  awaitingGift: z.int(),
  openTasks: z.int(),
});
export type MunicipalityStanding = z.output<typeof municipalityStanding>;

const dashboard = z.object({
  year: z.int(),
  currentYear: z.int(),
  asOf: timestamp,
  donated: z.int(),
  donatedHere: z.int(),
  donatedElsewhere: z.int(),
  /** Both are null until a limit is saved. */
  limit: z.int().nullable(),
  balance: z.int().nullable(),
  ...routeFields,
  todos: z.object({ pay: z.int(), awaitingGift: z.int(), review: z.int(), deduction: z.int() }),
  /** From January to March, the part of `todos.deduction` that is left from last year. */
  lastYear: z.object({ openTasks: z.int(), deadline: z.string(), daysLeft: z.int() }).nullable(),
  municipalities: z.array(municipalityStanding),
});
export type Dashboard = z.output<typeof dashboard>;

export const getDashboard = endpoint({
  method: 'GET',
  path: '/dashboard',
  access: 'donor',
  summary: "A year's total, limit, balance, to-dos and standing with each municipality",
  query: donationYearQuery,
  reply: dashboard,
});
