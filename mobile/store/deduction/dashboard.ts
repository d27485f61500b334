import { type Dashboard, getDashboard, japanYear, previewPaymentWarnings } from '@hometown-tax/contract';
import { defineQuery, skipToken, type Read } from '../api';
import { useServerNow } from '../serverTime';
import { useSignedIn } from '../session';

const dashboardQuery = defineQuery(getDashboard, { tags: ['Dashboard'], offline: true });

export const paymentWarningsQuery = defineQuery(previewPaymentWarnings);

/** Without a year it is the server's current one, so every view of the balance shares one reply. */
export function useDashboard(year?: number): Read<Dashboard> {
  return dashboardQuery.useQuery(useSignedIn() ? { query: { year } } : skipToken);
}

export const useCurrentYear = (): number => japanYear(useServerNow());
