import { useState } from 'react';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns the props for a list. The spinner shows only for a refresh that the user started. */
export function usePullToRefresh(refreshData: () => Promise<unknown>): RefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void refreshData().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, onRefresh };
}
