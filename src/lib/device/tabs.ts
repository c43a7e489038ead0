/** How the browser tabs that share one outbox keep out of each other's way. */
export interface Tabs {
  exclusively(job: () => Promise<void>): Promise<void>;
  announce(): void;
  close(): void;
}

/** A phone runs one copy of the app. */
export function joinTabs(_topic: string, _onAnnounced: () => void): Tabs {
  return { exclusively: job => job(), announce: () => undefined, close: () => undefined };
}
