import { billStanding } from '../../../lib/domain/ledger';
import {
  add,
  negate,
  positivePart,
  shiftAmount,
  subtract,
  sum,
  toAmount,
  toMoney,
  ZERO,
  type Amount,
} from '../../../lib/domain/money';
import type { Bill } from '../../../lib/domain/types/ledger';
import { markOf, type Change, type Marked } from '../changes';
import { balanceEffect, customerIdOf } from '../effects';
import type { Write } from '../writes';

function editsOldBalance(write: Write): boolean {
  return (
    write.resource === 'customers' &&
    write.action === 'update' &&
    write.body.old_balance !== undefined
  );
}

/** `balance` is the customer's as the book has it, which tells by how much an old balance was edited. */
export function withBillChanges(
  bill: Bill,
  changes: readonly Change[],
  balance?: Amount,
): Marked<Bill> {
  const own = changes.filter(
    ({ write }) =>
      customerIdOf(write) === bill.customer_id && (balanceEffect(write) || editsOldBalance(write)),
  );
  if (own.length === 0) {
    return bill;
  }
  const effects = own.flatMap(({ write }) => balanceEffect(write) ?? []);
  const moved = add(toMoney(bill.customer_balance), sum(effects.map(({ by }) => by)));
  const raised = balance && own.length > effects.length ? subtract(toMoney(balance), moved) : ZERO;
  const credited = negate(sum(effects.filter(({ kind }) => kind !== 'charge').map(({ by }) => by)));
  const advance = positivePart(negate(toMoney(bill.customer_balance)));
  const since = sum([toMoney(bill.paid_amount), advance, credited]);
  // Voiding more than was paid since the bill reopens what was owed before it.
  const reopened = add(positivePart(negate(since)), raised);
  const totalDue = add(positivePart(toMoney(bill.total_due)), reopened);
  const { paid, remaining, state } = billStanding(totalDue, positivePart(since));
  return {
    ...bill,
    previous_balance: shiftAmount(bill.previous_balance, reopened),
    total_due: shiftAmount(bill.total_due, reopened),
    paid_amount: toAmount(paid),
    remaining: toAmount(remaining),
    state,
    carried_forward: bill.carried_forward && state !== 'paid',
    customer_balance: toAmount(add(moved, raised)),
    sync: own.map(markOf).find(Boolean),
  };
}
