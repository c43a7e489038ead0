/** How the browser tabs that share one outbox keep out of each other's way. */
export interface Tabs {
  exclusively<T>(job: () => Promise<T>): Promise<T>;
  announce(): void;
  close(): void;
}

/** A phone runs one copy of the app. */
export function joinTabs(_topic: string, _onAnnounced: () => void): Tabs {
  return { exclusively: job => job(), announce: () => undefined, close: () => undefined };
}
