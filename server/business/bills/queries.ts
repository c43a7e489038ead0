import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Period } from '../../../src/lib/domain/calendar';
import { billStanding, type BillState } from '../../../src/lib/domain/ledger';
import { toAmount } from '../../../src/lib/domain/money';
import type { Page } from '../../../src/lib/domain/types/http';
import type { Bill } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, sumOf } from '../../plumbing/db/expressions';
import { countRows, pageOf, type Order, type PageRequest } from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import type { Scope } from '../../plumbing/scope';
import { isSearch, searchFor, type CustomerSearch } from '../customers/search';
import { billId, creditsSince, IN_STATE, previousBalance, totalDue } from '../ledger/billFigures';
import { balance, chosen, isNarrowed } from '../ledger/scoping';
import { countOfAllMonths } from './counts';

export interface BillFilter extends CustomerSearch {
  period?: Period;
  state?: BillState;
  run_id?: string;
}

type Joined = Tables & { r: Tables['bill_runs']; b: Tables['bills']; s: Tables['subscriptions'] };

const AS_STORED: Order = [
  { column: 'r.key', type: 'number', direction: 'desc' },
  { column: 'b.customer_key', type: 'number', direction: 'asc' },
];

function liveRuns(scope: Scope, { period, run_id }: BillFilter): RawBuilder<SqlBool> {
  return allOf([
    sql`r.company_key = ${scope.companyKey} and r.state != 'cancelled'`,
    period && sql`r.period = ${period}`,
    run_id && sql`r.id = ${run_id}`,
  ]);
}

/** A run knows how many bills it has, except while it is being cancelled. */
async function countInRuns(db: Db, scope: Scope, filter: BillFilter): Promise<number> {
  const live = sql`case when r.state = 'cancelling' then (select count(*) from bills where run_key = r.key and cancelled = 0) else r.bill_count end`;
  const runs = db
    .selectFrom('bill_runs as r')
    .select(sumOf(live).as('count'))
    .where(liveRuns(scope, filter));
  return (await runs.executeTakeFirstOrThrow()).count;
}

/** Asked for several runs at once, PostgreSQL sorts a whole run to give its first page. */
async function runByRun(db: Db, scope: Scope, filter: BillFilter): Promise<RawBuilder<SqlBool>[]> {
  const runs = db.selectFrom('bill_runs as r').select('r.key').where(liveRuns(scope, filter));
  return (await runs.orderBy('r.key', 'desc').execute()).map(run => sql`r.key = ${run.key}`);
}

/** The live bills in scope that pass the filter, each with its run and its customer's totals. */
export function liveBills(
  db: Db,
  scope: Scope,
  filter: Omit<BillFilter, 'q'>,
): SelectQueryBuilder<Joined, 'r' | 'b' | 's', object> {
  const query = db
    .selectFrom('bill_runs as r')
    .innerJoin('bills as b', 'b.run_key', 'r.key')
    .innerJoin('subscriptions as s', 's.customer_key', 'b.customer_key')
    .where(liveRuns(scope, filter))
    .where('b.cancelled', '=', 0)
    .where(chosen(scope, filter));
  return filter.state ? query.where(IN_STATE[filter.state]) : query;
}

// A subquery is worked out for the page alone, where PostgreSQL would do a join for the whole run.
function ofCustomer(column: 'id' | 'name' | 'phone'): RawBuilder<string> {
  return sql`(select ${sql.ref(column)} from customers where key = b.customer_key)`;
}

export async function listBills(
  db: Db,
  scope: Scope,
  request: BillFilter & PageRequest,
): Promise<Page<Bill>> {
  const { period, run_id, state, q } = request;
  const found = await searchFor(db, scope, request);
  const bills = liveBills(db, scope, request).where(found);
  const query = bills
    .select([
      'r.id as run_id',
      'r.period',
      'r.created_at',
      'b.run_key',
      'b.customer_key',
      'b.amount',
      'b.seq',
      's.last_run_key',
    ])
    .select([
      ofCustomer('id').as('id'),
      ofCustomer('name').as('name'),
      ofCustomer('phone').as('phone'),
    ])
    .select([
      previousBalance.as('previous_balance'),
      totalDue.as('total_due'),
      creditsSince.as('since'),
      balance.as('balance'),
    ]);
  const count = (): Promise<number> => {
    if (!state && !isSearch(q) && !isNarrowed(scope, request)) {
      return countInRuns(db, scope, request);
    }
    return period || run_id
      ? countRows(bills)
      : countOfAllMonths(db, allOf([chosen(scope, request), found]), state);
  };
  return pageOf(query, {
    order: AS_STORED,
    request,
    count,
    stretches: period || run_id ? await runByRun(db, scope, request) : undefined,
    present: (row): Bill => {
      const standing = billStanding(row.total_due, row.since);
      return {
        id: billId(row.run_id, row.customer_key),
        company_id: scope.companyId,
        customer_id: row.id,
        run_id: row.run_id,
        period: row.period,
        amount: toAmount(row.amount),
        previous_balance: toAmount(row.previous_balance),
        total_due: toAmount(row.total_due),
        paid_amount: toAmount(standing.paid),
        credited_since: toAmount(row.since),
        seq: row.seq,
        remaining: toAmount(standing.remaining),
        state: standing.state,
        carried_forward: standing.state !== 'paid' && row.run_key !== row.last_run_key,
        customer_name: row.name,
        customer_phone: row.phone,
        customer_balance: toAmount(row.balance),
        created_at: row.created_at,
      };
    },
  });
}
