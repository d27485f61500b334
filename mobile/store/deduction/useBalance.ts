import { useDashboard } from './dashboard';

/** This year's balance. Null for a guest and until a limit is saved; negative once the limit is passed. */
export const useBalance = (): number | null => useDashboard().currentData?.balance ?? null;
