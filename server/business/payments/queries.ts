import { sql, type RawBuilder, type Compilable, type SqlBool } from 'kysely';
import { receiptNumber } from '../../../src/lib/domain/ledger';
import { toAmount, type Money } from '../../../src/lib/domain/money';
import type { Payment } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { among } from '../../plumbing/db/expressions';
import { prepared } from '../../plumbing/db/prepared';
import type { Flag } from '../../plumbing/db/tables/common';
import type { Scope } from '../../plumbing/scope';
import { billId } from '../ledger/billFigures';
import { recordedBy } from '../ledger/paymentFigures';
import { balance } from '../ledger/scoping';

/** Of `customers as c`, the collector's `users as u` and `agents as a`, `bill_runs as r` and `bills as b`. */
export const PAYMENT_NAMES = [
  'c.id as customer_id',
  'c.name as customer_name',
  'c.box_number',
  'u.id as collected_by',
  'u.name as collector_name',
  'a.id as agent_id',
  'r.id as run_id',
  'b.id as bill_id',
] as const;

export type PaymentNames = { run_id: string | null } & Pick<
  Payment,
  | 'customer_id'
  | 'customer_name'
  | 'box_number'
  | 'collected_by'
  | 'collector_name'
  | 'agent_id'
  | 'bill_id'
>;

type Amounts = 'amount' | 'customer_balance';

interface Row
  extends
    Omit<Payment, Amounts | 'company_id' | 'state' | 'receipt_number'>,
    Record<Amounts, Money>,
    PaymentNames {
  voided: Flag;
  customer_key: number;
  agent_key: number;
}

type StoredRow = Row & { key: number };

function paymentsWhere(
  db: Db,
  condition: RawBuilder<SqlBool>,
): Compilable<StoredRow> & { execute(): Promise<StoredRow[]> } {
  return db
    .selectFrom('payments as p')
    .innerJoin('customers as c', 'c.key', 'p.customer_key')
    .innerJoin('subscriptions as s', join =>
      join
        .onRef('s.company_key', '=', 'p.company_key')
        .onRef('s.customer_key', '=', 'p.customer_key'),
    )
    .innerJoin('users as u', 'u.key', 'p.collector_key')
    .leftJoin('agents as a', 'a.key', 'p.collector_key')
    .leftJoin('bill_runs as r', 'r.key', 'p.bill_run_key')
    .leftJoin('bills as b', join =>
      join.onRef('b.run_key', '=', 'p.bill_run_key').onRef('b.customer_key', '=', 'p.customer_key'),
    )
    .select([
      'p.key',
      'p.id',
      'p.amount',
      'p.method',
      'p.note',
      'p.paid_at',
      'p.claimed_paid_at',
      'p.created_at',
      'p.customer_key',
      's.agent_key',
    ])
    .select(['p.voided', 'p.voided_at', 'p.voided_by_name', 'p.void_reason'])
    .select([recordedBy.as('recorded_by_name'), balance.as('customer_balance')])
    .select(PAYMENT_NAMES)
    .where(condition);
}

export function presentPayment(scope: Scope, row: Row): Payment {
  const hasMovedAway = scope.agentKey !== null && row.agent_key !== scope.agentKey;
  return {
    id: row.id,
    company_id: scope.companyId,
    customer_id: row.customer_id,
    customer_name: row.customer_name,
    box_number: row.box_number,
    customer_balance: hasMovedAway ? null : toAmount(row.customer_balance),
    bill_id: row.run_id && billId(row.bill_id, row.run_id, row.customer_key),
    amount: toAmount(row.amount),
    method: row.method,
    note: row.note,
    receipt_number: receiptNumber(row.id),
    collected_by: row.collected_by,
    collector_name: row.collector_name,
    agent_id: row.agent_id,
    recorded_by_name: row.recorded_by_name,
    paid_at: row.paid_at,
    claimed_paid_at: row.claimed_paid_at,
    created_at: row.created_at,
    state: row.voided ? 'voided' : 'successful',
    voided_at: row.voided_at,
    voided_by_name: row.voided_by_name,
    void_reason: row.void_reason,
  };
}

/** The payments with keys that a scoped query gave, in that order. */
export async function loadPayments(db: Db, scope: Scope, keys: number[]): Promise<Payment[]> {
  const rows = await paymentsWhere(db, among('p.key', keys)).execute();
  const byKey = new Map(rows.map(row => [row.key, row]));
  return keys.map(key => presentPayment(scope, byKey.get(key) as Row));
}

const paymentById = prepared((db, { companyKey, id }: { companyKey: number; id: string }) =>
  paymentsWhere(db, sql`p.company_key = ${companyKey} and p.id = ${id}`),
);

export async function findPayment(db: Db, scope: Scope, id: string): Promise<Payment | undefined> {
  const [row] = await paymentById(db, { companyKey: scope.companyKey, id });
  return row && presentPayment(scope, row);
}
