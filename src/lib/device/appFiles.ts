/** The app's own files, which a browser gets part by part. */
export interface AppFiles {
  /** Downloads the rest. It waits for this call, so as not to slow down what is needed first. */
  keepForOffline(): void;
  /** For a part that could not be had: an update may have removed it since the page opened. */
  reloadIfReplaced(): void;
}

export const appFiles: AppFiles = {
  keepForOffline: () => undefined,
  reloadIfReplaced: () => undefined,
};
