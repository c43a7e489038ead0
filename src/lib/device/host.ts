/** What differs between the phone app and the page that the server serves. */
export interface Host {
  /** Null where the user chooses the server. */
  fixedAddress: string | null;
  allowsPlainHttp: boolean;
  /** False where the app cannot open without a network. */
  opensOffline: boolean;
  askToKeepStorage(): void;
  /** Has a browser ask before it reloads or closes the page, until the answer is called. */
  guardPage(): () => void;
  /** Tells screen readers and font fallback which language the page is in. */
  declareLanguage(locale: string): void;
}

export const host: Host = {
  fixedAddress: null,
  allowsPlainHttp: __DEV__,
  opensOffline: true,
  askToKeepStorage: () => undefined,
  guardPage: () => () => undefined,
  declareLanguage: () => undefined,
};
