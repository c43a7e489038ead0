import type { SelectQueryBuilder } from 'kysely';
import type { Period } from '../../src/lib/domain/calendar';
import { billStanding, type BillState } from '../../src/lib/domain/ledger';
import { toAmount } from '../../src/lib/domain/money';
import type { Page } from '../../src/lib/domain/types/http';
import type { Bill } from '../../src/lib/domain/types/ledger';
import { balance, chosen, isSearch, keysFound, type CustomerChoice } from '../customers/scoping';
import type { Db } from '../db/database';
import { countRows, pageOf, type Order, type PageRequest } from '../db/paging';
import type { Tables } from '../db/tables';
import type { Scope } from '../scope';
import { billId, creditsSince, IN_STATE, previousBalance, totalDue } from './figures';

export interface BillFilter extends CustomerChoice {
  period?: Period;
  state?: BillState;
  q?: string;
  run_id?: string;
}

type Joined = Tables & { r: Tables['bill_runs']; b: Tables['bills']; s: Tables['subscriptions'] };

const AS_STORED: Order = [
  { column: 'r.key', type: 'number', direction: 'desc' },
  { column: 'b.customer_key', type: 'number', direction: 'asc' },
];

/** The live bills in scope that pass the filter, each with its run and its customer's totals. */
export function liveBills(
  db: Db,
  scope: Scope,
  filter: BillFilter,
): SelectQueryBuilder<Joined, 'r' | 'b' | 's', object> {
  const { period, state, q, run_id } = filter;
  let query = db
    .selectFrom('bill_runs as r')
    .innerJoin('bills as b', 'b.run_key', 'r.key')
    .innerJoin('subscriptions as s', 's.customer_key', 'b.customer_key')
    .where('r.company_key', '=', scope.companyKey)
    .where('r.state', '!=', 'cancelled')
    .where('b.cancelled', '=', 0)
    .where(chosen(scope, filter));
  query = period ? query.where('r.period', '=', period) : query;
  query = run_id ? query.where('r.id', '=', run_id) : query;
  query = state ? query.where(IN_STATE[state]) : query;
  return isSearch(q) ? query.where('b.customer_key', 'in', keysFound(scope, q)) : query;
}

export function listBills(
  db: Db,
  scope: Scope,
  request: BillFilter & PageRequest,
): Promise<Page<Bill>> {
  const bills = liveBills(db, scope, request);
  const query = bills
    .innerJoin('customers as c', 'c.key', 'b.customer_key')
    .select([
      'r.id as run_id',
      'r.period',
      'r.created_at',
      'b.run_key',
      'b.amount',
      's.last_run_key',
      'c.key',
      'c.id',
      'c.name',
      'c.phone',
    ])
    .select([
      previousBalance.as('previous_balance'),
      totalDue.as('total_due'),
      creditsSince.as('since'),
      balance.as('balance'),
    ]);
  return pageOf(query, {
    order: AS_STORED,
    request,
    count: () => countRows(bills),
    present: (row): Bill => {
      const { paid, remaining, state } = billStanding(row.total_due, row.since);
      return {
        id: billId(row.run_id, row.key),
        company_id: scope.companyId,
        customer_id: row.id,
        run_id: row.run_id,
        period: row.period,
        amount: toAmount(row.amount),
        previous_balance: toAmount(row.previous_balance),
        total_due: toAmount(row.total_due),
        paid_amount: toAmount(paid),
        remaining: toAmount(remaining),
        state,
        carried_forward: state !== 'paid' && row.run_key !== row.last_run_key,
        customer_name: row.name,
        customer_phone: row.phone,
        customer_balance: toAmount(row.balance),
        created_at: row.created_at,
      };
    },
  });
}
