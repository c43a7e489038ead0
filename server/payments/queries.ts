import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { receiptNumber } from '../../src/lib/domain/ledger';
import { toAmount } from '../../src/lib/domain/money';
import type { Payment } from '../../src/lib/domain/types/ledger';
import { billId } from '../bills/figures';
import { balance } from '../customers/scoping';
import type { Db } from '../db/database';
import type { Scope } from '../scope';

/** The company's payments that a condition on `p` picks, newest first. */
export async function loadPayments(
  db: Db,
  scope: Scope,
  condition: RawBuilder<SqlBool>,
): Promise<Payment[]> {
  const rows = await db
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
    .select([
      'p.id',
      'p.amount',
      'p.method',
      'p.note',
      'p.paid_at',
      'p.created_at',
      'p.voided',
      'p.voided_at',
      'p.voided_by_name',
      'p.void_reason',
      'p.customer_key',
    ])
    .select([
      'c.id as customer_id',
      'c.name as customer_name',
      'c.box_number',
      'u.id as collected_by',
      'u.name as collector_name',
      'a.id as agent_id',
      'r.id as run_id',
    ])
    .select(balance.as('customer_balance'))
    .where('p.company_key', '=', scope.companyKey)
    .where(condition)
    .orderBy('p.paid_at', 'desc')
    .orderBy('p.key', 'desc')
    .execute();
  return rows.map(({ voided, run_id, customer_key, ...row }) => ({
    ...row,
    company_id: scope.companyId,
    bill_id: run_id && billId(run_id, customer_key),
    amount: toAmount(row.amount),
    state: voided ? 'voided' : 'successful',
    receipt_number: receiptNumber(row.id),
    customer_balance: toAmount(row.customer_balance),
  }));
}

export async function findPayment(db: Db, scope: Scope, id: string): Promise<Payment | undefined> {
  const [payment] = await loadPayments(db, scope, sql`p.id = ${id}`);
  return payment;
}
