import type { Tabs } from './tabs';

export function joinTabs(topic: string, onAnnounced: () => void): Tabs {
  let channel: BroadcastChannel | null = new BroadcastChannel(topic);
  channel.onmessage = onAnnounced;
  return {
    // Plain http has no locks. Two tabs may then send one entry twice, which its id makes harmless.
    exclusively: async job =>
      window.isSecureContext ? navigator.locks.request(topic, job) : job(),
    announce: () => channel?.postMessage(null),
    close: () => {
      channel?.close();
      channel = null;
    },
  };
}
