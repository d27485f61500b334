import { z } from 'zod';
import { municipality } from '../catalogue/municipalities';
import { endpoint, id, listOf, timestamp } from '../core';
import { routeFields } from './plans';
import { donationYearQuery } from './years';

const deductionTaskKinds = [
  'request_form',
  'form_sent',
  'id_docs_sent',
  'receipt_received',
  'return_filed',
] as const;
export type DeductionTaskKind = (typeof deductionTaskKinds)[number];

const deductionTask = z.object({
  /** Opaque, and the same for as long as the donation exists. */
  id: z.string(),
  kind: z.enum(deductionTaskKinds),
  /** Null for `return_filed`, which covers the year. */
  donationId: id.nullable(),
  done: z.boolean(),
  doneAt: timestamp.nullable(),
});
export type DeductionTask = z.output<typeof deductionTask>;

/** Where a one-stop form must arrive, as the operator entered it. */
const formRecipient = municipality.extend({
  oneStopAddress: z.string().nullable(),
  oneStopUrl: z.string().nullable(),
});
export type FormRecipient = z.output<typeof formRecipient>;

const claimedDonation = z.object({
  id,
  enteredByDonor: z.boolean(),
  /** The gift's title, or the donor's note on a donation made elsewhere. */
  title: z.string().nullable(),
  amount: z.int(),
  donatedOn: z.string(),
  oneStopRequested: z.boolean(),
  municipality: formRecipient,
});
export type ClaimedDonation = z.output<typeof claimedDonation>;

const oneStopObstacle = z.enum(['high_salary', 'medical_costs', 'forms_late']);
export type OneStopObstacle = z.output<typeof oneStopObstacle>;

const deductionChecklist = listOf(deductionTask).extend({
  fiscalYear: z.int(),
  currentYear: z.int(),
  ...routeFields,
  municipalityCount: z.int(),
  deadline: z.string(),
  /** Negative once the deadline has passed. */
  daysLeft: z.int(),
  /** On the one-stop route: the reasons it cannot work for this donor. */
  oneStopObstacles: z.array(oneStopObstacle),
  donations: z.array(claimedDonation),
});
export type DeductionChecklist = z.output<typeof deductionChecklist>;

export const listDeductionTasks = endpoint({
  method: 'GET',
  path: '/deduction/tasks',
  access: 'donor',
  summary:
    "A year's route, deadline and tasks; until 15 March the default is last year while it has open tasks",
  query: donationYearQuery,
  reply: deductionChecklist,
});

export const setDeductionTask = endpoint({
  method: 'PATCH',
  path: '/deduction/tasks',
  access: 'donor',
  summary: 'Set whether a task is done; safe to repeat',
  body: z.object({ id: z.string().max(80), done: z.boolean() }),
  reply: deductionTask,
});

export const listMoveNotices = endpoint({
  method: 'GET',
  path: '/deduction/move-notices',
  access: 'donor',
  summary: 'The municipalities that hold a one-stop form, and so must be told of a new registered address',
  reply: listOf(
    z.object({ fiscalYear: z.int(), deadline: z.string(), municipalities: z.array(formRecipient) }),
  ),
});

export const getDonationSummary = endpoint({
  method: 'GET',
  path: '/deduction/summary',
  access: 'donor',
  summary: "A printable HTML summary of a year's donations",
  query: donationYearQuery,
  reply: 'file',
});
