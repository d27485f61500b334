import {
  ONE_STOP_MAX_MUNICIPALITIES,
  type DeductionPlan,
  type DeductionRoute,
  type DeductionTaskKind,
} from '@hometown-tax/contract';

/** When each of a donation's tasks was ticked. */
export type Ticks = Partial<Record<DeductionTaskKind, string>>;

/** A donation that counts for the year: paid here, or entered by the donor from another portal. */
export interface Counted {
  municipalityId: string;
  amount: number;
  elsewhere: boolean;
  ticks: Ticks;
}

/** What the donor has decided for the year. */
export interface Choices {
  limit: number | null;
  filesReturn: boolean;
  returnFiled: boolean;
}

export interface Standing extends Pick<DeductionPlan, 'route' | 'routeReason'> {
  donated: number;
  donatedHere: number;
  donatedElsewhere: number;
  limit: number | null;
  balance: number | null;
  municipalityCount: number;
  openTasks: number;
}

/** Ticks of both routes are kept, so that switching back and forth loses nothing. */
export const tasksPerDonation: Record<DeductionRoute, readonly DeductionTaskKind[]> = {
  one_stop: ['request_form', 'form_sent', 'id_docs_sent'],
  tax_return: ['receipt_received'],
};

export const openTasksOf = (donation: Counted, route: DeductionRoute): number =>
  tasksPerDonation[route].filter((kind) => !donation.ticks[kind]).length;

export const sumOf = <Item>(items: readonly Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

export const balanceOf = (limit: number, donated: number): number => limit - donated;

function routeReasonOf(municipalityCount: number, filesReturn: boolean): Standing['routeReason'] {
  if (municipalityCount > ONE_STOP_MAX_MUNICIPALITIES) return 'too_many_municipalities';
  return filesReturn ? 'chosen' : null;
}

/**
 * The one place where a year's total, balance, route and open tasks are computed. None of them is stored,
 * so paying and cancelling have nothing to keep in step.
 */
export function standingOf(donations: readonly Counted[], choices: Choices): Standing {
  const donated = sumOf(donations, ({ amount }) => amount);
  const donatedElsewhere = sumOf(donations, ({ amount, elsewhere }) => (elsewhere ? amount : 0));
  const municipalityCount = new Set(donations.map(({ municipalityId }) => municipalityId)).size;
  const routeReason = routeReasonOf(municipalityCount, choices.filesReturn);
  const route = routeReason ? 'tax_return' : 'one_stop';
  const returnIsOpen = route === 'tax_return' && donations.length > 0 && !choices.returnFiled;

  return {
    donated,
    donatedHere: donated - donatedElsewhere,
    donatedElsewhere,
    limit: choices.limit,
    balance: choices.limit === null ? null : balanceOf(choices.limit, donated),
    route,
    routeReason,
    municipalityCount,
    openTasks: sumOf(donations, (donation) => openTasksOf(donation, route)) + Number(returnIsOpen),
  };
}
