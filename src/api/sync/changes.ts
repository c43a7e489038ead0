// Screens show what was last read from the server, plus the writes that the read does not hold.
import type { Payment } from '../../lib/domain/types/ledger';
import { balanceEffect } from './effects';
import type { Entry } from './entry';
import type { Answered, SyncState } from './state';
import { isPayment, type Write } from './writes';

export type Change = Answered | Entry;
/** `open` is a payment on the administrator's review list. */
export type SyncMark = 'waiting' | 'refused' | 'open';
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
function showsOnScreen({ refusal, write }: Entry, entries: readonly Entry[]): boolean {
  if (write.action === 'void') {
    // Voiding what was itself refused has nothing to take back.
    return !entries.some(entry => entry.refusal && entry.write.id === write.id);
  }
  return !refusal || (write.action === 'create' && !balanceEffect(write));
}

/** The server may have put a payment's time right, or voided it while its first reply was lost. */
function asRecorded(answer: Answered): Answered[] {
  const { write } = answer;
  if (!isPayment(write)) {
    return [answer];
  }
  const payment = answer.record as Payment;
  const paid = {
    ...answer,
    write: { ...write, body: { ...write.body, paid_at: payment.paid_at } },
  };
  const voiding: Write = {
    resource: 'payments',
    action: 'void',
    id: write.id,
    body: { reason: payment.void_reason ?? '' },
    undoes: { ...payment, kind: 'payment' },
  };
  return payment.state === 'voided' ? [paid, { ...answer, write: voiding }] : [paid];
}

export function changesSince({ seen, doubted = [] }: Vantage, state: SyncState): Change[] {
  return [
    ...state.answered.filter(({ serial }) => serial > seen).flatMap(asRecorded),
    ...state.entries.filter(entry => showsOnScreen(entry, state.entries)),
  ].filter(({ key }) => !doubted.includes(key));
}

/** The money entries that a read which began at `start` may or may not hold. */
export function doubtedSince(start: Vantage, state: SyncState): string[] {
  return changesSince(start, state)
    .filter(change => balanceEffect(change.write) && (isAnswered(change) || change.doubt))
    .map(({ key }) => key);
}
