import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports whether the device has a network. That is a hint: only an answer proves a connection. */
export function watchNetwork(address: string, onChange: (connected: boolean) => void): () => void {
  // NetInfo would otherwise probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${address}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return NetInfo.addEventListener(state => onChange(state.isConnected !== false));
}

export function watchForeground(onForeground: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      onForeground();
    }
  });
  return () => subscription.remove();
}

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}
