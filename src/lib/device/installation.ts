export interface Installation {
  /** Which steps put the app on the home screen. Null where it is there already. */
  steps: 'android' | 'iphone' | null;
  /** Resolves once the app would open with no network, which may be never. */
  kept(): Promise<unknown>;
}

export const installation: Installation = { steps: null, kept: () => Promise.resolve() };
