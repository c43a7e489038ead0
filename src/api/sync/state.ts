import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Draft, Entry } from './entry';

/** A write that the server accepted. It is kept until everything cached is newer. */
export interface Answered extends Draft, Pick<Entry, 'doubt'> {
  /** Grows with each answer on this device. */
  serial: number;
  savedAt: string;
  /** The record that the server answered with; null for a delete. */
  record: object | null;
}

export interface SyncState {
  /** The outbox, in the order of saving. */
  entries: readonly Entry[];
  /** The text of stored entries that cannot be read. They stay on the disk. */
  damaged: readonly string[];
  answered: readonly Answered[];
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({ entries: [], damaged: [], answered: [] }));
}

/** Follows the clock where it can, so that stamps stay in order across tabs and a lost cache. */
export function nextStamp(latest: number): number {
  return Math.max(latest + 1, Date.now());
}

export function latestSerial({ answered }: SyncState): number {
  return answered[answered.length - 1]?.serial ?? 0;
}
