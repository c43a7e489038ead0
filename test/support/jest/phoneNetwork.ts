import { useSyncExternalStore } from 'react';

const CONNECTED = { type: 'cellular', isConnected: true, isInternetReachable: true, details: {} };
const OFFLINE = { type: 'none', isConnected: false, isInternetReachable: false, details: null };

// The signal outlasts jest.resetModules(). Listeners belong to the newest start of the app.
const radio = (globalThis.phoneRadio ??= { state: CONNECTED, listeners: new Set() });

function addEventListener(listener) {
  const { listeners } = radio;
  listeners.add(listener);
  listener(radio.state);
  return () => listeners.delete(listener);
}

export function createNetInfo() {
  radio.listeners = new Set();
  return {
    addEventListener,
    configure: jest.fn(),
    fetch: async () => radio.state,
    refresh: async () => radio.state,
    useNetInfo: () => useSyncExternalStore(addEventListener, () => radio.state),
  };
}

/** Sets what the phone reports. Requests still go through unless the test also cuts them. */
export const phoneNetwork = {
  setConnected(connected: boolean) {
    radio.state = connected ? CONNECTED : OFFLINE;
    [...radio.listeners].forEach(listener => listener(radio.state));
  },
};
