// A company may have millions of payments, so a list is put together from parts that each have an index.
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { toAmount, type Amount } from '../../../src/lib/domain/money';
import type { PaymentQuery } from '../../../src/lib/domain/routes/payments';
import { isSearch } from '../../../src/lib/domain/searchRule';
import type { PaymentPage } from '../../../src/lib/domain/types/ledger';
import type { Db } from '../../plumbing/db/database';
import { allOf, among, keyOf, sumOf } from '../../plumbing/db/expressions';
import { countRows, pageOf, type Order } from '../../plumbing/db/paging';
import type { Tables } from '../../plumbing/db/tables';
import type { Scope } from '../../plumbing/scope';
import { isFound } from '../customers/search';
import { fewCustomers } from '../ledger/fewCustomers';
import { chosen, inScope } from '../ledger/scoping';
import { paidIn, paidOn } from '../ledger/timeSpans';
import { loadPayments } from './queries';
import { foundByText } from './textSearch';

type Condition = RawBuilder<SqlBool>;
type Listed = SelectQueryBuilder<Tables & { p: Tables['payments'] }, 'p', { key: number }>;

const NEWEST_FIRST: Order = [
  { column: 'p.paid_at', type: 'string', direction: 'desc' },
  { column: 'p.key', type: 'number', direction: 'desc' },
];

function keysOf(customers: Condition): RawBuilder<number> {
  return sql`(select s.customer_key from subscriptions as s where ${customers})`;
}

/** The filters that look at the payment alone. Here `agent_id` is the collector. */
function passing(scope: Scope, { agent_id, office, period, date, state }: PaymentQuery): Condition {
  const administrator = sql`(select u.key from companies as o join users as u on u.id = o.owner_user_id where o.key = ${scope.companyKey})`;
  return allOf([
    agent_id && sql`p.collector_key = ${keyOf('agents', scope, agent_id)}`,
    office === 'true' && sql`p.collector_key = ${administrator}`,
    period && paidIn(scope, period),
    date && paidOn(scope, date),
    state && sql`p.voided = ${sql.lit(state === 'voided' ? 1 : 0)}`,
  ]);
}

/** What an agent collected stays theirs to see after the customer has moved. */
function seenBy(scope: Scope): Condition | null {
  return scope.agentKey === null
    ? null
    : sql`(p.collector_key = ${scope.agentKey} or p.customer_key + 0 in ${keysOf(inScope(scope))})`;
}

/** The customers whose payments can be listed, as a condition on `s`. Null for all the company's. */
function customersInReach(scope: Scope, request: PaymentQuery): Condition | null {
  const { area_id, customer_id } = request;
  const customers = chosen({ ...scope, agentKey: null }, { area_id, customer_id });
  if (scope.agentKey === null) {
    return area_id || customer_id ? customers : null;
  }
  return sql`${customers} and s.customer_key in (
    select s.customer_key from subscriptions as s where ${inScope(scope)}
    union select p.customer_key from payments as p where p.collector_key = ${scope.agentKey} and ${passing(scope, request)}
  )`;
}

async function paidBy(db: Db, scope: Scope, customers: Condition): Promise<Condition> {
  const few = await fewCustomers(db, customers);
  // "+ 0" keeps SQLite from reading many customers' payments one customer at a time.
  return few
    ? among('p.customer_key', few)
    : sql`(p.company_key = ${scope.companyKey} and p.customer_key + 0 in ${keysOf(customers)})`;
}

/** The payments of these parts, which must not overlap, that pass the request's filters. */
function listed(db: Db, scope: Scope, request: PaymentQuery, parts: Condition[]): Listed {
  const filters = allOf([seenBy(scope), passing(scope, request)]);
  const selects = parts.map(
    part =>
      sql`select key, paid_at, voided, amount from payments as p where ${part} and ${filters}`,
  );
  const rows = sql<Tables['payments']>`(${sql.join(selects, sql` union all `)})`;
  return db.selectFrom(rows.as('p')).select('p.key');
}

async function countEverPaid(db: Db, customers: Condition): Promise<number> {
  const query = db.selectFrom('subscriptions as s').select(sumOf(sql`s.payment_count`).as('count'));
  return (await query.where(customers).executeTakeFirstOrThrow()).count;
}

async function sumCollected(payments: Listed): Promise<Amount> {
  const query = payments.clearSelect().select(sumOf(sql`p.amount`).as('collected'));
  return toAmount((await query.where('p.voided', '=', 0).executeTakeFirstOrThrow()).collected);
}

export async function listPayments(
  db: Db,
  scope: Scope,
  request: PaymentQuery,
): Promise<PaymentPage> {
  const { q, agent_id, office, period, date, state } = request;
  const reach = customersInReach(scope, request);
  const customers = allOf([reach ?? inScope(scope), isFound(q)]);
  const hasCollector = Boolean(agent_id) || office === 'true';
  // A collector's payments are all the company's, and have a better index than the company's own.
  const ofCompany = hasCollector
    ? sql<SqlBool>`true`
    : sql<SqlBool>`p.company_key = ${scope.companyKey}`;
  const byCustomer = reach || isSearch(q) ? await paidBy(db, scope, customers) : ofCompany;
  const byText: Condition[] = [];
  if (isSearch(q)) {
    const keys = await foundByText(db, scope, q, reach && (await paidBy(db, scope, reach)));
    byText.push(sql`p.key in ${keys} and not ${byCustomer}`);
  }
  const payments = listed(db, scope, request, [byCustomer, ...byText]);

  const count = async (): Promise<number> => {
    if (scope.agentKey !== null || hasCollector || period || date || state === 'voided') {
      return countRows(payments);
    }
    // Each customer's running count saves reading all their payments.
    const voided = listed(db, scope, { state: 'voided' }, [byCustomer]);
    return (
      (await countEverPaid(db, customers)) -
      (state === 'successful' ? await countRows(voided) : 0) +
      (isSearch(q) ? await countRows(listed(db, scope, request, byText)) : 0)
    );
  };
  const page = await pageOf(payments, {
    order: NEWEST_FIRST,
    request,
    count,
    present: row => row.key,
  });
  return {
    ...page,
    items: await loadPayments(db, scope, page.items),
    collected: period || date ? await sumCollected(payments) : null,
  };
}
