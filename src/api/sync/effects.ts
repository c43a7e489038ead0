// What a write does to money.
import type { Instant } from '../../lib/domain/calendar';
import { negate, toMoney, type Money } from '../../lib/domain/money';
import type { AdjustmentKind, PaymentMethod } from '../../lib/domain/types/ledger';
import { isPayment, type Write } from './writes';

export interface BalanceEffect {
  customerId: string;
  kind: 'payment' | AdjustmentKind;
  /** Added to the balance. */
  by: Money;
}

export interface CashEffect {
  agentId: string | null;
  method: PaymentMethod;
  paidAt: Instant;
  /** Both are negative for a void. */
  amount: Money;
  count: number;
}

function effect(
  kind: BalanceEffect['kind'],
  entry: { customer_id: string; amount: string | number },
): BalanceEffect {
  const amount = toMoney(entry.amount);
  return { customerId: entry.customer_id, kind, by: kind === 'charge' ? amount : negate(amount) };
}

export function balanceEffect(write: Write): BalanceEffect | null {
  if (write.action === 'void') {
    const undone = effect(write.undoes.kind, write.undoes);
    return { ...undone, by: negate(undone.by) };
  }
  if (write.resource === 'adjustments') {
    return effect(write.body.kind, write.body);
  }
  return isPayment(write) ? effect('payment', write.body) : null;
}

export function customerIdOf(write: Write): string | undefined {
  return write.resource === 'customers' ? write.id : balanceEffect(write)?.customerId;
}

/** `ownAgentId` is the signed-in collector, or null for the office. */
export function cashEffect(write: Write, ownAgentId: string | null): CashEffect | null {
  if (isPayment(write)) {
    const { method, paid_at, amount } = write.body;
    return { agentId: ownAgentId, method, paidAt: paid_at, amount: toMoney(amount), count: 1 };
  }
  if (write.action === 'void' && write.undoes.kind === 'payment') {
    const { agent_id, method, paid_at, amount } = write.undoes;
    return {
      agentId: agent_id,
      method,
      paidAt: paid_at,
      amount: negate(toMoney(amount)),
      count: -1,
    };
  }
  return null;
}
