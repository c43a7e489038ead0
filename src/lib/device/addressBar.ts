export interface AddressBar {
  exists: boolean;
  /** The address that the page was opened with, until it is forgotten. */
  bookmark(): string | null;
  forgetBookmark(): void;
  /** Names the page in tabs, bookmarks and the browser's history. */
  setTitle(title: string): void;
}

export const addressBar: AddressBar = {
  exists: false,
  bookmark: () => null,
  forgetBookmark: () => undefined,
  setTitle: () => undefined,
};
