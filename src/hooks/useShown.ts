// A screen under another one neither reads nor redraws. It catches up when it is shown again.
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

export function useIsShown(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function ignore(): () => void {
  return () => undefined;
}

export function useStoreWhileShown<T>(store: StoreApi<T>): T {
  return useSyncExternalStore(useIsShown() ? store.subscribe : ignore, store.getState);
}
