import { japanYear, runSimulation } from '@hometown-tax/contract';
import { handle } from '../../platform/http';
import { readLedger, standingIn } from './ledger';
import { lawFor } from './limit/laws';
import { standardEstimate } from './limit/standard';
import { statutoryEstimate } from './limit/statutory';
import { balanceOf } from './standing';

export const simulationRoute = handle(runSimulation, async ({ services, donor, body }) => {
  const fiscalYear = body.fiscalYear ?? japanYear(services.clock.now());
  const law = lawFor(fiscalYear);
  const standard = standardEstimate(body);
  const statutory = statutoryEstimate(body, law);
  const recommendedLimit = Math.min(standard.limit, statutory.limit);
  const donated = donor ? standingIn(await readLedger(services.db, donor.id, fiscalYear)).donated : 0;
  return {
    fiscalYear,
    lawYear: law.year,
    limit: standard.limit,
    statutoryLimit: statutory.limit,
    recommendedLimit,
    donated,
    balance: balanceOf(standard.limit, donated),
    statutoryBalance: balanceOf(statutory.limit, donated),
    recommendedBalance: balanceOf(recommendedLimit, donated),
    breakdown: { standard, statutory },
  };
});
