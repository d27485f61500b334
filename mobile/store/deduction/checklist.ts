import {
  type DeductionChecklist,
  getDonationSummary,
  listDeductionTasks,
  listMoveNotices,
  setDeductionTask,
} from '@hometown-tax/contract';
import { useMemo } from 'react';
import { defineMutation, defineQuery, type Read } from '../api';
import { defineWantedValues } from '../offline';

const checklistQuery = defineQuery(listDeductionTasks, { tags: ['Deduction'], offline: true });
const taskUpdate = defineMutation(setDeductionTask, { invalidates: ['Deduction', 'Dashboard'] });

export const moveNoticesQuery = defineQuery(listMoveNotices, { tags: ['Deduction'] });
export const summaryQuery = defineQuery(getDonationSummary);

/** Every tick goes through the queue, online too, so that one made as the signal drops is not lost. */
export const ticks = defineWantedValues<boolean>('tasks', (id, done) =>
  taskUpdate.send({ body: { id, done } }),
);

/** The server's checklist, with the ticks that are still on their way laid over it. */
export function useChecklist(year: number | undefined): Read<DeductionChecklist> & { unsent: number } {
  const query = checklistQuery.useQuery({ query: { year } });
  const pending = ticks.usePending();
  // The reply that chose the year stays on show while that year is asked for by name.
  const reply = query.currentData ?? (query.data?.fiscalYear === year ? query.data : undefined);
  const currentData = useMemo(
    () =>
      reply && {
        ...reply,
        items: reply.items.map((task) => ({ ...task, done: pending[task.id] ?? task.done })),
      },
    [reply, pending],
  );
  return { ...query, currentData, unsent: Object.keys(pending).length };
}
