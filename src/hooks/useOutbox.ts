import { refusalText } from '../api/failureText';
import { blockerOf, canDiscard } from '../api/sync/dependencies';
import { isCorrectable, isUnsent, type OutboxEntry } from '../api/sync/entry';
import { isPayment, kindOf, moneyOf } from '../api/sync/writes';
import type { WriteKind } from '../api/sync/writes/kind';
import { hundredths, type Money } from '../lib/domain/money';
import { useSyncState, useWorkspace } from './WorkspaceProvider';

export interface OutboxCounts {
  waiting: number;
  /** Refused, damaged or decided: someone should look. */
  needsAttention: number;
  inReview: number;
  /** What only this device holds. */
  unsent: number;
}

export interface OutboxItem extends OutboxEntry, Pick<WriteKind<never>, 'title' | 'correctedIn'> {
  amount: Money | null;
  reason: string | null;
  /** The name of the refused entry that this one waits for. */
  waitsFor: string | null;
  canRetry: boolean;
  canDiscard: boolean;
}

/** Why the server refused an entry. A payment's conflict names no field, but is about its customer. */
export function refusalReason({ write, refusal }: OutboxEntry): string | null {
  const field = refusal?.field ?? (isPayment(write) ? 'customer_id' : undefined);
  return refusal ? refusalText({ ...refusal, field }) : null;
}

export function useOutboxCounts(): OutboxCounts {
  const { entries, damaged } = useSyncState();
  const waiting = entries.filter(({ refusal }) => !refusal).length;
  const inReview = entries.filter(({ review }) => review?.state === 'open').length;
  return {
    waiting,
    inReview,
    needsAttention: entries.length - waiting - inReview + damaged.length,
    unsent: entries.filter(isUnsent).length + damaged.length,
  };
}

export function useOutbox(): {
  items: OutboxItem[];
  damaged: readonly string[];
  retry(key: string): void;
  discard(key: string): void;
} {
  const workspace = useWorkspace();
  const { entries, damaged } = useSyncState();
  const items = entries.map(entry => {
    const { write, refusal } = entry;
    const effect = moneyOf(write);
    return {
      ...entry,
      title: kindOf(write).title,
      correctedIn: refusal ? kindOf(write).correctedIn : null,
      amount: effect && hundredths(Math.abs(effect.by)),
      reason: refusalReason(entry),
      waitsFor: blockerOf(entry, entries)?.label ?? null,
      canRetry: isCorrectable(entry) && refusal?.code !== 'PASSWORD_NEEDED',
      canDiscard: canDiscard(entry, entries),
    };
  });
  return {
    items,
    damaged,
    retry: key => workspace.retry(key),
    discard: key => workspace.discard(key),
  };
}
