import type { DeductionRoute, Municipality, MunicipalityStanding } from '@hometown-tax/contract';
import { found } from '../../platform/problems';
import { perServer, type Services } from '../../platform/services';
import { municipalities } from '../../subjects/catalogue/tables';
import type { LedgerRow } from '../../subjects/deduction/ledger';
import { openTasksOf } from '../../subjects/deduction/standing';

/** Names and codes are fixed when the catalogue starts, so each process reads them once. */
const directoryOf = perServer(() => new Map<string, Municipality>());

export async function loadDirectory(services: Services): Promise<void> {
  for (const { id, code, name, nameEn, prefecture } of await services.db.select().from(municipalities)) {
    directoryOf(services).set(id, { id, code, name, nameEn, prefecture });
  }
}

/** Largest total first. */
export function municipalityCards(
  services: Services,
  donations: LedgerRow['donations'],
  route: DeductionRoute,
): MunicipalityStanding[] {
  const directory = directoryOf(services);
  const cards = new Map<string, MunicipalityStanding>();
  for (const donation of donations) {
    const { municipalityId, amount } = donation;
    const card = cards.get(municipalityId) ?? {
      amount: 0,
      amountElsewhere: 0,
      donationCount: 0,
      awaitingGift: 0,
      openTasks: 0,
      ...found(directory.get(municipalityId)),
    };
    card.amount += amount;
    card.amountElsewhere += donation.elsewhere ? amount : 0;
    card.donationCount += 1;
    card.awaitingGift += Number(donation.awaitingGift);
    card.openTasks += openTasksOf(donation, route);
    cards.set(municipalityId, card);
  }
  return [...cards.values()].sort((a, b) => b.amount - a.amount || Number(a.code) - Number(b.code));
}
