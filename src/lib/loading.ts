/** Something that a screen reads. `data` is there as soon as any is known, however old. */
export interface Loaded<T> {
  data: T | undefined;
  /** The latest try to read it failed. */
  failed: boolean;
  refresh(): Promise<void>;
}

export interface LoadedList<T> extends Loaded<readonly T[]> {
  /** Where the list is longer than what is loaded. */
  total?: number;
  loadMore?(): void;
}
