import {
  type DeductionRoute,
  type DeductionTask,
  type DeductionTaskKind,
  donationYear,
  id,
  type OneStopObstacle,
  type SimulationInputs,
} from '@hometown-tax/contract';
import { deadlineOf, hasPassed } from './calendar';
import { lawFor } from './limit/laws';
import { medicalDeduction } from './limit/residentDeductions';
import { statutoryEstimate } from './limit/statutory';
import { tasksPerDonation, type Ticks } from './standing';

/** Above this, the year-end adjustment is not available and a return is compulsory. */
const MUST_FILE_ABOVE = 20_000_000;

export type TaskTarget =
  { kind: 'return_filed'; year: number } | { kind: DeductionTaskKind; donationId: string };

/** Tasks have no rows, so an id names what the task is about: `<donation id or year>:<kind>`. */
export function taskOf(target: TaskTarget, doneAt: string | undefined): DeductionTask {
  const donationId = 'donationId' in target ? target.donationId : null;
  return {
    id: `${'year' in target ? target.year : donationId}:${target.kind}`,
    kind: target.kind,
    donationId,
    done: doneAt !== undefined,
    doneAt: doneAt ?? null,
  };
}

export function targetOf(taskId: string): TaskTarget | undefined {
  const [subject, named] = taskId.split(':');
  const year = donationYear.safeParse(subject).data;
  if (named === 'return_filed' && year) return { kind: named, year };
  const donationId = id.safeParse(subject).data;
  const kind = Object.values(tasksPerDonation)
    .flat()
    .find((known) => known === named);
  return kind && donationId ? { kind, donationId } : undefined;
}

export function tasksOf(
  year: number,
  route: DeductionRoute,
  donations: readonly { id: string; ticks: Ticks }[],
  returnFiledAt: Date | null | undefined,
): DeductionTask[] {
  const tasks = donations.flatMap(({ id: donationId, ticks }) =>
    tasksPerDonation[route].map((kind) => taskOf({ kind, donationId }, ticks[kind])),
  );
  if (route === 'one_stop' || tasks.length === 0) return tasks;
  return [...tasks, taskOf({ kind: 'return_filed', year }, returnFiledAt?.toISOString())];
}

function claimsMedicalCosts(inputs: SimulationInputs, year: number): boolean {
  return medicalDeduction(inputs.medicalCosts, statutoryEstimate(inputs, lawFor(year)).income) > 0;
}

export function obstaclesToOneStop(
  year: number,
  inputs: SimulationInputs | null,
  donations: readonly { ticks: Ticks }[],
  now: Date,
): OneStopObstacle[] {
  const unsent = donations.some(({ ticks }) => !ticks.form_sent || !ticks.id_docs_sent);
  const obstacles: OneStopObstacle[] = [];
  if (inputs && inputs.salary > MUST_FILE_ABOVE) obstacles.push('high_salary');
  if (inputs && claimsMedicalCosts(inputs, year)) obstacles.push('medical_costs');
  if (unsent && hasPassed(deadlineOf(year, 'one_stop'), now)) obstacles.push('forms_late');
  return obstacles;
}
