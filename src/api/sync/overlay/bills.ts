import { billStanding } from '../../../lib/domain/ledger';
import {
  add,
  negate,
  positivePart,
  shiftAmount,
  sum,
  toAmount,
  toMoney,
} from '../../../lib/domain/money';
import type { Bill } from '../../../lib/domain/types/ledger';
import { markOf, type Change, type Marked } from '../changes';
import { balanceEffect } from '../effects';

export function withBillChanges(bill: Bill, changes: readonly Change[]): Marked<Bill> {
  const own = changes.filter(({ write }) => balanceEffect(write)?.customerId === bill.customer_id);
  if (own.length === 0) {
    return bill;
  }
  const effects = own.flatMap(({ write }) => balanceEffect(write) ?? []);
  const credited = negate(sum(effects.filter(({ kind }) => kind !== 'charge').map(({ by }) => by)));
  const advance = positivePart(negate(toMoney(bill.customer_balance)));
  const since = sum([toMoney(bill.paid_amount), advance, credited]);
  // Voiding more than was paid since the bill reopens what was owed before it.
  const reopened = positivePart(negate(since));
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
    customer_balance: shiftAmount(bill.customer_balance, sum(effects.map(({ by }) => by))),
    sync: own.map(markOf).find(Boolean),
  };
}
