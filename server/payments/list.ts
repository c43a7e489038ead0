import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Day, Period } from '../../src/lib/domain/calendar';
import { fold } from '../../src/lib/domain/search';
import type { Page } from '../../src/lib/domain/types/http';
import type { Payment } from '../../src/lib/domain/types/ledger';
import { chosen, inScope, isSearch, keysFound, type CustomerChoice } from '../customers/scoping';
import type { Db } from '../db/database';
import { keyOf } from '../db/expressions';
import { pageOf, type Order, type PageRequest } from '../db/paging';
import type { Scope } from '../scope';
import { loadPayments } from './queries';
import { paidIn, paidOn } from './timeSpans';

/** Here `agent_id` is the collector. */
interface PaymentFilter extends CustomerChoice {
  period?: Period;
  date?: Day;
  state?: Payment['state'];
  q?: string;
  /** 'true' for only what the administrator took. */
  office?: string;
}

const NEWEST_FIRST: Order = [
  { column: 'p.paid_at', type: 'string', direction: 'desc' },
  { column: 'p.key', type: 'number', direction: 'desc' },
];

/** A receipt number is the start of an id. Its first half will do, unless it could be part of a phone. */
function hasReceipt(query: string): RawBuilder<SqlBool> {
  const hex = fold(query).replace(/[ -]/g, '');
  if (!/^[\da-f]{5,10}$/.test(hex) || /^\d{5,9}$/.test(hex)) {
    return sql`false`;
  }
  const start = hex.replace(/^(.{8})(.)/, '$1-$2');
  return sql`p.id >= ${start} and p.id < ${`${start}g`}`;
}

function administratorOf(scope: Scope): RawBuilder<number> {
  return sql`(select u.key from companies as o join users as u on u.id = o.owner_user_id where o.key = ${scope.companyKey})`;
}

function ofCustomers(condition: RawBuilder<SqlBool>): RawBuilder<SqlBool> {
  return sql`p.customer_key in (select s.customer_key from subscriptions as s where ${condition})`;
}

function passing(scope: Scope, filter: PaymentFilter): RawBuilder<SqlBool> {
  const { period, date, state, q, agent_id, area_id, customer_id } = filter;
  const conditions = [
    sql`p.company_key = ${scope.companyKey}`,
    // What an agent collected stays theirs to see after the customer has moved.
    scope.agentKey && sql`(p.collector_key = ${scope.agentKey} or ${ofCustomers(inScope(scope))})`,
    period && paidIn(scope, period),
    date && paidOn(scope, date),
    state && sql`p.voided = ${sql.lit(state === 'voided' ? 1 : 0)}`,
    agent_id && sql`p.collector_key = ${keyOf('agents', scope, agent_id)}`,
    filter.office === 'true' && sql`p.collector_key = ${administratorOf(scope)}`,
    (area_id || customer_id) &&
      ofCustomers(chosen({ ...scope, agentKey: null }, { area_id, customer_id })),
    isSearch(q) && sql`(p.customer_key in ${keysFound(scope, q)} or ${hasReceipt(q)})`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

export async function listPayments(
  db: Db,
  scope: Scope,
  request: PaymentFilter & PageRequest,
): Promise<Page<Payment>> {
  const query = db.selectFrom('payments as p').select('p.key').where(passing(scope, request));
  const page = await pageOf(query, { order: NEWEST_FIRST, request, present: row => row.key });
  return {
    ...page,
    items:
      page.items.length > 0
        ? await loadPayments(db, scope, sql`p.key in (${sql.join(page.items)})`)
        : [],
  };
}
