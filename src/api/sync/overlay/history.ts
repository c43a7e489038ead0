import { billStanding, receiptNumber } from '../../../lib/domain/ledger';
import {
  add,
  negate,
  normalAmount,
  positivePart,
  shiftAmount,
  subtract,
  sum,
  toAmount,
  toMoney,
  ZERO,
  type Amount,
  type Money,
} from '../../../lib/domain/money';
import type { HistoryEntry } from '../../../lib/domain/types/ledger';
import { markOf, type Change, type Marked } from '../changes';
import { customerIdOf } from '../effects';
import { isPayment } from '../writes';

export type HistoryRow = Marked<HistoryEntry>;

export interface Writer {
  name: string;
  agentId: string | null;
}

function signedAmount({ kind, amount, voided }: HistoryEntry): Money {
  const money = voided ? ZERO : toMoney(amount);
  return kind === 'payment' || kind === 'discount' ? negate(money) : money;
}

function newRow(change: Change, writer: Writer): HistoryRow | null {
  const { write, savedAt } = change;
  const line = {
    id: write.id,
    seq: Infinity,
    running_balance: '',
    created_at: savedAt,
    recorded_by_name: writer.name,
    voided: false,
    voided_at: null,
    voided_by_name: null,
    void_reason: null,
    sync: markOf(change),
  };
  if (isPayment(write)) {
    const { amount, method, note, paid_at } = write.body;
    return {
      ...line,
      amount: normalAmount(amount),
      kind: 'payment',
      method,
      note: note ?? '',
      paid_at,
      agent_id: writer.agentId,
      receipt_number: receiptNumber(write.id),
    };
  }
  if (write.resource === 'adjustments' && write.action === 'create') {
    const { amount, kind, reason } = write.body;
    return { ...line, amount: normalAmount(amount), kind, reason };
  }
  return null;
}

function editedRow(row: HistoryRow, change: Change, writer: Writer): HistoryRow {
  const { write, savedAt } = change;
  if (row.kind === 'opening') {
    const amount =
      write.resource === 'customers' && write.action === 'update'
        ? write.body.old_balance
        : undefined;
    return amount === undefined
      ? row
      : { ...row, amount: normalAmount(amount), sync: markOf(change) };
  }
  return write.action === 'void' && write.id === row.id && !row.voided
    ? {
        ...row,
        voided: true,
        voided_at: savedAt,
        voided_by_name: writer.name,
        void_reason: write.body.reason,
        sync: markOf(change),
      }
    : row;
}

/** Rows are matched by id, so an entry that the server already holds is never added again. */
export function withHistoryChanges(
  loaded: readonly HistoryEntry[],
  changes: readonly Change[],
  customer: { id: string; balance: Amount },
  writer: Writer,
): HistoryRow[] {
  let rows: HistoryRow[] = [...loaded];
  for (const change of changes.filter(({ write }) => customerIdOf(write) === customer.id)) {
    const added = newRow(change, writer);
    rows =
      added && !rows.some(({ id }) => id === added.id)
        ? [added, ...rows]
        : rows.map(row => editedRow(row, change, writer));
  }
  const [newest] = loaded;
  const moved = subtract(sum(rows.map(signedAmount)), sum(loaded.map(signedAmount)));
  let balance = toMoney(newest ? shiftAmount(newest.running_balance, moved) : customer.balance);
  let creditedSince = ZERO;
  return rows.map(row => {
    const line = { ...row, running_balance: toAmount(balance) };
    if (line.kind === 'bill' && !line.voided) {
      line.state = billStanding(balance, creditedSince).state;
    }
    creditedSince = add(creditedSince, positivePart(negate(signedAmount(row))));
    balance = subtract(balance, signedAmount(row));
    return line;
  });
}
