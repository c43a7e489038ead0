// Screens show what was last read from the server, plus the writes that the read does not hold.
import { balanceEffect } from './effects';
import type { Entry } from './entry';
import { latestSerial, type Answered, type SyncState } from './state';

export type Change = Answered | Entry;
export type SyncMark = 'waiting' | 'refused';
export type Marked<T> = T & { sync?: SyncMark };

/** Where a read stands among this device's writes. */
export interface Vantage {
  /** The read began after the answers up to this serial, so it holds them. */
  seen: number;
  /** Entries that were in doubt during a read of sums. They count as held, never as twice paid. */
  doubted?: readonly string[];
}

export function isAnswered(change: Change): change is Answered {
  return 'serial' in change;
}

export function markOf(change: Change): SyncMark | undefined {
  if (isAnswered(change)) {
    return undefined;
  }
  return change.refusal ? 'refused' : 'waiting';
}

/** A refused new record stays in its list to be corrected. Other refused entries change nothing. */
function showsOnScreen({ refusal, write }: Entry): boolean {
  return !refusal || (write.action === 'create' && !balanceEffect(write));
}

export function changesSince({ seen, doubted = [] }: Vantage, state: SyncState): Change[] {
  return [
    ...state.answered.filter(({ serial }) => serial > seen),
    ...state.entries.filter(showsOnScreen),
  ].filter(({ key }) => !doubted.includes(key));
}

export function vantageNow(state: SyncState): Vantage {
  return { seen: latestSerial(state) };
}

/** The money entries that a read which began at `start` may or may not hold. */
export function doubtedSince(start: Vantage, state: SyncState): string[] {
  return changesSince(start, state)
    .filter(change => balanceEffect(change.write) && (isAnswered(change) || change.doubt))
    .map(({ key }) => key);
}
