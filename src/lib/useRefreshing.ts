import { useState } from 'react';

/** Runs a refresh that the user asked for, and tells while it lasts. */
export function useRefreshing(refresh: () => Promise<void>): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
