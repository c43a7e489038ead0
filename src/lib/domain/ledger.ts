import { add, negate, positivePart, subtract, type Money } from './money';

export const BILL_STATES = ['pending', 'partial', 'paid'] as const;
export type BillState = (typeof BILL_STATES)[number];

/** Which of a customer's totals each kind of ledger line adds to. */
export const SIDE_OF = {
  opening: 'debits',
  bill: 'debits',
  charge: 'debits',
  payment: 'credits',
  discount: 'credits',
} as const;
export type LineKind = keyof typeof SIDE_OF;

/** What a line adds to the balance. */
export function signed(kind: LineKind, amount: Money): Money {
  return SIDE_OF[kind] === 'debits' ? amount : negate(amount);
}

export interface BillStanding {
  paid: Money;
  remaining: Money;
  state: BillState;
}

/** `since` is the sum of the live credits recorded after the bill. */
export function billStanding(totalDue: Money, since: Money): BillStanding {
  const due = positivePart(totalDue);
  const unpaid = since === 0 ? 'pending' : 'partial';
  return {
    paid: since < due ? since : due,
    remaining: positivePart(subtract(totalDue, since)),
    state: since >= totalDue ? 'paid' : unpaid,
  };
}

/** A customer may pay at most one month ahead. */
export function paymentLimit(balance: Money, monthlyPrice: Money): Money {
  return positivePart(add(balance, monthlyPrice));
}

/** Comes from the id, so that a phone knows it offline. */
export function receiptNumber(paymentId: string): string {
  const hex = paymentId.replace(/-/g, '').toUpperCase();
  return `${hex.slice(0, 5)}-${hex.slice(5, 10)}`;
}
