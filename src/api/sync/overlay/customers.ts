import {
  negate,
  normalAmount,
  shiftAmount,
  subtract,
  toMoney,
  ZERO,
  type Amount,
  type Money,
} from '../../../lib/domain/money';
import type { Customer } from '../../../lib/domain/types/customers';
import type { AdjustmentKind, Payment } from '../../../lib/domain/types/ledger';
import type { Area, Package } from '../../../lib/domain/types/records';
import { isAnswered, markOf, type Change, type Marked } from '../changes';
import { balanceEffect } from '../effects';
import type { Entry } from '../entry';
import type { Answered } from '../state';
import { isPayment, type Write } from '../writes';
import { recordFields } from './records';

export type CustomerRow = Marked<Customer>;

/** Where a customer that the server has not seen gets its area's name and its price. */
export interface Lookups {
  areas: readonly Area[];
  packages: readonly Package[];
}

const UNSENT: Partial<Customer> = {
  phone: '',
  address: '',
  id_number: null,
  area_name: '',
  monthly_price: '0.00',
  portal_username: '',
  has_portal_password: false,
  old_balance: '0.00',
  balance: '0.00',
  last_bill: null,
  last_paid_at: null,
  status: 'connected',
};

/** The fields that a change to an area, package or agent sets on this customer. */
export function inheritedFields(customer: Customer, write: Write): Partial<Customer> | null {
  if (write.action === 'transfer' && customer.agent_id === write.id) {
    return { agent_id: write.body.to_agent_id };
  }
  if (write.action !== 'update') {
    return null;
  }
  if (write.resource === 'areas' && customer.area_id === write.id) {
    const movesAlong = customer.agent_id === write.formerAgentId;
    return {
      area_name: write.body.name ?? customer.area_name,
      agent_id: (movesAlong && write.body.agent_id) || customer.agent_id,
    };
  }
  if (
    write.resource === 'packages' &&
    customer.package_id === write.id &&
    write.body.monthly_price !== undefined
  ) {
    return { monthly_price: normalAmount(write.body.monthly_price) };
  }
  return null;
}

function balanceAfter(customer: Customer, change: Change, by: Money): Amount {
  // The answer about a customer who has moved away gives no balance.
  const answered = isAnswered(change) ? (change.record as Payment).customer_balance : null;
  if (answered !== null) {
    return answered;
  }
  const before = change.doubt ? change.doubt.balance : customer.balance;
  // With no balance from before the attempt, the one that was read may include it already.
  return before === undefined ? customer.balance : shiftAmount(before, by);
}

function withMoney(customer: CustomerRow, change: Change): CustomerRow {
  const effect = balanceEffect(change.write);
  if (!effect) {
    return customer;
  }
  const { last_bill, last_paid_at } = customer;
  const isVoided = isAnswered(change) && (change.record as Payment).state === 'voided';
  const paidAt = isPayment(change.write) && !isVoided ? change.write.body.paid_at : null;
  const balance = balanceAfter(customer, change, effect.by);
  // A copy that was read after the server took a charge or discount has it already.
  const by = (kind: AdjustmentKind): Money =>
    effect.kind === kind && balance !== customer.balance ? effect.by : ZERO;
  return {
    ...customer,
    balance,
    last_bill: last_bill && {
      ...last_bill,
      later_charges: shiftAmount(last_bill.later_charges, by('charge')),
      later_discounts: shiftAmount(last_bill.later_discounts, negate(by('discount'))),
    },
    last_paid_at: paidAt && paidAt > (last_paid_at ?? '') ? paidAt : last_paid_at,
  };
}

function withEdit(current: Customer, { write }: Entry, { areas, packages }: Lookups): Customer {
  if (write.action === 're-register') {
    return { ...current, ...write.body, status: 'connected' };
  }
  const fields = recordFields(write.body ?? {});
  const edited = { ...current, ...fields, id: write.id };
  const area = areas.find(({ id }) => id === edited.area_id);
  const raised = subtract(toMoney(edited.old_balance), toMoney(current.old_balance));
  const { last_bill } = edited;
  const takesAreasAgent = edited.area_id !== current.area_id && !('agent_id' in fields);
  return {
    ...edited,
    agent_id: area && takesAreasAgent ? area.agent_id : edited.agent_id,
    area_name: area?.name ?? edited.area_name,
    monthly_price:
      packages.find(({ id }) => id === edited.package_id)?.monthly_price ?? edited.monthly_price,
    balance: shiftAmount(current.balance, raised),
    last_bill: last_bill && {
      ...last_bill,
      previous_balance: shiftAmount(last_bill.previous_balance, raised),
    },
  };
}

export function withAnswer(customer: Customer | undefined, answer: Answered): Customer | undefined {
  return answer.write.resource === 'customers'
    ? (answer.record as Customer)
    : customer && withMoney(customer, answer);
}

export function withEntry(
  customer: CustomerRow | undefined,
  entry: Entry,
  lookups: Lookups,
): CustomerRow | undefined {
  const { resource, action } = entry.write;
  const current =
    customer ??
    (resource === 'customers' && action === 'create' ? (UNSENT as CustomerRow) : undefined);
  if (!current) {
    return undefined;
  }
  const changed =
    resource === 'customers' ? withEdit(current, entry, lookups) : withMoney(current, entry);
  return { ...changed, sync: current.sync === 'refused' ? 'refused' : markOf(entry) };
}
