import { useState } from 'react';

/** The spinner shows for a pull only, not for every fetch in the background. */
export function usePullToRefresh(refresh: (() => unknown) | undefined): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void Promise.allSettled([(async () => refresh?.())()]).then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
